import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { withdrawRequest } from '../../api/loans';
import { Screen } from '../../components/layout/Screen';
import { RequestDetails } from '../../components/loans/RequestDetails';
import { askedInWords } from '../../components/loans/words';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { ownRequestQuery } from '../../stores/loans';
import { confirm } from '../../stores/overlays';

function Withdraw({ id }) {
  const { t } = useTranslation();
  const withdrawal = useAction(withdrawRequest);

  async function withdraw() {
    const isSure = await confirm({
      title: t('loans.request.withdrawTitle'),
      message: t('loans.request.withdrawMessage'),
      confirmLabel: t('loans.request.withdrawConfirm'),
      cancelLabel: t('loans.request.keep'),
      destructive: true,
    });
    if (isSure) withdrawal.run(id);
  }
  return (
    <Button
      kind="outlined"
      destructive
      label={t('loans.request.withdraw')}
      busy={withdrawal.isBusy}
      onPress={withdraw}
    />
  );
}

function Suggestion({ request: { id, productId, suggestion } }) {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <Card title={t('loans.request.suggestion')}>
      <Text>{askedInWords(suggestion, money)}</Text>
      <Button
        label={t('loans.request.useSuggestion')}
        onPress={() => router.replace(`/loans/new?product=${productId}&from=${id}`)}
      />
    </Card>
  );
}

export function RequestScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(ownRequestQuery, { id });
  const { status, loanId } = query.data ?? {};
  const footer = loanId ? (
    <Button label={t('loans.request.openLoan')} onPress={() => router.push(`/loans/${loanId}`)} />
  ) : (
    status === 'submitted' && <Withdraw id={id} />
  );

  return (
    <Screen scroll title={t('loans.request.title')} footer={footer}>
      <Loaded query={query}>
        {(request) => (
          <RequestDetails request={request}>
            {request.suggestion ? <Suggestion request={request} /> : null}
          </RequestDetails>
        )}
      </Loaded>
    </Screen>
  );
}
