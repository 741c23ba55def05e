import { OPEN_STATUSES } from '@companion/rules/loans/limits';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reverseEntry } from '../../api/finance';
import { BorrowerCard } from '../../components/finance/Borrower';
import { LoanActions, SkipActions } from '../../components/finance/LoanActions';
import { ExplainSheet } from '../../components/finance/ExplainSheet';
import { Screen } from '../../components/layout/Screen';
import { Ledger } from '../../components/loans/Ledger';
import { LoanOverview } from '../../components/loans/LoanOverview';
import { Schedule } from '../../components/loans/Schedule';
import { SkipCard } from '../../components/loans/SkipCard';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { loanQuery } from '../../stores/finance';

export function ServicingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(loanQuery, { id });
  const [sheet, open] = useState(null);
  const close = () => open(null);
  const mayAct = useMe().id !== query.data?.employeeId;
  const hasActions = mayAct && OPEN_STATUSES.includes(query.data?.status);

  function reverse(entry) {
    open(
      <ExplainSheet
        title={t('finance.loan.reverse')}
        note={t('finance.loan.reverseNote')}
        send={(why, options) => reverseEntry(id, entry.id, why, options)}
        onClose={close}
      />,
    );
  }

  function renderSkip(skip) {
    return (
      <SkipCard key={skip.id} skip={skip}>
        {mayAct && skip.status === 'submitted' ? (
          <SkipActions skip={skip} open={open} close={close} />
        ) : null}
      </SkipCard>
    );
  }

  return (
    <Screen
      scroll
      title={t('loans.loan.title')}
      footer={hasActions && <LoanActions loan={query.data} open={open} close={close} />}
    >
      <Loaded query={query}>
        {(loan) => (
          <>
            <BorrowerCard employee={loan.employee} />
            <LoanOverview loan={loan} />
            {[...loan.skips].reverse().map(renderSkip)}
            <Schedule loan={loan} />
            <Ledger entries={loan.entries} onReverse={mayAct ? reverse : undefined} />
            {loan.requestId ? (
              <Button
                kind="text"
                label={t('loans.loan.openRequest')}
                onPress={() => router.replace(`/finance/requests/${loan.requestId}`)}
              />
            ) : null}
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
