import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanList } from '../../components/finance/LoanList';
import { RequestList } from '../../components/finance/RequestList';
import { SkipList } from '../../components/finance/SkipList';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Tabs } from '../../components/ui/Tabs';
import { Text } from '../../components/ui/Text';
import { useQuery } from '../../hooks/useQuery';
import { productsQuery, waitingQuery } from '../../stores/finance';

const TABS = ['requests', 'payouts', 'skips'];

function SetUpCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('finance.setUp.title')}>
      <Text variant="detail" tone="quiet">
        {t('finance.setUp.message')}
      </Text>
      <Button label={t('finance.setUp.action')} onPress={() => router.push('/finance/products')} />
    </Card>
  );
}

export function FinanceScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('requests');
  const counts = useQuery(waitingQuery).data ?? {};
  const needsSetUp = useQuery(productsQuery).data?.items.length === 0;
  const tabs = TABS.map((value) => ({
    value,
    label: t(`finance.tabs.${value}`),
    count: counts[value],
  }));
  const views = {
    requests: (
      <RequestList
        status="submitted"
        emptyMessage={t('finance.queue.empty')}
        header={needsSetUp && <SetUpCard />}
      />
    ),
    payouts: <LoanList status="approved" emptyMessage={t('finance.queue.noPayouts')} />,
    skips: <SkipList />,
  };

  return (
    <Screen
      actions={
        <Button
          kind="text"
          icon="view-grid-outline"
          label={t('finance.manage')}
          onPress={() => router.push('/finance/manage')}
        />
      }
      under={<Tabs options={tabs} value={tab} onChange={setTab} />}
    >
      {views[tab]}
    </Screen>
  );
}
