import { expect, test } from 'vitest';
import { addRoom } from '../../../test/rooms.js';
import { addSlot, at } from '../../../test/salon.js';
import { startCompany } from '../../../test/startCompany.js';

test('each step of the checklist is ticked by doing it', async () => {
  const company = await startCompany({ timeZone: null });
  const { admin, dee } = company;
  async function addApprovers() {
    for (const { id } of (await admin.get('/admin/departments')).items) {
      await admin.put(`/admin/departments/${id}/approvers/${dee.id}`);
    }
  }
  const steps = Object.entries({
    office: () => admin.patch('/admin/settings', { timeZone: 'Europe/Berlin', currency: 'EUR' }),
    approvers: addApprovers,
    rooms: () => addRoom(company, 'Oak'),
    salon: () => addSlot(company, at('14:00')),
    menu: () => admin.post('/admin/menu-items', { name: 'Tea', category: 'tea', points: 1 }),
    lunch: () => admin.post('/admin/lunch-sites', { name: 'Canteen', siteCode: 'CANTEEN' }),
    features: () => admin.put('/admin/flags/loans', { enabled: false }),
  });
  async function open() {
    const { items } = await admin.get('/admin/checklist');
    return items.filter(({ isDone }) => !isDone).map(({ key }) => key);
  }

  for (const [index, [, take]] of steps.entries()) {
    expect(await open()).toEqual(steps.slice(index).map(([key]) => key));
    await take();
  }
  expect(await open()).toEqual([]);
});
