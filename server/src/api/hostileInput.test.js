import { GRANTABLE_ROLES } from '@companion/rules/people/roles';
import { expect, test } from 'vitest';
import { hostileRequests } from '../../test/hostileRequests.js';
import { startCompany } from '../../test/startCompany.js';
import { grantRole } from '../domain/people/accounts.js';

// These would shut out the caller or the colleague whom other requests name.
const SKIPPED = /^\/auth\/|^\/admin\/employees\/{/;

// The list that an id comes from, where that is not the path before it.
const LISTS = {
  roomId: '/rooms',
  slotId: '/service-slots?service=salon',
  productId: '/finance/loan-products',
  menuItemId: '/menu-items',
  conversationIds: '/conversations',
  '/messages': '/messages?q=the',
  '/admin/service-slots': '/service-slots?service=salon',
  '/admin/menu-items': '/menu-items',
  '/admin/policies': '/policies',
};

test('no value in any field of any route makes the server fail', { timeout: 300_000 }, async () => {
  const company = await startCompany({ demo: true, expectErrors: true });
  const { maya, tomas } = company;
  await company.transact(async (tx) => {
    for (const role of GRANTABLE_ROLES) await grantRole(tx, maya.id, role);
  });
  await maya.put('/admin/flags/medical', { enabled: true });
  const { paths } = await maya.get('/openapi.json');

  const ids = {};
  for (const source of [
    ...Object.keys(LISTS),
    ...Object.keys(paths).map((path) => path.split('/{')[0]),
  ]) {
    const [first] = (await maya.request('GET', LISTS[source] ?? source)).body.items ?? [];
    ids[source] = first?.id ?? first?.month;
  }
  const idFor = (name) => ids[name] ?? tomas.id;

  const failures = [];
  const operations = Object.entries(paths)
    .filter(([path]) => !SKIPPED.test(path))
    .flatMap(([path, methods]) => Object.entries(methods).map((entry) => [path, ...entry]));
  for (const wanted of ['get', 'post', 'put', 'patch', 'delete']) {
    for (const [path, method, operation] of operations.filter(([, own]) => own === wanted)) {
      const url = path.replace(/{\w+}/, idFor(path.split('/{')[0])).replace(/{\w+}/g, tomas.id);
      for (const { query, body } of hostileRequests(operation, idFor)) {
        const address = `${url}?${new URLSearchParams(query)}`;
        const { status } = await maya.request(method.toUpperCase(), address, body);
        expect(status).not.toBe(401);
        if (status >= 500)
          failures.push(
            `${method} ${path} ${JSON.stringify({ query, body }).slice(0, 300)}: ${company.errors().at(-1)?.err?.stack.slice(0, 200)}`,
          );
      }
    }
  }

  expect(failures).toEqual([]);
});
