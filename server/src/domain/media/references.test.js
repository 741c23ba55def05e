import { DAY } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { fetchMedia, storedFiles, upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';
import { attachMedia, detachMedia, replaceMedia, shareMedia } from './references.js';

const ORIGINAL = { holder: 'note', id: 'original' };
const COPY = { holder: 'note', id: 'copy' };

async function start() {
  const company = await startCompany();
  const run = (actor, command, ...rest) =>
    company.transact((tx) => command({ ...tx, actor }, ...rest));
  return { ...company, run };
}

test('only the uploader attaches a file, and only where its kind belongs', async () => {
  const { ana, ben, run } = await start();
  const media = await upload(ana, 'photo');
  const keys = [media.mediaKey];

  await expect(run(ben, attachMedia, ORIGINAL, keys)).rejects.toMatchObject({
    code: 'unknown_media',
  });
  await expect(
    run(ana, attachMedia, ORIGINAL, keys, { kinds: ['video', 'voice'] }),
  ).rejects.toThrow('That file is not a video or voice note');
  expect(await run(ana, attachMedia, ORIGINAL, keys, { kinds: ['image'] })).toEqual([media]);
});

test('a copy outlives the original, and the file goes with its last reference', async () => {
  const company = await start();
  const { ana, ben, run } = company;
  const { mediaKey } = await upload(ana, 'photo');
  await run(ana, attachMedia, ORIGINAL, [mediaKey]);
  await run(ben, shareMedia, COPY, mediaKey);

  await run(ana, detachMedia, ORIGINAL);
  expect((await fetchMedia(ana, mediaKey)).status).toBe(200);

  await run(ben, detachMedia, COPY);
  expect((await fetchMedia(ana, mediaKey)).status).toBe(404);
  expect(await storedFiles(company)).toEqual([]);
});

test('a copy made while the original goes either has its file or is refused', async () => {
  const { ana, ben, run } = await start();
  for (let round = 0; round < 8; round += 1) {
    const { mediaKey } = await upload(ana, 'document');
    await run(ana, attachMedia, ORIGINAL, [mediaKey]);

    const [, copied] = await Promise.all([
      run(ana, detachMedia, ORIGINAL),
      run(ben, shareMedia, COPY, mediaKey).catch(({ code }) => code),
    ]);

    expect((await fetchMedia(ana, mediaKey)).status).toBe(copied === 'unknown_media' ? 404 : 200);
  }
});

test('an edit keeps someone else’s file and erases the one taken off', async () => {
  const company = await start();
  const { ana, ben, run } = company;
  const [kept, dropped, added] = (
    await Promise.all([ana, ana, ben].map((person) => upload(person, 'document')))
  ).map(({ mediaKey }) => mediaKey);
  await run(ana, attachMedia, ORIGINAL, [kept, dropped]);

  await run(ben, replaceMedia, ORIGINAL, [kept, added, null]);

  expect((await storedFiles(company)).sort()).toEqual([kept, added].sort());
});

test('a file left unattached for a day is gone, whether or not the job has run', async () => {
  const company = await start();
  const { ana, run, clock } = company;
  const used = await upload(ana, 'document');
  const unused = await upload(ana, 'photo');
  await run(ana, attachMedia, ORIGINAL, [used.mediaKey]);

  clock.advance(DAY - 1);
  expect((await fetchMedia(ana, unused.mediaKey)).status).toBe(200);
  clock.advance(1);
  expect((await fetchMedia(ana, unused.mediaKey)).status).toBe(404);
  await expect(run(ana, attachMedia, COPY, [unused.mediaKey])).rejects.toThrow(
    'no longer available',
  );

  await company.runJobs();
  expect(await storedFiles(company)).toEqual([used.mediaKey]);
});
