import { expect, test } from 'vitest';
import { fetchMedia, storedFiles, upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';

test('people change their own desk and nothing else, without troubling colleagues', async () => {
  const { ana, ben } = await startCompany();
  const [anaHears, benHears] = await Promise.all([ana.listen(), ben.listen()]);

  const me = await ana.patch('/me', { deskLocation: ' 4.12 ', name: 'Boss', roles: ['admin'] });

  expect(me).toMatchObject({ deskLocation: '4.12', name: 'Ana Reyes', roles: ['employee'] });
  await anaHears.next('me.changed');
  expect(await benHears.drain()).toEqual([]);
  expect(await ana.patch('/me', {})).toMatchObject({ deskLocation: '4.12' });
});

test('a profile photo is seen by colleagues and the guard until it is taken off', async () => {
  const company = await startCompany();
  const { ana, ben, guard } = company;
  const benHears = await ben.listen();
  const { mediaKey } = await upload(ana, 'photo');
  await expect(ben.patch('/me', { avatarKey: mediaKey })).rejects.toMatchObject({ status: 422 });
  const document = await upload(ana, 'document');
  await expect(ana.patch('/me', { avatarKey: document.mediaKey })).rejects.toThrow('not a photo');

  await ana.patch('/me', { avatarKey: mediaKey });
  await ana.patch('/me', { deskLocation: 'By the window' });

  expect(await benHears.next('catalog.changed')).toEqual({ catalog: 'directory' });
  expect(await ben.get(`/employees/${ana.id}`)).toMatchObject({ avatarUrl: `/media/${mediaKey}` });
  for (const reader of [ben, guard]) expect((await fetchMedia(reader, mediaKey)).status).toBe(200);

  expect(await ana.patch('/me', { avatarKey: null })).toMatchObject({ avatarUrl: null });
  expect(await storedFiles(company)).toEqual([document.mediaKey]);
});
