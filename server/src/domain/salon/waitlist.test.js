import { expect, test } from 'vitest';
import {
  addSlot,
  addTreatment,
  alertsOf,
  answerTo,
  at,
  book,
  cancel,
  mark,
  move,
  ownWeek,
  slotNow,
  wait,
} from '../../../test/salon.js';
import { startCompany } from '../../../test/startCompany.js';

/** Ana holds the one seat at 15:00; Ben, Cho and Dee wait in that order. */
async function startWithLine() {
  const company = await startCompany();
  const slot = await addSlot(company, at('15:00'));
  const booking = await book(company.ana, slot);
  const places = [];
  for (const key of ['ben', 'cho', 'dee']) places.push(await wait(company[key], slot));
  return { ...company, company, slot, booking, places };
}

const positionsOf = async (person) =>
  (await ownWeek(person)).places.map(({ position }) => position);

test('a crowd that joins at once gets one position each, and nobody gets a fourth place', async () => {
  const company = await startCompany();
  const slots = [];
  for (const day of [11, 12, 13, 14]) {
    slots.push(await addSlot(company, at('15:00', day)));
    await book(company.ben, slots.at(-1));
  }
  const crowd = await company.addCrowd(8);

  const places = await Promise.all(crowd.map((person) => wait(person, slots[0])));
  const answers = await Promise.all(slots.map((slot) => answerTo(wait(company.ana, slot))));

  expect(places.map(({ position }) => position).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(answers.sort()).toEqual(['409 too_many_places', 'accepted', 'accepted', 'accepted']);
});

test('a freed seat is booked for the first in line, and everyone behind moves up', async () => {
  const { ana, ben, cho, dee, eli, slot, booking, places } = await startWithLine();
  expect(places.map(({ position }) => position)).toEqual([1, 2, 3]);
  const [behind, stranger] = await Promise.all([dee.listen(), eli.listen()]);

  await cancel(ana, booking);

  expect(await ownWeek(ben)).toMatchObject({
    bookings: [{ slotId: slot.id, status: 'booked', source: 'waitlist', seenAt: null }],
    places: [],
  });
  expect(await alertsOf(ben)).toMatchObject([{ title: 'A seat came free and is now yours' }]);
  expect([await positionsOf(cho), await positionsOf(dee)]).toEqual([[1], [2]]);
  expect(await slotNow(eli, slot)).toMatchObject({ bookedCount: 1, waitingCount: 2 });
  expect((await behind.drain()).some(({ data }) => data.service === 'salon')).toBe(true);
  expect((await stranger.drain()).filter(({ data }) => !data.slots)).toEqual([]);
});

test('someone booked that day or at the weekly cap is skipped, and keeps their place', async () => {
  const { company, admin, ana, ben, cho, dee, slot, booking } = await startWithLine();
  await book(ben, await addSlot(company, at('17:00')));
  for (const day of [11, 12]) await book(cho, await addSlot(company, at('17:00', day)));
  await admin.put('/admin/services/salon/weekly-cap', { weeklyCap: 2 });

  await move(ana, booking, await addSlot(company, at('16:00')));

  expect((await ownWeek(dee)).bookings).toMatchObject([{ slotId: slot.id }]);
  expect([await positionsOf(ben), await positionsOf(cho)]).toEqual([[1], [2]]);
});

test('promotion runs until 2 hours before; later the seat opens to all and those waiting are told', async () => {
  const { ana, ben, cho, dee, eli, clock, slot, booking } = await startWithLine();
  clock.set(at('13:00'));
  await cancel(ana, booking);
  const [promoted] = (await ownWeek(ben)).bookings;

  clock.set(at('13:01'));
  await cancel(ben, promoted);

  expect(await slotNow(eli, slot)).toMatchObject({ bookedCount: 0, waitingCount: 2 });
  for (const person of [cho, dee]) {
    expect(await alertsOf(person)).toMatchObject([{ title: 'A seat came free' }]);
  }
  expect([await alertsOf(ben), await alertsOf(eli)]).toEqual([[], []]);
  await book(dee, slot);
  expect([await positionsOf(cho), await positionsOf(dee)]).toEqual([[1], []]);
});

test('a person has three places over both services, and rejoins at the back', async () => {
  const { company, ana, ben, cho, eli, slot, places } = await startWithLine();
  const others = [];
  for (const day of [11, 12, 13]) {
    others.push(await addSlot(company, at('15:00', day), { service: 'relaxation' }));
  }
  expect(await answerTo(wait(ben, others[0]))).toBe('409 seat_free');
  for (const other of others) await book(eli, other);

  const answers = await Promise.all(others.map((other) => answerTo(wait(ben, other))));

  expect(answers.sort()).toEqual(['409 too_many_places', 'accepted', 'accepted']);
  expect(await answerTo(wait(cho, slot))).toBe('409 already_waiting');
  expect(await answerTo(wait(ana, slot))).toBe('409 one_a_day');
  expect(await answerTo(cho.delete(`/waitlist-places/${places[0].id}`))).toBe('404 not_found');
  await ben.delete(`/waitlist-places/${places[0].id}`);
  expect((await wait(ben, slot)).position).toBe(3);
});

test('new seats go to the line, with what each person asked for', async () => {
  const { company, admin, eli, slot } = await startWithLine();
  const haircut = await addTreatment(company, 'Haircut');
  await wait(eli, slot, { treatmentId: haircut.id, note: 'Short' });

  const grown = await admin.patch(`/admin/service-slots/${slot.id}`, { capacity: 6 });

  expect(grown).toMatchObject({ capacity: 6, bookedCount: 5, waitingCount: 0 });
  expect((await ownWeek(eli)).bookings).toMatchObject([{ treatment: 'Haircut', note: 'Short' }]);
});

test('a promotion cannot be a no-show unless it was seen before the start', async () => {
  const { admin, ben, cho, salon, clock, slot } = await startWithLine();
  await admin.patch(`/admin/service-slots/${slot.id}`, { capacity: 3 });
  const [[his], [hers]] = [(await ownWeek(ben)).bookings, (await ownWeek(cho)).bookings];
  await ben.put(`/service-bookings/${his.id}/acknowledgement`);
  clock.set(at('15:10'));
  await cho.put(`/service-bookings/${hers.id}/acknowledgement`);

  expect(await answerTo(mark(salon, his, 'no_show'))).toBe('accepted');
  expect(await answerTo(mark(salon, hers, 'no_show'))).toBe('422 promotion_unseen');
  expect(await salon.delete(`/front-desk/bookings/${hers.id}`)).toMatchObject({
    cancelledBy: 'desk',
  });
});

test('a leaver’s places and bookings go, and the seat passes down the line', async () => {
  const { admin, ana, ben, cho, dee, slot } = await startWithLine();

  for (const { id } of [ben, ana]) await admin.put(`/admin/employees/${id}/deactivation`);

  expect((await ownWeek(cho)).bookings).toMatchObject([{ slotId: slot.id }]);
  expect(await slotNow(dee, slot)).toMatchObject({ bookedCount: 1, waitingCount: 1 });
});
