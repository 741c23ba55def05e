import { calendarDate } from '@companion/rules/common/fields';
import { checkInInput, siteInput, siteNameInput } from '@companion/rules/lunch/schemas';
import { z } from 'zod';
import { checkInForLunch } from '../../domain/lunch/checkIns.js';
import {
  addLunchSite,
  listLunchSites,
  removeLunchSite,
  renameLunchSite,
} from '../../domain/lunch/sites.js';
import { route } from '../route.js';
import { dateTime, listOf } from '../shapes/common.js';

const roles = ['admin'];

const site = z.object({ id: z.string(), name: z.string(), siteCode: z.string() });

const checkIn = z.object({
  employeeId: z.string(),
  date: z.string(),
  siteCode: z.string(),
  siteName: z.string(),
  at: dateTime,
});

export const routes = [
  route(
    'POST /lunch-check-ins',
    {
      summary: 'Check in with what a canteen’s code holds',
      body: checkInInput,
      returns: checkIn,
      status: 201,
    },
    ({ context, body }) => checkInForLunch(context, body),
  ),
  route(
    'GET /admin/lunch-sites',
    {
      summary: 'The canteens, with their check-ins on a day',
      roles,
      query: z.object({ date: calendarDate.optional() }),
      returns: listOf(site.extend({ checkIns: z.int() })).extend({
        date: z.string(),
        total: z.int(),
      }),
    },
    ({ context, query }) => listLunchSites(context, query.date),
  ),
  route(
    'POST /admin/lunch-sites',
    { summary: 'Add a canteen', roles, body: siteInput, returns: site, status: 201 },
    ({ context, body }) => addLunchSite(context, body),
  ),
  route(
    'PATCH /admin/lunch-sites/:id',
    { summary: 'Rename a canteen', roles, body: siteNameInput, returns: site },
    ({ context, params, body }) => renameLunchSite(context, params.id, body.name),
  ),
  route(
    'DELETE /admin/lunch-sites/:id',
    { summary: 'Remove a canteen; its codes stop working', roles },
    ({ context, params }) => removeLunchSite(context, params.id),
  ),
];
