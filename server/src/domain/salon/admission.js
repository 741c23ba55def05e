import { SERVICES } from '@companion/rules/salon/booking';
import { checkLimits, readHolders } from './limits.js';
import { readServiceSettings } from './serviceSettings.js';
import { checkOpen, findSlots, pickSlot } from './slots.js';
import { offeredTreatments } from './wishes.js';

/**
 * Reads, once, all that decides a batch of `{ actor, input }` requests for seats or places.
 * `admit(request)` checks what the two have in common, and returns the `slot` and the `holder`.
 * The caller adds to those what it grants, so that later requests of the batch see it.
 */
export async function openAdmission(tx, requests) {
  const slots = await findSlots(tx, [...new Set(requests.map(({ input }) => input.slotId))]);
  const employeeIds = requests.map(({ actor }) => actor.id);
  const holders = await readHolders(tx, employeeIds, tx.week);
  const treatments = await offeredTreatments(tx);
  const caps = {};
  for (const service of SERVICES.filter((one) => slots.some((slot) => slot.service === one))) {
    caps[service] = (await readServiceSettings(tx, service)).weeklyCap;
  }

  function admit({ actor, input }) {
    const slot = pickSlot(slots, input.slotId);
    const holder = holders.get(actor.id);
    checkOpen(tx, slot);
    checkLimits(tx, slot, holder, { weeklyCap: caps[slot.service] });
    return { slot, holder };
  }

  return { slots, employeeIds, treatments, admit };
}
