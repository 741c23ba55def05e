import { bookSlot } from './booking.js';
import { SLOT_FULL } from './slots.js';
import { joinWaitlist } from './waitlist.js';

/** By the id of each full slot still to come, everyone who has or had a booking in it. */
async function readFullSlots({ db, now }) {
  const rows = await db
    .selectFrom('serviceSlots as slot')
    .innerJoin('serviceBookings', 'slotId', 'slot.id')
    .select(['slotId', 'employeeId'])
    .where('end', '>', now)
    .where('start', '>', now)
    .whereRef('bookedCount', '=', 'capacity')
    .execute();
  const bookers = new Map(rows.map(({ slotId }) => [slotId, new Set()]));
  for (const { slotId, employeeId } of rows) bookers.get(slotId).add(employeeId);
  return bookers;
}

/**
 * This server's line of people asking for seats. When one finds a slot full, a single read answers
 * everyone then in line for any full slot, where each would have needed a transaction. It never
 * answers a later arrival, nor someone booked into that slot, who may be retrying that request.
 */
function createLine() {
  let arrivals = 0;
  let lastTurn = Promise.resolve();
  let soldOut = { lastTicket: 0 };

  async function serve(ticket, context, input) {
    const bookers = ticket <= soldOut.lastTicket && soldOut.bookers.get(input.slotId);
    if (bookers && !bookers.has(context.actor.id)) throw soldOut.refusal;

    try {
      return await bookSlot(context, input);
    } catch (refusal) {
      if (refusal.code === SLOT_FULL && arrivals > ticket) {
        soldOut = { refusal, lastTicket: arrivals, bookers: await readFullSlots(context) };
      }
      throw refusal;
    }
  }

  function inTurn(work) {
    const ticket = ++arrivals;
    const turn = lastTurn.then(() => work(ticket));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  return { inTurn, book: (context, input) => inTurn((ticket) => serve(ticket, context, input)) };
}

/** `bookSlot` for a request, in order of arrival. Never call it inside a transaction. */
export function bookInTurn(context, input) {
  return context.services.part(createLine).book(context, input);
}

/** The rush's second wave. Waiting here, and not on the lock, leaves the connections to others. */
export function waitInTurn(context, input) {
  return context.services.part(createLine).inTurn(() => joinWaitlist(context, input));
}
