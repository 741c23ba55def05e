import { randomBytes } from 'node:crypto';
import { readFile, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HOUR } from '@companion/rules/common/durations';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { historyOf, idOf, say, searchAs, startDirect } from '../../../test/chat.js';
import {
  NO_PROGRESS,
  recordsOf,
  serveCopy,
  takeBackup,
  withDatabase,
} from '../../../test/copies.js';
import { fetchMedia, formWith, samplePath, storedFiles, upload } from '../../../test/media.js';
import { emptyStorage, expectRefusal, succeed, temporaryFolder } from '../../../test/scratch.js';
import { startCompany } from '../../../test/startCompany.js';
import { createMediaStore } from '../../infra/media/store.js';
import { backUp } from './backUp.js';

async function sendPhoto(person, chat) {
  const { mediaKey } = await upload(person, 'photo');
  return { ...(await say(person, chat, undefined, { kind: 'image', mediaKey })), mediaKey };
}

async function bytesOf(person, key) {
  return Buffer.from(await (await fetchMedia(person, key)).arrayBuffer());
}

function backUpHere({ env, clock }, path, options) {
  return withDatabase(env, (opened) => backUp({ ...opened, clock }, path, options));
}

test('a backup taken under write load restores every earlier write and file', async () => {
  const company = await startCompany();
  const { ana, ben, cho } = company;
  const [busy, quiet] = [await startDirect(ana, ben), await startDirect(cho, ben)];
  const pdf = await readFile(samplePath('document'));
  const sent = [];
  const files = new Map();
  let isLoading = true;
  const keepOn = async (work) => {
    while (isLoading) await work();
  };
  const load = Promise.all([
    keepOn(async () => sent.push(await say(ana, busy, `Note ${sent.length}`))),
    keepOn(async () => {
      const bytes = Buffer.concat([pdf, randomBytes(20_000)]);
      const { mediaKey } = await ana.post('/media', formWith(bytes, 'plan.pdf'));
      files.set(mediaKey, bytes);
    }),
    keepOn(async () => cho.delete(`/messages/${(await sendPhoto(cho, quiet)).id}`)),
  ]);
  await expect.poll(() => Math.min(sent.length, files.size)).toBeGreaterThan(3);

  const [earlier, earlierFiles] = [sent.slice(0, 200), [...files]];
  const { path, stderr } = await takeBackup(company.env).finally(() => (isLoading = false));
  await load;
  const env = await emptyStorage();
  await succeed(['restore', path], env);
  // A backup fails if any record's file is missing.
  await takeBackup(env);
  const as = await serveCopy(env, company.clock);

  expect(sent.length).toBeGreaterThan(earlier.length);
  expect(await historyOf(as(ben), busy, `after=0&limit=${earlier.length}`)).toEqual(earlier);
  for (const [key, bytes] of earlierFiles)
    expect(bytes.equals(await bytesOf(as(ana), key))).toBe(true);
  const [last] = await historyOf(as(ana), busy, 'limit=1');
  expect((await say(as(ana), busy, 'After')).seq).toBe(last.seq + 1);
  expect(await searchAs(as(ben), 'note 0')).toEqual(['Note 0']);
  expect(stderr).toMatch(/Records: .*100%.*Files: .*100%/s);
  expect((await stat(path)).mode & 0o777).toBe(0o600);
});

test('a file deleted during a backup is in it, and is erased afterwards', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  const chat = await startDirect(ana, ben);
  const photo = await sendPhoto(ana, chat);
  const path = join(await temporaryFolder(), 'company.tar.gz');

  await withDatabase(company.env, ({ config, database }) => {
    async function snapshotThenDelete(work) {
      const result = await database.snapshot(work);
      await ana.delete(`/messages/${photo.id}`);
      await expectRefusal(['backup', `${path}2`], company.env, /^Another backup/);
      return result;
    }
    const slowed = { ...database, snapshot: snapshotThenDelete };
    return backUp({ config, database: slowed, clock: company.clock }, path, NO_PROGRESS);
  });

  expect((await fetchMedia(ana, photo.mediaKey)).status).toBe(404);
  company.clock.advance(HOUR);
  await company.runJobs();
  expect(await storedFiles(company)).toEqual([]);

  const env = await emptyStorage();
  await succeed(['restore', path], env);
  const as = await serveCopy(env, company.clock);
  expect((await historyOf(as(ben), chat)).map(idOf)).toEqual([photo.id]);
  expect((await fetchMedia(as(ben), `${photo.mediaKey}?size=thumbnail`)).status).toBe(200);
});

test('a backup that fails leaves the last good one, and nothing beside it', async () => {
  const company = await startCompany();
  await upload(company.ana, 'photo');
  const { path } = await takeBackup(company.env);
  const good = await readFile(path);
  const failAtFiles = (label) => () => {
    if (label === 'Files') throw new Error('on purpose');
  };

  await expect(backUpHere(company, path, { progress: failAtFiles })).rejects.toThrow('on purpose');

  expect(good.equals(await readFile(path))).toBe(true);
  expect(await readdir(dirname(path))).toEqual(['company.tar.gz']);
});

test('a backup names what stops it, and replaces no other kind of file', async () => {
  const company = await startCompany();
  const folder = await temporaryFolder();
  const notes = join(folder, 'notes.txt');
  await writeFile(notes, 'Keep me');

  await expectRefusal(['backup', notes], company.env, /exists and is not a backup/);
  await expectRefusal(['backup', join(folder, 'no/such')], company.env, /no such file/);
  expect(await readFile(notes, 'utf8')).toBe('Keep me');

  const { mediaKey } = await upload(company.ana, 'document');
  await createMediaStore({ config: { dataDir: company.env.DATA_DIR } }).remove(mediaKey);
  await rm(notes);
  await expectRefusal(['backup', join(folder, 'b')], company.env, `lacks files.*${mediaKey}`);
  expect(await readdir(folder)).toEqual(['b']);

  await company.transact(({ db }) => sql`insert into migrations values ('999-future')`.execute(db));
  await expectRefusal(['backup', join(folder, 'c')], company.env, /from a newer release/);
});

test('every record of every area comes back as it was', async () => {
  const company = await startCompany({ demo: true });
  await company.transact(({ db }) =>
    db
      .insertInto('settings')
      .values(['null', '"007"', '{"a": "\\"😀\\n"}'].map((value) => ({ id: value, value })))
      .execute(),
  );
  const { path } = await takeBackup(company.env);
  const env = await emptyStorage();

  await succeed(['restore', path], env);

  const records = await recordsOf(company.env);
  expect(records.settings).toContain('null,null');
  expect(await recordsOf(env)).toEqual(records);
  expect((await storedFiles({ env })).sort()).toEqual((await storedFiles(company)).sort());
});
