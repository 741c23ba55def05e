import { HOUR, millis } from '@companion/rules/common/durations';
import { shiftDate } from '@companion/rules/office/calendar';
import { guestPassForm } from '@companion/rules/passes/schemas';
import { guestWindowProblem } from '@companion/rules/passes/times';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { usePassForm } from '../../components/passes/usePassForm';
import { Notice } from '../../components/ui/Notice';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { useNow } from '../../hooks/useNow';

const USUAL_VISIT = 2 * HOUR;

function defaultsAt(start, { dateOf, timeOf }) {
  const end = start + USUAL_VISIT;
  return {
    guestName: '',
    purpose: '',
    date: dateOf(start),
    fromTime: timeOf(start),
    toTime: timeOf(end),
    endsNextDay: dateOf(end) !== dateOf(start),
  };
}

function toInput({ date, fromTime, toTime, endsNextDay, ...visit }, { instantAt }) {
  return {
    ...visit,
    validFrom: fromTime && instantAt(date, fromTime),
    validTo: toTime && instantAt(shiftDate(date, endsNextDay ? 1 : 0), toTime),
  };
}

export function NewGuestPassScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { form, draft } = usePassForm('guest', { schema: guestPassForm, defaultsAt, toInput });
  const hasWindow = Boolean(draft.validFrom && draft.validTo);
  const problem = hasWindow ? guestWindowProblem(draft) : null;
  const isOver = hasWindow && !problem && millis(draft.validTo) <= now;

  return (
    <FormScreen
      form={form}
      title={t('passes.guest.new')}
      submitLabel={t('passes.guest.submit')}
      submitDisabled={Boolean(problem)}
      above={<OfficeTimeNote />}
    >
      <TextField
        form={form}
        name="guestName"
        label={t('passes.fields.guestName')}
        autoCapitalize="words"
      />
      <TextField form={form} name="purpose" label={t('passes.fields.purpose')} />
      <DateTimeField form={form} name="date" mode="date" label={t('passes.fields.date')} />
      <DateTimeField form={form} name="fromTime" mode="time" label={t('passes.fields.from')} />
      <DateTimeField form={form} name="toTime" mode="time" label={t('passes.fields.until')} />
      <Notice tone="error" message={problem?.message} />
      <Notice tone="warning" message={isOver && t('passes.guest.alreadyOver')} />
      <SwitchField form={form} name="endsNextDay" label={t('passes.fields.endsNextDay')} />
    </FormScreen>
  );
}
