import { productTemplates } from '@companion/rules/loans/templates';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { joined, monthRangeInWords, rateInWords } from '../../components/loans/words';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { productsQuery } from '../../stores/finance';

function ProductRows({ products }) {
  const { t } = useTranslation();
  const money = useMoney();
  if (products.length === 0) return null;

  function detailOf(product) {
    const limit = {
      amount: money.format(product.maxAmount, { short: true }),
      multiple: product.payMultiple,
    };
    return `${t('finance.products.summary', limit)}\n${joined(monthRangeInWords(product), rateInWords(product))}`;
  }

  return (
    <Card flush>
      {products.map((product) => (
        <Row
          key={product.name}
          title={product.name}
          detail={detailOf(product)}
          trailing={
            product.active ? (
              <Icon name="chevron-right" />
            ) : (
              <View>
                <Pill label={t('finance.products.closed')} />
              </View>
            )
          }
          onPress={() =>
            router.push({
              pathname: `/finance/products/${product.id ?? 'new'}`,
              params: product.id ? {} : { template: product.name },
            })
          }
        />
      ))}
    </Card>
  );
}

export function ProductsScreen() {
  const { t } = useTranslation();
  const query = useQuery(productsQuery);
  const templates = productTemplates(useMoney().digits).filter(
    (template) => !query.data?.items.some(({ name }) => name === template.name),
  );

  return (
    <Screen
      scroll
      title={t('finance.pages.products.name')}
      footer={
        <Button
          icon="plus"
          label={t('finance.products.add')}
          onPress={() => router.push('/finance/products/new')}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <>
            <ProductRows products={items} />
            {templates.length > 0 ? (
              <Section
                title={t('finance.products.templates')}
                note={t('finance.products.templatesNote')}
              >
                <ProductRows products={templates} />
              </Section>
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
