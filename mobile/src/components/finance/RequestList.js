import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { requestsQuery } from '../../stores/finance';
import { askedInWords, joined } from '../loans/words';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { QueryList } from '../ui/QueryList';
import { Text } from '../ui/Text';
import { Owed, PayShare } from './Affordability';
import { Borrower } from './Borrower';

function Flag({ request }) {
  const { t } = useTranslation();
  const isOwn = useMe().id === request.employeeId;
  if (isOwn) return <Pill label={t('finance.queue.yours')} />;
  if (request.affordability.problem)
    return <Pill tone="error" label={t('finance.queue.blocked')} />;
  return request.firstApprover ? <Pill tone="info" label={t('finance.queue.second')} /> : null;
}

function RequestCard({ request }) {
  const money = useMoney();
  const { calendar, dayName } = useOffice();
  const { id, employee, name, createdAt, affordability } = request;
  return (
    <Card onPress={() => router.push(`/finance/requests/${id}`)}>
      <Borrower employee={employee} detail={joined(name, dayName(calendar.dateOf(createdAt)))} />
      <Text variant="title">{askedInWords(request, money)}</Text>
      {affordability ? (
        <>
          <PayShare affordability={affordability} />
          <Owed amount={affordability.owed} variant="detail" tone="quiet" />
          <Flag request={request} />
        </>
      ) : null}
    </Card>
  );
}

export function RequestList({ status, emptyMessage, header }) {
  return (
    <QueryList
      cards
      query={useQuery(requestsQuery, { status })}
      header={header}
      hint={{ icon: 'inbox-outline', message: emptyMessage }}
      renderItem={(request) => <RequestCard request={request} />}
    />
  );
}
