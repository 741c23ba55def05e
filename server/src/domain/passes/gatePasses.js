import { canWithdraw, isOpen, statusAt } from '@companion/rules/passes/status';
import { decisionDeadline, exitTimeFor, gateTimesProblem } from '@companion/rules/passes/times';
import { newestFirst } from '../../infra/db/paging.js';
import { conflict } from '../../infra/refusal.js';
import { notify, withdrawNotifications } from '../notifications/notify.js';
import { requireCalendar } from '../office/office.js';
import { announcePass, approversOf } from './events.js';
import {
  describePage,
  describePass,
  insertPass,
  refuseProblem,
  requirePass,
  updatePass,
} from './records.js';
import { STATUS_SENTENCES, dayAndTime } from './wording.js';

function own({ db, actor }) {
  return db.selectFrom('gatePasses').selectAll().where('employeeId', '=', actor.id);
}

export async function listGatePasses(context, page) {
  return describePage(context, await newestFirst(own(context), 'id', page));
}

export async function readGatePass(context, id) {
  return describePass(context, await requirePass(own(context), id));
}

/** The caller's approved passes that can still be shown at the gate. */
export async function countUsableGatePasses(context) {
  const { count } = await own(context)
    .clearSelect()
    .select((eb) => eb.fn.countAll().as('count'))
    .where('status', '=', 'approved')
    .where('expiresAt', '>', context.now)
    .executeTakeFirstOrThrow();
  return count;
}

export function requestGatePass(context, input) {
  return context.transact(async (tx) => {
    const calendar = await requireCalendar(tx);
    refuseProblem(gateTimesProblem(input, tx.now));
    const holder = { employeeId: tx.actor.id, departmentId: tx.actor.departmentId };
    const approverIds = await approversOf(tx, holder);
    if (approverIds.length === 0) {
      throw conflict(
        'no_approver',
        'Your department has nobody else who can approve this pass. Ask an admin to name an approver.',
      );
    }

    const exitAt = exitTimeFor(input.exitAt, tx.now);
    const pass = await insertPass(tx, 'gate', {
      ...input,
      ...holder,
      exitAt,
      status: 'pending',
      expiresAt: decisionDeadline(exitAt),
    });
    await announcePass(tx, 'gate', pass);
    await notify(tx, approverIds, {
      module: 'passes',
      title: `${tx.actor.name} asks for a gate pass`,
      body: `Leaving ${dayAndTime(calendar, exitAt)}`,
      link: '/gate-approvals',
      subjectId: pass.id,
    });
    return describePass(tx, pass);
  });
}

export function withdrawGatePass(context, id) {
  return context.transact(async (tx) => {
    const found = await requirePass(own(tx).forUpdate(), id);
    if (!canWithdraw(found, tx.now)) {
      throw isOpen(found, tx.now)
        ? conflict('already_left', 'A pass cannot be withdrawn once the exit is recorded')
        : conflict('pass_closed', STATUS_SENTENCES[statusAt(found, tx.now)]);
    }
    const pass = await updatePass(tx, 'gate', found, { status: 'cancelled' });
    await withdrawNotifications(tx, id);
    await announcePass(tx, 'gate', pass);
    return describePass(tx, pass);
  });
}
