import {
  capacityInput,
  service,
  slotInput,
  staffInput,
  templateInput,
  treatmentInput,
  weeklyCapInput,
} from '@companion/rules/salon/schemas';
import { z } from 'zod';
import {
  readSetUp,
  saveStaffMember,
  saveTemplate,
  saveTreatment,
  setWeeklyCap,
} from '../../domain/salon/setUp.js';
import { addExtraSlot, removeExtraSlot, setSlotCapacity } from '../../domain/salon/singleSlots.js';
import { exportUsage, readUsage } from '../../domain/salon/usage.js';
import { route } from '../route.js';
import { closure, slot, staffMember, treatment } from '../shapes/salon.js';

const roles = ['admin'];
const ofService = { roles, params: { service } };

const usageQuery = z.object({ weeks: z.coerce.number().int().min(1).max(53).default(4) });
const figures = z.object({
  seats: z.int(),
  filled: z.int(),
  waitlisted: z.int(),
  attended: z.int(),
  noShows: z.int(),
  cancelled: z.int(),
});
const breakdown = z.array(figures.extend({ key: z.string() }));

function listRoutes(path, noun, { body, returns, save }) {
  const options = { ...ofService, body, returns };
  const handler = (request) => save(request.context, request.params, request.body);
  return [
    route(`POST ${path}`, { ...options, summary: `Add a ${noun}`, status: 201 }, handler),
    route(`PUT ${path}/:id`, { ...options, summary: `Change or retire a ${noun}` }, handler),
  ];
}

export const routes = [
  route(
    'GET /admin/services/:service',
    {
      ...ofService,
      summary: 'Everything that is set up for salon or relaxation',
      returns: weeklyCapInput.extend({
        template: templateInput.nullable(),
        treatments: z.array(treatment),
        staff: z.array(staffMember),
        closures: z.array(closure),
        extraSlots: z.array(slot),
      }),
    },
    ({ context, params }) => readSetUp(context, params.service),
  ),
  route(
    'PUT /admin/services/:service/template',
    {
      ...ofService,
      summary: 'Set the weekly hours; returns the booked slots that stay as they were',
      body: templateInput,
      returns: z.object({ keptSlots: z.array(slot) }),
    },
    ({ context, params, body }) => saveTemplate(context, params.service, body),
  ),
  route(
    'PUT /admin/services/:service/weekly-cap',
    {
      ...ofService,
      summary: 'Limit one person’s bookings a week, or with null lift the limit',
      body: weeklyCapInput,
      returns: weeklyCapInput,
    },
    ({ context, params, body }) => setWeeklyCap(context, params.service, body),
  ),
  ...listRoutes('/admin/services/:service/treatments', 'treatment', {
    body: treatmentInput,
    returns: treatment,
    save: saveTreatment,
  }),
  ...listRoutes('/admin/services/:service/staff', 'staff member', {
    body: staffInput,
    returns: staffMember,
    save: saveStaffMember,
  }),
  route(
    'GET /admin/services/:service/usage',
    {
      ...ofService,
      summary: 'Fill, waitlist demand and no-shows over the last weeks, this one included',
      query: usageQuery,
      returns: z.object({
        total: figures,
        byWeek: breakdown,
        byWeekday: breakdown,
        byHour: breakdown,
      }),
    },
    ({ context, params, query }) => readUsage(context, { ...params, ...query }),
  ),
  route(
    'GET /admin/services/:service/usage-file',
    { ...ofService, summary: 'The same as CSV, one row a slot', query: usageQuery, download: true },
    ({ context, params, query }) => exportUsage(context, { ...params, ...query }),
  ),
  route(
    'POST /admin/service-slots',
    { summary: 'Add a single slot', roles, body: slotInput, returns: slot, status: 201 },
    ({ context, body }) => addExtraSlot(context, body),
  ),
  route(
    'PATCH /admin/service-slots/:id',
    { summary: 'Change one slot’s capacity', roles, body: capacityInput, returns: slot },
    ({ context, params, body }) => setSlotCapacity(context, params.id, body),
  ),
  route(
    'DELETE /admin/service-slots/:id',
    { summary: 'Remove a single slot that has no bookings', roles },
    ({ context, params }) => removeExtraSlot(context, params.id),
  ),
];
