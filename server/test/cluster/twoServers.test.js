import { setTimeout } from 'node:timers/promises';
import { HOUR, MINUTE } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { readConfig } from '../../src/infra/config.js';
import { runDueJobs } from '../../src/infra/jobs.js';
import { openServices } from '../../src/services.js';
import { numbers, say, seqOf } from '../chat.js';
import { fetchMedia, upload } from '../media.js';
import { addRoom, book } from '../rooms.js';
import { emptyStorage } from '../scratch.js';
import { startRedis } from './redis.js';
import { startCluster } from './startCluster.js';

test('messages, typing, files and a deactivation cross between servers', async () => {
  const { admin, ana, ben, cho, chat, onSecond, send } = await startCluster();
  const [benLive, choLive] = await Promise.all([onSecond(ben).listen(), onSecond(cho).listen()]);

  await ana.post(`/conversations/${chat.id}/typing`);
  await send(ana, 'across');
  const { mediaKey } = await upload(ana, 'photo');
  await say(ana, chat, undefined, { kind: 'image', mediaKey });

  expect(await benLive.next('typing')).toMatchObject({ employeeId: ana.id });
  expect((await benLive.next('message.new')).text).toBe('across');
  expect((await fetchMedia(onSecond(ben), mediaKey)).status).toBe(200);
  expect((await choLive.drain()).filter(({ type }) => type !== 'resync')).toEqual([]);

  await admin.put(`/admin/employees/${cho.id}/deactivation`);
  expect(await choLive.closed).toBe(4401);
  await expect(onSecond(cho).get('/me')).rejects.toMatchObject({ status: 401 });
});

test('races across servers leave one winner for a room, and no gap or double in a chat', async () => {
  const cluster = await startCluster();
  const { ana, ben, onSecond, send, history } = cluster;
  const room = await addRoom(cluster, 'Atlas');
  const start = Math.ceil((Date.now() + HOUR) / (15 * MINUTE)) * 15 * MINUTE;
  const times = { start: new Date(start), end: new Date(start + HOUR) };
  const rivals = (await cluster.addCrowd(20)).map((each, index) =>
    index % 2 ? onSecond(each) : each,
  );

  const statuses = await Promise.all(
    rivals.map((rival) => book(rival, room, times).catch((refusal) => refusal)),
  );
  await Promise.all(
    numbers(1, 40).flatMap((number) =>
      [ana, onSecond(ana), onSecond(ben)].map((person) => send(person, `text-${number}`)),
    ),
  );

  expect(statuses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(409), 'booked']);
  expect((await history()).map(seqOf)).toEqual(numbers(1, 80));
});

test('a server killed mid-traffic loses nothing, and the other asks its sockets to resync', async () => {
  const { ana, ben, second, onSecond, send, history } = await startCluster();
  const live = await ben.listen();
  const acknowledged = [];
  let movedOver = 0;

  // As an app behind a load balancer does: the same client id again, on the server that is left.
  async function keepSending(lane) {
    for (const number of numbers(1, 30)) {
      const text = `${lane}-${number}`;
      const message = await send(onSecond(ana), text).catch(() => {
        movedOver += 1;
        return send(ana, text);
      });
      if (acknowledged.push(message) === 80) second.kill('SIGKILL');
    }
  }
  await Promise.all(numbers(1, 8).map(keepSending));

  expect(movedOver).toBeGreaterThan(0);
  expect(await history()).toEqual(acknowledged.sort((a, b) => a.seq - b.seq));
  expect(acknowledged.map(seqOf)).toEqual(numbers(1, 240));
  await live.next('resync');
});

test('a server that stops cleanly makes nobody on the other fetch again', async () => {
  const { ana, ben, second, onSecond, send } = await startCluster();
  const live = await ben.listen();
  await send(onSecond(ana), 'last words');
  await live.next('message.new');
  await live.drain();

  expect(await second.kill()).toBe(0);
  // Longer than a crashed server's silence lasts before it is noticed.
  await setTimeout(7000);

  expect(await live.drain()).toEqual([]);
});

test('a person’s rate limit is one allowance across servers', async () => {
  const { cho, dee, onSecond } = await startCluster({ RATE_LIMIT_PER_MINUTE: '4' });
  const statuses = [];

  for (const caller of [cho, onSecond(cho), cho, onSecond(cho), cho, onSecond(cho), dee]) {
    statuses.push((await caller.request('GET', '/me')).status);
  }

  expect(statuses).toEqual([200, 200, 200, 200, 429, 429, 200]);
});

test('servers that start together migrate once, and a job runs on only one', async () => {
  const env = { ...(await emptyStorage()), REDIS_URL: (await startRedis()).url };
  const open = () => openServices(readConfig(env), { hasSockets: true });
  let runs = 0;
  const jobs = [{ name: 'count', everyMs: HOUR, run: () => (runs += 1) }];

  const servers = await Promise.all([open(), open(), open()]);
  await Promise.all(servers.map((services) => runDueJobs(services, jobs)));
  await Promise.all(servers.map((services) => services.close()));

  expect(runs).toBe(1);
});
