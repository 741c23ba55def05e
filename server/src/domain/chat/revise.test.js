import { MINUTE } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import {
  chatAsSeenBy,
  historyOf,
  idOf,
  numbers,
  say,
  searchAs,
  startDirect,
  startGroup,
  textOf,
} from '../../../test/chat.js';
import { fetchMedia, storedFiles, upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';

const reactionPath = ({ id }, emoji) => `/messages/${id}/reactions/${encodeURIComponent(emoji)}`;

function everythingStored({ transact }) {
  const tables = ['messages', 'messageTerms', 'notifications', 'idempotencyKeys'];
  return transact(async ({ db }) => {
    const rows = [];
    for (const table of tables) rows.push(await db.selectFrom(table).selectAll().execute());
    return JSON.stringify(rows);
  });
}

test('a deleted message leaves quotes, previews, search, the inbox and the database', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  const chat = await startGroup(ana, [ben]);
  const key = (name) => ({ 'idempotency-key': name });
  const body = { clientId: 'a', kind: 'text', text: '@Ben Okoro zebra', mentionIds: [ben.id] };
  const original = await ana.post(`/conversations/${chat.id}/messages`, body, key('send'));
  await ana.patch(`/messages/${original.id}`, { text: '@Ben Okoro zebras' }, key('edit'));
  await ben.put(`/messages/${original.id}/pin`, undefined, key('pin'));
  await say(ben, chat, 'What?', { replyToId: original.id });
  await ben.patch(`/conversations/${chat.id}/preferences`, { pinned: true }, key('list'));
  expect(await searchAs(ben, 'zebra')).toHaveLength(1);
  const live = await ben.listen();

  await expect(ben.delete(`/messages/${original.id}`)).rejects.toMatchObject({ status: 403 });
  await ana.delete(`/messages/${original.id}`);

  expect(await live.next('message.update')).toMatchObject({ text: null, pinnedAt: null });
  expect(await everythingStored(company)).not.toContain('zebra');
  const [deleted, reply] = await historyOf(ben, chat);
  expect(deleted.deletedAt).not.toBeNull();
  expect(reply.replyTo).toMatchObject({ state: 'deleted', text: null });
  expect(await searchAs(ben, 'zebra')).toEqual([]);
  expect((await ben.get('/notifications')).items).toEqual([]);
  expect(await ana.post(`/conversations/${chat.id}/messages`, body)).toEqual(deleted);
  expect(await ana.delete(`/messages/${original.id}`)).toEqual(deleted);
});

test('one’s own text can be edited for 15 minutes', async () => {
  const { ana, ben, clock } = await startCompany();
  const chat = await startDirect(ana, ben);
  const { id } = await say(ana, chat, 'Noon');
  await say(ben, chat, 'Fine', { replyToId: id });
  expect(await searchAs(ben, 'noon')).toHaveLength(1);
  const edit = (person, text) => person.patch(`/messages/${id}`, { text });

  clock.advance(15 * MINUTE);
  expect((await edit(ana, 'Midnight')).editedAt).toBe(clock.now().toISOString());

  expect((await historyOf(ben, chat))[1].replyTo.text).toBe('Midnight');
  expect([await searchAs(ben, 'noon'), await searchAs(ben, 'midn')]).toEqual([[], ['Midnight']]);
  await expect(edit(ben, 'Never')).rejects.toMatchObject({ status: 403 });
  await expect(edit(ana, ' ')).rejects.toMatchObject({ status: 422 });
  clock.advance(1);
  await expect(edit(ana, 'Dawn')).rejects.toMatchObject({ code: 'too_late' });
});

test('reactions made at once are all kept, and each can be taken back', async () => {
  const company = await startCompany();
  const { ana, ben, cho } = company;
  const crowd = await company.addCrowd(10);
  const chat = await startGroup(ana, [ben, ...crowd]);
  const message = await say(ana, chat, 'Shipped');

  await Promise.all([...crowd, ...crowd].map((one) => one.put(reactionPath(message, '👍'))));
  await ben.put(reactionPath(message, '🔥'));
  const { reactions } = await ben.delete(reactionPath(message, '🔥'));

  expect(Object.keys(reactions)).toEqual(['👍']);
  expect(reactions['👍'].sort()).toEqual(crowd.map(idOf).sort());
  expect((await chatAsSeenBy(ana, chat)).changeCount).toBe(13);
  for (const emoji of ['❤️', '🇳🇴', '1️⃣', '👩🏽‍❤️‍💋‍👨🏿']) await ben.put(reactionPath(message, emoji));
  for (const text of ['ok', '1', '👍👍', '__proto__']) {
    await expect(ben.put(reactionPath(message, text))).rejects.toMatchObject({ status: 422 });
  }
  await expect(cho.put(reactionPath(message, '👍'))).rejects.toMatchObject({ status: 404 });
});

test('the changes since a count bring each altered message once, in pages', async () => {
  const { ana, ben } = await startCompany();
  const chat = await startDirect(ana, ben);
  const [first, second] = [await say(ana, chat, 'One'), await say(ana, chat, 'Two')];
  await ben.put(reactionPath(first, '👍'));
  await say(ana, chat, 'Three');
  await ana.patch(`/messages/${first.id}`, { text: 'Uno' });
  await ana.delete(`/messages/${second.id}`);
  const since = (count) => ben.get(`/conversations/${chat.id}/changes?since=${count}&limit=2`);

  expect(await since(2)).toMatchObject({
    items: [{ text: 'Three' }, { text: 'Uno' }],
    changeCount: 5,
    hasMore: true,
  });
  expect(await since(5)).toMatchObject({ items: [{ seq: 2 }], changeCount: 6, hasMore: false });
  expect(await since('0&only=deleted')).toMatchObject({ items: [{ seq: 2 }], hasMore: false });
});

test('a forwarded copy reveals nothing of its source, and outlives it', async () => {
  const company = await startCompany();
  const { ana, ben, cho } = company;
  const [source, target] = [await startGroup(ana, [ben], 'Secret'), await startDirect(ben, cho)];
  const { mediaKey } = await upload(ana, 'photo');
  const question = await say(ben, source, 'Which?');
  const photo = await say(ana, source, 'This', { kind: 'image', mediaKey, replyToId: question.id });
  await ana.put(reactionPath(photo, '👍'));
  const body = { messageIds: [photo.id, question.id], conversationIds: [target.id] };

  await expect(cho.post('/forwards', body)).rejects.toMatchObject({ status: 404 });
  const forwardOnce = () => ben.post('/forwards', body, { 'idempotency-key': 'once' });
  expect(await forwardOnce()).toEqual(await forwardOnce());
  await ana.delete(`/messages/${photo.id}`);

  const copies = await historyOf(cho, target);
  expect(copies.map(textOf)).toEqual(['Which?', 'This']);
  expect(copies[1]).toMatchObject({ forwardedFromId: photo.id, senderId: ben.id, replyTo: null });
  for (const clue of [source.id, ana.id, 'Ana']) expect(JSON.stringify(copies)).not.toContain(clue);
  expect((await fetchMedia(cho, mediaKey)).status).toBe(200);
  await expect(ben.post('/forwards', body)).rejects.toMatchObject({ status: 409 });
  await expect(ben.patch(`/messages/${copies[0].id}`, { text: 'No' })).rejects.toMatchObject({
    code: 'not_editable',
  });

  await ben.delete(`/messages/${copies[1].id}`);
  expect((await fetchMedia(cho, mediaKey)).status).toBe(404);
  expect(await storedFiles(company)).toEqual([]);
});

test('a forward goes to at most five chats, and to all of them or none', async () => {
  const { ana, ben, cho } = await startCompany();
  const [own, foreign] = [await startDirect(ana, ben), await startDirect(ben, cho)];
  const messageIds = [(await say(ana, own, 'Hi')).id];
  const forward = (conversationIds) => ana.post('/forwards', { messageIds, conversationIds });

  await expect(forward(numbers(1, 6).map(String))).rejects.toMatchObject({
    message: 'Forward to up to 5 chats at once',
  });
  await expect(forward([own.id, foreign.id])).rejects.toMatchObject({ status: 404 });
  expect(await historyOf(ana, own)).toHaveLength(1);
});

test('any member pins and unpins', async () => {
  const { ana, ben, cho, clock } = await startCompany();
  const chat = await startGroup(ana, [ben]);
  const [first, second] = [await say(ana, chat, 'One'), await say(ana, chat, 'Two')];
  const pins = async (person) => (await person.get(`/conversations/${chat.id}/pins`)).items;

  await ben.put(`/messages/${second.id}/pin`);
  clock.advance(MINUTE);
  await ben.put(`/messages/${first.id}/pin`);
  expect((await pins(ana)).map(textOf)).toEqual(['One', 'Two']);

  await ana.delete(`/messages/${first.id}/pin`);
  expect((await pins(ben)).map(textOf)).toEqual(['Two']);
  await expect(pins(cho)).rejects.toMatchObject({ status: 404 });
});
