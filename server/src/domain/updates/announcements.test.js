import { expect, test } from 'vitest';
import { fetchMedia, upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';

const publish = (admin, title, more) =>
  admin.post('/admin/announcements', { title, body: 'Details', ...more });

test('an announcement reaches staff at once, and counts each reader once', async () => {
  const { admin, ana, guard } = await startCompany();
  const [staff, device] = await Promise.all([ana.listen(), guard.listen()]);

  const { id } = await publish(admin, 'Fire drill');

  expect(await staff.next('announcement.published')).toEqual({ id });
  expect(await device.drain()).toEqual([]);
  expect((await ana.get('/home')).counts).toMatchObject({ updates: 1, inbox: 1 });

  await Promise.all([ana.put(`/announcements/${id}/read`), ana.put(`/announcements/${id}/read`)]);
  expect((await ana.get('/home')).counts).toMatchObject({ updates: 0, inbox: 0 });
  expect((await admin.get('/admin/announcements')).items).toMatchObject([{ readCount: 1 }]);
  await expect(publish(ana, 'Mine')).rejects.toMatchObject({ status: 403 });
});

test('Home has the latest three', async () => {
  const { admin, ana } = await startCompany();
  for (const title of ['One', 'Two', 'Three', 'Four']) await publish(admin, title);

  const { announcements } = await ana.get('/home');

  expect(announcements.map(({ title }) => title)).toEqual(['Four', 'Three', 'Two']);
});

test('a correction shows everywhere; a withdrawal takes the text, alert and image away', async () => {
  const { admin, ana } = await startCompany();
  const { mediaKey: imageKey } = await upload(admin, 'photo');
  const { id } = await publish(admin, 'Prty', { imageKey });

  await admin.put(`/admin/announcements/${id}`, { title: 'Party', body: 'Friday', imageKey });
  expect(await ana.get(`/announcements/${id}`)).toMatchObject({
    title: 'Party',
    body: 'Friday',
    editedAt: expect.any(String),
  });
  expect((await ana.get('/notifications')).items).toMatchObject([{ body: 'Party' }]);
  expect((await fetchMedia(ana, imageKey)).status).toBe(200);

  await admin.delete(`/admin/announcements/${id}`);
  await expect(ana.get(`/announcements/${id}`)).rejects.toMatchObject({ status: 404 });
  expect((await ana.get('/notifications')).items).toEqual([]);
  expect((await fetchMedia(ana, imageKey)).status).toBe(404);
});
