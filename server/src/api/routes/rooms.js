import { calendarDate } from '@companion/rules/common/fields';
import { slotInput } from '@companion/rules/rooms/schemas';
import { z } from 'zod';
import { setFavourite } from '../../domain/rooms/favourites.js';
import { listRooms, readTimeline } from '../../domain/rooms/timeline.js';
import { listWatches, stopWatching, watchSlot } from '../../domain/rooms/watches.js';
import { route } from '../route.js';
import { dateTime, listOf, person, toggle } from '../shapes/common.js';
import { block, room, slot } from '../shapes/rooms.js';

const timeline = z.object({
  date: z.string(),
  start: dateTime,
  end: dateTime,
  bookings: z.array(slot.extend({ holder: person })),
  blocks: z.array(block),
});

const watch = slot.extend({ roomName: z.string() });

export const routes = [
  route(
    'GET /rooms',
    { summary: 'The rooms in use', returns: listOf(room.extend({ favourite: z.boolean() })) },
    ({ context }) => listRooms(context),
  ),
  route(
    'PUT /rooms/:id/favourite',
    { summary: 'Keep or drop a favourite room', body: toggle },
    ({ context, params, body }) => setFavourite(context, params.id, body.enabled),
  ),
  route(
    'GET /room-timeline',
    {
      summary: 'Who holds which room when, today unless a date is given',
      query: z.object({ date: calendarDate.optional() }),
      returns: timeline,
    },
    ({ context, query }) => readTimeline(context, query.date),
  ),
  route(
    'GET /room-watches',
    { summary: 'The taken slots that one is waiting to hear about', returns: listOf(watch) },
    ({ context }) => listWatches(context),
  ),
  route(
    'POST /room-watches',
    { summary: 'Be told when a taken slot frees', body: slotInput, status: 201, returns: watch },
    ({ context, body }) => watchSlot(context, body),
  ),
  route('DELETE /room-watches/:id', { summary: 'Stop waiting for a slot' }, ({ context, params }) =>
    stopWatching(context, params.id),
  ),
];
