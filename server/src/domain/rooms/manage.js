import { millis } from '@companion/rules/common/durations';
import { newId } from '../../infra/ids.js';
import { audit } from '../audit/entries.js';
import { replaceMedia } from '../media/references.js';
import { announceBooking, announceRooms } from './announce.js';
import { callOff } from './callOff.js';
import { releaseTimeOf } from './checks.js';
import { roomCommand } from './command.js';
import { dropWatches } from './freed.js';
import { byName, describeBooking, heldBookings, readRoom, updateBooking } from './records.js';

export async function listAllRooms({ db, now }) {
  const [rooms, blocks] = await Promise.all([
    db.selectFrom('rooms').selectAll().execute(),
    db.selectFrom('roomBlocks').selectAll().where('end', '>', now).orderBy('start').execute(),
  ]);
  const items = rooms.map((room) => ({
    ...room,
    blocks: blocks.filter(({ roomId }) => roomId === room.id),
  }));
  return { items: items.sort(byName) };
}

function bookingsIn(tx, roomId) {
  return heldBookings(tx).selectAll().where('roomId', '=', roomId).execute();
}

async function keepPhoto(tx, { id, photoKey }) {
  const options = { kinds: ['image'], field: 'photoKey' };
  await replaceMedia(tx, { holder: 'room', id }, [photoKey], options);
}

async function saveRoom(tx, room, action) {
  const columns = { ...room, equipment: JSON.stringify(room.equipment) };
  const saved = await tx.db
    .insertInto('rooms')
    .values(columns)
    .onConflict((clash) => clash.column('id').doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
  await keepPhoto(tx, saved);
  await audit(tx, action, saved.id, { name: saved.name });
  announceRooms(tx);
  return saved;
}

/** A meeting that has begun was made without a deadline, so it never gains one. */
async function resetDeadlines(tx, room) {
  for (const row of await bookingsIn(tx, room.id)) {
    const releaseAt = millis(row.start) > tx.now ? releaseTimeOf(tx, room, row) : null;
    announceBooking(tx, await describeBooking(tx, await updateBooking(tx, row.id, { releaseAt })));
  }
}

export function addRoom(context, input) {
  return context.transact((tx) =>
    saveRoom(tx, { equipment: [], ...input, id: newId() }, 'room.added'),
  );
}

export function editRoom(context, id, changes) {
  return roomCommand(context, async (tx) => {
    const before = await readRoom(tx, id);
    const room = await saveRoom(tx, { ...before, ...changes }, 'room.edited');
    if (room.releasesNoShows !== before.releasesNoShows) await resetDeadlines(tx, room);
    return room;
  });
}

export function deactivateRoom(context, id) {
  return roomCommand(context, async (tx) => {
    const room = { ...(await readRoom(tx, id)), active: false };
    await dropWatches(tx, { roomId: id });
    for (const booking of await bookingsIn(tx, id)) await callOff(tx, booking, 'room_closed');
    return saveRoom(tx, room, 'room.deactivated');
  });
}

export function reactivateRoom(context, id) {
  return roomCommand(context, async (tx) =>
    saveRoom(tx, { ...(await readRoom(tx, id)), active: true }, 'room.reactivated'),
  );
}
