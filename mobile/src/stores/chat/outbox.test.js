import { DAY } from '@companion/rules/common/durations';
import { expect, onTestFinished, test, vi } from 'vitest';
import { historyOf, say, startDirect, startGroup, textOf } from '../../../../server/test/chat.js';
import { startCompany } from '../../../../server/test/startCompany.js';
import { createFakeSocket } from '../../../test/fakeSocket';
import { localSample } from '../../../test/localSample';
import { openChat } from '../../../test/openChat';

const SEND = /^POST .*messages$/;

async function setUp(options) {
  const company = await startCompany();
  const chat = await startDirect(company.ana, company.ben);
  const app = await openChat(company, company.ana, options);
  const delivered = async () => (await historyOf(company.ben, chat)).map(textOf);
  return { company, chat, app, delivered };
}

function outboxKeys({ disk }) {
  return [...disk.keys()].filter((key) => key.startsWith('outbox/'));
}

test('when the reply to a send is lost, the retry leaves one message and no clock', async () => {
  // A silent socket, so that only the retry can tell the app.
  const { chat, app, delivered } = await setUp({ openSocket: createFakeSocket().openSocket });
  await app.view(chat);
  app.loseNext('reply', SEND);

  app.sendText(chat.id, { text: 'Once' });

  expect(app.queued()).toMatchObject([{ text: 'Once', status: 'waiting' }]);
  await expect.poll(app.queued).toEqual([]);
  expect(app.requests.filter((request) => SEND.test(request))).toHaveLength(2);
  expect([await delivered(), app.shown(chat).map(textOf)]).toEqual([['Once'], ['Once']]);
});

test('messages queued offline keep their order when the first try fails', async () => {
  const { chat, app, delivered } = await setUp();
  app.setOnline(false);
  for (const text of ['A', 'B', 'C']) app.sendText(chat.id, { text });
  app.loseNext('request', SEND);

  app.setOnline(true);

  await expect.poll(app.queued).toEqual([]);
  expect(await delivered()).toEqual(['A', 'B', 'C']);
});

test('a message queued offline outlasts the app, and is then delivered once', async () => {
  const { company, chat, app, delivered } = await setUp();
  app.setOnline(false);
  app.sendText(chat.id, { text: 'Still here' });
  await app.stored();
  app.kill();

  const reopened = await openChat(company, null, { disk: app.disk, online: false });
  await expect.poll(reopened.queued).toMatchObject([{ text: 'Still here', status: 'waiting' }]);
  expect(reopened.countUnsent()).toBe(1);
  reopened.setOnline(true);

  await expect.poll(() => outboxKeys(app)).toEqual([]);
  expect(await delivered()).toEqual(['Still here']);
});

test('a reconnect sends at once, however far away the next retry is', async () => {
  const socket = createFakeSocket();
  const { chat, app, delivered } = await setUp({ openSocket: socket.openSocket });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  app.phone.faultFor = (request) => SEND.test(request) && 'request';
  app.sendText(chat.id, { text: 'Now' });
  await vi.advanceTimersByTimeAsync(60_000);
  app.phone.faultFor = undefined;
  const attempts = app.requests.filter((request) => SEND.test(request)).length;

  socket.emit('ready');
  await vi.advanceTimersByTimeAsync(0);

  expect(attempts).toBeGreaterThan(5);
  expect(app.requests.filter((request) => SEND.test(request))).toHaveLength(attempts + 1);
  vi.useRealTimers();
  await expect.poll(delivered).toEqual(['Now']);
});

test('a refused message says why, blocks nothing, and can be retried or deleted', async () => {
  const { company, chat, app, delivered } = await setUp();
  const { ana, ben } = company;
  const group = await startGroup(ben, [ana]);
  app.setOnline(false);
  app.sendText(chat.id, { text: 'x'.repeat(4001) });
  app.sendText(chat.id, { text: 'Short' });
  app.sendText(group.id, { text: 'Hello all' });
  await ben.delete(`/conversations/${group.id}/members/${ana.id}`);

  app.setOnline(true);

  await expect.poll(app.queued).toMatchObject([
    { status: 'refused', error: 'A message can be up to 4,000 characters' },
    { status: 'refused', text: 'Hello all' },
  ]);
  await ben.post(`/conversations/${group.id}/members`, { memberIds: [ana.id] });
  const [tooLong, greeting] = app.queued();
  app.discardQueued(tooLong.clientId);
  app.retryQueued(greeting.clientId);
  await expect.poll(() => outboxKeys(app)).toEqual([]);
  expect(await delivered()).toEqual(['Short']);
  expect((await historyOf(ben, group)).at(-1).text).toBe('Hello all');
});

test('two tabs that share storage lose and double nothing', async () => {
  const { company, chat, app, delivered } = await setUp();
  const other = await openChat(company, null, { disk: app.disk });
  for (const tab of [app, other]) tab.setOnline(false);
  app.sendText(chat.id, { text: 'First tab' });
  other.sendText(chat.id, { text: 'Second tab' });
  await expect.poll(() => outboxKeys(app)).toHaveLength(2);
  app.kill();

  other.setOnline(true);

  await expect.poll(() => outboxKeys(app)).toEqual([]);
  expect((await delivered()).sort()).toEqual(['First tab', 'Second tab']);
});

test.each([
  ['the same person', 'ana', ['Kept']],
  ['someone else', 'ben', []],
])('after a dead token the outbox is sent only as its owner: %s returns', async (_, key, sent) => {
  const { company, chat, app, delivered } = await setUp();
  app.setOnline(false);
  app.sendText(chat.id, { text: 'Kept' });
  app.httpEvents.emit('unauthorized');
  await expect.poll(() => [...app.disk.keys()]).toEqual([expect.stringMatching(/^outbox/)]);
  app.kill();

  await openChat(company, company[key], { disk: app.disk });

  await expect.poll(() => outboxKeys(app)).toEqual([]);
  expect(await delivered()).toEqual(sent);
});

test('signing out discards what is unsent', async () => {
  const { chat, app } = await setUp();
  app.setOnline(false);
  app.sendText(chat.id, { text: 'Private' });
  app.saveDraft(chat.id, { text: 'Private too' });

  await app.signOut();

  expect(await app.stored()).not.toContain('Private');
});

test('a full disk still lets a message go', async () => {
  const { chat, app, delivered } = await setUp();
  app.phone.isDiskFull = true;

  app.sendText(chat.id, { text: 'Squeezed' });

  await expect.poll(delivered).toEqual(['Squeezed']);
});

test('an upload holds up no text, is retried after a failure, and can be cancelled', async () => {
  const { chat, app, delivered } = await setUp();
  const upload = {};
  const stalled = new Promise((resolve) => (upload.fail = () => resolve('request')));
  app.phone.faultFor = (request) => request === 'POST /media' && stalled;
  await app.sendFile(chat.id, localSample('photo'), { text: 'Photo' });
  await app.sendFile(chat.id, localSample('voice'), { text: 'Cancelled' });

  app.sendText(chat.id, { text: 'Text' });

  await expect.poll(app.queued).toMatchObject([{ status: 'uploading' }, { status: 'waiting' }]);
  app.discardQueued(app.queued()[1].clientId);
  app.phone.faultFor = undefined;
  upload.fail();
  // A server's first upload also loads its image libraries.
  await expect.poll(app.queued, { timeout: 30_000 }).toEqual([]);
  expect(await delivered()).toEqual(['Text', 'Photo']);
});

test('a queued file outlasts the app, and is uploaded again if the server has let it go', async () => {
  const { company, chat, app, delivered } = await setUp();
  app.phone.faultFor = (request) => SEND.test(request) && 'request';
  await app.sendFile(chat.id, localSample('photo'), { text: 'Late' });
  await expect.poll(app.stored).toContain('mediaKey');
  app.kill();
  company.clock.advance(2 * DAY);

  const reopened = await openChat(company, null, { disk: app.disk });

  await expect.poll(delivered).toEqual(['Late']);
  expect(reopened.requests).toContain('POST /media');
});

test('a deleted original leaves a queued reply and a draft', async () => {
  const { company, chat, app } = await setUp();
  const replyTo = await say(company.ben, chat, 'Regrettable');
  app.phone.faultFor = (request) => SEND.test(request) && 'request';
  app.sendText(chat.id, { text: 'Really?', replyTo });
  app.saveDraft(chat.id, { text: 'Hm', replyTo });

  await company.ben.delete(`/messages/${replyTo.id}`);

  await expect.poll(app.stored).not.toContain('Regrettable');
  expect(app.queued()).toMatchObject([{ replyTo: { state: 'deleted' } }]);
  expect(app.getDraft(chat.id)).toEqual({ text: 'Hm', replyTo: null });
});
