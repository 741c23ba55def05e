import { conflict } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { announceCatalog } from './alerts.js';
import { checkStaffBelong } from './catalog.js';
import { applyClosures } from './closing.js';
import { editDiary } from './diary.js';
import { removeSlot } from './layout.js';
import { offerFreeSeats } from './promotion.js';
import { addSlots, checkNotEnded, requireSlot, updateSlot } from './slots.js';
import { visits } from './visits.js';

export function addExtraSlot(context, slot) {
  return editDiary(context, async (tx) => {
    const staffIds = [...new Set(slot.staffIds)];
    await checkStaffBelong(tx, slot.service, staffIds);
    const [id] = await addSlots(tx, [{ ...slot, staffIds, origin: 'extra' }]);
    await applyClosures(tx, slot.service);
    await audit(tx, 'serviceSlot.added', id, { service: slot.service, start: slot.start });
    announceCatalog(tx);
    return requireSlot(tx, id);
  });
}

/** New seats go to the waitlist first. Later edits of the template leave this number alone. */
export function setSlotCapacity(context, id, { capacity }) {
  return editDiary(context, async (tx) => {
    const slot = await requireSlot(tx, id);
    checkNotEnded(tx, slot);
    if (capacity < slot.bookedCount) {
      const message = `${slot.bookedCount} seats are booked, so there cannot be fewer`;
      throw conflict('below_booked', message, { field: 'capacity' });
    }
    const origin = slot.origin === 'extra' ? 'extra' : 'edited';
    const resized = await updateSlot(tx, id, { capacity, origin });
    await audit(tx, 'serviceSlot.resized', id, { capacity });
    announceCatalog(tx);
    return offerFreeSeats(tx, resized);
  });
}

export function removeExtraSlot(context, id) {
  return editDiary(context, async (tx) => {
    const slot = await requireSlot(tx, id);
    if (slot.origin !== 'extra') {
      throw conflict('from_template', 'This slot comes from the weekly hours. Close it instead.');
    }
    const visit = await visits(tx)
      .where('slotId', '=', id)
      .where('status', '!=', 'cancelled')
      .executeTakeFirst();
    if (visit) {
      const message =
        'This slot has bookings. Close it at the front desk, so that people are told.';
      throw conflict('slot_booked', message);
    }
    await removeSlot(tx, slot);
    await audit(tx, 'serviceSlot.removed', id);
    announceCatalog(tx);
  });
}
