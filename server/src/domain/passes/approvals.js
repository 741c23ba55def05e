import { statusAt } from '@companion/rules/passes/status';
import { newestFirst } from '../../infra/db/paging.js';
import { conflict, invalid } from '../../infra/refusal.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { requireCalendar } from '../office/office.js';
import { alertOwner, announcePass } from './events.js';
import { describePage, describePass, requirePass, updatePass } from './records.js';
import { STATUS_SENTENCES, dayAndTime } from './wording.js';

function inOwnDepartments({ db, actor }) {
  const departments = db
    .selectFrom('departmentApprovers')
    .select('departmentId')
    .where('employeeId', '=', actor.id);
  return db.selectFrom('gatePasses').where('departmentId', 'in', departments);
}

function ofOthers(context) {
  return inOwnDepartments(context).where('employeeId', '!=', context.actor.id);
}

function isWaiting(now) {
  return (eb) => eb('status', '=', 'pending').and('expiresAt', '>', now);
}

export async function countWaitingPasses(context) {
  const { count } = await ofOthers(context)
    .select((eb) => eb.fn.countAll().as('count'))
    .where(isWaiting(context.now))
    .executeTakeFirstOrThrow();
  return count;
}

/** All that wait for a decision, soonest exit first, or a page of the `earlier` ones. */
export async function listApprovals(context, { view, ...page }) {
  const passes = ofOthers(context).selectAll();
  const waiting = isWaiting(context.now);
  if (view === 'earlier') {
    const earlier = passes.where((eb) => eb.not(waiting(eb)));
    return describePage(context, await newestFirst(earlier, 'id', page));
  }
  const items = await passes.where(waiting).orderBy('exitAt').orderBy('id').execute();
  return describePage(context, { items });
}

async function lockUndecided(tx, id) {
  const pass = await requirePass(inOwnDepartments(tx).selectAll().forUpdate(), id);
  if (pass.employeeId === tx.actor.id) throw invalid('own_pass', 'You cannot decide your own pass');
  const status = statusAt(pass, tx.now);
  if (status !== 'pending') throw conflict('not_pending', STATUS_SENTENCES[status]);
  return pass;
}

export function decideGatePass(context, id, { status, comment }) {
  return context.transact(async (tx) => {
    const undecided = await lockUndecided(tx, id);
    const calendar = await requireCalendar(tx);
    const pass = await updatePass(tx, 'gate', undecided, {
      status,
      approverId: tx.actor.id,
      comment: comment || null,
      expiresAt: calendar.dayOf(undecided.exitAt).end,
    });
    await withdrawNotifications(tx, id);
    await announcePass(tx, 'gate', pass);
    await alertOwner(tx, 'gate', pass, {
      title: `Your gate pass was ${status}`,
      body: `${tx.actor.name} ${status} leaving ${dayAndTime(calendar, pass.exitAt)}`,
    });
    return describePass(tx, pass);
  });
}
