import { expect, onTestFinished, test } from 'vitest';
import { createCaller } from '../caller.js';
import { spawnCompanion } from '../command.js';
import { startCompany } from '../startCompany.js';
import { startRedis } from './redis.js';

/** The company's own server, and a second one in another process on the same database. */
async function startCluster() {
  const redis = await startRedis();
  // The second server runs on the real clock.
  const company = await startCompany({
    now: new Date(),
    ticking: true,
    env: { REDIS_URL: redis.url },
  });
  const { PORT: _taken, ...env } = company.env;
  const second = await spawnCompanion(['serve'], env);
  onTestFinished(() => second.kill('SIGKILL'));
  const chat = await company.ana.post('/conversations', {
    type: 'direct',
    memberIds: [company.ben.id],
  });
  const messages = `/conversations/${chat.id}/messages`;

  return {
    ...company,
    redis,
    second,
    onSecond: ({ token }) => createCaller(second.url, token),
    send: (person, text) => person.post(messages, { clientId: text, kind: 'text', text }),
    history: async () => (await company.ana.get(`${messages}?after=0&limit=200`)).items,
  };
}

test('a message sent through one server arrives live through the other', async () => {
  const { ana, ben, onSecond, send } = await startCluster();
  const live = await onSecond(ben).listen();

  await send(ana, 'across');

  expect((await live.next('message.new')).text).toBe('across');
});

test('both servers number one conversation without gaps or doubles', async () => {
  const { ana, ben, onSecond, send, history } = await startCluster();
  const texts = Array.from({ length: 40 }, (_, index) => `text-${index}`);

  await Promise.all(
    texts.flatMap((text) => [
      send(ana, text),
      send(onSecond(ana), text),
      send(onSecond(ben), text),
    ]),
  );

  expect((await history()).map(({ seq }) => seq)).toEqual(
    Array.from({ length: 80 }, (_, index) => index + 1),
  );
});

test('without Redis writes go on and a leaver is still shut out; its return asks for a resync', async () => {
  const { admin, ana, ben, cho, redis, onSecond, send, history } = await startCluster();
  const [benLive, choLive] = await Promise.all([onSecond(ben).listen(), onSecond(cho).listen()]);

  await redis.stop();
  await send(ana, 'meanwhile');
  await admin.put(`/admin/employees/${cho.id}/deactivation`);
  expect(await choLive.closed).toBe(4401);
  await expect(onSecond(cho).get('/me')).rejects.toMatchObject({ status: 401 });

  await redis.start();
  await benLive.next('resync');
  expect(await history()).toMatchObject([{ text: 'meanwhile' }]);
});

test('when a server dies, the other asks its sockets to resync and has all that was acknowledged', async () => {
  const { ana, ben, second, onSecond, send, history } = await startCluster();
  const live = await ben.listen();
  await send(onSecond(ana), 'last words');
  await live.drain();

  await second.kill('SIGKILL');

  await live.next('resync');
  expect(await history()).toMatchObject([{ text: 'last words' }]);
});
