import { expect, test } from 'vitest';
import {
  chatAsSeenBy,
  historyOf,
  numbers,
  say,
  sayMany,
  seqOf,
  startDirect,
  startGroup,
  textOf,
  writeHistory,
} from '../../../../server/test/chat.js';
import { upload } from '../../../../server/test/media.js';
import { startCompany } from '../../../../server/test/startCompany.js';
import { createFakeSocket } from '../../../test/fakeSocket';
import { openApp } from '../../../test/openApp';
import { openChat } from '../../../test/openChat';

function fill(company, chat, count) {
  return writeHistory(company, chat, count, () => ({ sender: company.ben, text: 'More' }));
}

async function setUp(count, options) {
  const company = await startCompany();
  const chat = await startGroup(company.ben, [company.ana]);
  await fill(company, chat, count);
  await company.ana.put(`/conversations/${chat.id}/read-marker`, {
    seq: options?.readSeq ?? count,
  });
  const app = await openChat(company, company.ana, options);
  return { ...company, company, chat, app, seqs: () => app.shown(chat).map(seqOf) };
}

test('a reader who holds 1–10, misses 11–310 and hears 311 ends with no hole', async () => {
  const socket = createFakeSocket();
  const { company, ben, chat, app, seqs } = await setUp(10, { openSocket: socket.openSocket });
  await app.view(chat);
  await fill(company, chat, 300);

  socket.emit('message.new', await say(ben, chat, 'Live'));

  await expect.poll(seqs).toEqual(numbers(1, 311));
  await expect.poll(() => app.getConversation(chat.id).unreadCount).toBe(301);
});

test('a jump far back lands each time, and paging on from it is unbroken and bounded', async () => {
  const { chat, app, seqs } = await setUp(700);
  await app.view(chat);
  expect(seqs()).toEqual(numbers(651, 700));

  await app.showAround(chat.id, 3);
  app.showLatest(chat.id);
  expect(seqs()).toEqual(numbers(651, 700));
  await app.showAround(chat.id, 3);
  expect(seqs()).toEqual(numbers(1, 50));

  const passed = new Set(seqs());
  while (app.getThread(chat.id).hasNewer) {
    await app.loadNewer(chat.id);
    for (const seq of seqs()) passed.add(seq);
  }
  expect([...passed]).toEqual(numbers(1, 700));
  expect(seqs()).toEqual(numbers(101, 700));

  await Promise.all([app.loadOlder(chat.id), app.loadOlder(chat.id)]);
  expect(seqs()).toEqual(numbers(51, 650));
  expect(app.getThread(chat.id)).toMatchObject({ hasOlder: true, hasNewer: true });
});

test('a chat opens around its first unread message', async () => {
  const { chat, app, seqs } = await setUp(150, { readSeq: 40 });

  await app.view(chat);

  expect(seqs()).toContain(40);
  expect(seqs()).toContain(41);
  expect(app.getThread(chat.id).hasNewer).toBe(true);
});

test('a change replaces only the messages that it touches, and costs no request', async () => {
  const { ben, chat, app } = await setUp(5);
  await app.view(chat);
  const before = app.shown(chat);
  const requestCount = app.requests.length;

  await ben.put(`/messages/${before[2].id}/pin`);
  await say(ben, chat, 'New');

  await expect.poll(() => app.shown(chat)).toHaveLength(6);
  const isSame = before.map((message, index) => message === app.shown(chat)[index]);
  expect(isSame).toEqual([true, true, false, true, true]);
  expect(app.requests).toHaveLength(requestCount);
});

test('a page that is overtaken by a deletion does not bring the text back', async () => {
  const { ben, chat, app } = await setUp(51);
  const [first] = await historyOf(ben, chat, 'after=0');
  await app.view(chat);
  const slowed = app.http.interceptors.response.use(async (answer) => {
    if (answer.items?.[0]?.id !== first.id) return answer;
    app.http.interceptors.response.eject(slowed);
    await ben.delete(`/messages/${first.id}`);
    await expect.poll(() => app.getThread(chat.id).changeCount).toBe(52);
    return answer;
  });

  await app.loadOlder(chat.id);

  expect(app.shown(chat)[0]).toMatchObject({ seq: 1, text: null });
});

test('recent chats stay readable offline, and what was deleted meanwhile then leaves the disk', async () => {
  const { company, ben, chat, app } = await setUp(0);
  const secret = await say(ben, chat, 'Zebra');
  await say(ben, chat, 'Reply', { replyToId: secret.id });
  await expect.poll(app.stored).toContain('Reply');
  app.kill();
  await ben.delete(`/messages/${secret.id}`);

  const reopened = await openChat(company, null, { disk: app.disk, online: false });
  const close = await reopened.view(chat);
  expect(reopened.shown(chat).map(textOf)).toEqual(['Zebra', 'Reply']);
  close();
  reopened.setOnline(true);

  await expect.poll(reopened.stored).not.toContain('Zebra');
  expect(await reopened.stored()).toContain('Reply');
});

test('leaving the app saves recent chats that were never opened', async () => {
  const { company, chat, app } = await setUp(3);

  app.setForeground(false);

  await expect.poll(() => app.shown(chat)).toHaveLength(3);
  await app.stored();
  app.kill();
  const reopened = await openChat(company, null, { disk: app.disk, online: false });
  expect(reopened.shown(chat).map(seqOf)).toEqual([1, 2, 3]);
});

test('a deleted photo closes in the viewer and leaves the phone', async () => {
  const { ben, chat, app } = await setUp(0);
  const { mediaKey } = await upload(ben, 'photo');
  const { id, media } = await say(ben, chat, null, { kind: 'image', mediaKey });
  await expect.poll(app.stored).toContain(mediaKey);
  app.viewMedia([{ media }]);

  await ben.delete(`/messages/${id}`);

  await expect.poll(app.stored).not.toContain(mediaKey);
  expect(app.useViewer.getState().items).toEqual([]);
});

test('being removed from a group wipes it from the phone', async () => {
  const { ana, ben, chat, app } = await setUp(0);
  await say(ben, chat, 'Zebra');
  app.saveDraft(chat.id, { text: 'Zebra?' });
  await app.view(chat);

  await ben.delete(`/conversations/${chat.id}/members/${ana.id}`);

  await expect.poll(() => app.getConversation(chat.id)).toBeUndefined();
  expect(await app.stored()).not.toContain('Zebra');
});

test('unread counts follow deletions, and agree across devices', async () => {
  const { company, ana, ben, chat, app } = await setUp(0);
  const laptop = await openChat(company, ana);
  const counts = () => [app, laptop].map((device) => device.getConversation(chat.id).unreadCount);
  const [, second] = await sayMany(ben, chat, 2);

  await ben.delete(`/messages/${second.id}`);
  await expect.poll(counts).toEqual([1, 1]);

  await sayMany(ben, chat, 2, 3);
  await expect.poll(counts).toEqual([3, 3]);
  app.markRead(chat.id, 3);
  await expect.poll(counts).toEqual([1, 1]);
});

test('what is read offline is reported after a restart', async () => {
  const { company, ana, chat, app } = await setUp(3, { readSeq: 0 });
  app.setOnline(false);
  app.markRead(chat.id, 3);
  expect(app.getConversation(chat.id).unreadCount).toBe(0);
  await app.stored();
  app.kill();

  await openChat(company, null, { disk: app.disk });

  await expect.poll(() => chatAsSeenBy(ana, chat)).toMatchObject({ readSeq: 3, unreadCount: 0 });
});

test('the start asks for the list once, and a guard’s device never does', async () => {
  const company = await startCompany();
  await say(company.ben, await startDirect(company.ben, company.ana), 'Hi');
  const aboutChat = ({ requests }) => requests.filter((request) => request.includes('/conv'));

  const app = await openChat(company, company.ana);
  const desk = await openApp(company, company.guard, { modules: ['stores/chat/background'] });
  await expect.poll(() => desk.requests).toContain('GET /me');

  expect([aboutChat(app), aboutChat(desk)]).toEqual([['GET /conversations'], []]);
});
