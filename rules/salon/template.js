import { MINUTE, after, overlaps } from '../common/durations.js';

export const MAX_BREAKS = 6;

function slotsOfDay({ breaks, slotMinutes }, { opensAt, closesAt }, at) {
  const pauses = breaks.map(({ start, end }) => ({ start: at(start), end: at(end) }));
  const closing = at(closesAt);
  const slotFrom = (start) => ({ start, end: after(start, slotMinutes * MINUTE) });
  const slots = [];

  for (let slot = slotFrom(at(opensAt)); slot.end <= closing;) {
    const pause = pauses.find((one) => overlaps(one, slot));
    if (!pause) slots.push(slot);
    slot = slotFrom((pause ?? slot).end);
  }
  return slots;
}

/**
 * The `{ start, end }` of each slot that a weekly template yields in a week of the calendar.
 * Slots run back to back from opening time, and again from the end of each break.
 */
export function slotsOfWeek(template, week, calendar) {
  return week.days.flatMap(({ date }, index) => {
    const hours = template.days[index];
    return hours.isOpen
      ? slotsOfDay(template, hours, (time) => calendar.instantAt(date, time))
      : [];
  });
}
