import { expect, test } from 'vitest';
import { searchAs } from '../chat.js';
import { recordsOf, serveCopy, takeBackup } from '../copies.js';
import { fetchMedia } from '../media.js';
import { emptyStorage, expectRefusal, succeed, temporaryFolder } from '../scratch.js';
import { startCompany } from '../startCompany.js';

test('a company moves from SQLite to PostgreSQL, and a backup carries it back', async () => {
  const company = await startCompany({ demo: true, env: { DATABASE_URL: '' } });
  const { env, maya, clock } = company;
  const { DATABASE_URL } = await emptyStorage();
  const move = ['move-to-postgres', DATABASE_URL];
  const hits = await searchAs(maya, 'the');

  expect((await succeed(move, env)).stderr).toContain('still running on SQLite');
  await maya.patch('/me', { deskLocation: 'Moved later' });
  await company.stop();
  await expectRefusal(move, env, /--overwrite/);
  expect((await succeed([...move, '--overwrite'], env)).stdout).toContain('count matches');

  const moved = { ...env, DATABASE_URL };
  const back = { DATA_DIR: await temporaryFolder() };
  await succeed(['restore', (await takeBackup(moved)).path], back);
  const records = await recordsOf(env);
  expect(await recordsOf(moved)).toEqual(records);
  expect(await recordsOf(back)).toEqual(records);

  const onPostgres = (await serveCopy(moved, clock))(maya);
  const [policy] = (await onPostgres.get('/policies')).items;
  expect((await fetchMedia(onPostgres, policy.fileKey)).status).toBe(200);
  expect(hits).not.toEqual([]);
  expect(await searchAs(onPostgres, 'the')).toEqual(hits);
});

test('a move from a folder with no company is refused', async () => {
  const { DATA_DIR, DATABASE_URL } = await emptyStorage();

  await expectRefusal(['move-to-postgres', DATABASE_URL], { DATA_DIR }, /Check DATA_DIR/);
});
