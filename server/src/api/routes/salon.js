import { bookingInput, service } from '@companion/rules/salon/schemas';
import { z } from 'zod';
import { reschedule } from '../../domain/salon/booking.js';
import { cancelBooking, reportAbsence } from '../../domain/salon/cancelling.js';
import { acknowledgePromotion } from '../../domain/salon/outcomes.js';
import { bookInTurn, readWeekInTurn, waitInTurn } from '../../domain/salon/rush.js';
import { exportVisit, listVisits } from '../../domain/salon/visits.js';
import { leaveWaitlist } from '../../domain/salon/waitlist.js';
import { readOwnWeek } from '../../domain/salon/week.js';
import { route } from '../route.js';
import { dateTime, listOf, pageQuery } from '../shapes/common.js';
import {
  booking,
  serviceQuery,
  slot,
  staffMember,
  treatment,
  waitlistPlace,
} from '../shapes/salon.js';

export const routes = [
  route(
    'GET /service-slots',
    {
      summary: 'This week’s slots of a service, with its treatments and staff',
      query: serviceQuery,
      returns: listOf(slot).extend({
        treatments: z.array(treatment),
        staff: z.array(staffMember.pick({ id: true, name: true })),
        weeklyCap: z.int().nullable(),
        nextWeekOpensAt: dateTime,
      }),
    },
    ({ context, query }) => readWeekInTurn(context, query.service),
  ),
  route(
    'GET /me/service-week',
    {
      summary: 'One’s active bookings of this week, waitlist places and last visit',
      query: serviceQuery,
      returns: z.object({
        bookings: z.array(booking),
        places: z.array(waitlistPlace),
        lastVisit: booking.nullable(),
      }),
    },
    ({ context, query }) => readOwnWeek(context, query.service),
  ),
  route(
    'GET /service-bookings',
    {
      summary: 'One’s bookings, latest slot first',
      query: pageQuery.extend({
        service: service.optional(),
        when: z.enum(['upcoming', 'past']).optional(),
      }),
      returns: listOf(booking),
    },
    ({ context, query }) => listVisits(context, query),
  ),
  route(
    'POST /service-bookings',
    { summary: 'Book a seat', body: bookingInput, returns: booking, status: 201 },
    ({ context, body }) => bookInTurn(context, body),
  ),
  route(
    'PATCH /service-bookings/:id',
    { summary: 'Move a booking, or change its details', body: bookingInput, returns: booking },
    ({ context, params, body }) => reschedule(context, params.id, body),
  ),
  route(
    'DELETE /service-bookings/:id',
    { summary: 'Cancel a booking, until 1 hour before its start', returns: booking },
    ({ context, params }) => cancelBooking(context, params.id),
  ),
  route(
    'PUT /service-bookings/:id/absence',
    { summary: 'Tell the desk, in the last hour, that one cannot come', returns: booking },
    ({ context, params }) => reportAbsence(context, params.id),
  ),
  route(
    'PUT /service-bookings/:id/acknowledgement',
    { summary: 'Record that one has seen a seat won from the waitlist' },
    ({ context, params }) => acknowledgePromotion(context, params.id),
  ),
  route(
    'GET /service-bookings/:id/calendar-file',
    { summary: 'A booking as an .ics file', download: true },
    ({ context, params }) => exportVisit(context, params.id),
  ),
  route(
    'POST /waitlist-places',
    { summary: 'Wait for a full slot', body: bookingInput, returns: waitlistPlace, status: 201 },
    ({ context, body }) => waitInTurn(context, body),
  ),
  route('DELETE /waitlist-places/:id', { summary: 'Leave a waitlist' }, ({ context, params }) =>
    leaveWaitlist(context, params.id),
  ),
];
