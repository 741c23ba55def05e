import { expect, test } from 'vitest';
import { alertsOf, at, book, span } from '../../../test/rooms.js';
import { startWithRooms } from '../../../test/startWithRooms.js';

const watch = (person, room, times) =>
  person.post('/room-watches', { roomId: room.id, ...span(times) });

test('a watcher is told once, when the whole slot is free, and nothing is held', async () => {
  const { ana, ben, cho, roomA } = await startWithRooms();
  const first = await book(ana, roomA, '10:00–11:00');
  const second = await book(ana, roomA, '11:00–12:00');
  await watch(ben, roomA, '10:30–11:30');
  await watch(ben, roomA, '10:30–11:30');
  expect((await ben.get('/room-watches')).items).toMatchObject([{ roomName: 'Room A' }]);

  await ana.delete(`/room-bookings/${first.id}`);
  expect(await alertsOf(ben)).toEqual([]);
  await ana.patch(`/room-bookings/${second.id}`, { start: at('11:30') });

  const taken = await book(cho, roomA, '10:30–11:30');
  await cho.delete(`/room-bookings/${taken.id}`);
  expect(await alertsOf(ben)).toEqual([
    'Room A is free | Room A, 10:30–11:30. It is not held for you.',
  ]);
  expect((await ben.get('/room-watches')).items).toEqual([]);
});

test('an early end offers what is left of the slot, to those who still wait', async () => {
  const { ana, ben, cho, dee, roomA, clock } = await startWithRooms();
  const booking = await book(ana, roomA, '10:00–12:00');
  const kept = await watch(ben, roomA, '10:00–11:00');
  await cho.delete(`/room-watches/${kept.id}`);
  await cho.delete(`/room-watches/${(await watch(cho, roomA, '10:00–11:00')).id}`);
  await watch(dee, roomA, '10:00–10:30');

  clock.set(at('10:20'));
  await ana.put(`/room-bookings/${booking.id}/ending`);

  expect(await alertsOf(ben)).toEqual([expect.stringContaining('Room A, 10:30–11:00')]);
  expect([await alertsOf(cho), await alertsOf(dee)]).toEqual([[], []]);
});

test('a free slot, or one that could never be booked, cannot be watched', async () => {
  const { ben, roomA } = await startWithRooms();
  await expect(watch(ben, roomA, '10:00–11:00')).rejects.toMatchObject({ code: 'slot_free' });
  await expect(watch(ben, roomA, '08:00–11:00')).rejects.toMatchObject({ code: 'in_the_past' });
});

test('a watcher hears when the meeting in the way runs its course', async () => {
  const { ana, ben, roomA, clock, runJobs } = await startWithRooms();
  await book(ana, roomA, '10:00–10:30');
  await watch(ben, roomA, '10:00–11:00');

  clock.set(at('10:10'));
  await runJobs();
  expect(await alertsOf(ben)).toEqual([]);
  clock.set(at('10:16'));
  await runJobs();
  expect(await alertsOf(ben)).toEqual([expect.stringContaining('Room A, 10:30–11:00')]);
});
