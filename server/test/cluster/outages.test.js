import { expect, test } from 'vitest';
import { textOf } from '../chat.js';
import { freePort } from '../freePort.js';
import { emptyStorage, expectRefusal, startCompanion } from '../scratch.js';
import { onPostgres } from '../storage.js';
import { startRedis } from './redis.js';
import { startCluster, startCompanyNow } from './startCluster.js';

function nameOf({ DATABASE_URL }) {
  return new URL(DATABASE_URL).pathname.slice(1);
}

/** With `setOpen`, what a restart of PostgreSQL looks like to one database's clients. */
function cutConnections(env) {
  return onPostgres(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${nameOf(env)}'`,
  );
}

function setOpen(env, isOpen) {
  return onPostgres(`alter database ${nameOf(env)} allow_connections ${isOpen}`);
}

async function statusOf(url, path) {
  return (await fetch(`${url}${path}`)).status;
}

async function expectNoServer(env, message) {
  await expectRefusal(['serve'], { ...env, PORT: String(await freePort()) }, message);
}

test.each([
  ['stops', 'stop', 'start'],
  ['hangs', 'freeze', 'thaw'],
])(
  'while Redis %s writes go on and a leaver is shut out; then apps catch up',
  async (_, fail, mend) => {
    const { admin, ana, ben, cho, nobody, redis, onSecond, send, history } = await startCluster();
    const [benLive, choLive] = await Promise.all([onSecond(ben).listen(), onSecond(cho).listen()]);
    const warnings = async (caller) => (await caller.get('/health/ready')).warnings;

    await redis[fail]();
    await send(ana, 'meanwhile');
    await admin.put(`/admin/employees/${cho.id}/deactivation`);
    expect(await choLive.closed).toBe(4401);
    await expect.poll(() => warnings(nobody)).toContain('redis_down');
    await benLive.drain();

    await redis[mend]();
    await benLive.next('resync');
    expect((await history()).map(textOf)).toEqual(['meanwhile']);
    for (const caller of [nobody, onSecond(ben)]) {
      await expect.poll(() => warnings(caller)).not.toContain('redis_down');
    }
    await send(ana, 'afterwards');
    expect((await benLive.next('message.new')).text).toBe('afterwards');
  },
);

test('a server with no Redis, or with another, cannot join', async () => {
  const { env } = await startCompanyNow({ REDIS_URL: (await startRedis()).url });

  await Promise.all([
    expectNoServer({ ...env, REDIS_URL: '' }, /set REDIS_URL on every one/),
    expectNoServer({ ...env, REDIS_URL: (await startRedis()).url }, /not connected to this Redis/),
  ]);
});

test('two companies on one Redis do not hear each other', async () => {
  const settings = { REDIS_URL: (await startRedis()).url };
  const [ours, theirs] = [await startCompanyNow(settings), await startCompanyNow(settings)];
  const live = await theirs.ana.listen();

  await ours.admin.put('/admin/flags/loans', { enabled: true });
  // This request waits for Redis, which has by then passed on the earlier event.
  await ours.ana.get('/me');
  await theirs.ana.get('/me');

  expect(await live.drain()).toEqual([]);
});

test('a server outlives a restart of PostgreSQL, and still keeps a second one out', async () => {
  const { env, url, ana } = await startCompanyNow({}, { expectErrors: true });
  const live = await ana.listen();

  await setOpen(env, false);
  await cutConnections(env);
  expect(await statusOf(url, '/health/ready')).toBe(503);
  expect(await statusOf(url, '/health/live')).toBe(200);
  await setOpen(env, true);

  await live.next('resync');
  expect(await statusOf(url, '/health/ready')).toBe(200);
  await ana.patch('/me', { deskLocation: 'Still here' });
  await expectNoServer({ ...env, REDIS_URL: (await startRedis()).url }, /^Another server/);
});

test('a server stops if another took its database during that restart', async () => {
  const env = await emptyStorage();
  const first = await startCompanion(['serve'], env);

  process.kill(first.pid, 'SIGSTOP');
  await cutConnections(env);
  const rival = await startCompanion(['serve'], env);
  process.kill(first.pid, 'SIGCONT');

  expect((await first.exited)[0]).toBe(1);
  expect(first.output()).toContain('Another server');
  expect(await statusOf(rival.url, '/health/ready')).toBe(200);
});
