import { conflict, invalid } from '../../infra/refusal.js';

/** Joins or selects the active bookings of a week. */
export function activeIn({ days }) {
  return (eb) => eb.between('activeDate', days[0].date, days[6].date);
}

/** By employee id, `{ name, active, bookings }`: what each holds that week, in both services. */
export async function readHolders({ db }, employeeIds, week) {
  const rows = await db
    .selectFrom('employees')
    .leftJoin('serviceBookings', (join) =>
      join.onRef('employeeId', '=', 'employees.id').on(activeIn(week)),
    )
    .select(['employees.id as holderId', 'active', 'name'])
    .select(['serviceBookings.id', 'service', 'activeDate'])
    .where('employees.id', 'in', employeeIds)
    .execute();
  const holders = new Map(
    rows.map(({ holderId, name, active }) => [holderId, { name, active, bookings: [] }]),
  );
  for (const row of rows) if (row.id) holders.get(row.holderId).bookings.push(row);
  return holders;
}

/** Refuses a second booking on a day, and one over `weeklyCap`. `exceptId` is being moved. */
export function checkLimits(tx, slot, holder, { weeklyCap, exceptId, byDesk }) {
  // Someone may be deactivated while their request waits for the diary.
  if (!holder.active) throw invalid('unknown_colleague', `${holder.name} has left the company`);

  const held = holder.bookings.filter(
    ({ id, service }) => service === slot.service && id !== exceptId,
  );
  if (held.some(({ activeDate }) => activeDate === tx.calendar.dateOf(slot.start))) {
    const who = byDesk ? `${holder.name} already has` : 'You already have';
    throw conflict('one_a_day', `${who} a ${slot.service} booking that day`);
  }
  if (weeklyCap && held.length >= weeklyCap) {
    const bookings = `${weeklyCap} ${slot.service} booking${weeklyCap === 1 ? '' : 's'}`;
    throw conflict('weekly_cap', `You have reached the limit of ${bookings} a week`);
  }
}

/** A move, and the desk, are held to the daily limit alone. */
export async function checkDailyLimit(tx, slot, employeeId, options) {
  const holders = await readHolders(tx, [employeeId], tx.calendar.weekOf(slot.start));
  checkLimits(tx, slot, holders.get(employeeId), options);
}
