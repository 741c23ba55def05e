import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from '../i18n/translate';

/** A `YYYY-MM-DD` date in words, the same in every zone. */
export function formatDate(date, pattern = 'EEE d MMM') {
  return format(new Date(`${date}T12:00:00`), pattern);
}

export function formatPhoneTime(instant) {
  return format(new Date(instant), 'HH:mm');
}

/** "Today", "Yesterday", a weekday or a date, by the phone's zone. */
export function formatPhoneDay(instant, now) {
  const date = new Date(instant);
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo <= 0) return t('dates.today');
  if (daysAgo === 1) return t('dates.yesterday');
  if (daysAgo < 7) return format(date, 'EEEE');
  return format(date, date.getFullYear() === new Date(now).getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** For the corner of a list row: the time if today, or else the day. */
export function formatRecent(instant, now) {
  const isToday = differenceInCalendarDays(now, new Date(instant)) <= 0;
  return isToday ? formatPhoneTime(instant) : formatPhoneDay(instant, now);
}
