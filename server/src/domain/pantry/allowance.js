import { toStaff } from '../../infra/live/audience.js';
import { invalid } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { findCalendar, requireCalendar } from '../office/office.js';
import { readSettings, writeSettings } from '../office/settings.js';

export function readPantrySettings(context) {
  return readSettings(context, 'pantry', { weeklyPoints: 10 });
}

function mondayOf(calendar, now) {
  return calendar.weekOf(now).days[0].date;
}

async function unusedAllowance(context) {
  const [calendar, { weeklyPoints }] = await Promise.all([
    requireCalendar(context),
    readPantrySettings(context),
  ]);
  return {
    employeeId: context.actor.id,
    weekStart: mondayOf(calendar, context.now),
    limitPoints: weeklyPoints,
    usedPoints: 0,
  };
}

function rowOf({ employeeId, weekStart }) {
  return (eb) => eb.and({ employeeId, weekStart });
}

/** A week has no row until its first order, so the allowance refreshes with nobody acting. */
export async function readAllowance(context) {
  const unused = await unusedAllowance(context);
  return (
    (await context.db
      .selectFrom('allowances')
      .selectAll()
      .where(rowOf(unused))
      .executeTakeFirst()) ?? unused
  );
}

/** Checks and debits in one statement, and returns the week that was charged. */
export async function debit(tx, points) {
  const unused = await unusedAllowance(tx);
  await tx.db
    .insertInto('allowances')
    .values(unused)
    .onConflict((clash) => clash.doNothing())
    .execute();
  const charged = await tx.db
    .updateTable('allowances')
    .set((eb) => ({ usedPoints: eb('usedPoints', '+', points) }))
    .where(rowOf(unused))
    .where((eb) => eb(eb('usedPoints', '+', points), '<=', eb.ref('limitPoints')))
    .returning('weekStart')
    .executeTakeFirst();
  if (!charged) throw invalid('allowance_exceeded', 'Not enough allowance this week');
  return charged.weekStart;
}

export async function refund({ db }, order) {
  await db
    .updateTable('allowances')
    .set((eb) => ({ usedPoints: eb('usedPoints', '-', order.totalPoints) }))
    .where(rowOf(order))
    .execute();
}

/** A new limit holds from this week, for those who have ordered already too. */
export function configurePantry(context, settings) {
  return context.transact(async (tx) => {
    await writeSettings(tx, 'pantry', settings);
    const calendar = await findCalendar(tx);
    if (calendar) {
      await tx.db
        .updateTable('allowances')
        .set({ limitPoints: settings.weeklyPoints })
        .where('weekStart', '=', mondayOf(calendar, tx.now))
        .execute();
    }
    await audit(tx, 'pantry.configured', null, settings);
    tx.publish(toStaff, 'catalog.changed', { catalog: 'pantry' });
    return settings;
  });
}
