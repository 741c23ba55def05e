import { payoutInput, repaymentInput } from '@companion/rules/loans/schemas';
import { useTranslation } from 'react-i18next';
import { payOut, recordRepayment } from '../../api/finance';
import { useMoney } from '../../hooks/useMoney';
import { useOffice } from '../../hooks/useOffice';
import { useServerForm } from '../../hooks/useServerForm';
import { serverNow } from '../../stores/account';
import { DateTimeField } from '../form/DateTimeField';
import { FormSheet } from '../form/FormSheet';
import { MoneyField } from '../form/MoneyField';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function TransferSheet({ form, title, note, onClose, children }) {
  const { t } = useTranslation();
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <Text variant="detail">{note}</Text>
      {children}
      <DateTimeField form={form} name="date" mode="date" label={t('finance.date')} />
      <TextField
        form={form}
        name="reference"
        label={t('finance.reference')}
        autoCapitalize="characters"
      />
    </FormSheet>
  );
}

function useToday() {
  return useOffice().calendar.dateOf(serverNow());
}

export function PayoutSheet({ loan, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: payoutInput,
    defaultValues: { date: useToday(), reference: '' },
    send: (payout, options) => payOut(loan.id, payout, options),
    onDone: onClose,
  });
  const note = t('finance.loan.payOutNote', { amount: useMoney().format(loan.amount) });
  return (
    <TransferSheet form={form} title={t('finance.loan.payOut')} note={note} onClose={onClose} />
  );
}

export function RepaymentSheet({ loan, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: repaymentInput,
    defaultValues: { amount: null, date: useToday(), reference: '' },
    send: (repayment, options) => recordRepayment(loan.id, repayment, options),
    onDone: onClose,
  });
  const money = useMoney();
  const repayable = loan.balance - (loan.monthWithPayroll ? loan.next.principal : 0);
  const note = t(loan.monthWithPayroll ? 'finance.loan.repayRestNote' : 'finance.loan.repayNote', {
    amount: money.format(repayable),
  });
  return (
    <TransferSheet form={form} title={t('finance.loan.repay')} note={note} onClose={onClose}>
      <MoneyField form={form} name="amount" label={t('loans.form.amount')} />
      <Button
        kind="tonal"
        label={t('finance.loan.repayAll')}
        onPress={() =>
          form.setValue('amount', repayable, { shouldDirty: true, shouldValidate: true })
        }
      />
    </TransferSheet>
  );
}
