import { useTranslation } from 'react-i18next';
import { approveSkip, cancelLoan, rejectSkip, writeOff } from '../../api/finance';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';
import { ButtonPair } from './ButtonPair';
import { ExplainSheet } from './ExplainSheet';
import { PayoutSheet, RepaymentSheet } from './TransferSheets';

function PayoutActions({ loan, open, close }) {
  const { t } = useTranslation();
  const title = t('finance.loan.cancel');
  const send = (why, options) => cancelLoan(loan.id, why, options);
  return (
    <ButtonPair
      other={{
        label: title,
        onPress: () => open(<ExplainSheet title={title} send={send} onClose={close} />),
      }}
      main={{
        label: t('finance.loan.payOut'),
        onPress: () => open(<PayoutSheet loan={loan} onClose={close} />),
      }}
    />
  );
}

function RepaymentActions({ loan, open, close }) {
  const { t } = useTranslation();
  const title = t('finance.loan.writeOff');
  const note = t('finance.loan.writeOffNote', { amount: useMoney().format(loan.balance) });
  const send = (why, options) => writeOff(loan.id, why, options);
  const writingOff = <ExplainSheet title={title} note={note} send={send} onClose={close} />;
  return (
    <ButtonPair
      other={!loan.employee.active && { label: title, onPress: () => open(writingOff) }}
      main={{
        label: t('finance.loan.repay'),
        onPress: () => open(<RepaymentSheet loan={loan} onClose={close} />),
      }}
    />
  );
}

/** The next steps for an open loan. `open(sheet)` and `close` belong to the page. */
export function LoanActions(props) {
  return props.loan.status === 'approved' ? (
    <PayoutActions {...props} />
  ) : (
    <RepaymentActions {...props} />
  );
}

export function SkipActions({ skip, open, close }) {
  const { t } = useTranslation();
  const approval = useAction(approveSkip);
  const send = (why, options) => rejectSkip(skip.id, why, options);
  const rejecting = (
    <ExplainSheet title={t('finance.loan.rejectSkip')} send={send} onClose={close} />
  );
  return (
    <ButtonPair
      other={{ label: t('finance.reject'), onPress: () => open(rejecting) }}
      main={{
        kind: 'tonal',
        label: t('finance.approve'),
        busy: approval.isBusy,
        onPress: () => approval.run(skip.id),
      }}
    />
  );
}
