import { payrollLineInput } from '@companion/rules/loans/schemas';
import { useTranslation } from 'react-i18next';
import { alterPayrollLine } from '../../api/finance';
import { useMoney } from '../../hooks/useMoney';
import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from '../form/FormSheet';
import { MoneyField } from '../form/MoneyField';
import { Button } from '../ui/Button';

export function PayrollLineSheet({ month, line, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: payrollLineInput,
    defaultValues: { amount: line.amount },
    send: (altered, options) => alterPayrollLine(month, line.loanId, altered, options),
    onDone: onClose,
  });
  const note = t('finance.payroll.deductedNote', { amount: useMoney().format(line.due) });
  return (
    <FormSheet form={form} title={line.employeeName} onClose={onClose}>
      <MoneyField form={form} name="amount" label={t('finance.payroll.deducted')} note={note} />
      <Button
        kind="tonal"
        label={t('finance.payroll.nothing')}
        onPress={() => form.setValue('amount', 0, { shouldDirty: true, shouldValidate: true })}
      />
    </FormSheet>
  );
}
