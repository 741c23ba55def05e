import { expect, test } from 'vitest';
import { storedFiles } from '../../../server/test/media.js';
import { startCompany } from '../../../server/test/startCompany.js';
import { localSample } from '../../test/localSample';
import { openApp } from '../../test/openApp';

const modules = ['api/media', 'stores/media', '../test/device/queuedFiles'];

function picturesOn({ disk }) {
  return [...disk.keys()].filter((key) => key.startsWith('pictures/'));
}

test('a queued video uploads after a restart, with its name, poster and progress', async () => {
  const company = await startCompany();
  const before = await openApp(company, company.ana, { modules });
  const queued = await before.queuedFiles.keep('one', {
    ...localSample('video'),
    name: 'Día 1.mov',
  });
  before.kill();

  const app = await openApp(company, null, { modules, disk: before.disk });
  const shares = [];
  const media = await app.uploadMedia(queued, { onProgress: (share) => shares.push(share) });

  expect(media).toMatchObject({ kind: 'video', name: 'Día 1.mp4', hasThumbnail: true });
  expect(shares.at(-1)).toBe(1);
  expect(await app.uploadMedia(localSample('voice'))).toMatchObject({ waveform: [10, 80, 40] });
});

test('a cancelled upload sends nothing, and a lost file is refused for good', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });
  const queued = await app.queuedFiles.keep('one', localSample('photo'));

  await expect(app.uploadMedia(queued, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'ERR_CANCELED',
  });
  await app.queuedFiles.discard('one');
  await expect(app.uploadMedia(queued)).rejects.toMatchObject({
    isRefusal: true,
    message: 'The file is no longer on this device. Add it again.',
  });
  expect(await storedFiles(company)).toEqual([]);
});

test('a sent photo leaves the phone with its record or at sign-out; a private one never stays', async () => {
  const company = await startCompany();
  const app = await openApp(company, company.ana, { modules });

  await app.uploadMedia(localSample('photo'), { isPrivate: true });
  expect(picturesOn(app)).toEqual([]);

  const media = await app.uploadMedia(localSample('photo'));
  await app.uploadMedia(localSample('photo'));
  app.viewMedia([{ media }]);
  await app.forgetMedia(media.mediaKey);
  expect(picturesOn(app)).toHaveLength(1);
  expect(app.useViewer.getState().items).toEqual([]);

  await app.signOut();
  expect(picturesOn(app)).toEqual([]);
});
