import { calendarDate, id } from '@companion/rules/common/fields';
import { DESK_ROLES as roles } from '@companion/rules/salon/booking';
import {
  bookingInput,
  closureInput,
  outcomeInput,
  reasonInput,
} from '@companion/rules/salon/schemas';
import { z } from 'zod';
import { bookWalkIn } from '../../domain/salon/booking.js';
import { releaseBooking } from '../../domain/salon/cancelling.js';
import { closeDays, closeSlot, reopenDays, reopenSlot } from '../../domain/salon/closing.js';
import { readDaySheet } from '../../domain/salon/daySheet.js';
import { markOutcome } from '../../domain/salon/outcomes.js';
import { route } from '../route.js';
import { listOf, person } from '../shapes/common.js';
import { booking, closure, serviceQuery, slot, staffMember, treatment } from '../shapes/salon.js';

const sheetSlot = slot.extend({
  bookings: z.array(booking.extend({ employee: person })),
  nextInLine: z.array(person),
});

export const routes = [
  route(
    'GET /front-desk/day-sheet',
    {
      summary: 'A day’s slots with who is booked and waiting; today unless `date` is given',
      roles,
      query: serviceQuery.extend({ date: calendarDate.optional() }),
      returns: listOf(sheetSlot).extend({
        date: z.string(),
        closure: closure.nullable(),
        staff: z.array(staffMember),
        treatments: z.array(treatment),
      }),
    },
    ({ context, query }) => readDaySheet(context, query),
  ),
  route(
    'POST /front-desk/bookings',
    {
      summary: 'Book a walk-in',
      roles,
      body: bookingInput.extend({ employeeId: id }),
      returns: booking,
      status: 201,
    },
    ({ context, body }) => bookWalkIn(context, body),
  ),
  route(
    'PUT /front-desk/bookings/:id/outcome',
    { summary: 'Mark or correct a visit', roles, body: outcomeInput, returns: booking },
    ({ context, params, body }) => markOutcome(context, params.id, body),
  ),
  route(
    'DELETE /front-desk/bookings/:id',
    { summary: 'Cancel someone’s booking and free the seat', roles, returns: booking },
    ({ context, params }) => releaseBooking(context, params.id),
  ),
  route(
    'PUT /front-desk/slots/:id/closure',
    { summary: 'Close a slot, cancelling its bookings', roles, body: reasonInput },
    ({ context, params, body }) => closeSlot(context, params.id, body),
  ),
  route(
    'DELETE /front-desk/slots/:id/closure',
    { summary: 'Reopen a slot', roles },
    ({ context, params }) => reopenSlot(context, params.id),
  ),
  route(
    'POST /service-closures',
    {
      summary: 'Close whole days; beyond this week, admin only',
      roles,
      body: closureInput,
      returns: listOf(closure),
      status: 201,
    },
    ({ context, body }) => closeDays(context, body),
  ),
  route(
    'DELETE /service-closures/:id',
    { summary: 'Reopen closed days', roles },
    ({ context, params }) => reopenDays(context, params.id),
  ),
];
