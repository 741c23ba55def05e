import { overlaps } from '@companion/rules/common/durations';
import { hasStarted } from '@companion/rules/salon/booking';
import { slotsOfWeek } from '@companion/rules/salon/template';
import { announceCatalog } from './alerts.js';
import { listStaff } from './catalog.js';
import { applyClosures, clearSlot } from './closing.js';
import { editDiary } from './diary.js';
import { offerFreeSeats } from './promotion.js';
import { staffFor } from './rota.js';
import { readServiceSettings, writeServiceSettings } from './serviceSettings.js';
import { addSlots, slotsWithin, updateSlot } from './slots.js';

export async function removeSlot(tx, slot) {
  await clearSlot(tx, slot, 'This time is no longer offered');
  await updateSlot(tx, slot.id, { removed: true });
}

/** Fits one existing slot to the template: it `fits`, is `removed`, or is `kept` for its bookings. */
async function refit(tx, slot, wanted, { capacity }) {
  if (!wanted.some(({ start, end }) => start === slot.start && end === slot.end)) {
    if (slot.bookedCount > 0) return 'kept';
    // Were it replaced, the time that the desk closed would be open again.
    if (slot.closedReason && !slot.closureId) return 'fits';
    await removeSlot(tx, slot);
    return 'removed';
  }
  if (slot.origin === 'edited') return 'fits';

  const seats = Math.max(capacity, slot.bookedCount);
  if (seats !== slot.capacity) {
    await offerFreeSeats(tx, await updateSlot(tx, slot.id, { capacity: seats }));
  }
  return seats > capacity ? 'kept' : 'fits';
}

/**
 * Makes the rest of this week follow the template. It drops no booking: it returns the booked
 * slots that had to stay as they were, and adds none that would overlap them.
 */
export async function layOutWeek(tx, service, template) {
  const { week } = tx;
  const wanted = slotsOfWeek(template, week, tx.calendar);
  const standing = [];
  const kept = [];

  for (const slot of await slotsWithin(tx, service, week)) {
    if (slot.origin === 'extra') continue;
    const fate = hasStarted(slot, tx.now) ? 'fits' : await refit(tx, slot, wanted, template);
    if (fate !== 'removed') standing.push(slot);
    if (fate === 'kept') kept.push(slot);
  }

  const staff = await listStaff(tx, service);
  const missing = wanted
    .filter((slot) => !hasStarted(slot, tx.now) && !standing.some((old) => overlaps(old, slot)))
    .map((slot) => ({ ...slot, service, origin: 'template', capacity: template.capacity }))
    .map((slot) => ({ ...slot, staffIds: staffFor(slot, staff, tx.calendar) }));
  await addSlots(tx, missing);
  await applyClosures(tx, service);
  await writeServiceSettings(tx, service, { template, laidOutWeek: week.start });
  announceCatalog(tx);
  return kept;
}

/** Whoever first looks at a new week lays it out, so that no job has to have run. Returns the settings. */
export async function openWeek(context, service, calendar) {
  const isDue = ({ template, laidOutWeek }, now) =>
    template && laidOutWeek !== calendar.weekOf(now).start;

  const settings = await readServiceSettings(context, service);
  if (isDue(settings, context.now)) {
    await editDiary(context, async (tx) => {
      const latest = await readServiceSettings(tx, service);
      if (isDue(latest, tx.now)) await layOutWeek(tx, service, latest.template);
    });
  }
  return settings;
}
