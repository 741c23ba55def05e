import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { policiesQuery } from '../../stores/policies';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

function byCategory(policies = []) {
  const categories = [...new Set(policies.map(({ category }) => category))];
  return categories.map((id) => ({
    id,
    policies: policies.filter(({ category }) => category === id),
  }));
}

export function PolicyList({ emptyMessage, actionIcon, onPress }) {
  const { t } = useTranslation();
  const query = useQuery(policiesQuery);
  return (
    <QueryList
      cards
      query={query}
      items={byCategory(query.data?.items)}
      hint={{ icon: 'book-open-outline', message: emptyMessage }}
      renderItem={({ id, policies }) => (
        <Section title={id}>
          <Card flush>
            {policies.map((policy) => (
              <Row
                key={policy.id}
                icon="file-document-outline"
                title={policy.title}
                detail={t('policies.updated', { date: format(policy.updatedAt, 'd MMM yyyy') })}
                trailing={<Icon name={actionIcon} />}
                onPress={() => onPress(policy)}
              />
            ))}
          </Card>
        </Section>
      )}
    />
  );
}
