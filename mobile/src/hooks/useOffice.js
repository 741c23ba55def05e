import { officeCalendar, shiftDate } from '@companion/rules/office/calendar';
import { useMemo } from 'react';
import { t } from '../i18n/translate';
import { serverNow, useAccount } from '../stores/account';
import { formatDate } from '../utils/dates';

function describe(office) {
  // Pages that need a zone are not shown without one; the rest may still name a day.
  const phoneOffset = -new Date().getTimezoneOffset();
  const calendar = officeCalendar(office.offsets ?? [{ from: 0, minutes: phoneOffset }]);

  /** "Today", "Tomorrow" or "Wed 10 Mar", for a `YYYY-MM-DD` date. */
  function dayName(date) {
    const today = calendar.dateOf(serverNow());
    if (date === today) return t('dates.today');
    if (date === shiftDate(today, 1)) return t('dates.tomorrow');
    if (date === shiftDate(today, -1)) return t('dates.yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? undefined : 'd MMM yyyy');
  }

  return {
    ...office,
    calendar,
    dayName,
    dayAndTime: (instant) => `${dayName(calendar.dateOf(instant))}, ${calendar.timeOf(instant)}`,
    timeRange: ({ start, end }) => `${calendar.timeOf(start)}–${calendar.timeOf(end)}`,
    differsFromPhone: calendar.offsetAt(serverNow()) !== -new Date(serverNow()).getTimezoneOffset(),
  };
}

/** The office's settings and calendar, and its times in words. */
export function useOffice() {
  const office = useAccount((state) => state.me.office);
  return useMemo(() => describe(office), [office]);
}
