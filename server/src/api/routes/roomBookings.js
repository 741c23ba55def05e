import { bookingChanges, bookingInput } from '@companion/rules/rooms/schemas';
import { z } from 'zod';
import { bookRoom } from '../../domain/rooms/book.js';
import { CANCEL_CAUSES } from '../../domain/rooms/callOff.js';
import { cancelBooking, changeBooking, endBookingNow } from '../../domain/rooms/change.js';
import { checkIn } from '../../domain/rooms/checkIn.js';
import { declineInvitation } from '../../domain/rooms/invitations.js';
import { exportBooking, listBookings, readBooking } from '../../domain/rooms/myBookings.js';
import { route } from '../route.js';
import { dateTime, listOf, pageQuery, person } from '../shapes/common.js';
import { room, slot } from '../shapes/rooms.js';

const booking = slot.extend({
  employeeId: z.string(),
  title: z.string(),
  status: z.enum(['booked', 'cancelled']),
  stage: z.enum(['upcoming', 'running', 'ended', 'released', 'cancelled']),
  room,
  holder: person,
  invitees: z.array(person),
  checkedInAt: dateTime.nullable(),
  releaseAt: dateTime.nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  cancelReason: z.string().nullable(),
});

export const routes = [
  route(
    'GET /room-bookings',
    {
      summary: 'The bookings that one holds or is invited to, the latest made first',
      query: pageQuery,
      returns: listOf(booking),
    },
    ({ context, query }) => listBookings(context, query),
  ),
  route(
    'POST /room-bookings',
    { summary: 'Book a room for today', body: bookingInput, status: 201, returns: booking },
    ({ context, body }) => bookRoom(context, body),
  ),
  route(
    'GET /room-bookings/:id',
    { summary: 'One booking that one holds or is invited to', returns: booking },
    ({ context, params }) => readBooking(context, params.id),
  ),
  route(
    'PATCH /room-bookings/:id',
    {
      summary: 'Move, extend, rename or invite, in one step',
      body: bookingChanges,
      returns: booking,
    },
    ({ context, params, body }) => changeBooking(context, params.id, body),
  ),
  route(
    'DELETE /room-bookings/:id',
    { summary: 'Cancel a booking before it starts', returns: booking },
    ({ context, params }) => cancelBooking(context, params.id),
  ),
  route(
    'PUT /room-bookings/:id/ending',
    { summary: 'End a running booking at the next quarter hour', returns: booking },
    ({ context, params }) => endBookingNow(context, params.id),
  ),
  route(
    'PUT /room-bookings/:id/check-in',
    { summary: 'Check in, from 10 minutes before the start', returns: booking },
    ({ context, params }) => checkIn(context, params.id),
  ),
  route(
    'DELETE /room-bookings/:id/invitation',
    { summary: 'Decline one’s invitation' },
    ({ context, params }) => declineInvitation(context, params.id),
  ),
  route(
    'GET /room-bookings/:id/calendar-file',
    { summary: 'The booking as an .ics file', download: true },
    ({ context, params }) => exportBooking(context, params.id),
  ),
];
