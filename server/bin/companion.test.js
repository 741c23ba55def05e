import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createCaller } from '../test/caller.js';
import { runCompanion } from '../test/command.js';
import { logIn } from '../test/companyLogin.js';
import { freePort } from '../test/freePort.js';
import { emptyStorage, startCompanion } from '../test/scratch.js';
import { startCompany } from '../test/startCompany.js';

test.each([
  ['PORT', 'eighty'],
  ['HOST', 'not a host'],
  ['PUBLIC_URL', 'companion.example.com'],
  ['PUBLIC_URL', 'https://example.com/companion'],
  ['DATA_DIR', '/dev/null/data'],
  ['DATABASE_URL', 'mysql://127.0.0.1/x'],
  ['REDIS_URL', '127.0.0.1'],
  ['OIDC_ISSUER', 'http://login.example.com'],
  ['OIDC_TRUST_EMAIL', 'perhaps'],
  ['APP_RETURN_URLS', '/app'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['DRAIN_SECONDS', 'long'],
])('%s=%s stops start-up with one line that names it', async (name, value) => {
  const { exitCode, stderr } = await runCompanion(['serve'], {
    ...(await emptyStorage()),
    [name]: value,
  });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(new RegExp(`^${name} .+\n$`));
});

test('a taken port, and a database or Redis that is not there, are named too', async () => {
  const { env } = await startCompany();
  const nowhere = `127.0.0.1:${await freePort()}`;
  const settings = {
    PORT: env.PORT,
    DATABASE_URL: `postgres://${nowhere}/x`,
    REDIS_URL: `redis://${nowhere}`,
  };

  for (const [name, value] of Object.entries(settings)) {
    const { stderr } = await runCompanion(['serve'], { ...(await emptyStorage()), [name]: value });
    expect(stderr).toMatch(new RegExp(`^${name} cannot be used: .+\n$`));
  }
});

test('serve has no demo login, and stops cleanly', async () => {
  const server = await startCompanion(['serve'], await emptyStorage());

  const discovery = await fetch(`${server.url}/demo-login/.well-known/openid-configuration`);

  expect(discovery.status).toBe(404);
  expect(await server.kill()).toBe(0);
});

test('a second server without Redis is refused, and a restart after kill -9 is not', async () => {
  const env = await emptyStorage();
  const first = await startCompanion(['serve'], env);

  const second = await runCompanion(['serve'], { ...env, PORT: String(await freePort()) });
  expect(second).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Another server.*REDIS_URL/),
  });

  await first.kill('SIGKILL');
  const restarted = await startCompanion(['serve'], env);
  expect((await fetch(`${restarted.url}/health/ready`)).status).toBe(200);
});

test('token prints only a token, and is audited', async () => {
  // The command runs on the real clock, so the server's must not be far ahead of it.
  const { env, url, ana, admin } = await startCompany({ now: '2026-01-05T09:00:00Z' });

  const { stdout } = await runCompanion(['token', ana.email.toUpperCase()], env);

  expect(stdout).toMatch(/^[\w-]{43}\n$/);
  expect((await createCaller(url, stdout.trim()).get('/me')).id).toBe(ana.id);
  expect((await admin.get('/admin/audit-entries')).items[0]).toMatchObject({
    action: 'token.issued',
    actorId: null,
  });
  expect(await runCompanion(['token', 'x@test.example'], env)).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: 'No active employee has the email x@test.example\n',
  });
});

test('grant reaches a running server’s cache and sockets', async () => {
  const { env, ana } = await startCompany();
  const live = await ana.listen();
  await expect(ana.get('/admin/audit-entries')).rejects.toMatchObject({ status: 403 });

  await runCompanion(['grant', ana.email, 'admin'], env);

  await live.next('me.changed');
  expect((await ana.get('/admin/audit-entries')).items[0].details).toEqual({ role: 'admin' });
});

test('the demo signs people in through its provider, on its own clock, keeping nothing', async () => {
  const env = await emptyStorage();
  const { url, output } = await startCompanion(
    ['demo', '--memory', '--now', '2027-03-01T09:00:00Z'],
    env,
  );

  const { token } = await createCaller(url).post('/auth/session', await logIn(url, 'maya'));
  const maya = createCaller(url, token);

  expect(await maya.get('/me')).toMatchObject({
    name: 'Maya Lindqvist',
    flags: { loans: true, medical: false },
    serverTime: expect.stringMatching(/^2027-03-01T09:0/),
  });
  expect((await maya.get('/employees?limit=200')).items.length).toBeGreaterThan(55);
  expect(output()).not.toContain('"level":50');
  expect(await readdir(env.DATA_DIR)).toEqual([]);
});
