import { CATEGORIES, NEXT_STATUS, ORDER_STATUSES } from '@companion/rules/pantry/orders';
import {
  declineInput,
  menuItemInput,
  orderInput,
  pantrySettingsInput,
} from '@companion/rules/pantry/schemas';
import { z } from 'zod';
import {
  configurePantry,
  readAllowance,
  readPantrySettings,
} from '../../domain/pantry/allowance.js';
import { addMenuItem, editMenuItem, listMenu, removeMenuItem } from '../../domain/pantry/menu.js';
import {
  advanceOrder,
  cancelOrder,
  declineOrder,
  listOwnOrders,
  listQueue,
  placeOrder,
} from '../../domain/pantry/orders.js';
import { route } from '../route.js';
import { dateTime, listOf, pageQuery } from '../shapes/common.js';

const staff = ['pantry'];
const admin = ['admin'];

const menuItem = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  points: z.int(),
  available: z.boolean(),
});
const allowance = z.object({
  employeeId: z.string(),
  weekStart: z.string(),
  limitPoints: z.int(),
  usedPoints: z.int(),
});
const order = z.object({
  id: z.string(),
  employeeId: z.string(),
  items: z.array(
    z.object({ menuItemId: z.string(), qty: z.int(), name: z.string(), points: z.int() }),
  ),
  totalPoints: z.int(),
  deskLocation: z.string(),
  status: z.enum(ORDER_STATUSES),
  comment: z.string().nullable(),
  createdAt: dateTime,
});

export const routes = [
  route(
    'GET /menu-items',
    { summary: 'The pantry’s menu', returns: listOf(menuItem) },
    ({ context }) => listMenu(context),
  ),
  route(
    'GET /allowance',
    { summary: 'One’s allowance this week', returns: allowance },
    ({ context }) => readAllowance(context),
  ),
  route(
    'GET /pantry-orders',
    { summary: 'One’s orders, newest first', query: pageQuery, returns: listOf(order) },
    ({ context, query }) => listOwnOrders(context, query),
  ),
  route(
    'POST /pantry-orders',
    { summary: 'Place an order', body: orderInput, returns: order, status: 201 },
    ({ context, body }) => placeOrder(context, body),
  ),
  route(
    'DELETE /pantry-orders/:id',
    { summary: 'Cancel a placed order', returns: order },
    ({ context, params }) => cancelOrder(context, params.id),
  ),

  route(
    'GET /pantry/orders',
    {
      summary: 'The queue, oldest first',
      roles: staff,
      returns: listOf(order.extend({ employeeName: z.string() })),
    },
    ({ context }) => listQueue(context),
  ),
  route(
    'PUT /pantry/orders/:id/status',
    {
      summary: 'Take an order’s next step',
      roles: staff,
      body: z.object({ status: z.enum(Object.values(NEXT_STATUS)) }),
      returns: order,
    },
    ({ context, params, body }) => advanceOrder(context, params.id, body.status),
  ),
  route(
    'POST /pantry/orders/:id/decline',
    { summary: 'Decline a placed order', roles: staff, body: declineInput, returns: order },
    ({ context, params, body }) => declineOrder(context, params.id, body.comment),
  ),
  route(
    'PUT /pantry/menu-items/:id/availability',
    {
      summary: 'Mark an item available or not',
      roles: staff,
      body: z.object({ available: z.boolean() }),
      returns: menuItem,
    },
    ({ context, params, body }) => editMenuItem(context, params.id, body),
  ),

  route(
    'POST /admin/menu-items',
    {
      summary: 'Add a menu item',
      roles: admin,
      body: menuItemInput,
      returns: menuItem,
      status: 201,
    },
    ({ context, body }) => addMenuItem(context, body),
  ),
  route(
    'PUT /admin/menu-items/:id',
    { summary: 'Edit a menu item', roles: admin, body: menuItemInput, returns: menuItem },
    ({ context, params, body }) => editMenuItem(context, params.id, body),
  ),
  route(
    'DELETE /admin/menu-items/:id',
    { summary: 'Remove a menu item', roles: admin },
    ({ context, params }) => removeMenuItem(context, params.id),
  ),
  route(
    'GET /admin/pantry-settings',
    { summary: 'The weekly allowance', roles: admin, returns: pantrySettingsInput },
    ({ context }) => readPantrySettings(context),
  ),
  route(
    'PUT /admin/pantry-settings',
    {
      summary: 'Set the weekly allowance',
      roles: admin,
      body: pantrySettingsInput,
      returns: pantrySettingsInput,
    },
    ({ context, body }) => configurePantry(context, body),
  ),
];
