import { button, expect, shown, test } from './support/fixtures.js';

async function startPantry(start) {
  const company = await start();
  const add = (name, category, points) =>
    company.admin.post('/admin/menu-items', { name, category, points });
  const [tea] = await Promise.all([add('Tea', 'tea', 2), add('Coffee', 'coffee', 3)]);
  const orderTea = (qty) =>
    company.ana.post('/pantry-orders', {
      items: [{ menuItemId: tea.id, qty }],
      deskLocation: 'D1',
    });
  return { ...company, orderTea };
}

async function order(page, name) {
  await button(page, `Add ${name}`).click();
  await button(page, /^Review order/).click();
  await expect(page.getByRole('textbox', { name: 'Deliver to desk' })).toHaveValue('Desk ana');
  await button(page, 'Place order').click();
}

test('check 2: with 8 of 10 points used, a 3-point coffee is refused', async ({ start, open }) => {
  const company = await startPantry(start);
  await company.orderTea(4);
  const page = await open(company, company.ana, 'pantry');
  await expect(shown(page, '2 of 10 points left this week')).toBeVisible();

  await order(page, 'Coffee');

  await expect(page.getByRole('alert')).toHaveText(/Not enough allowance this week/);
  expect((await company.ana.get('/allowance')).usedPoints).toBe(8);
});

test('check 3: cancelling a placed 2-point order gives the points back', async ({
  start,
  open,
}) => {
  const company = await startPantry(start);
  const page = await open(company, company.ana, 'pantry');
  await order(page, 'Tea');
  await expect(shown(page, '8 of 10 points left this week')).toBeVisible();

  await button(page, 'Cancel order').click();

  await expect(shown(page, 'Cancelled')).toBeVisible();
  await expect(shown(page, '10 of 10 points left this week')).toBeVisible();
  expect((await company.ana.get('/allowance')).usedPoints).toBe(0);
});

test('an admin adds to the menu, and staff take an order to the desk, live', async ({
  start,
  open,
}) => {
  const company = await startPantry(start);
  const [admin, ana, staff] = await Promise.all([
    open(company, company.admin, 'admin/pantry'),
    open(company, company.ana, 'pantry'),
    open(company, company.pantry, 'pantry'),
  ]);
  await expect(shown(staff, 'No orders are waiting')).toBeVisible();

  await button(admin, 'New item').click();
  await admin.getByRole('textbox', { name: 'Name' }).fill('Lemonade');
  await admin.getByRole('radio', { name: 'Juice' }).click();
  await button(admin, 'Save').click();
  await order(ana, 'Lemonade');

  for (const [step, status] of [
    ['Accept', 'Accepted'],
    ['Preparing', 'Preparing'],
    ['Delivered', 'Delivered'],
  ]) {
    await button(staff, step).click();
    await expect(shown(ana, status, { exact: true })).toBeVisible();
  }
  await staff.getByRole('tab', { name: 'Stock' }).click();
  await staff.getByRole('switch', { name: 'Lemonade' }).click();
  await expect(shown(admin, 'Unavailable')).toBeVisible();
});
