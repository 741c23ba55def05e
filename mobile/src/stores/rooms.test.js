import { expect, test } from 'vitest';
import { addRoom, book, span } from '../../../server/test/rooms';
import { startWithRooms } from '../../../server/test/startWithRooms';
import { openApp } from '../../test/openApp';

const today = { date: '2027-03-10' };

test('the timeline follows other people’s bookings from events alone, and catches up', async () => {
  const company = await startWithRooms();
  const { ana, ben, roomA, roomB } = company;
  const app = await openApp(company, ana, { modules: ['stores/rooms'] });
  app.roomsQuery.watch();
  app.timelineQuery.watch(today);
  function taken() {
    const [rooms, timeline] = [app.roomsQuery.get().data, app.timelineQuery.get(today).data];
    const all = rooms && timeline && app.roomsWithTaken(rooms.items, timeline);
    return all?.map((room) => room.taken);
  }
  await expect.poll(taken).toEqual([[], []]);

  const { id } = await book(ben, roomA, '10:00–11:00');
  await expect.poll(taken).toMatchObject([[{ id, holder: { name: 'Ben Okoro' } }], []]);
  await ben.patch(`/room-bookings/${id}`, { roomId: roomB.id, ...span('12:00–12:30') });
  await expect.poll(taken).toMatchObject([[], [span('12:00–12:30')]]);
  await ana.put(`/rooms/${roomB.id}/favourite`, { enabled: true });
  await expect.poll(taken).toMatchObject([[{ id }], []]);
  await ben.delete(`/room-bookings/${id}`);
  await expect.poll(taken).toEqual([[], []]);
  expect(app.requests.filter((request) => request === 'GET /room-timeline')).toHaveLength(1);

  app.setOnline(false);
  await book(ben, await addRoom(company, 'Room C'), '10:00–11:00');
  app.setOnline(true);
  await expect.poll(taken).toMatchObject([[], [], [span('10:00–11:00')]]);
});

test('a day on which 200 rooms are full is still there offline', async () => {
  const company = await startWithRooms();
  const { ana, ben, roomA } = company;
  await book(ben, roomA, '10:00–11:00');
  const app = await openApp(company, ana, { modules: ['stores/rooms'] });
  await app.timelineQuery.refetch(today);
  app.timelineQuery.patch((day) => ({ ...day, bookings: Array(200 * 16).fill(day.bookings[0]) }));
  await app.flushCache();
  app.kill();

  const options = { modules: ['stores/rooms'], disk: app.disk, online: false };
  const reopened = await openApp(company, ana, options);

  expect(reopened.timelineQuery.get(today).data.bookings).toHaveLength(3200);
});
