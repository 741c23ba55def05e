import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startCompany } from '../../test/startCompany.js';
import { toPeople, toRoles, toStaff } from '../infra/live/audience.js';

test.each([
  ['a dead token', '{"type":"auth","token":"dead"}', 4401],
  ['another first frame', '{"type":"ping"}', 1008],
  ['a frame that is not JSON', 'hello', 1008],
])('%s closes the socket', async (_name, frame, code) => {
  const { url } = await startCompany();
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  await once(socket, 'open');

  socket.send(frame);

  expect((await once(socket, 'close'))[0]).toBe(code);
});

test('an event reaches its audience once, and nobody else', async () => {
  const company = await startCompany();
  const { ana, ben, finance, guard } = company;
  const sockets = await Promise.all([ana, ben, finance, guard].map((person) => person.listen()));

  await company.transact(async (tx) => {
    tx.publish({ ...toPeople([ana.id, finance.id]), ...toRoles('finance') }, 'private', {});
    tx.publish(toStaff, 'staff', {});
  });

  const heard = await Promise.all(sockets.map((socket) => socket.drain()));
  expect(heard.map((events) => events.map(({ type }) => type))).toEqual([
    ['private', 'staff'],
    ['staff'],
    ['private', 'staff'],
    [],
  ]);
});

test('signing out closes that session’s socket and leaves other people’s', async () => {
  const { ana, ben } = await startCompany();
  const [own, other] = await Promise.all([ana.listen(), ben.listen()]);

  await ana.delete('/auth/session');

  expect(await own.closed).toBe(4401);
  await expect(ana.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(await other.drain()).toEqual([]);
});
