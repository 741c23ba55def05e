import { productTemplates } from '@companion/rules/loans/templates';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductForm } from '../../components/finance/ProductForm';
import { Screen } from '../../components/layout/Screen';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { productsQuery } from '../../stores/finance';

export function ProductScreen() {
  const { t } = useTranslation();
  const { id, template } = useLocalSearchParams();
  const isNew = id === 'new';
  const query = useQuery(productsQuery, undefined, { enabled: !isNew });
  const templates = productTemplates(useMoney().digits);
  const product = isNew
    ? (templates.find(({ name }) => name === template) ?? { ...templates[0], name: '' })
    : query.data?.items.find((candidate) => candidate.id === id);

  if (product) return <ProductForm product={product} />;
  return (
    <Screen scroll title={t('finance.pages.products.name')}>
      <Loaded query={query}>{() => <Hint message={t('finance.products.missing')} />}</Loaded>
    </Screen>
  );
}
