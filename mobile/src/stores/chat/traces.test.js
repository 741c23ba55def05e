import { expect, test } from 'vitest';
import { say, sayMany, startGroup } from '../../../../server/test/chat.js';
import { upload } from '../../../../server/test/media.js';
import { startCompany } from '../../../../server/test/startCompany.js';
import { openChat } from '../../../test/openChat';

const SEND = /^POST .*messages$/;

/** Ana's phone holds a photo's thumbnail, its mention, a draft's quote and a queued reply's. */
async function setUp() {
  const company = await startCompany();
  const { ana, ben } = company;
  const chat = await startGroup(ben, [ana]);
  const app = await openChat(company, ana);
  const { mediaKey } = await upload(ben, 'photo');
  const extras = { kind: 'image', mediaKey, mentionIds: [ana.id] };
  const photo = await say(ben, chat, '@Ana Reyes Zebra', extras);
  await expect.poll(app.stored).toContain(mediaKey);

  app.disk.set(`pictures/${company.url}/media/${mediaKey}?size=thumbnail`, 'bytes');
  await app.inboxQuery.refetch();
  await app.membersQuery.refetch({ id: chat.id });
  app.saveDraft(chat.id, { text: 'Hm', replyTo: photo });
  app.setOnline(false);
  app.sendText(chat.id, { text: 'Really?', replyTo: photo });

  async function reopenWithout(...cached) {
    await app.stored();
    app.kill();
    for (const key of app.disk.keys()) {
      if (cached.some((name) => key.includes(name))) app.disk.delete(key);
    }
    const faultFor = (request) => SEND.test(request) && 'request';
    return openChat(company, null, { disk: app.disk, faultFor });
  }
  return { ...company, chat, photo, reopenWithout, traces: new RegExp(`Zebra|${mediaKey}`) };
}

test('a deletion missed offline leaves no trace, though its chat is not cached', async () => {
  const { ben, chat, photo, reopenWithout, traces } = await setUp();
  await say(ben, chat, 'Later');
  await ben.delete(`/messages/${photo.id}`);

  const app = await reopenWithout('chat/thread');

  await expect.poll(app.stored).not.toMatch(traces);
  expect(app.getDraft(chat.id)).toEqual({ text: 'Hm', replyTo: null });
  expect(app.queued()).toMatchObject([{ text: 'Really?', replyTo: { state: 'deleted' } }]);
});

test('nor when so much has followed that the chat starts again from its end', async () => {
  const { ben, chat, photo, reopenWithout, traces } = await setUp();
  await ben.delete(`/messages/${photo.id}`);
  await sayMany(ben, chat, 51);

  const app = await reopenWithout();

  await expect.poll(app.stored).not.toMatch(traces);
});

test('a chat is asked about again only once something in it has been altered', async () => {
  const { ben, chat, photo, reopenWithout } = await setUp();
  await ben.put(`/messages/${photo.id}/pin`);
  const app = await reopenWithout('chat/thread');
  await expect.poll(app.stored).toContain('tracesChecked');

  await say(ben, chat, 'Only new');
  await app.refreshConversations();
  await app.refreshConversations();

  expect(app.requests.filter((request) => request.endsWith('/changes'))).toHaveLength(1);
});

test.each([
  ['listed', []],
  ['no longer listed', ['chat/conversations']],
])('a removal missed offline wipes a %s chat, all but unsent words', async (_, evicted) => {
  const { ana, ben, chat, reopenWithout, traces } = await setUp();
  await ben.delete(`/conversations/${chat.id}/members/${ana.id}`);

  const app = await reopenWithout(...evicted);

  await expect.poll(app.stored).not.toMatch(traces);
  expect(await app.stored()).not.toContain('Ben Okoro');
  expect(app.queued()).toMatchObject([{ text: 'Really?', replyTo: null }]);
});
