import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addSlot, at, book, cancel, move, wait, walkIn } from '../../../test/salon.js';
import { startCompany } from '../../../test/startCompany.js';

const PEOPLE = 7;
const SLOTS = [
  ['15:00', 10, 1],
  ['16:00', 10, 2],
  ['15:00', 11, 1],
];

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([kind, n]) => Array(n).fill(kind)));

const step = fc.record({
  kind: weighted({
    book: 6,
    wait: 7,
    cancel: 4,
    move: 3,
    walkIn: 1,
    resize: 1,
    close: 1,
    reopen: 1,
  }),
  person: fc.nat(PEOPLE - 1),
  slot: fc.nat(SLOTS.length - 1),
});
const waves = fc.array(fc.array(step, { minLength: 8, maxLength: 12 }), {
  minLength: 5,
  maxLength: 6,
});

function readRows(company, slots) {
  const ids = slots.map(({ id }) => id);
  const rowsOf = (db, table, key) =>
    db.selectFrom(table).selectAll().where(key, 'in', ids).execute();
  return company.transact(async ({ db }) => ({
    slots: await rowsOf(db, 'serviceSlots', 'id'),
    bookings: await rowsOf(db, 'serviceBookings', 'slotId'),
    places: await rowsOf(db, 'waitlistPlaces', 'slotId'),
  }));
}

function checkInvariants({ slots, bookings, places }) {
  const active = bookings.filter(({ status }) => ['booked', 'attended'].includes(status));
  const dayOf = (slotId) => slots.find(({ id }) => id === slotId).start.slice(0, 10);
  const personDay = ({ employeeId, slotId }) => `${employeeId} ${dayOf(slotId)}`;
  expect(new Set(active.map(personDay)).size).toBe(active.length);

  for (const slot of slots) {
    const seated = active.filter(({ slotId }) => slotId === slot.id);
    const waiting = places.filter(
      ({ slotId, status }) => slotId === slot.id && status === 'waiting',
    );
    expect(slot).toMatchObject({ bookedCount: seated.length, waitingCount: waiting.length });
    expect(slot.bookedCount).toBeLessThanOrEqual(slot.capacity);
    expect(waiting.map(personDay).filter((key) => seated.map(personDay).includes(key))).toEqual([]);
    if (slot.closedReason) expect([...seated, ...waiting]).toEqual([]);
  }
}

test('concurrent booking, cancelling, moving, promoting and closing keep every count true', async () => {
  const company = await startCompany();
  const { admin, salon } = company;
  const happened = new Set();
  let round = 0;

  async function play(plan) {
    const people = await company.addCrowd(PEOPLE, `round${round++}-`);
    const slots = [];
    for (const [time, day, capacity] of SLOTS) {
      slots.push(await addSlot(company, at(time, day), { capacity }));
    }
    let held = [];

    async function perform({ kind, person: index, slot: slotIndex }) {
      const [person, slot] = [people[index], slots[slotIndex]];
      const booking = held[index % held.length] ?? { id: 'none', employeeId: person.id };
      const holder = people.find(({ id }) => id === booking.employeeId);
      const closure = `/front-desk/slots/${slot.id}/closure`;
      const actions = {
        book: () => book(person, slot),
        wait: () => wait(person, slot),
        cancel: () => cancel(holder, booking),
        move: () => move(holder, booking, slot),
        walkIn: () => walkIn(salon, person, slot),
        resize: () => admin.patch(`/admin/service-slots/${slot.id}`, { capacity: 1 + (index % 2) }),
        close: () => salon.put(closure, { reason: 'Ill' }),
        reopen: () => salon.delete(closure),
      };
      await actions[kind]().then(
        () => happened.add(kind),
        ({ status }) => expect([404, 409]).toContain(status),
      );
    }

    for (const wave of plan) {
      await Promise.all(wave.map(perform));
      const rows = await readRows(company, slots);
      checkInvariants(rows);
      held = rows.bookings.filter(({ status }) => status === 'booked');
      if (held.some(({ source }) => source === 'waitlist')) happened.add('promote');
    }
  }

  await fc.assert(fc.asyncProperty(waves, play), {
    seed: 20270310,
    numRuns: 15,
    endOnFailure: true,
  });

  expect([...happened]).toEqual(
    expect.arrayContaining(['book', 'cancel', 'move', 'promote', 'close']),
  );
});
