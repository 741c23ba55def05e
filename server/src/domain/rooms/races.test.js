import { MINUTE, after, millis, overlaps } from '@companion/rules/common/durations';
import { QUARTER } from '@companion/rules/rooms/limits';
import { nextQuarter, quartersOf, spanFrom } from '@companion/rules/rooms/times';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addRoom, book } from '../../../test/rooms.js';
import { startCompany } from '../../../test/startCompany.js';

// Each begins shortly before a clock change or a midnight.
const OFFICES = [
  ['Europe/Berlin', '2027-03-28T01:05:00+01:00'],
  ['America/New_York', '2027-11-07T00:35:00-04:00'],
  ['America/Santiago', '2027-04-03T22:20:00-03:00'],
  ['Australia/Lord_Howe', '2027-10-03T01:05:00+10:30'],
  ['Pacific/Chatham', '2027-04-04T02:35:00+13:45'],
  ['Asia/Kathmandu', '2027-03-10T22:05:00+05:45'],
  ['Asia/Kolkata', '2027-03-10T22:20:00+05:30'],
];

const wish = fc.record({
  kind: fc.constantFrom('book', 'book', 'book', 'move', 'move', 'extend', 'end', 'cancel'),
  target: fc.nat(20),
  room: fc.nat(1),
  delay: fc.nat(8),
  quarters: fc.integer({ min: 1, max: 5 }),
});
const round = fc.record({
  minutesLater: fc.nat(20),
  wishes: fc.array(wish, { minLength: 4, maxLength: 8 }),
});

const timesOf = ({ id, roomId, start, end }) => ({ id, roomId, start, end });
const byId = (a, b) => a.id.localeCompare(b.id);

async function play(company, opening, rounds, tally) {
  const { ana, ben, cho, clock } = company;
  const people = [ana, ben, cho];
  clock.set(opening);
  const rooms = [await addRoom(company, 'One'), await addRoom(company, 'Two')];
  const roomIds = rooms.map(({ id }) => id);
  // What the server last confirmed, by id.
  const confirmed = new Map();

  function send({ kind, target, room, delay, quarters }, existing) {
    const span = spanFrom(after(nextQuarter(clock.now()), delay * QUARTER), quarters * QUARTER);
    if (kind === 'book' || !existing) return ['book', book(people[target % 3], rooms[room], span)];
    const holder = people.find(({ id }) => id === existing.employeeId);
    const path = `/room-bookings/${existing.id}`;
    const request = {
      move: () => holder.patch(path, { roomId: roomIds[room], ...span }),
      extend: () => holder.patch(path, { end: after(existing.end, (1 + room) * QUARTER) }),
      end: () => holder.put(`${path}/ending`),
      cancel: () => holder.delete(path),
    }[kind];
    return [kind, request()];
  }

  async function playRound(wishes) {
    const open = [...confirmed.values()].filter(({ end }) => millis(end) > clock.now());
    const replies = new Map();
    await Promise.all(
      wishes.map(async (one) => {
        const [kind, request] = send(one, open[one.target % open.length]);
        const reply = await request.catch((error) => {
          expect([409, 422]).toContain(error.status);
          tally.add(error.code);
        });
        if (!reply) return;
        tally.add(kind);
        replies.set(reply.id, [...(replies.get(reply.id) ?? []), reply]);
      }),
    );
    return replies;
  }

  for (const { minutesLater, wishes } of rounds) {
    clock.advance(minutesLater * MINUTE);
    const replies = await playRound(wishes);
    const [stored, quarters] = await company.transact(({ db }) =>
      Promise.all(
        ['roomBookings', 'roomQuarters'].map((table) =>
          db.selectFrom(table).selectAll().where('roomId', 'in', roomIds).execute(),
        ),
      ),
    );
    const held = stored.filter(({ status }) => status === 'booked');

    for (const [id, answers] of replies) {
      const now = held.find((booking) => booking.id === id);
      if (answers.some(({ status }) => status === 'cancelled')) {
        confirmed.delete(id);
        continue;
      }
      // Of changes to one booking that raced, any may have come last.
      expect(answers.map(timesOf)).toContainEqual(timesOf(now));
      confirmed.set(id, now);
    }
    expect(held.map(timesOf).sort(byId)).toEqual([...confirmed.values()].map(timesOf).sort(byId));
    for (const one of held) {
      expect(held.filter((b) => b.roomId === one.roomId && overlaps(b, one))).toEqual([one]);
    }
    expect(quarters.map((q) => `${q.bookingId} ${q.roomId} ${q.start}`).sort()).toEqual(
      held.flatMap((b) => quartersOf(b).map((start) => `${b.id} ${b.roomId} ${start}`)).sort(),
    );
  }
  return [...confirmed.values()];
}

test.each(OFFICES)(
  'in %s, racing changes never overlap, lose a booking or cross midnight',
  async (timeZone, opening) => {
    const company = await startCompany({ timeZone, now: opening });
    const dateOf = (time) => new Date(time).toLocaleDateString('en-CA', { timeZone });
    const tally = new Set();

    await fc.assert(
      fc.asyncProperty(fc.array(round, { minLength: 6, maxLength: 8 }), async (rounds) => {
        for (const { start, end } of await play(company, opening, rounds, tally)) {
          expect(dateOf(millis(end) - 1)).toBe(dateOf(start));
        }
      }),
      { seed: millis(opening) / MINUTE, numRuns: 5 },
    );

    expect([...tally]).toEqual(
      expect.arrayContaining(['book', 'move', 'extend', 'end', 'cancel', 'slot_taken']),
    );
  },
);
