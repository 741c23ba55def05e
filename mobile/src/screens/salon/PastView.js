import { useTranslation } from 'react-i18next';
import { OutcomePill } from '../../components/salon/OutcomePill';
import { VisitHeading } from '../../components/salon/VisitHeading';
import { Card } from '../../components/ui/Card';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { QueryList } from '../../components/ui/QueryList';
import { Text } from '../../components/ui/Text';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { pastVisitsQuery } from '../../stores/salon';

function PastVisit({ visit }) {
  const { t } = useTranslation();
  return (
    <Card>
      <VisitHeading isPast visit={visit} trailing={<OutcomePill status={visit.status} />} />
      {['closure', 'desk'].includes(visit.cancelledBy) ? (
        <Text variant="detail" tone="quiet">
          {t(`salon.past.${visit.cancelledBy}`, { reason: visit.cancelReason })}
        </Text>
      ) : null}
    </Card>
  );
}

export function PastView({ service }) {
  const { t } = useTranslation();
  const { differsFromPhone } = useOffice();
  return (
    <QueryList
      cards
      query={useQuery(pastVisitsQuery, { service })}
      header={differsFromPhone && <OfficeTimeNote />}
      hint={{ icon: 'history', message: t('salon.past.empty') }}
      renderItem={(visit) => <PastVisit visit={visit} />}
    />
  );
}
