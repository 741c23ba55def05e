import { DAY } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { fetchMedia, storedFiles, upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';

async function publish(person, details, sample = 'document') {
  const { mediaKey } = await upload(person, sample);
  const policy = { title: 'Trains', category: 'Travel', fileKey: mediaKey, ...details };
  return person.post('/admin/policies', policy);
}

test('staff hear of a policy and read it, by category; the guard’s device does neither', async () => {
  const { admin, ana, guard } = await startCompany();
  const [anaHears, guardHears] = await Promise.all([ana.listen(), guard.listen()]);

  const { fileKey } = await publish(admin);
  await publish(admin, { title: 'Hotels', category: 'travel' });
  await publish(admin, { title: 'Leave', category: 'People' });

  expect(await anaHears.next('catalog.changed')).toEqual({ catalog: 'policies' });
  expect(await guardHears.drain()).toEqual([]);
  const { items } = await ana.get('/policies');
  expect(items.map(({ category, title }) => `${category}: ${title}`)).toEqual([
    'People: Leave',
    'Travel: Hotels',
    'Travel: Trains',
  ]);
  expect((await fetchMedia(ana, fileKey)).status).toBe(200);
  expect((await fetchMedia(guard, fileKey)).status).toBe(404);
  await expect(guard.get('/policies')).rejects.toMatchObject({ status: 403 });
});

test('replacing or removing a policy erases the old file', async () => {
  const company = await startCompany();
  const { admin, ana, clock } = company;
  const { id } = await publish(admin);
  clock.advance(DAY);
  const { mediaKey } = await upload(admin, 'document');

  expect(await admin.patch(`/admin/policies/${id}`, { fileKey: mediaKey })).toMatchObject({
    title: 'Trains',
    category: 'Travel',
    updatedAt: clock.now().toISOString(),
  });
  expect(await storedFiles(company)).toEqual([mediaKey]);

  await admin.delete(`/admin/policies/${id}`);
  expect(await storedFiles(company)).toEqual([]);
  expect(await ana.get('/policies')).toEqual({ items: [] });
  await expect(admin.patch(`/admin/policies/${id}`, {})).rejects.toMatchObject({ status: 404 });
});

test('a new or replaced policy alerts staff once, and a new title alerts nobody', async () => {
  const { admin, ana } = await startCompany();
  const alertsOf = async (person) =>
    (await person.get('/notifications')).items.map(({ title }) => title);
  const path = `/admin/policies/${(await publish(admin)).id}`;

  await admin.patch(path, { title: 'Rail' });
  expect([await alertsOf(ana), await alertsOf(admin)]).toEqual([['New policy'], []]);
  await admin.patch(path, { fileKey: (await upload(admin, 'document')).mediaKey });
  expect(await alertsOf(ana)).toEqual(['Policy updated']);
  await admin.delete(path);
  expect(await alertsOf(ana)).toEqual([]);
});

test('only an admin publishes, and only a titled PDF', async () => {
  const { admin, ana } = await startCompany();
  await expect(publish(ana)).rejects.toMatchObject({ status: 403 });
  await expect(publish(admin, { title: ' ' })).rejects.toThrow('Title is required');
  await expect(publish(admin, {}, 'photo')).rejects.toMatchObject({
    field: 'fileKey',
    message: 'A policy must be a PDF',
  });
  expect(await ana.get('/policies')).toEqual({ items: [] });
});
