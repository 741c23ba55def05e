import { id, wholeNumber } from '@companion/rules/common/fields';
import { MAX_USAGE_DAYS } from '@companion/rules/rooms/limits';
import { blockInput, reasonInput, roomInput } from '@companion/rules/rooms/schemas';
import { z } from 'zod';
import { blockRoom, liftBlock } from '../../domain/rooms/blocks.js';
import {
  addRoom,
  deactivateRoom,
  editRoom,
  listAllRooms,
  reactivateRoom,
} from '../../domain/rooms/manage.js';
import { cancelAsAdmin, listHeldBookings } from '../../domain/rooms/oversight.js';
import { exportUsage, readUsage } from '../../domain/rooms/usage.js';
import { route } from '../route.js';
import { listOf, person } from '../shapes/common.js';
import { block, room, slot } from '../shapes/rooms.js';

const roles = ['admin'];

const heldBooking = slot.extend({ roomName: z.string(), holder: person, inviteeCount: z.int() });

const period = z.object({
  days: z.coerce
    .number()
    .pipe(wholeNumber('Days', 1, MAX_USAGE_DAYS))
    .default(30),
});

const usage = listOf(
  room.pick({ id: true, name: true, floor: true, active: true }).extend({
    hoursBooked: z.number(),
    shareByHour: z.array(z.number()),
    meetings: z.int(),
    noShows: z.int(),
  }),
).extend({ from: z.string(), to: z.string(), openDays: z.int() });

export const routes = [
  route(
    'GET /admin/rooms',
    {
      summary: 'Every room, with its coming repair blocks',
      roles,
      returns: listOf(room.extend({ blocks: z.array(block) })),
    },
    ({ context }) => listAllRooms(context),
  ),
  route(
    'POST /admin/rooms',
    { summary: 'Add a room', roles, body: roomInput, status: 201, returns: room },
    ({ context, body }) => addRoom(context, body),
  ),
  route(
    'PATCH /admin/rooms/:id',
    { summary: 'Edit a room', roles, body: roomInput.partial(), returns: room },
    ({ context, params, body }) => editRoom(context, params.id, body),
  ),
  route(
    'PUT /admin/rooms/:id/deactivation',
    { summary: 'Take a room out of use, cancelling its bookings', roles, returns: room },
    ({ context, params }) => deactivateRoom(context, params.id),
  ),
  route(
    'DELETE /admin/rooms/:id/deactivation',
    { summary: 'Put a room back in use', roles, returns: room },
    ({ context, params }) => reactivateRoom(context, params.id),
  ),
  route(
    'POST /admin/room-blocks',
    {
      summary: 'Block a room for repairs, cancelling the bookings in the way',
      roles,
      body: blockInput,
      status: 201,
      returns: block,
    },
    ({ context, body }) => blockRoom(context, body),
  ),
  route(
    'DELETE /admin/room-blocks/:id',
    { summary: 'Lift a repair block', roles },
    ({ context, params }) => liftBlock(context, params.id),
  ),
  route(
    'GET /admin/room-bookings',
    {
      summary: 'The bookings that have not ended, without titles',
      roles,
      query: z.object({ roomId: id.optional() }),
      returns: listOf(heldBooking),
    },
    ({ context, query }) => listHeldBookings(context, query),
  ),
  route(
    'PUT /admin/room-bookings/:id/cancellation',
    { summary: 'Cancel anyone’s booking, with a reason', roles, body: reasonInput },
    ({ context, params, body }) => cancelAsAdmin(context, params.id, body),
  ),
  route(
    'GET /admin/room-usage',
    { summary: 'Use by room and hour, and no-shows', roles, query: period, returns: usage },
    ({ context, query }) => readUsage(context, query),
  ),
  route(
    'GET /admin/room-usage/export',
    { summary: 'The same as a CSV file', roles, query: period, download: true },
    ({ context, query }) => exportUsage(context, query),
  ),
];
