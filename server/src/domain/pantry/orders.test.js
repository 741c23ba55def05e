import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';

const OVER_LIMIT = { status: 422, message: 'Not enough allowance this week' };

async function startPantry(options) {
  const company = await startCompany(options);
  const tea = await company.admin.post('/admin/menu-items', {
    name: 'Tea',
    category: 'tea',
    points: 1,
  });
  return {
    ...company,
    tea,
    order: (person, qty) =>
      person.post('/pantry-orders', { items: [{ menuItemId: tea.id, qty }], deskLocation: 'D1' }),
    used: async (person) => (await person.get('/allowance')).usedPoints,
    step: ({ id }, status) => company.pantry.put(`/pantry/orders/${id}/status`, { status }),
  };
}

test('the allowance can be used to the last point, and no further', async () => {
  const { ana, order, used } = await startPantry();
  await order(ana, 8);

  await expect(order(ana, 3)).rejects.toMatchObject(OVER_LIMIT);
  await order(ana, 2);

  expect(await used(ana)).toBe(10);
});

test('of several orders for the last points, one wins', async () => {
  const { ana, order, used } = await startPantry();

  const race = await Promise.allSettled(Array.from({ length: 8 }, () => order(ana, 6)));

  expect(race.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await used(ana)).toBe(6);
});

test('the week turns at the office’s Monday midnight, and a refund goes to the week charged, once', async () => {
  const { ana, clock, order, used } = await startPantry({ now: '2027-03-14T22:59:59Z' });
  const sunday = await order(ana, 10);

  clock.advance(1000);
  expect(await ana.get('/allowance')).toMatchObject({ weekStart: '2027-03-15', usedPoints: 0 });
  await order(ana, 4);
  await ana.delete(`/pantry-orders/${sunday.id}`);
  await expect(ana.delete(`/pantry-orders/${sunday.id}`)).rejects.toMatchObject({ status: 409 });

  expect(await used(ana)).toBe(4);
  clock.advance(-1000);
  expect(await used(ana)).toBe(0);
});

test('accepting and cancelling at once has one winner, and the points agree', async () => {
  const { ana, order, used, step } = await startPantry();
  const placed = await order(ana, 2);

  const [accept, cancel] = await Promise.allSettled([
    step(placed, 'accepted'),
    ana.delete(`/pantry-orders/${placed.id}`),
  ]);

  expect(accept.status).not.toBe(cancel.status);
  expect(await used(ana)).toBe(accept.status === 'fulfilled' ? 2 : 0);
});

test('staff take one step at a time, heard by the owner and nobody else', async () => {
  const { ana, ben, admin, pantry, order, step } = await startPantry();
  const placed = await order(ana, 1);
  const [own, other, admins] = await Promise.all(
    [ana, ben, admin].map((person) => person.listen()),
  );
  expect((await pantry.get('/home')).counts.pantry).toBe(1);

  await expect(step(placed, 'delivered')).rejects.toMatchObject({ status: 409 });
  await step(placed, 'accepted');
  await expect(step(placed, 'accepted')).rejects.toMatchObject({ status: 409 });
  await expect(ana.delete(`/pantry-orders/${placed.id}`)).rejects.toThrow(
    'An accepted order cannot be cancelled',
  );
  await expect(pantry.post(`/pantry/orders/${placed.id}/decline`, {})).rejects.toMatchObject({
    status: 409,
  });
  await step(placed, 'preparing');
  await step(placed, 'delivered');

  expect(await own.next('order.status')).toMatchObject({ id: placed.id, status: 'accepted' });
  expect((await own.next('notification.new')).title).toBe('Your order was delivered');
  expect([await other.drain(), await admins.drain()]).toEqual([[], []]);
  expect((await pantry.get('/pantry/orders')).items).toEqual([]);
});

test('an order is its owner’s and the pantry’s business only', async () => {
  const { ana, ben, admin, order } = await startPantry();
  const { id } = await order(ana, 1);

  await expect(ben.delete(`/pantry-orders/${id}`)).rejects.toMatchObject({ status: 404 });
  await expect(admin.get('/pantry/orders')).rejects.toMatchObject({ status: 403 });
  expect((await ben.get('/pantry-orders')).items).toEqual([]);
});

test('a declined order is refunded with its reason, and a leaver’s placed orders go', async () => {
  const { ana, ben, admin, pantry, order, used } = await startPantry();
  const { id } = await order(ana, 3);
  await order(ben, 1);

  await pantry.post(`/pantry/orders/${id}/decline`, { comment: 'Kettle broke' });
  await admin.put(`/admin/employees/${ben.id}/deactivation`);

  expect((await ana.get('/pantry-orders')).items).toMatchObject([
    { status: 'cancelled', comment: 'Kettle broke' },
  ]);
  expect(await used(ana)).toBe(0);
  expect((await pantry.get('/pantry/orders')).items).toEqual([]);
});

test('lines keep their name and points when the menu changes', async () => {
  const { ana, admin, pantry, tea, order } = await startPantry();
  await order(ana, 2);

  await admin.put(`/admin/menu-items/${tea.id}`, { name: 'Fine tea', category: 'tea', points: 5 });
  await pantry.put(`/pantry/menu-items/${tea.id}/availability`, { available: false });
  await expect(order(ana, 1)).rejects.toThrow('Fine tea is not available right now');
  await admin.delete(`/admin/menu-items/${tea.id}`);
  await expect(order(ana, 1)).rejects.toThrow('no longer on the menu');

  expect((await ana.get('/pantry-orders')).items).toMatchObject([
    { totalPoints: 2, items: [{ name: 'Tea', points: 1, qty: 2 }] },
  ]);
});

test('a new weekly limit holds at once, for those who have ordered too', async () => {
  const { ana, ben, admin, order } = await startPantry();
  await order(ana, 10);

  await admin.put('/admin/pantry-settings', { weeklyPoints: 12 });

  await order(ana, 2);
  await expect(order(ben, 13)).rejects.toMatchObject(OVER_LIMIT);
});
