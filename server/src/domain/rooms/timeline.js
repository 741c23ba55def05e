import { requireCalendar } from '../office/office.js';
import { avatarUrlOf } from '../people/directory.js';
import { byName, standingBookings } from './records.js';

export async function listRooms({ db, actor }) {
  const rooms = await db
    .selectFrom('rooms')
    .leftJoin('roomFavourites', (join) =>
      join.onRef('roomId', '=', 'id').on('employeeId', '=', actor.id),
    )
    .selectAll('rooms')
    .select('employeeId')
    .where('active', '=', true)
    .execute();
  const items = rooms.map(({ employeeId, ...room }) => ({
    ...room,
    favourite: Boolean(employeeId),
  }));
  return { items: items.sort(byName) };
}

/** Who holds which room when, for one office day. It has no titles, so it suits every reader. */
export async function readTimeline(context, date) {
  const { db, now } = context;
  const calendar = await requireCalendar(context);
  const day = date ? calendar.day(date) : calendar.dayOf(now);

  const [rows, blocks] = await Promise.all([
    standingBookings(context)
      .innerJoin('employees', 'employees.id', 'employeeId')
      .select(['roomBookings.id', 'roomId', 'start', 'end', 'employeeId', 'name', 'avatarKey'])
      .where('end', '>', day.start)
      .where('end', '<=', day.end)
      .execute(),
    db
      .selectFrom('roomBlocks')
      .selectAll()
      .where('end', '>', day.start)
      .where('start', '<', day.end)
      .execute(),
  ]);
  const bookings = rows.map((row) => ({
    id: row.id,
    roomId: row.roomId,
    start: row.start,
    end: row.end,
    holder: { id: row.employeeId, name: row.name, avatarUrl: avatarUrlOf(row) },
  }));
  return { ...day, bookings, blocks };
}
