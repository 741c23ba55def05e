import { expect, test } from 'vitest';
import {
  chatAsSeenBy,
  historyOf,
  say,
  startDirect,
  startGroup,
  textOf,
} from '../../../test/chat.js';
import { claim, openMedical } from '../../../test/medical.js';
import { approvedPass, inviteGuest, officeTime, requestPass } from '../../../test/passes.js';
import * as rooms from '../../../test/rooms.js';
import * as salon from '../../../test/salon.js';
import { startCompany } from '../../../test/startCompany.js';
import { startLending } from '../../../test/startLending.js';

const deactivate = (admin, { id }) => admin.put(`/admin/employees/${id}/deactivation`);

test('a leaver loses their token, socket and place in the directory at once', async () => {
  const { admin, ana, ben } = await startCompany();
  const live = await ana.listen();

  await deactivate(admin, ana);

  await expect(ana.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(await live.closed).toBe(4401);
  expect((await ben.get('/employees?q=reyes')).items).toEqual([]);
  expect((await ben.get(`/employees/${ana.id}`)).active).toBe(false);
  expect((await admin.get('/admin/audit-entries')).items[0]).toMatchObject({
    action: 'employee.deactivated',
    actorName: 'Adam Min',
    subjectId: ana.id,
  });
});

test('only an admin deactivates, and one admin always remains', async () => {
  const company = await startCompany();
  const { admin, ana, ben } = company;
  await expect(deactivate(ana, ben)).rejects.toMatchObject({ status: 403 });
  await expect(deactivate(admin, admin)).rejects.toMatchObject({ status: 409, code: 'last_admin' });

  const { second } = await company.addPeople({ second: { roles: ['admin'] } });
  const race = await Promise.allSettled([deactivate(admin, second), deactivate(second, admin)]);

  expect(race.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

async function holdOneOfEverything(company) {
  const { admin, ana, ben, cho } = company;
  const group = await startGroup(ana, [ben]);
  company.clock.advance(1000);
  await ana.post(`/conversations/${group.id}/members`, { memberIds: [cho.id] });
  await say(ana, group, 'Farewell');

  const room = await rooms.addRoom(company, 'Oak');
  await rooms.book(ana, room, '14:00–15:00');
  const seat = await salon.addSlot(company, salon.at('14:00'));
  const fullSlot = await salon.addSlot(company, salon.at('14:00', 11));
  await salon.book(ana, seat);
  await salon.wait(cho, seat);
  await salon.book(ben, fullSlot);
  await salon.wait(ana, fullSlot);

  const tea = await admin.post('/admin/menu-items', { name: 'Tea', category: 'tea', points: 1 });
  await ana.post('/pantry-orders', { items: [{ menuItemId: tea.id, qty: 1 }], deskLocation: 'D1' });
  await approvedPass(company);
  await requestPass(ana, { exitAt: officeTime('14:00', 1) });
  await inviteGuest(ana);

  const loan = await company.lend(ana, 100_000, 10);
  await company.ask(ana, 50_000, 10);
  await openMedical(company);
  await claim(ana);
  const [department] = (await admin.get('/admin/departments')).items;
  await admin.put(`/admin/departments/${department.id}/approvers/${ana.id}`);
  return { group, room, loan };
}

const HELD = [
  'roomBookings',
  'serviceBookings',
  'waitlistPlaces',
  'pantryOrders',
  'gatePasses',
  'guestPasses',
  'loanRequests',
  'medicalClaims',
];

function statusesOf(company, { id }) {
  return company.transact(async ({ db }) => {
    const statuses = {};
    for (const table of HELD) {
      const owner = table === 'guestPasses' ? 'hostId' : 'employeeId';
      const rows = await db
        .selectFrom(table)
        .select('status')
        .where(owner, '=', id)
        .orderBy('id')
        .execute();
      statuses[table] = rows.map(({ status }) => status);
    }
    return statuses;
  });
}

test('one deactivation releases what a leaver held in every area, and keeps messages and debts', async () => {
  const company = await startLending();
  const { admin, ana, ben, cho } = company;
  const { group, room, loan } = await holdOneOfEverything(company);
  const live = await ana.listen();

  await deactivate(admin, ana);

  expect(await live.closed).toBe(4401);
  await expect(ana.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(await statusesOf(company, ana)).toEqual({
    roomBookings: ['cancelled'],
    serviceBookings: ['cancelled'],
    waitlistPlaces: ['left'],
    pantryOrders: ['cancelled'],
    gatePasses: ['cancelled', 'cancelled'],
    guestPasses: ['revoked'],
    loanRequests: ['approved', 'withdrawn'],
    medicalClaims: ['rejected'],
  });
  await rooms.book(ben, room, '14:00–15:00');
  expect((await statusesOf(company, cho)).serviceBookings).toEqual(['booked']);
  expect((await admin.get(`/admin/employees/${ana.id}`)).approves).toEqual([]);
  expect((await chatAsSeenBy(ben, group)).ownerId).toBe(ben.id);
  expect((await historyOf(ben, group)).map(textOf)).toContain('Farewell');
  expect(await company.read(loan.id)).toMatchObject({ status: 'active', balance: 100_000 });
});

test('a leaver who is taken back can be written to again, but their old token stays dead', async () => {
  const { admin, ana, ben } = await startCompany();
  const chat = await startDirect(ben, ana);
  await deactivate(admin, ana);
  await expect(say(ben, chat, 'Gone?')).rejects.toThrow();

  await admin.delete(`/admin/employees/${ana.id}/deactivation`);

  expect((await say(ben, chat, 'Welcome back')).text).toBe('Welcome back');
  await expect(ana.get('/me')).rejects.toMatchObject({ status: 401 });
});
