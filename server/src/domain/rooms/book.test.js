import { expect, test } from 'vitest';
import { addRoom, at, book, span } from '../../../test/rooms.js';
import { startCompany } from '../../../test/startCompany.js';
import { startWithRooms } from '../../../test/startWithRooms.js';

const TAKEN = { status: 409, code: 'slot_taken', message: 'This slot is taken' };

test('twenty people ask for the same hour at once, and one gets it', async () => {
  const company = await startWithRooms();
  const crowd = await company.addCrowd(20);

  const race = await Promise.allSettled(
    crowd.map((one) => book(one, company.roomA, '10:00–11:00')),
  );

  const refusals = race.filter(({ reason }) => reason).map(({ reason }) => reason);
  expect(refusals).toMatchObject(Array(19).fill(TAKEN));
  expect((await company.ana.get('/room-timeline')).bookings).toHaveLength(1);
});

test('a slot inside or around a booking is refused, and one that touches it is booked', async () => {
  const { ana, ben, roomA, roomB } = await startWithRooms();
  await book(ana, roomA, '10:00–13:00');

  for (const times of ['10:30–12:00', '09:30–13:30', '09:45–10:15', '12:45–13:15']) {
    await expect(book(ben, roomA, times)).rejects.toMatchObject(TAKEN);
  }
  expect((await ben.get('/room-bookings')).items).toEqual([]);
  await book(ben, roomA, '13:00–13:30');
  await book(ben, roomA, '09:30–10:00');
  expect(await book(ben, roomB, '10:30–12:00')).toMatchObject({
    roomId: roomB.id,
    employeeId: ben.id,
    title: 'Sync',
    status: 'booked',
    ...span('10:30–12:00'),
  });
});

test('the database itself refuses a second holder of a quarter hour', async () => {
  const { ana, roomA, transact } = await startWithRooms();
  await book(ana, roomA, '10:00–11:00');
  const other = await book(ana, roomA, '11:00–12:00');
  const quarter = { start: at('10:45'), roomId: roomA.id, bookingId: other.id, hour: 10 };

  await expect(
    transact(({ db }) => db.insertInto('roomQuarters').values(quarter).execute()),
  ).rejects.toThrow(/unique/i);
});

test('each broken rule has its own message, for admins too', async () => {
  const { admin, roomA, clock } = await startWithRooms();
  const tomorrow = { start: '2027-03-11T09:00:00Z', end: '2027-03-11T10:00:00Z' };
  const refusals = [
    ['10:05–11:00', 'Bookings start and end on a quarter hour'],
    ['10:00–10:50', 'Bookings start and end on a quarter hour'],
    ['10:00:01–11:00', 'Bookings start and end on a quarter hour'],
    ['08:45–09:30', 'A booking cannot start in the past'],
    [tomorrow, 'Rooms can be booked for today only'],
    ['10:00–10:00', 'A booking must last at least 15 minutes'],
    ['11:00–10:00', 'A booking must last at least 15 minutes'],
    ['10:00–14:15', 'A booking can last up to 4 hours'],
    [{ start: at('23:30'), end: '2027-03-10T23:15:00Z' }, 'A booking must end by midnight'],
    [{ start: 'soon', end: at('10:00') }, 'Enter a valid date and time'],
  ];
  for (const [times, message] of refusals) {
    await expect(book(admin, roomA, times)).rejects.toMatchObject({ status: 422, message });
  }
  await expect(book(admin, roomA, '10:00–11:00', { title: ' ' })).rejects.toThrow(
    'Title is required',
  );
  await expect(book(admin, { id: 'none' }, '10:00–11:00')).rejects.toMatchObject({ status: 404 });

  await book(admin, roomA, '09:00–13:00');
  await book(admin, roomA, '23:45–24:00');
  clock.set(at('13:00:01'));
  await expect(book(admin, roomA, '13:00–13:30')).rejects.toMatchObject({ code: 'in_the_past' });
});

test('in Chicago at 11:53, a booking at 13:00 is upcoming, and the evening is still today', async () => {
  const { ana, roomA } = await startWithRooms({
    timeZone: 'America/Chicago',
    now: '2027-03-10T11:53:00-06:00',
  });
  const local = (time) => `2027-03-10T${time}:00-06:00`;
  const { id } = await book(ana, roomA, { start: local('13:00'), end: local('14:00') });

  expect((await ana.get('/room-bookings')).items).toMatchObject([{ id, stage: 'upcoming' }]);
  expect((await ana.get('/home')).appointments).toMatchObject([
    { id, module: 'rooms', title: 'Sync', detail: 'Room A', link: `/rooms/bookings/${id}` },
  ]);
  await book(ana, roomA, { start: local('22:00'), end: local('23:00') });
  expect((await ana.get('/room-timeline')).bookings).toHaveLength(2);
});

test('when Berlin’s clocks go forward, an hour from 01:30 ends at 03:30', async () => {
  const { ana, roomA } = await startWithRooms({ now: '2027-03-28T00:10:00+01:00' });
  const hour = { start: '2027-03-28T01:30:00+01:00', end: '2027-03-28T03:30:00+02:00' };
  const { start, end } = await book(ana, roomA, hour);

  expect(Date.parse(end) - Date.parse(start)).toBe(3_600_000);
  expect(await ana.get('/room-timeline')).toMatchObject({
    start: '2027-03-27T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
});

test('everyone learns the times and the holder, and only those invited the title', async () => {
  const { ana, ben, cho, admin, guard, roomA } = await startWithRooms();
  const [outsider, device] = await Promise.all([cho.listen(), guard.listen()]);

  const { id } = await book(ana, roomA, '10:00–11:00', { title: 'Secret', inviteeIds: [ben.id] });

  const taken = { id, roomId: roomA.id, ...span('10:00–11:00') };
  const holder = { id: ana.id, name: 'Ana Reyes', avatarUrl: null };
  expect(await outsider.drain()).toEqual([
    {
      type: 'booking.changed',
      data: { module: 'rooms', date: '2027-03-10', status: 'booked', ...taken, holder },
    },
  ]);
  expect(await device.drain()).toEqual([]);
  expect((await cho.get('/room-timeline')).bookings).toEqual([{ ...taken, holder }]);
  expect((await ben.get(`/room-bookings/${id}`)).title).toBe('Secret');
  for (const stranger of [cho, admin]) {
    for (const path of [id, `${id}/calendar-file`]) {
      await expect(stranger.get(`/room-bookings/${path}`)).rejects.toMatchObject({ status: 404 });
    }
  }
  await expect(guard.get('/room-timeline')).rejects.toMatchObject({ status: 403 });
});

test('the timeline starts afresh at the office’s midnight', async () => {
  const { ana, roomA, clock } = await startWithRooms();
  await book(ana, roomA, '23:00–24:00');
  expect((await ana.get('/room-timeline')).bookings).toHaveLength(1);

  clock.set(at('24:00'));

  expect(await ana.get('/room-timeline')).toMatchObject({ date: '2027-03-11', bookings: [] });
  expect((await ana.get('/home')).appointments).toEqual([]);
});

test('a repeated request books once', async () => {
  const { ana, roomA } = await startWithRooms();
  const body = { roomId: roomA.id, title: 'Sync', ...span('10:00–11:00') };
  const send = () => ana.post('/room-bookings', body, { 'idempotency-key': 'one' });

  const [first, second] = await Promise.all([send(), send()]);

  expect(second).toEqual(first);
});

test('rooms need a time zone, which then stays while bookings are to come', async () => {
  const company = await startCompany({ timeZone: null });
  const { admin, ana } = company;
  const room = await addRoom(company, 'Room A');
  const setZone = (timeZone) => admin.patch('/admin/settings', { timeZone });
  await company.runJobs();
  await expect(book(ana, room, '11:00–12:00')).rejects.toMatchObject({ code: 'office_not_set_up' });

  await setZone('Europe/Berlin');
  const { id } = await book(ana, room, '11:00–12:00');
  await expect(setZone('Asia/Tokyo')).rejects.toMatchObject({ code: 'time_zone_locked' });
  await ana.delete(`/room-bookings/${id}`);
  expect((await setZone('Asia/Tokyo')).timeZone).toBe('Asia/Tokyo');
});

test('favourites are one’s own', async () => {
  const { ana, ben, roomB } = await startWithRooms();
  const favouritesOf = async (person) =>
    (await person.get('/rooms')).items.filter((room) => room.favourite).map(({ name }) => name);
  const keep = (enabled) => ana.put(`/rooms/${roomB.id}/favourite`, { enabled });

  await Promise.all([keep(true), keep(true)]);
  expect([await favouritesOf(ana), await favouritesOf(ben)]).toEqual([['Room B'], []]);
  await keep(false);
  expect(await favouritesOf(ana)).toEqual([]);
});
