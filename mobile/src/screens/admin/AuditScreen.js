import { useTranslation } from 'react-i18next';
import { describeEntry } from '../../components/admin/words';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { QueryList } from '../../components/ui/QueryList';
import { Text } from '../../components/ui/Text';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { useOffice } from '../../hooks/useOffice';
import { auditQuery } from '../../stores/admin';

function Entry({ entry }) {
  const { dayAndTime } = useOffice();
  const { sentence, lines } = describeEntry(entry);
  return (
    <Card>
      <Text weight="medium">{sentence}</Text>
      <Text variant="detail" tone="quiet" selectable>
        {[...lines, dayAndTime(entry.at)].join('\n')}
      </Text>
    </Card>
  );
}

export function AuditScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <QueryList
        cards
        query={useFreshQuery(auditQuery)}
        hint={{ icon: 'history', message: t('audit.empty') }}
        renderItem={(entry) => <Entry entry={entry} />}
      />
    </Screen>
  );
}
