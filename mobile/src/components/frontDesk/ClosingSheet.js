import { reasonInput } from '@companion/rules/salon/schemas';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../form/ReasonSheet';
import { Notice } from '../ui/Notice';

/** Asks why `slots` are closing, and says how many bookings that cancels. */
export function ClosingSheet({ slots, ...sheet }) {
  const { t } = useTranslation();
  const count = slots
    .flatMap(({ bookings }) => bookings)
    .filter(({ status }) => status === 'booked').length;

  return (
    <ReasonSheet
      {...sheet}
      schema={reasonInput}
      field={{ label: t('salon.desk.reason'), note: t('salon.desk.reasonNote') }}
      submitLabel={t('salon.desk.closeSubmit')}
    >
      <Notice
        tone={count > 0 ? 'warning' : 'neutral'}
        message={t('salon.desk.closeEffect', { count })}
      />
    </ReasonSheet>
  );
}
