import { holdsAny } from '@companion/rules/people/roles';
import { newId } from '../../infra/ids.js';
import { conflict, forbidden, invalid, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { announceCatalog, tell } from './alerts.js';
import { markCancelled } from './cancelling.js';
import { editDiary } from './diary.js';
import { endPlaces } from './places.js';
import { recountSeats } from './seats.js';
import { checkNotClosed, checkNotEnded, requireSlot, slotsOf, updateSlot } from './slots.js';
import { visits } from './visits.js';

const OPEN = { closedReason: null, closureId: null };

/** Cancels what is booked in a slot and ends its waitlist, telling everyone why. */
export async function clearSlot(tx, slot, reason) {
  if (slot.bookedCount + slot.waitingCount === 0) return;
  const booked = await visits(tx)
    .where('slotId', '=', slot.id)
    .where('status', '=', 'booked')
    .execute();
  for (const { id } of booked) await markCancelled(tx, id, 'closure', reason);

  const alert = { detail: `Closed: ${reason}`, tab: 'book' };
  const holderIds = booked.map(({ employeeId }) => employeeId);
  await tell(tx, holderIds, slot, { ...alert, title: 'Your booking was cancelled' });
  const waitingIds = await endPlaces(tx, slot, 'closed');
  await tell(tx, waitingIds, slot, { ...alert, title: 'A slot you were waiting for has closed' });
  await recountSeats(tx, slot);
}

async function close(tx, slot, closedReason, closureId = null) {
  await updateSlot(tx, slot.id, { closedReason, closureId });
  await clearSlot(tx, slot, closedReason);
}

export function closeSlot(context, id, { reason }) {
  return editDiary(context, async (tx) => {
    const slot = await requireSlot(tx, id);
    checkNotEnded(tx, slot);
    checkNotClosed(slot);
    await close(tx, slot, reason);
    await audit(tx, 'serviceSlot.closed', id);
    announceCatalog(tx);
  });
}

export function reopenSlot(context, id) {
  return editDiary(context, async (tx) => {
    const slot = await requireSlot(tx, id);
    checkNotEnded(tx, slot);
    const closures = await closuresFrom(tx, slot.service, tx.calendar.dateOf(slot.start));
    if (closures.some((closure) => covers(closure, tx.calendar.dateOf(slot.start)))) {
      throw conflict('day_closed', 'The whole day is closed. Reopen the day first.');
    }
    await updateSlot(tx, id, OPEN);
    await audit(tx, 'serviceSlot.reopened', id);
    announceCatalog(tx);
  });
}

export function covers({ firstDate, lastDate }, date) {
  return firstDate <= date && date <= lastDate;
}

export function closuresFrom({ db }, service, date) {
  return db
    .selectFrom('serviceClosures')
    .selectAll()
    .where('service', '=', service)
    .where('lastDate', '>=', date)
    .orderBy('firstDate')
    .execute();
}

/** Closes each open slot that is not over and falls on a closed day. */
export async function applyClosures(tx, service) {
  const closures = await closuresFrom(tx, service, tx.calendar.dateOf(tx.now));
  if (closures.length === 0) return;
  const open = await slotsOf(tx, service)
    .where('end', '>', tx.now)
    .where('closedReason', 'is', null)
    .execute();
  for (const slot of open) {
    const closure = closures.find((one) => covers(one, tx.calendar.dateOf(slot.start)));
    if (closure) await close(tx, slot, closure.reason, closure.id);
  }
}

function checkWithinReach({ actor, week }, { lastDate }) {
  if (lastDate <= week.days[6].date || holdsAny(actor, ['admin'])) return;
  throw forbidden('missing_role', 'Only an admin manages closures beyond this week');
}

/** Closes whole days, those whose slots do not exist yet included. */
export function closeDays(context, { services, ...closure }) {
  return editDiary(context, async (tx) => {
    checkWithinReach(tx, closure);
    if (closure.firstDate < tx.calendar.dateOf(tx.now)) {
      throw invalid('date_past', 'A closure cannot start in the past', { field: 'firstDate' });
    }
    const items = [...new Set(services)].map((service) => ({ ...closure, service, id: newId() }));
    await tx.db.insertInto('serviceClosures').values(items).execute();
    for (const { id, service, firstDate, lastDate } of items) {
      await applyClosures(tx, service);
      await audit(tx, 'serviceClosure.added', id, { service, firstDate, lastDate });
    }
    announceCatalog(tx);
    return { items };
  });
}

/** The slots open again, empty: what the closure cancelled stays cancelled. */
export function reopenDays(context, id) {
  return editDiary(context, async (tx) => {
    const closure = await tx.db
      .deleteFrom('serviceClosures')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    if (!closure) throw notFound('Closure');
    checkWithinReach(tx, closure);

    await tx.db
      .updateTable('serviceSlots')
      .set(OPEN)
      .where('end', '>', tx.now)
      .where('closureId', '=', id)
      .execute();
    await applyClosures(tx, closure.service);
    await audit(tx, 'serviceClosure.removed', id);
    announceCatalog(tx);
  });
}
