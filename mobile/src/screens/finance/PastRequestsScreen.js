import { REQUEST_STATUSES } from '@companion/rules/loans/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestList } from '../../components/finance/RequestList';
import { Screen } from '../../components/layout/Screen';
import { Tabs } from '../../components/ui/Tabs';

const DECIDED = REQUEST_STATUSES.filter((status) => status !== 'submitted');

export function PastRequestsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(DECIDED[0]);
  const tabs = DECIDED.map((value) => ({ value, label: t(`loans.requestStatus.${value}`) }));
  return (
    <Screen
      title={t('finance.pages.decided.name')}
      under={<Tabs options={tabs} value={status} onChange={setStatus} />}
    >
      <RequestList status={status} emptyMessage={t('finance.queue.noneDecided')} />
    </Screen>
  );
}
