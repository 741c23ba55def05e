import { DAY } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import {
  chatAsSeenBy,
  historyOf,
  idOf,
  say,
  searchAs,
  startDirect,
  startGroup,
} from '../../../test/chat.js';
import { fetchMedia, upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';

function add(owner, chat, people) {
  return owner.post(`/conversations/${chat.id}/members`, { memberIds: people.map(idOf) });
}

function remove(person, chat, member) {
  return person.delete(`/conversations/${chat.id}/members/${member.id}`);
}

async function systemLines(person, chat) {
  return (await historyOf(person, chat)).flatMap(({ system }) => system?.action ?? []);
}

test('no event, search hit, alert or file reaches a member who was removed', async () => {
  const { ana, ben, cho } = await startCompany();
  const chat = await startGroup(ana, [ben, cho]);
  const { mediaKey } = await upload(ana, 'photo');
  await say(ana, chat, '@Ben Okoro budget', { kind: 'image', mediaKey, mentionIds: [ben.id] });
  expect((await fetchMedia(ben, mediaKey)).status).toBe(200);
  const live = await ben.listen();

  await remove(ana, chat, ben);
  const farewell = (await live.drain()).map(({ type }) => type);
  await say(cho, chat, 'New budget', { mentionIds: [ben.id] });
  await cho.post(`/conversations/${chat.id}/typing`);
  await cho.put(`/conversations/${chat.id}/read-marker`, { seq: 3 });

  expect(farewell).toEqual(['notification.changed', 'conversation.changed']);
  expect(await live.drain()).toEqual([]);
  expect(await searchAs(ben, 'budget')).toEqual([]);
  expect((await fetchMedia(ben, mediaKey)).status).toBe(404);
  expect((await ben.get('/notifications')).items).toEqual([]);
  for (const part of ['', '/messages', '/changes?since=0', '/members', '/pins', '/media']) {
    await expect(ben.get(`/conversations/${chat.id}${part}`)).rejects.toMatchObject({
      status: 404,
    });
  }
  await expect(say(ben, chat, 'Hello?')).rejects.toMatchObject({ status: 404 });
});

test('someone who joins later sees nothing of what came before', async () => {
  const { ana, ben, cho } = await startCompany();
  const chat = await startGroup(ana, [ben]);
  const { mediaKey } = await upload(ana, 'photo');
  const earlier = await say(ana, chat, 'Surprise party', { kind: 'image', mediaKey });
  await add(ana, chat, [cho]);
  const [toBen, toCho] = [await ben.listen(), await cho.listen()];

  await ana.put(`/messages/${earlier.id}/pin`);
  await ana.patch(`/messages/${earlier.id}`, {
    text: 'Surprise @Cho Müller',
    mentionIds: [cho.id],
  });
  await say(ben, chat, 'Shh', { replyToId: earlier.id });

  const seen = [
    await toCho.drain(),
    await historyOf(cho, chat, 'after=0'),
    await searchAs(cho, 'surprise'),
    await cho.get('/conversations'),
    await cho.get('/notifications'),
  ];
  for (const part of ['changes?since=0', 'pins', 'media']) {
    seen.push(await cho.get(`/conversations/${chat.id}/${part}`));
  }
  expect(JSON.stringify(seen)).not.toContain('Surprise');
  expect(seen[0]).toMatchObject([{ data: { text: 'Shh', replyTo: { state: 'earlier' } } }]);
  expect((await toBen.next('message.new')).replyTo.text).toContain('Surprise');
  expect((await fetchMedia(cho, mediaKey)).status).toBe(404);
  expect((await chatAsSeenBy(ana, chat)).othersReadSeq).toBe(0);
  await expect(say(cho, chat, 'What?', { replyToId: earlier.id })).rejects.toMatchObject({
    status: 422,
  });
  await expect(cho.delete(`/messages/${earlier.id}/pin`)).rejects.toMatchObject({ status: 404 });
});

test('the owner alone runs a group, and system lines record it', async () => {
  const { ana, ben, cho, dee } = await startCompany();
  const chat = await startGroup(ana, [ben, cho]);
  const change = (person, changes) => person.patch(`/conversations/${chat.id}`, changes);
  const { mediaKey: photoKey } = await upload(ana, 'photo');
  const attempts = [change(ben, { name: 'Mine' }), add(ben, chat, [dee]), remove(ben, chat, cho)];
  for (const { reason } of await Promise.allSettled(attempts)) expect(reason.status).toBe(403);
  await expect(change(ana, { ownerId: dee.id })).rejects.toMatchObject({ code: 'not_a_member' });

  await change(ana, { name: 'Lift-off', photoKey });
  expect((await fetchMedia(dee, photoKey)).status).toBe(404);
  await add(ana, chat, [dee, ben]);
  await change(ana, { ownerId: ben.id });
  await remove(ben, chat, ana);
  await remove(cho, chat, cho);

  expect(await chatAsSeenBy(dee, chat)).toMatchObject({
    title: 'Lift-off',
    avatarUrl: `/media/${photoKey}`,
    ownerId: ben.id,
    memberIds: [ben.id, dee.id].sort(),
  });
  expect((await fetchMedia(dee, photoKey)).status).toBe(200);
  expect((await systemLines(ben, chat)).join(' ')).toBe(
    'renamed photoSet added ownerChanged removed left',
  );
  await expect(remove(ana, await startDirect(ana, ben), ana)).rejects.toMatchObject({
    code: 'not_a_group',
  });
});

test('a group holds 500 people and no more', async () => {
  const company = await startCompany();
  const { ana, ben, cho } = company;
  const chat = await startGroup(ana, await company.addCrowd(498));

  const outcomes = await Promise.allSettled([add(ana, chat, [ben]), add(ana, chat, [cho])]);

  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['group_full']);
  expect((await ana.get(`/conversations/${chat.id}/members`)).items).toHaveLength(500);
});

test('a leaver’s groups pass to the longest-standing member, and their messages stay', async () => {
  const { ana, ben, cho, admin, clock } = await startCompany();
  const [group, direct] = [await startGroup(ana, [cho]), await startDirect(ana, ben)];
  await startGroup(ana, [], 'Notes');
  clock.advance(1000);
  await add(ana, group, [ben]);
  await say(ana, direct, 'Goodbye');

  await admin.put(`/admin/employees/${ana.id}/deactivation`);

  expect((await chatAsSeenBy(ben, group)).ownerId).toBe(cho.id);
  expect(await systemLines(ben, group)).toEqual(['added', 'left', 'ownerChanged']);
  expect(await chatAsSeenBy(ben, direct)).toMatchObject({
    peer: { active: false },
    lastMessage: { text: 'Goodbye' },
  });
  await expect(say(ben, direct, 'Wait')).rejects.toMatchObject({ code: 'colleague_left' });
});

test('the demo has chats with history, and none for the newcomer', async () => {
  const { maya, sam, clock, stop, start } = await startCompany({ demo: true });

  const { items } = await maya.get('/conversations');

  expect(items.find(({ name }) => name === 'Spring release')).toMatchObject({ mentionCount: 1 });
  expect(Math.max(...items.map(({ lastSeq }) => lastSeq))).toBeGreaterThan(150);
  expect((await sam.get('/conversations')).items).toEqual([]);

  clock.advance(3 * DAY);
  await stop().then(start);
  const [latest] = (await maya.get('/conversations')).items;
  expect(latest.lastMessageAt).toBe(clock.now().toISOString());
});
