import { monthName } from '@companion/rules/loans/months';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { joined } from '../../components/loans/words';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { trailQuery } from '../../stores/finance';

function pathOf({ loanId, requestId, productId, month }) {
  if (loanId) return `/finance/loans/${loanId}`;
  if (requestId) return `/finance/requests/${requestId}`;
  if (productId) return `/finance/products/${productId}`;
  return month && `/finance/payroll/${month}`;
}

function Entry({ entry: { action, actorName, subjectName, details, at } }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const path = pathOf(details);
  const title = t(`finance.trail.${action}`, {
    context: details.page ?? details.kind,
    person: subjectName,
    product: details.name,
    month: details.month && monthName(details.month),
  });
  return (
    <Card flush>
      <Row
        title={title}
        detail={joined(actorName ?? t('finance.trail.command'), dayAndTime(at))}
        trailing={path && <Icon name="chevron-right" />}
        onPress={path && (() => router.push(path))}
      />
    </Card>
  );
}

export function TrailScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('finance.pages.trail.name')}>
      <QueryList
        cards
        query={useQuery(trailQuery)}
        hint={{ icon: 'eye-outline', message: t('finance.trail.empty') }}
        renderItem={(entry) => <Entry entry={entry} />}
      />
    </Screen>
  );
}
