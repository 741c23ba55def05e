import { expect, test } from 'vitest';
import { addRoom, alertsOf, at, book, span } from '../../../test/rooms.js';
import { startWithRooms } from '../../../test/startWithRooms.js';

const checkIn = (person, { id }) => person.put(`/room-bookings/${id}/check-in`);
const addStrictRoom = (company) => addRoom(company, 'Strict', { releasesNoShows: true });

async function runJobsAt(company, time) {
  company.clock.set(at(time));
  await company.runJobs();
}

test('check-in opens ten minutes before, to those at the meeting, and the first stands', async () => {
  const { ana, ben, cho, roomA, clock } = await startWithRooms();
  const booking = await book(ana, roomA, '10:00–11:00', { inviteeIds: [ben.id] });

  clock.set(at('09:49:59'));
  await expect(checkIn(ana, booking)).rejects.toThrow('Check-in opens at 09:50');
  clock.set(at('09:50'));
  await expect(checkIn(cho, booking)).rejects.toMatchObject({ status: 404 });
  await checkIn(ben, booking);
  clock.set(at('09:55'));
  expect((await checkIn(ana, booking)).checkedInAt).toBe(at('09:50'));

  const moved = await ana.patch(`/room-bookings/${booking.id}`, span('14:00–15:00'));
  expect(moved.checkedInAt).toBeNull();
});

test('a booking made at the door is checked in, but only for the next quarter hour', async () => {
  const { ana, roomA, clock } = await startWithRooms();
  clock.set(at('09:01'));
  const atDoor = (times) => book(ana, roomA, times, { atDoor: true });

  expect((await atDoor('09:15–09:45')).checkedInAt).toBe(at('09:01'));
  expect((await atDoor('11:00–12:00')).checkedInAt).toBeNull();
});

test('a no-show is released after 15 minutes, with no job run, only where that is on', async () => {
  const company = await startWithRooms();
  const { ana, ben, roomA, clock } = company;
  const strict = await addStrictRoom(company);
  const kept = await book(ana, roomA, '10:00–11:00');
  const missed = await book(ana, strict, '10:00–11:00');
  const held = async () => (await ben.get('/room-timeline')).bookings.map(({ id }) => id);

  clock.set(at('10:14:59'));
  expect(await held()).toHaveLength(2);
  clock.set(at('10:15'));
  expect(await held()).toEqual([kept.id]);
  expect(await ana.get(`/room-bookings/${missed.id}`)).toMatchObject({
    status: 'cancelled',
    stage: 'released',
  });
  await expect(checkIn(ana, missed)).rejects.toMatchObject({ code: 'booking_released' });
  await book(ben, strict, '10:15–11:00');

  await company.runJobs();
  expect(await alertsOf(ana)).toEqual([
    'Released: Sync | Strict, 10:00–11:00. Nobody checked in, so the room was released',
  ]);
});

test('the job announces a release, and spares a booking that was checked in to', async () => {
  const company = await startWithRooms();
  const { ana, ben } = company;
  const strict = await addStrictRoom(company);
  const attended = await book(ana, strict, '09:00–10:00');
  const missed = await book(ana, strict, '10:00–11:00');
  await checkIn(ana, attended);
  const live = await ben.listen();

  await runJobsAt(company, '09:30');
  expect(await live.drain()).toEqual([]);
  await runJobsAt(company, '10:15');
  expect(await live.next('booking.changed')).toMatchObject({ id: missed.id, status: 'cancelled' });
});

test('turning release on spares a running meeting, and turning it off spares all', async () => {
  const { admin, ana, roomA, clock } = await startWithRooms();
  const running = await book(ana, roomA, '09:00–10:00');
  await book(ana, roomA, '11:00–12:00');
  const setRelease = (releasesNoShows) =>
    admin.patch(`/admin/rooms/${roomA.id}`, { releasesNoShows });
  const deadlines = async () => (await ana.get('/room-bookings')).items.map((b) => b.releaseAt);
  clock.set(at('09:20'));

  await setRelease(true);
  await ana.patch(`/room-bookings/${running.id}`, { end: at('10:30') });
  expect(await deadlines()).toEqual([at('11:15'), null]);
  await setRelease(false);
  expect(await deadlines()).toEqual([null, null]);
});

test('everyone at a meeting is reminded once, ten minutes before its latest start', async () => {
  const company = await startWithRooms();
  const { ana, ben, cho, roomA } = company;
  const strict = await addStrictRoom(company);
  const booking = await book(ana, strict, '09:30–10:00', { inviteeIds: [ben.id] });
  await ana.patch(`/room-bookings/${booking.id}`, span('10:00–11:00'));
  await cho.delete(`/room-bookings/${(await book(cho, roomA, '10:00–11:00')).id}`);

  await runJobsAt(company, '09:49');
  expect(await alertsOf(ana)).toEqual([]);
  await runJobsAt(company, '09:50');
  await runJobsAt(company, '09:55');

  const reminder =
    'Starts at 10:00: Sync | Strict, 10:00–11:00. Check in by 10:15 to keep the room';
  expect(await alertsOf(ana)).toEqual([reminder]);
  expect((await alertsOf(ben)).slice(2)).toEqual([reminder]);
  expect(await alertsOf(cho)).toEqual([]);
});

test('extending a short meeting that has begun does not put it up for release', async () => {
  const company = await startWithRooms();
  const { ana, clock } = company;
  const { id } = await book(ana, await addStrictRoom(company), '10:00–10:15');
  clock.set(at('10:13'));

  await ana.patch(`/room-bookings/${id}`, { end: at('10:45') });
  await runJobsAt(company, '10:15');

  expect(await ana.get(`/room-bookings/${id}`)).toMatchObject({ stage: 'running' });
});
