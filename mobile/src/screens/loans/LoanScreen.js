import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchStatement } from '../../api/loans';
import { Screen } from '../../components/layout/Screen';
import { Ledger } from '../../components/loans/Ledger';
import { LoanOverview } from '../../components/loans/LoanOverview';
import { Schedule } from '../../components/loans/Schedule';
import { SkipCard } from '../../components/loans/SkipCard';
import { SkipSheet, skippableMonths } from '../../components/loans/SkipSheet';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { ownLoanQuery } from '../../stores/loans';

function Actions({ loan }) {
  const { t } = useTranslation();
  const [isSkipping, setSkipping] = useState(false);
  const statement = useAction(async (id) => saveFile(await fetchStatement(id)));
  return (
    <Card flush>
      {skippableMonths(loan).length > 0 ? (
        <Row
          icon="calendar-arrow-right"
          title={t('loans.skip.ask')}
          onPress={() => setSkipping(true)}
        />
      ) : null}
      {loan.entries.length > 0 ? (
        <Row
          icon="share-variant-outline"
          title={t('loans.loan.statement')}
          onPress={() => statement.run(loan.id)}
        />
      ) : null}
      {loan.requestId ? (
        <Row
          icon="file-document-outline"
          title={t('loans.loan.openRequest')}
          onPress={() => router.push(`/loans/requests/${loan.requestId}`)}
        />
      ) : null}
      {isSkipping ? <SkipSheet loan={loan} onClose={() => setSkipping(false)} /> : null}
    </Card>
  );
}

export function LoanScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen scroll title={t('loans.loan.title')}>
      <Loaded query={useQuery(ownLoanQuery, { id })}>
        {(loan) => (
          <>
            <LoanOverview loan={loan} />
            {loan.status === 'active' && loan.skips.length > 0 ? (
              <SkipCard skip={loan.skips.at(-1)} />
            ) : null}
            <Actions loan={loan} />
            <Schedule loan={loan} />
            <Ledger entries={loan.entries} />
            {loan.status === 'active' ? (
              <Notice tone="neutral" message={t('loans.loan.earlyNote')} />
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
