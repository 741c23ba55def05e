import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { apiAs, openPhone } from '../../test/phone/openPhone';
import { destinationsFor } from './destinations';

const ROUTES = readdirSync('app/(main)/(pages)', { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.includes('_layout'))
  .map((file) => `/${file.replace(/(^|\/)index\.js$|\.js$/, '')}`);

// Where a route's `[id]` comes from. One that is not listed is mounted with an unknown id.
const LISTS = { '/directory': '/employees' };

async function pathFor(route) {
  const list = LISTS[route.split('/[')[0]];
  const id = list && (await apiAs('daniel').get(list)).items[0].id;
  return route.replace(/\[\w+\]/g, id ?? 'unknown');
}

test.each(ROUTES)('%s mounts and loads its data', async (route) => {
  const path = await pathFor(route);

  const app = await openPhone('daniel', path);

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
