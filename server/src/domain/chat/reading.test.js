import { HOUR, after } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { chatAsSeenBy, idOf, say, sayMany, startDirect, startGroup } from '../../../test/chat.js';
import { startCompany } from '../../../test/startCompany.js';

const read = (person, chat, seq) => person.put(`/conversations/${chat.id}/read-marker`, { seq });
const typesHeard = async (live) => (await live.drain()).map(({ type }) => type);

test('unread counts leave out one’s own, deleted and system messages', async () => {
  const { ana, ben } = await startCompany();
  const chat = await startGroup(ana, [ben]);
  const [, second] = await sayMany(ana, chat, 2);
  await say(ben, chat, 'Mine');
  await ana.patch(`/conversations/${chat.id}`, { name: 'Renamed' });

  await ana.delete(`/messages/${second.id}`);

  expect((await ben.get('/conversations')).items).toMatchObject([
    { unreadCount: 1, lastSeq: 4, lastMessage: { kind: 'system' } },
  ]);
});

test('the list puts the chat with the last message first', async () => {
  const { ana, ben, cho } = await startCompany();
  const [withBen, withCho] = [await startDirect(ana, ben), await startDirect(ana, cho)];
  await say(cho, withCho, 'First');
  await say(ben, withBen, 'Second');

  expect((await ana.get('/conversations')).items.map(idOf)).toEqual([withBen.id, withCho.id]);
});

test('a read marker only moves forward, and never past the last message', async () => {
  const { ana, ben, cho } = await startCompany();
  const chat = await startDirect(ana, ben);
  await sayMany(ana, chat, 3);
  const [toAna, toCho] = [await ana.listen(), await cho.listen()];

  await read(ben, chat, 2);
  expect((await read(ben, chat, 1)).seq).toBe(2);
  expect((await read(ben, chat, 99)).seq).toBe(3);
  await say(ana, chat, 'Fourth');

  const markers = (await toAna.drain()).filter(({ type }) => type === 'read.marker');
  expect(markers.map(({ data }) => data.seq)).toEqual([2, 3]);
  expect(await chatAsSeenBy(ben, chat)).toMatchObject({ readSeq: 3, unreadCount: 1 });
  expect((await chatAsSeenBy(ana, chat)).othersReadSeq).toBe(3);
  expect(await toCho.drain()).toEqual([]);
  await expect(read(cho, chat, 1)).rejects.toMatchObject({ status: 404 });
});

test('the sender sees who has read, and later readers are announced only to the sender', async () => {
  const { ana, ben, cho, dee, eli } = await startCompany();
  const chat = await startGroup(ana, [ben, cho, dee, eli]);
  const { id } = await say(ana, chat, 'Please read');
  for (const reader of [ben, cho]) await read(reader, chat, 1);
  const [toAna, toEli] = [await ana.listen(), await eli.listen()];

  await read(dee, chat, 1);

  expect([await typesHeard(toAna), await typesHeard(toEli)]).toEqual([['read.marker'], []]);
  const { items } = await ana.get(`/messages/${id}/readers`);
  expect(items.map(({ hasRead }) => hasRead)).toEqual([true, true, true, false]);
  await expect(ben.get(`/messages/${id}/readers`)).rejects.toMatchObject({ status: 403 });
});

test('pin, archive, mute and mark unread are private', async () => {
  const { ana, ben, clock } = await startCompany();
  const chat = await startDirect(ana, ben);
  await say(ana, chat, 'Hi');
  await read(ben, chat, 1);
  const [toAna, toBen] = [await ana.listen(), await ben.listen()];
  const prefer = (changes) => ben.patch(`/conversations/${chat.id}/preferences`, changes);
  const flags = { pinned: true, archived: true, markedUnread: true };

  expect(await prefer({ ...flags, mute: 'eightHours' })).toMatchObject({
    ...flags,
    readSeq: 1,
    mutedUntil: after(clock.now(), 8 * HOUR),
  });

  expect([await typesHeard(toAna), await typesHeard(toBen)]).toEqual([
    [],
    ['conversation.changed'],
  ]);
  expect(await chatAsSeenBy(ana, chat)).toMatchObject({ pinned: false, mutedUntil: null });
  await read(ben, chat, 1);
  expect(await prefer({ mute: 'off' })).toMatchObject({ markedUnread: false, mutedUntil: null });
});

test('a mention alerts a named member through a mute, once, until it is read', async () => {
  const { ana, ben, cho, dee } = await startCompany();
  const chat = await startGroup(ana, [ben, cho]);
  await ben.patch(`/conversations/${chat.id}/preferences`, { mute: 'always' });
  const inbox = async (person) => (await person.get('/notifications')).items;
  const mentionIds = [ben, ben, cho, dee].map(idOf);

  const { id, mentions } = await say(ana, chat, '@Ben Okoro, @Dee Park: noon', { mentionIds });
  await ana.patch(`/messages/${id}`, { text: '@Ben Okoro: one' });

  expect(mentions).toEqual([{ id: ben.id, name: 'Ben Okoro' }]);
  expect(await inbox(ben)).toMatchObject([
    { title: 'Ana Reyes mentioned you in Launch', body: '@Ben Okoro: one', readAt: null },
  ]);
  expect([await inbox(cho), await inbox(dee)]).toEqual([[], []]);
  expect((await chatAsSeenBy(ben, chat)).mentionCount).toBe(1);

  await read(ben, chat, 1);
  expect((await inbox(ben))[0].readAt).not.toBeNull();

  await ana.patch(`/messages/${id}`, { text: '@Cho Müller: one', mentionIds: [cho.id] });
  expect([(await inbox(ben)).length, (await inbox(cho)).length]).toEqual([0, 1]);
});

test('typing reaches the other members only', async () => {
  const { ana, ben, cho } = await startCompany();
  const chat = await startDirect(ana, ben);
  const [toAna, toBen, toCho] = await Promise.all([ana, ben, cho].map((one) => one.listen()));

  await ana.post(`/conversations/${chat.id}/typing`);

  expect(await toBen.next('typing')).toMatchObject({ conversationId: chat.id, employeeId: ana.id });
  expect([...(await toAna.drain()), ...(await toCho.drain())]).toEqual([]);
  await expect(cho.post(`/conversations/${chat.id}/typing`)).rejects.toMatchObject({ status: 404 });
});
