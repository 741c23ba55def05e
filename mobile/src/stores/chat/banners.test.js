import { HOUR } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { say, startDirect, startGroup } from '../../../../server/test/chat.js';
import { startCompany } from '../../../../server/test/startCompany.js';
import { openChat } from '../../../test/openChat';

async function setUp() {
  const company = await startCompany();
  const { ana, ben, cho } = company;
  const app = await openChat(company, ana);
  const group = await startGroup(ben, [ana]);
  await expect.poll(() => app.getConversation(group.id)).toBeDefined();
  const mention = (text) => say(ben, group, `@Ana Reyes ${text}`, { mentionIds: [ana.id] });

  // Events come in order, so once this one is in, every earlier banner has been shown.
  async function bodies() {
    const { id } = await startGroup(cho, [ana]);
    await expect.poll(() => app.getConversation(id)).toBeDefined();
    return app.banners.splice(0).map(({ body }) => body);
  }
  return { ...company, app, group, mention, bodies };
}

test('a message shows a banner, unless it is one’s own or its chat is being read', async () => {
  const { ana, ben, app, group, mention, bodies } = await setUp();
  await say(ben, await startDirect(ben, ana), 'A new chat');
  await expect.poll(() => app.banners).toMatchObject([{ title: 'Ben Okoro', module: 'chat' }]);
  await say(ana, group, 'Mine');
  await say(ben, group, 'Hello');
  expect(await bodies()).toEqual(['A new chat', 'Ben Okoro: Hello']);

  app.setOpenConversation(group.id);
  await say(ben, group, 'Seen');
  await mention('seen');
  expect(await bodies()).toEqual([]);

  app.setForeground(false);
  await say(ben, group, 'Hidden tab');
  expect(await bodies()).toEqual(['Ben Okoro: Hidden tab']);
});

test('a mention gets through a mute, once, and the mute ends by itself', async () => {
  const { ben, clock, app, group, mention, bodies } = await setUp();
  await app.setPreferences(group.id, { mute: 'eightHours' });

  await say(ben, group, 'Noise');
  await mention('look');

  expect(await bodies()).toEqual(['@Ana Reyes look']);
  expect(app.badgeShareOf(app.getConversation(group.id), app.serverNow())).toBe(1);

  clock.advance(9 * HOUR);
  app.setForeground(true);
  await expect.poll(() => app.serverNow() - clock.now()).toBeGreaterThan(-HOUR);
  await say(ben, group, 'Again');
  await mention('again');
  expect(await bodies()).toEqual(['Ben Okoro: Again', '@Ana Reyes again']);
});

test('turning chat off in Settings silences mentions too', async () => {
  const { ana, ben, app, group, mention, bodies } = await setUp();
  await ana.put('/me/notification-modules/chat', { enabled: false });
  await expect.poll(() => app.useAccount.getState().me.mutedModules).toEqual(['chat']);

  await say(ben, group, 'Noise');
  await mention('look');

  expect(await bodies()).toEqual([]);
});

test('a deleted message leaves the cached inbox, search results and pins', async () => {
  const { ben, app, group, mention } = await setUp();
  const { id } = await mention('zebra');
  await ben.put(`/messages/${id}/pin`);
  const lists = [
    [app.inboxQuery, undefined],
    [app.messageSearchQuery, { q: 'zebra' }],
    [app.pinsQuery, { id: group.id }],
  ];
  const lengths = () => lists.map(([query, params]) => query.get(params).data.items.length);
  for (const [query, params] of lists) await query.refetch(params);
  expect(lengths()).toEqual([1, 1, 1]);

  await ben.delete(`/messages/${id}`);

  await expect.poll(lengths).toEqual([0, 0, 0]);
  expect(await app.stored()).not.toContain('zebra');
});

test('a banner is taken back when its message is deleted, or read on another device', async () => {
  const { ana, ben, app, group, mention } = await setUp();
  app.pushService.onWithdraw((matches) => {
    app.banners.splice(0, Infinity, ...app.banners.filter((banner) => !matches(banner)));
  });
  const onShow = () => app.banners.map(({ body }) => body);
  const read = [await say(ben, group, 'Read'), await mention('read')];
  const deleted = [await say(ben, group, 'Deleted'), await mention('deleted')];
  await say(ben, group, 'Kept');
  await expect.poll(onShow).toHaveLength(5);

  await ana.put(`/conversations/${group.id}/read-marker`, { seq: read.at(-1).seq });
  for (const { id } of deleted) await ben.delete(`/messages/${id}`);

  await expect.poll(onShow).toEqual(['Ben Okoro: Kept']);
});
