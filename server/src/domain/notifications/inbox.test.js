import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';
import { notify, withdrawNotifications } from './notify.js';

function alert(company, people, details) {
  const ids = people.map(({ id }) => id);
  return company.transact((tx) => notify(tx, ids, { module: 'rooms', title: 'Soon', ...details }));
}

test('an alert goes live and into the inbox, unless its module is turned off', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  await ben.put('/me/notification-modules/rooms', { enabled: false });
  const [anaLive, benLive] = await Promise.all([ana.listen(), ben.listen()]);

  await alert(company, [ana, ben], { link: '/rooms' });

  expect((await ana.get('/notifications')).items).toEqual([await anaLive.next('notification.new')]);
  expect(await benLive.drain()).toEqual([]);
  expect((await ben.get('/notifications')).items).toEqual([]);
  expect((await ben.get('/me')).mutedModules).toEqual(['rooms']);

  await alert(company, [ben], { module: 'salon' });
  expect((await benLive.next('notification.new')).module).toBe('salon');
});

test('reading lowers one’s own count and nobody else’s', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  for (const title of ['First', 'Second', 'Third']) await alert(company, [ana, ben], { title });
  const unread = async (person) => (await person.get('/home')).counts.inbox;
  const page = await ana.get('/notifications?limit=2');
  const ids = [page.items[0].id];

  await ben.post('/notification-reads', { ids });
  expect(await unread(ana)).toBe(3);
  await ana.post('/notification-reads', { ids });
  expect(await unread(ana)).toBe(2);
  await ana.post('/notification-reads', {});
  expect([await unread(ana), await unread(ben)]).toEqual([0, 3]);
  expect((await ana.get(`/notifications?cursor=${page.nextCursor}`)).items).toMatchObject([
    { title: 'First' },
  ]);
});

test('alerts about something can be withdrawn', async () => {
  const company = await startCompany();
  await alert(company, [company.ana], { subjectId: 'gone' });
  await alert(company, [company.ana], { title: 'Stays' });

  await company.transact((tx) => withdrawNotifications(tx, 'gone'));

  expect((await company.ana.get('/notifications')).items).toMatchObject([{ title: 'Stays' }]);
});

test('a push token follows whoever last used the phone, and ends with their session', async () => {
  const company = await startCompany();
  const stored = () =>
    company.transact(({ db }) => db.selectFrom('pushTokens').selectAll().execute());

  for (const person of [company.ana, company.ben]) {
    await person.put('/me/push-token', { token: 'phone-1', platform: 'ios' });
  }
  expect(await stored()).toMatchObject([
    { employeeId: company.ben.id, token: 'phone-1', platform: 'ios' },
  ]);

  await company.ben.delete('/auth/session');
  expect(await stored()).toEqual([]);
});
