import { conflict, invalid } from '../../infra/refusal.js';
import { readServiceSettings } from './serviceSettings.js';

/** Joins or selects one person's active bookings in the week of a slot. */
export function inWeekOf({ calendar }, slot) {
  const { days } = calendar.weekOf(slot.start);
  return (eb) =>
    eb.and([
      eb('serviceBookings.service', '=', slot.service),
      eb.between('activeDate', days[0].date, days[6].date),
    ]);
}

/**
 * Refuses a second booking on a day, and one over the weekly cap. `exceptId` is a booking that is
 * being moved. The desk is held to the daily limit alone.
 */
export async function checkLimits(tx, slot, employeeId, { exceptId, byDesk } = {}) {
  const rows = await tx.db
    .selectFrom('employees')
    .leftJoin('serviceBookings', (join) =>
      join.onRef('employeeId', '=', 'employees.id').on(inWeekOf(tx, slot)),
    )
    .select(['active', 'name', 'serviceBookings.id', 'activeDate'])
    .where('employees.id', '=', employeeId)
    .execute();
  // Someone may be deactivated while their request waits for the diary.
  if (!rows[0].active) throw invalid('unknown_colleague', `${rows[0].name} has left the company`);

  const held = rows.filter(({ id }) => id && id !== exceptId);
  if (held.some(({ activeDate }) => activeDate === tx.calendar.dateOf(slot.start))) {
    const who = byDesk ? `${rows[0].name} already has` : 'You already have';
    throw conflict('one_a_day', `${who} a ${slot.service} booking that day`);
  }
  if (byDesk || exceptId || held.length === 0) return;

  const { weeklyCap } = await readServiceSettings(tx, slot.service);
  if (weeklyCap && held.length >= weeklyCap) {
    const bookings = `${weeklyCap} ${slot.service} booking${weeklyCap === 1 ? '' : 's'}`;
    throw conflict('weekly_cap', `You have reached the limit of ${bookings} a week`);
  }
}
