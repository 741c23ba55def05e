import { gatePassForm } from '@companion/rules/passes/schemas';
import { GATE_PASS_TYPES } from '@companion/rules/passes/status';
import { gateTimesProblem } from '@companion/rules/passes/times';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { usePassForm } from '../../components/passes/usePassForm';
import { Notice } from '../../components/ui/Notice';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { useNow } from '../../hooks/useNow';

function defaultsAt(start, { dateOf, timeOf }) {
  return {
    date: dateOf(start),
    exitTime: timeOf(start),
    returnTime: '',
    type: 'official',
    reason: '',
  };
}

function toInput({ date, exitTime, returnTime, ...errand }, { instantAt }) {
  const at = (time) => (time ? instantAt(date, time) : null);
  return { ...errand, exitAt: at(exitTime), returnAt: at(returnTime) };
}

export function NewGatePassScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { form, draft } = usePassForm('gate', { schema: gatePassForm, defaultsAt, toInput });
  const problem = draft.exitAt ? gateTimesProblem(draft, now) : null;
  const problemWith = (field) => problem?.field === field && problem.message;

  return (
    <FormScreen
      form={form}
      title={t('passes.gate.new')}
      submitLabel={t('passes.gate.submit')}
      submitDisabled={Boolean(problem)}
      above={<OfficeTimeNote />}
    >
      <DateTimeField form={form} name="date" mode="date" label={t('passes.fields.date')} />
      <DateTimeField form={form} name="exitTime" mode="time" label={t('passes.fields.exitTime')} />
      <Notice tone="error" message={problemWith('exitAt')} />
      <DateTimeField
        form={form}
        name="returnTime"
        mode="time"
        optional
        label={t('passes.fields.optionalReturn')}
      />
      <Notice tone="error" message={problemWith('returnAt')} />
      <TextField form={form} name="reason" label={t('passes.fields.reason')} multiline />
      <ChoiceField
        form={form}
        name="type"
        label={t('passes.fields.type')}
        options={GATE_PASS_TYPES.map((value) => ({ value, label: t(`passes.types.${value}`) }))}
      />
    </FormScreen>
  );
}
