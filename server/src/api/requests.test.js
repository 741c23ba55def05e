import { DAY } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { startCompany } from '../../test/startCompany.js';

const OPEN_ROUTES = [
  'GET /auth/callback',
  'GET /auth/start',
  'GET /health',
  'GET /health/live',
  'GET /health/ready',
  'GET /openapi.json',
  'POST /auth/session',
];

async function documentedRoutes(company) {
  const { paths } = await company.nobody.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => [method.toUpperCase(), path]),
  );
}

test('every route but the sign-in steps and the public ones needs a token', async () => {
  const company = await startCompany();
  const open = [];

  for (const [method, path] of await documentedRoutes(company)) {
    const { status } = await company.nobody.request(method, path.replace(/{\w+}/g, 'x'));
    if (status !== 401) open.push(`${method} ${path}`);
  }

  expect(open.sort()).toEqual(OPEN_ROUTES);
});

test('no route fails on a malformed request', async () => {
  const company = await startCompany();
  const { all } = await company.addPeople({
    all: {
      roles: ['admin', 'finance', 'benefits', 'salon', 'pantry', 'guard'],
      approves: ['Sales'],
    },
  });
  for (const key of ['loans', 'medical']) await all.put(`/admin/flags/${key}`, { enabled: true });
  const routes = (await documentedRoutes(company)).filter(([, path]) => path !== '/auth/session');

  for (const [method, path] of routes) {
    for (const body of method === 'GET' ? [undefined] : [undefined, null, [], {}, 'text', 7]) {
      const answer = await all.request(method, path.replace(/{\w+}/g, 'unknown'), body);
      expect(answer.status, `${method} ${path} with ${JSON.stringify(body)}`).toBeLessThan(500);
    }
  }
});

test.each([
  ['broken JSON', '{"a"', 'application/json', 422, /not valid JSON/],
  ['a wrong type', '{"enabled":"yes"}', 'application/json', 422, /^enabled: .*expected boolean/],
  ['a NUL', '{"enabled":true,"a":"\\u0000"}', 'application/json', 422, /broken characters/],
  ['half a surrogate pair', '{"enabled":true,"a":"\\ud83d"}', 'application/json', 422, /broken/],
  ['another format', '<a/>', 'application/xml', 415, /Unsupported Media Type/],
  ['a huge body', JSON.stringify('x'.repeat(2e6)), 'application/json', 413, /too large/],
])('%s gets a clear refusal', async (_name, body, type, status, message) => {
  const { url, admin } = await startCompany();
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };

  const response = await fetch(`${url}/admin/flags/loans`, { method: 'PUT', headers, body });

  expect(response.status).toBe(status);
  expect((await response.json()).message).toMatch(message);
});

test('an unknown route and a broken address are refusals too', async () => {
  const { ana } = await startCompany();

  await expect(ana.get('/nowhere')).rejects.toMatchObject({ status: 404, code: 'not_found' });
  await expect(ana.get('/employees/%zz')).rejects.toMatchObject({ status: 422, code: 'bad_input' });
});

test('a write repeated with its idempotency key happens once, for a day', async () => {
  const company = await startCompany();
  const { admin } = company;
  const turnOn = (enabled = true) =>
    admin.put('/admin/flags/loans', { enabled }, { 'idempotency-key': 'k' });
  const writes = async () =>
    (await admin.get('/admin/audit-entries')).items.filter(({ action }) => action === 'flag.set');

  const answers = await Promise.all([turnOn(), turnOn(), turnOn()]);

  expect(answers).toEqual(Array(3).fill({ key: 'loans', enabled: true }));
  expect(await writes()).toHaveLength(1);
  await expect(turnOn(false)).rejects.toMatchObject({
    status: 409,
    code: 'idempotency_key_reused',
  });

  company.clock.advance(DAY + 1);
  await company.runJobs();
  await turnOn(false);
  expect(await writes()).toHaveLength(2);
});

test('the rate limit is per person, not per address', async () => {
  const { ana, ben } = await startCompany({ env: { RATE_LIMIT_PER_MINUTE: '2' } });
  await ana.get('/me');
  await ana.get('/employees');

  await expect(ana.get('/me')).rejects.toMatchObject({ status: 429, code: 'too_many_requests' });
  expect((await ben.get('/me')).name).toBe('Ben Okoro');
});

test('logs name the route and hold neither the search nor the token', async () => {
  const company = await startCompany({ env: { LOG_LEVEL: 'debug' } });

  await company.ana.get('/employees?q=private-search');

  await expect.poll(() => company.logs.at(-1).req).toEqual({ method: 'GET', route: '/employees' });
  expect(JSON.stringify(company.logs)).not.toMatch(
    new RegExp(`private-search|${company.ana.token}`),
  );
});
