import { statusAt } from '@companion/rules/passes/status';
import { guestWindowProblem } from '@companion/rules/passes/times';
import { newestFirst } from '../../infra/db/paging.js';
import { conflict } from '../../infra/refusal.js';
import { requireCalendar } from '../office/office.js';
import { announcePass } from './events.js';
import {
  describePage,
  describePass,
  insertPass,
  refuseProblem,
  requirePass,
  updatePass,
} from './records.js';
import { STATUS_SENTENCES } from './wording.js';

function everyones({ db }) {
  return db.selectFrom('guestPasses').selectAll();
}

function hosted(context) {
  return everyones(context).where('hostId', '=', context.actor.id);
}

export async function listGuestPasses(context, page) {
  return describePage(context, await newestFirst(hosted(context), 'id', page));
}

export async function readGuestPass(context, id) {
  return describePass(context, await requirePass(hosted(context), id));
}

/** For admins: every guest who is expected or here, soonest first, or a page of `earlier` ones. */
export async function listVisits(context, { view, ...page }) {
  const isCurrent = (eb) => eb('status', '=', 'active').and('validTo', '>', context.now);
  if (view === 'earlier') {
    const earlier = everyones(context).where((eb) => eb.not(isCurrent(eb)));
    return describePage(context, await newestFirst(earlier, 'id', page));
  }
  const current = everyones(context).where(isCurrent).orderBy('validFrom').orderBy('id');
  return describePage(context, { items: await current.execute() });
}

export function createGuestPass(context, input) {
  return context.transact(async (tx) => {
    await requireCalendar(tx);
    refuseProblem(guestWindowProblem(input));
    const pass = await insertPass(tx, 'guest', { ...input, hostId: tx.actor.id, status: 'active' });
    await announcePass(tx, 'guest', pass);
    return describePass(tx, pass);
  });
}

export function revokeGuestPass(context, id) {
  return context.transact(async (tx) => {
    const found = await requirePass(hosted(tx).forUpdate(), id);
    const status = statusAt(found, tx.now);
    if (status !== 'active') throw conflict('pass_closed', STATUS_SENTENCES[status]);
    const pass = await updatePass(tx, 'guest', found, { status: 'revoked' });
    await announcePass(tx, 'guest', pass);
    return describePass(tx, pass);
  });
}
