import { expect, test } from 'vitest';
import { fetchMedia, upload } from '../../../test/media.js';
import { addRoom, alertsOf, at, book, span } from '../../../test/rooms.js';
import { startWithRooms } from '../../../test/startWithRooms.js';

const block = (admin, room, times) =>
  admin.post('/admin/room-blocks', { roomId: room.id, reason: 'Leak', ...times });

test('an admin edits a room, and what is not named stays', async () => {
  const company = await startWithRooms();
  const { admin, ana } = company;
  const { mediaKey } = await upload(admin, 'photo');
  const room = await addRoom(company, 'Room 10', {
    equipment: ['phone', 'screen', 'phone'],
    photoKey: mediaKey,
  });
  await addRoom(company, 'Room 9');
  const edit = (changes) => admin.patch(`/admin/rooms/${room.id}`, changes);

  expect(await edit({ capacity: 9 })).toEqual({ ...room, capacity: 9 });
  expect(room).toMatchObject({ equipment: ['screen', 'phone'], releasesNoShows: false });
  expect((await fetchMedia(ana, mediaKey)).status).toBe(200);
  expect((await ana.get('/rooms')).items.map(({ name }) => name).join()).toBe(
    'Room 9,Room 10,Room A,Room B',
  );
  await expect(edit({ capacity: 0 })).rejects.toMatchObject({ status: 422, field: 'capacity' });

  await edit({ photoKey: null });
  expect((await fetchMedia(ana, mediaKey)).status).toBe(404);
});

test('every admin route refuses an employee', async () => {
  const { ana, nobody } = await startWithRooms();
  const { paths } = await nobody.get('/openapi.json');
  const routes = Object.entries(paths)
    .filter(([path]) => path.startsWith('/admin/room'))
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method, path]));

  expect(routes).toHaveLength(11);
  for (const [method, path] of routes) {
    await expect(ana[method](path)).rejects.toMatchObject({ status: 403 });
  }
});

test('deactivating a room lists those affected without titles, and then tells them', async () => {
  const { admin, ana, ben, cho, roomA, roomB, clock } = await startWithRooms();
  await book(cho, roomA, '09:00–09:30');
  await book(cho, roomB, '10:00–11:00');
  const { id } = await book(ana, roomA, '10:00–11:00', { inviteeIds: [ben.id] });
  await cho.post('/room-watches', { roomId: roomA.id, ...span('10:00–11:00') });
  clock.set(at('09:30'));

  expect((await admin.get(`/admin/room-bookings?roomId=${roomA.id}`)).items).toEqual([
    {
      id,
      roomId: roomA.id,
      roomName: 'Room A',
      ...span('10:00–11:00'),
      holder: { id: ana.id, name: 'Ana Reyes', avatarUrl: null },
      inviteeCount: 1,
    },
  ]);
  await admin.put(`/admin/rooms/${roomA.id}/deactivation`);

  const alert = 'Cancelled: Sync | Room A, 10:00–11:00. The room is no longer in use';
  expect([(await alertsOf(ana)).at(-1), (await alertsOf(ben)).at(-1)]).toEqual([alert, alert]);
  expect(await alertsOf(cho)).toEqual([]);
  expect((await ana.get('/rooms')).items).toMatchObject([{ name: 'Room B' }]);
  await expect(book(ana, roomA, '12:00–13:00')).rejects.toMatchObject({ code: 'room_closed' });

  await admin.delete(`/admin/rooms/${roomA.id}/deactivation`);
  await book(ana, roomA, '10:00–11:00');
});

test('no booking survives a race with its room’s closing or blocking', async () => {
  const { admin, ana, roomA, roomB } = await startWithRooms();
  const bookAll = (room, hours) => hours.map((hour) => book(ana, room, `${hour}:00–${hour}:30`));

  await Promise.allSettled([
    ...[roomA, roomB].flatMap((room) => bookAll(room, [10, 11, 12])),
    admin.put(`/admin/rooms/${roomA.id}/deactivation`),
    block(admin, roomB, span('09:00–20:00')),
    ...[roomA, roomB].flatMap((room) => bookAll(room, [13, 14, 15])),
  ]);

  expect(await ana.get('/room-timeline')).toMatchObject({ bookings: [], blocks: [{}] });
});

test('a repair block cancels what is in its way, spans days, and can be lifted', async () => {
  const { admin, ana, ben, roomA, clock } = await startWithRooms();
  await book(ben, roomA, '09:00–10:00');
  await book(ana, roomA, '10:00–11:00');

  const repairs = await block(admin, roomA, { start: at('10:40'), end: '2027-03-12T08:05:00Z' });

  expect(repairs).toMatchObject({ start: at('10:30'), end: '2027-03-12T08:15:00.000Z' });
  expect(await alertsOf(ana)).toEqual([expect.stringContaining('closed for repairs: Leak')]);
  expect(await alertsOf(ben)).toEqual([]);
  await expect(block(admin, roomA, span('12:00–13:00'))).rejects.toMatchObject({ status: 409 });
  await expect(block(admin, roomA, span('07:00–08:00'))).rejects.toMatchObject({ status: 422 });

  clock.set('2027-03-11T08:00:00Z');
  const slot = { start: '2027-03-11T09:00:00Z', end: '2027-03-11T10:00:00Z' };
  expect((await ben.get('/room-timeline')).blocks).toEqual([repairs]);
  await expect(book(ben, roomA, slot)).rejects.toMatchObject({ status: 409, code: 'room_blocked' });
  await ben.post('/room-watches', { roomId: roomA.id, ...slot });

  await admin.delete(`/admin/room-blocks/${repairs.id}`);
  expect(await alertsOf(ben)).toEqual([expect.stringContaining('Room A is free')]);
  await book(ben, roomA, slot);
});

test('an admin cancels even a running booking, with a reason, and never reads its title', async () => {
  const { admin, ana, roomA } = await startWithRooms();
  const { id } = await book(ana, roomA, '09:00–11:00', { title: 'Secret' });
  const live = await admin.listen();
  const cancel = (reason) => admin.put(`/admin/room-bookings/${id}/cancellation`, { reason });
  await expect(cancel('')).rejects.toThrow('Reason is required');

  const reply = await cancel('Board visit');

  expect(await ana.get(`/room-bookings/${id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Board visit',
  });
  expect(await alertsOf(ana)).toEqual([expect.stringContaining('by an admin: Board visit')]);
  const seen = JSON.stringify([reply, await live.drain(), await admin.get('/admin/audit-entries')]);
  expect(seen).toContain('roomBooking.cancelled');
  expect(seen).not.toContain('Secret');
});

test('usage counts office hours and no-shows, and exports names as text', async () => {
  const company = await startWithRooms({ timeZone: 'Asia/Kolkata', now: '2027-03-08T03:00:00Z' });
  const { admin, ana, roomA, clock } = company;
  const strict = await addRoom(company, '=Strict', { releasesNoShows: true });
  const on = (day, start, end) => ({
    start: `2027-03-${day}T${start}:00+05:30`,
    end: `2027-03-${day}T${end}:00+05:30`,
  });
  await book(ana, roomA, on('08', '08:30', '10:00'), { atDoor: true });
  await book(ana, strict, on('08', '09:00', '10:00'));
  await ana.delete(`/room-bookings/${(await book(ana, roomA, on('08', '14:00', '15:00'))).id}`);
  clock.set('2027-03-10T03:00:00Z');
  await book(ana, roomA, on('10', '09:00', '09:30'));
  clock.set('2027-03-10T12:00:00Z');

  const { openDays, items } = await admin.get('/admin/room-usage?days=7');

  expect(openDays).toBe(2);
  expect(items).toMatchObject([
    { name: '=Strict', hoursBooked: 0, meetings: 1, noShows: 1 },
    { name: 'Room A', hoursBooked: 2, meetings: 2, noShows: 1 },
    { name: 'Room B', hoursBooked: 0, meetings: 0, noShows: 0 },
  ]);
  expect(items[1].shareByHour.slice(7, 11)).toEqual([0, 0.25, 0.75, 0]);
  expect((await admin.get('/admin/room-usage?days=1')).items[1].hoursBooked).toBe(0.5);

  const rows = (await admin.get('/admin/room-usage/export?days=7')).split('\r\n');
  expect(rows[0]).toMatch(/^Room,Floor,Hours booked,Meetings,No-shows,No-show %,00:00 booked %/);
  expect(rows[1]).toMatch(/^'=Strict,1,0,1,1,100,/);
  expect(rows[2]).toMatch(/^Room A,1,2,2,1,50,(0,){8}25,75,0/);
});
