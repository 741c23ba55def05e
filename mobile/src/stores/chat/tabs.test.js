import { expect, test } from 'vitest';
import { say, startDirect, startGroup } from '../../../../server/test/chat.js';
import { startCompany } from '../../../../server/test/startCompany.js';
import { openChat } from '../../../test/openChat';

async function setUp() {
  const company = await startCompany();
  const { ana, ben } = company;
  const chats = [await startDirect(ana, ben), await startGroup(ana, [ben])];
  const message = await say(ben, chats[0], 'Zebra');
  const first = await openChat(company, ana);
  const tabs = [first, await openChat(company, null, { disk: first.disk })];

  async function closeTabs() {
    for (const tab of tabs) await tab.stored();
    for (const tab of tabs) tab.kill();
  }
  const reopen = () => openChat(company, null, { disk: first.disk });
  return { ben, chats, message, tabs, closeTabs, reopen };
}

test('drafts written in two tabs are both kept', async () => {
  const { chats, tabs, closeTabs, reopen } = await setUp();
  tabs[0].saveDraft(chats[0].id, { text: 'One' });
  tabs[1].saveDraft(chats[1].id, { text: 'Two' });
  await closeTabs();

  const app = await reopen();

  expect(chats.map(({ id }) => app.getDraft(id))).toEqual([{ text: 'One' }, { text: 'Two' }]);
});

test('a deletion reaches a chat that only the other tab had cached', async () => {
  const { ben, chats, message, tabs, closeTabs, reopen } = await setUp();
  await tabs[0].view(chats[0]);
  await tabs[1].view(chats[1]);
  await closeTabs();
  await ben.delete(`/messages/${message.id}`);

  const app = await reopen();

  await expect.poll(app.stored).not.toContain('Zebra');
});

test('a tab that comes to the front offline knows what the other has queued', async () => {
  const { chats, tabs } = await setUp();
  for (const tab of tabs) tab.setOnline(false);
  tabs[0].sendText(chats[0].id, { text: 'Unsent' });
  await expect.poll(tabs[0].stored).toContain('Unsent');

  tabs[1].setForeground(true);

  await expect.poll(tabs[1].countUnsent).toBe(1);
});
