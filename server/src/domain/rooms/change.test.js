import { expect, test } from 'vitest';
import { alertsOf, at, book, span } from '../../../test/rooms.js';
import { startWithRooms } from '../../../test/startWithRooms.js';

const pathOf = ({ id }) => `/room-bookings/${id}`;

test('a move onto someone else’s booking is refused, and the original stands', async () => {
  const { ana, ben, cho, roomA, roomB } = await startWithRooms();
  const own = await book(ana, roomA, '10:00–11:00');
  await book(ben, roomB, '11:00–12:00');

  await expect(
    ana.patch(pathOf(own), { roomId: roomB.id, title: 'Moved', ...span('10:30–11:30') }),
  ).rejects.toMatchObject({ status: 409, code: 'slot_taken' });

  expect(await ana.get(pathOf(own))).toEqual(own);
  await expect(book(cho, roomA, '10:00–10:15')).rejects.toMatchObject({ code: 'slot_taken' });
  await book(cho, roomB, '10:30–11:00');
});

test('a booking may move across its own time, and frees what it leaves', async () => {
  const { ana, ben, roomA } = await startWithRooms();
  const own = await book(ana, roomA, '10:00–11:00');

  expect(await ana.patch(pathOf(own), span('10:30–11:30'))).toMatchObject(span('10:30–11:30'));

  await book(ben, roomA, '10:00–10:30');
  expect(await ana.patch(pathOf(own), {})).toMatchObject({ title: 'Sync' });
  await expect(ana.patch(pathOf(own), { start: at('08:45') })).rejects.toMatchObject({
    code: 'in_the_past',
  });
});

test('once started, only the end and the title change, within the rules', async () => {
  const { ana, ben, roomA, roomB, clock } = await startWithRooms();
  const own = await book(ana, roomA, '10:00–11:00');
  await book(ben, roomA, '11:30–12:00');
  const change = (changes) => ana.patch(pathOf(own), changes);
  clock.set(at('10:20'));

  for (const changes of [{ start: at('10:30') }, { roomId: roomB.id }, { inviteeIds: [ben.id] }]) {
    await expect(change(changes)).rejects.toMatchObject({ status: 409, code: 'booking_started' });
  }
  await expect(ana.delete(pathOf(own))).rejects.toMatchObject({ code: 'booking_started' });
  await expect(change({ end: at('10:15') })).rejects.toMatchObject({ code: 'end_in_the_past' });
  await expect(change({ end: at('14:15') })).rejects.toMatchObject({ code: 'too_long' });
  await expect(change({ end: at('11:45') })).rejects.toMatchObject({ code: 'slot_taken' });
  expect(await change({ roomId: roomA.id, title: 'Longer', ...span('10:00–11:30') })).toMatchObject(
    { title: 'Longer', end: at('11:30'), stage: 'running' },
  );

  clock.set(at('11:30'));
  await expect(change({ title: 'Late' })).rejects.toMatchObject({ code: 'booking_ended' });
});

test.each([
  ['10:00', '10:15'],
  ['10:16', '10:30'],
  ['10:30', '10:30'],
])('ending at %s frees the room from %s', async (now, end) => {
  const { ana, ben, roomA, clock } = await startWithRooms();
  const own = await book(ana, roomA, '10:00–11:00');
  const endNow = () => ana.put(`${pathOf(own)}/ending`);
  await expect(endNow()).rejects.toMatchObject({ code: 'booking_not_started' });

  clock.set(at(now));

  expect((await endNow()).end).toBe(at(end));
  await book(ben, roomA, `${end}–11:00`);
});

test('only the holder cancels, and cancelling again leaves the next booking alone', async () => {
  const { ana, ben, cho, admin, roomA } = await startWithRooms();
  const own = await book(ana, roomA, '10:00–11:00', { inviteeIds: [ben.id] });
  for (const [person, status] of [
    [ben, 403],
    [cho, 404],
    [admin, 404],
  ]) {
    await expect(person.delete(pathOf(own))).rejects.toMatchObject({ status });
    await expect(person.patch(pathOf(own), { title: 'Mine' })).rejects.toMatchObject({ status });
  }

  expect((await ana.delete(pathOf(own))).status).toBe('cancelled');
  await book(cho, roomA, '10:00–11:00');
  await ana.delete(pathOf(own));

  await expect(book(ben, roomA, '10:00–11:00')).rejects.toMatchObject({ code: 'slot_taken' });
  await expect(ana.patch(pathOf(own), span('12:00–13:00'))).rejects.toMatchObject({
    code: 'booking_cancelled',
  });
});

test('invitees hear of each change, and one who is taken off loses sight of it', async () => {
  const { ana, ben, cho, dee, roomA, roomB } = await startWithRooms();
  const own = await book(ana, roomA, '10:00–11:00', {
    inviteeIds: [ben.id, cho.id, ben.id, ana.id],
  });
  expect(own.invitees.map(({ name }) => name)).toEqual(['Ben Okoro', 'Cho Müller']);
  expect((await cho.get('/home')).appointments).toHaveLength(1);

  await ana.patch(pathOf(own), { roomId: roomB.id, title: 'Plans', inviteeIds: [ben.id, dee.id] });
  await ana.delete(pathOf(own));

  const cancelled = 'Cancelled: Plans | Room B, 10:00–11:00. Cancelled by Ana Reyes';
  expect(await alertsOf(ben)).toEqual([
    'Ana Reyes invited you: Sync | Room A, 10:00–11:00',
    'Changed: Plans | Room B, 10:00–11:00. It was Room A, 10:00–11:00',
    cancelled,
  ]);
  expect(await alertsOf(dee)).toEqual([
    'Ana Reyes invited you: Plans | Room B, 10:00–11:00',
    cancelled,
  ]);
  expect(await alertsOf(cho)).toEqual(['Ana Reyes took you off a meeting | Room A, 10:00–11:00']);
  expect(await alertsOf(ana)).toEqual([]);
  expect((await cho.get('/room-bookings')).items).toEqual([]);
});

test('an invitee may decline, and only current colleagues can be invited', async () => {
  const { ana, ben, guard, roomA } = await startWithRooms();
  await expect(book(ana, roomA, '10:00–11:00', { inviteeIds: [guard.id] })).rejects.toMatchObject({
    code: 'unknown_colleague',
  });
  const own = await book(ana, roomA, '10:00–11:00', { inviteeIds: [ben.id] });

  await ben.delete(`${pathOf(own)}/invitation`);

  expect((await ana.get(pathOf(own))).invitees).toEqual([]);
  expect(await alertsOf(ana)).toEqual(['Ben Okoro can’t come: Sync | Room A, 10:00–11:00']);
  await expect(ana.delete(`${pathOf(own)}/invitation`)).rejects.toMatchObject({ status: 409 });
});

test('a booking becomes a calendar file whose title stays text', async () => {
  const { ana, roomA } = await startWithRooms();
  const own = await book(ana, roomA, '10:00–11:00', { title: 'Plans; A, B\nEND:VEVENT' });

  const lines = (await ana.get(`${pathOf(own)}/calendar-file`)).split('\r\n');

  expect(lines).toEqual(
    expect.arrayContaining([
      `UID:${own.id}`,
      'DTSTART:20270310T090000Z',
      'DTEND:20270310T100000Z',
      'SUMMARY:Plans\\; A\\, B\\nEND:VEVENT',
      'LOCATION:Room A (floor 1)',
    ]),
  );
});

test('a leaver’s bookings are cancelled, and they leave other people’s', async () => {
  const { admin, ana, ben, cho, roomA } = await startWithRooms();
  await book(ana, roomA, '10:00–11:00', { inviteeIds: [ben.id] });
  const other = await book(cho, roomA, '11:00–12:00', { inviteeIds: [ana.id] });

  await admin.put(`/admin/employees/${ana.id}/deactivation`);

  expect((await alertsOf(ben)).at(-1)).toContain('Ana Reyes has left the company');
  expect(await cho.get(pathOf(other))).toMatchObject({ status: 'booked', invitees: [] });
  await book(cho, roomA, '10:00–11:00');
});
