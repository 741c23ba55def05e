import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { createCaller } from '../../test/caller.js';
import { say, searchAs, startDirect } from '../../test/chat.js';
import { startCompanion } from '../../test/scratch.js';
import { startCompany } from '../../test/startCompany.js';

/** The company, served by the real command, on the real clock. */
async function startServed(env) {
  const company = await startCompany({ now: new Date(), ticking: true, env });
  const crowd = await company.addCrowd(100);
  await company.stop();
  return { ...company, crowd, server: await startCompanion(['serve'], company.env) };
}

test('metrics need their own token, and hold no names, ids or searches', async () => {
  const { url, nobody, admin, ana, ben } = await startCompany({ env: { METRICS_TOKEN: 'sesame' } });
  await ben.listen();
  const chat = await startDirect(ana, ben);
  await say(ana, chat, 'confidential');
  await searchAs(ana, 'confidential');
  await ana.request('GET', '/confidential');

  const metrics = await createCaller(url, 'sesame').get('/metrics');

  expect(metrics).toContain('_count{method="POST",route="/conversations/:id/messages",status="20');
  expect(metrics).toMatch(/^companion_live_sockets 1$.*^companion_database_up 1$/ms);
  expect(metrics).toMatch(/^companion_disk_free_bytes [1-9]/m);
  for (const secret of ['confidential', 'sesame', chat.id, ana.id])
    expect(metrics).not.toContain(secret);
  for (const caller of [nobody, admin]) {
    await expect(caller.get('/metrics')).rejects.toMatchObject({ status: 401 });
  }
});

test('without a token there are no metrics, and with room on the disk no warning', async () => {
  const { nobody } = await startCompany({ env: { LOW_DISK_MB: '1' } });

  await expect(nobody.get('/metrics')).rejects.toMatchObject({ status: 404 });
  expect(await nobody.get('/health/ready')).toEqual({ status: 'ok', warnings: [] });
});

test('a low disk is logged, shown to the probe, and told to admins alone', async () => {
  const { server, nobody, admin, ana } = await startServed({ LOW_DISK_MB: '1000000000' });

  await expect
    .poll(async () => (await admin.get('/notifications')).items)
    .toMatchObject([{ title: 'The server is running out of disk space' }]);

  expect((await ana.get('/notifications')).items).toEqual([]);
  expect(await nobody.get('/health/ready')).toEqual({ status: 'ok', warnings: ['low_disk'] });
  expect(server.output()).toContain('disk space is low');
});

test('a shutdown reports not ready, dismisses sockets, and finishes requests', async () => {
  const { server, url, nobody, ana, crowd } = await startServed({
    SHUTDOWN_DELAY_SECONDS: '2',
    DRAIN_SECONDS: '60',
  });
  const sockets = [];
  for (const person of crowd) sockets.push(await person.listen());
  const slow = request(`${url}/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${ana.token}`, 'content-type': 'application/json' },
  });
  slow.write('{"deskLocation":');

  const exited = server.kill();
  await expect.poll(async () => (await nobody.request('GET', '/health/ready')).status).toBe(503);
  expect(await nobody.get('/health/live')).toEqual({ status: 'ok' });
  expect((await ana.get('/me')).id).toBe(ana.id);
  expect(new Set(await Promise.all(sockets.map(({ closed }) => closed)))).toEqual(new Set([1012]));
  await expect
    .poll(() =>
      fetch(`${url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  slow.end('"By the window"}');

  expect((await once(slow, 'response'))[0].resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
});
