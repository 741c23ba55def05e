import { NEXT_STATUS, describeLines, totalPointsOf } from '@companion/rules/pantry/orders';
import { newestFirst } from '../../infra/db/paging.js';
import { newId } from '../../infra/ids.js';
import { toPeople, toRoles } from '../../infra/live/audience.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { notify } from '../notifications/notify.js';
import { debit, refund } from './allowance.js';

const OPEN_STATUSES = Object.keys(NEXT_STATUS);

function tellOf(tx, { id, employeeId, status }) {
  tx.publish({ ...toPeople([employeeId]), ...toRoles('pantry') }, 'order.status', {
    id,
    employeeId,
    status,
  });
  tx.publish(toRoles('pantry'), 'home.changed', {});
}

function alertOwner(tx, order, title, body = describeLines(order.items)) {
  return notify(tx, [order.employeeId], {
    module: 'pantry',
    title,
    body,
    link: '/pantry?tab=orders',
  });
}

export function listOwnOrders({ db, actor }, page) {
  return newestFirst(
    db.selectFrom('pantryOrders').selectAll().where('employeeId', '=', actor.id),
    'id',
    page,
  );
}

export async function listQueue({ db }) {
  const items = await db
    .selectFrom('pantryOrders')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .selectAll('pantryOrders')
    .select('name as employeeName')
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('pantryOrders.id')
    .execute();
  return { items };
}

export async function countPlacedOrders({ db }) {
  const { count } = await db
    .selectFrom('pantryOrders')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('status', '=', 'placed')
    .executeTakeFirstOrThrow();
  return count;
}

// A line keeps the name and points that it was ordered at.
async function priceLines({ db }, lines) {
  const menu = await db
    .selectFrom('menuItems')
    .selectAll()
    .where(
      'id',
      'in',
      lines.map((line) => line.menuItemId),
    )
    .execute();
  return lines.map((line) => {
    const item = menu.find(({ id }) => id === line.menuItemId);
    if (!item)
      throw invalid('item_unavailable', 'Something in your order is no longer on the menu');
    if (!item.available)
      throw invalid('item_unavailable', `${item.name} is not available right now`);
    return { ...line, name: item.name, points: item.points };
  });
}

export function placeOrder(context, input) {
  return context.transact(async (tx) => {
    const items = await priceLines(tx, input.items);
    const totalPoints = totalPointsOf(items);
    const order = await tx.db
      .insertInto('pantryOrders')
      .values({
        id: newId(),
        employeeId: tx.actor.id,
        items: JSON.stringify(items),
        totalPoints,
        weekStart: await debit(tx, totalPoints),
        deskLocation: input.deskLocation,
        status: 'placed',
        createdAt: tx.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    tellOf(tx, order);
    return order;
  });
}

/** Moves the matching orders on from one status. The condition picks the winner of a race. */
async function move(tx, match, from, changes) {
  const orders = await tx.db
    .updateTable('pantryOrders')
    .set(changes)
    .where((eb) => eb.and({ ...match, status: from }))
    .returningAll()
    .execute();
  for (const order of orders) {
    if (order.status === 'cancelled') await refund(tx, order);
    tellOf(tx, order);
  }
  return orders;
}

async function moveOne(tx, match, from, changes) {
  const [order] = await move(tx, match, from, changes);
  if (order) return order;

  const current = await tx.db
    .selectFrom('pantryOrders')
    .select('status')
    .where((eb) => eb.and(match))
    .executeTakeFirst();
  if (!current) throw notFound('Order');
  const isTooLate = changes.status === 'cancelled' && current.status !== 'cancelled';
  throw conflict(
    'wrong_status',
    isTooLate
      ? 'An accepted order cannot be cancelled'
      : `This order’s status is now “${current.status}”`,
  );
}

export function cancelOrder(context, id) {
  return context.transact((tx) =>
    moveOne(tx, { id, employeeId: tx.actor.id }, 'placed', { status: 'cancelled' }),
  );
}

export function cancelPlacedOrders(tx, employeeId) {
  return move(tx, { employeeId }, 'placed', { status: 'cancelled' });
}

export function declineOrder(context, id, comment) {
  return context.transact(async (tx) => {
    const changes = {
      status: 'cancelled',
      comment: comment || 'The pantry could not take this order',
    };
    const order = await moveOne(tx, { id }, 'placed', changes);
    await alertOwner(tx, order, 'Your order was declined and refunded', order.comment);
    return order;
  });
}

/** The caller names the step, so that a double tap cannot take two. */
export function advanceOrder(context, id, status) {
  return context.transact(async (tx) => {
    const order = await moveOne(
      tx,
      { id },
      OPEN_STATUSES.find((from) => NEXT_STATUS[from] === status),
      { status },
    );
    if (status === 'delivered') await alertOwner(tx, order, 'Your order was delivered');
    return order;
  });
}
