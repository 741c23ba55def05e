import { overlaps } from '@companion/rules/common/durations';
import {
  cancelDeadline,
  mayCancel,
  promotesWaitlist,
  promotionDeadline,
} from '@companion/rules/salon/booking';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { homeQuery } from '../../stores/home';
import { formatDate } from '../../utils/dates';
import { Notice } from '../ui/Notice';

/** "14:00 on Wed 10 Mar": a deadline is given exactly, never as "today". */
export function useExactTime() {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  return (instant) =>
    t('salon.exactTime', {
      time: calendar.timeOf(instant),
      day: formatDate(calendar.dateOf(instant)),
    });
}

export function Clashes({ slot, exceptId }) {
  const { t } = useTranslation();
  const { timeRange } = useOffice();
  const appointments = useQuery(homeQuery).data?.appointments ?? [];
  return appointments
    .filter((other) => other.id !== exceptId && overlaps(other, slot))
    .map((other) => (
      <Notice
        key={other.id}
        tone="warning"
        message={t('salon.confirm.clash', { title: other.title, time: timeRange(other) })}
      />
    ));
}

export function CancelTerms({ slot }) {
  const { t } = useTranslation();
  const exactTime = useExactTime();
  if (!mayCancel(slot, useNow()))
    return <Notice tone="warning" message={t('salon.confirm.final')} />;
  const message = t('salon.cancelUntil', { deadline: exactTime(cancelDeadline(slot)) });
  return <Notice tone="neutral" icon="clock-outline" message={message} />;
}

/** What happens if a seat comes free, in a sentence. */
export function useWaitlistTerms(slot) {
  const { t } = useTranslation();
  const exactTime = useExactTime();
  return promotesWaitlist(slot, useNow())
    ? t('salon.waitlist.promotes', { deadline: exactTime(promotionDeadline(slot)) })
    : t('salon.waitlist.opensToAll');
}
