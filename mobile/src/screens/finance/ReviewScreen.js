import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { approveRequest } from '../../api/finance';
import { Affordability } from '../../components/finance/Affordability';
import { BorrowerCard } from '../../components/finance/Borrower';
import { ButtonPair } from '../../components/finance/ButtonPair';
import { RejectionSheet } from '../../components/finance/RejectionSheet';
import { Screen } from '../../components/layout/Screen';
import { RequestDetails } from '../../components/loans/RequestDetails';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { requestQuery } from '../../stores/finance';
import { confirm } from '../../stores/overlays';

function Decision({ request, onReject }) {
  const { t } = useTranslation();
  const money = useMoney();
  const approval = useAction(approveRequest);
  const { id, amount, employee, firstApprover, affordability } = request;
  const hasApproved = useMe().id === firstApprover?.id;

  async function approve() {
    const isFirstOfTwo = request.needsSecondApproval && !firstApprover;
    const isSure = await confirm({
      title: t('finance.request.approveTitle', {
        amount: money.format(amount),
        name: employee.name,
      }),
      message: t(isFirstOfTwo ? 'finance.request.firstOfTwo' : 'finance.request.approveMessage'),
      confirmLabel: t('finance.approve'),
    });
    if (isSure) approval.run(id);
  }

  return (
    <>
      <Notice message={hasApproved && t('finance.request.awaitingColleague')} />
      <ButtonPair
        other={{ label: t('finance.reject'), onPress: onReject }}
        main={{
          label: t('finance.approve'),
          disabled: hasApproved || Boolean(affordability.problem),
          busy: approval.isBusy,
          onPress: approve,
        }}
      />
    </>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const [isRejecting, setRejecting] = useState(false);
  const query = useQuery(requestQuery, { id });
  const { status, employeeId, loanId, loanStatus } = query.data ?? {};
  const mayDecide = useMe().id !== employeeId && status === 'submitted';
  const footer = loanId ? (
    <Button
      label={t(loanStatus === 'approved' ? 'finance.request.goToPayout' : 'loans.request.openLoan')}
      onPress={() => router.replace(`/finance/loans/${loanId}`)}
    />
  ) : (
    mayDecide && <Decision request={query.data} onReject={() => setRejecting(true)} />
  );

  return (
    <Screen scroll title={t('loans.request.title')} footer={footer}>
      <Loaded query={query}>
        {(request) => (
          <>
            <BorrowerCard employee={request.employee} />
            <RequestDetails request={request}>
              {request.affordability ? (
                <Affordability affordability={request.affordability} />
              ) : null}
            </RequestDetails>
            {isRejecting ? (
              <RejectionSheet request={request} onClose={() => setRejecting(false)} />
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
