import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { apiAs, openPhone } from '../../test/phone/openPhone';
import { destinationsFor } from './destinations';

const ROUTES = readdirSync('app/(main)/(pages)', { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.includes('_layout'))
  .map((file) => `/${file.replace(/(^|\/)index\.js$|\.js$/, '')}`);

// The list that a route's `[id]` comes from, and whose it is if not Daniel's.
const LISTS = {
  '/admin/people': ['/admin/employees'],
  '/admin/lunch': ['/admin/lunch-sites'],
  '/admin/policies': ['/policies'],
  '/admin/rooms': ['/admin/rooms'],
  '/admin/updates/results': ['/admin/surveys'],
  '/chats': ['/conversations'],
  '/directory': ['/employees'],
  '/finance/loans': ['/finance/loans'],
  '/finance/payroll': ['/finance/payroll-months'],
  '/finance/people': ['/employees'],
  '/finance/products': ['/finance/loan-products'],
  '/finance/requests': ['/finance/loan-requests'],
  '/gate-passes': ['/gate-passes', 'maya'],
  '/guest-passes': ['/guest-passes', 'maya'],
  '/loans': ['/loans', 'maya'],
  '/loans/requests': ['/loan-requests', 'maya'],
  '/policies': ['/policies'],
  '/rooms': ['/rooms'],
  '/rooms/bookings': ['/room-bookings', 'maya'],
  '/rooms/door': ['/admin/rooms'],
  '/updates/announcements': ['/announcements'],
  '/updates/surveys': ['/surveys'],
};

test.each(ROUTES)('%s mounts and loads its data', async (route) => {
  const [list, person = 'daniel'] = route.includes('[') ? LISTS[route.split('/[')[0]] : [];
  const record = list && (await apiAs(person).get(list)).items[0];
  const path = route.replace(/\[(\w+)\]/, (_match, field) => record[field]);

  const app = await openPhone(person, path);

  expect(app.getPathname()).toBe(path);
  expect(
    screen.queryByText(/stopped working|no such page|can’t open this page|Can’t reach/),
  ).toBeNull();
});

test('every destination has a page', async () => {
  const me = await apiAs('daniel').get('/me');
  const paths = destinationsFor(me, 'top', 'service', 'desk', 'account', 'admin', undefined).map(
    ({ path }) => path,
  );

  expect(ROUTES).toEqual(expect.arrayContaining(paths));
});

test.each([
  ['/directory', 'Sign in'],
  ['/signed-in', 'Sign in'],
  ['/nowhere', 'There is no such page'],
])('signed out, %s shows "%s"', async (path, text) => {
  await openPhone(null, path);

  expect(await screen.findByText(text)).toBeTruthy();
});
