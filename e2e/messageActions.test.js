import { MINUTE } from '@companion/rules/common/durations';
import {
  chatAsSeenBy,
  numbers,
  say,
  startDirect,
  startGroup,
  writeHistory,
} from '../server/test/chat.js';
import { upload } from '../server/test/media.js';
import { DESKTOP } from './support/browser.js';
import {
  bubble,
  choose,
  composer,
  expectLandedOn,
  menuItem,
  quoteIn,
  readAll,
  send,
  tick,
} from './support/conversation.js';
import { button, expect, shown, test } from './support/fixtures.js';

const sheet = (page) => page.getByRole('dialog');

async function latestIn(person, chat) {
  return (await chatAsSeenBy(person, chat)).lastMessage;
}

async function confirmDeleting(page) {
  await button(page.getByRole('alertdialog'), 'Delete').click();
}

test('a message is reacted to, edited, pinned, copied and deleted, live for the others', async ({
  start,
  open,
}) => {
  const company = await start();
  const { ana, ben, cho } = company;
  const chat = await startGroup(ana, [ben, cho]);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(company, ana, `chats/${chat.id}`, { permissions });
  const bens = await open(company, ben, `chats/${chat.id}`);
  await expect(shown(page, '3 members')).toBeVisible();
  await send(page, 'Demo at ten');

  await choose(bens, 'Demo at ten', 'React with 👍');
  await button(page, '👍 1 reaction').click();
  await expect(button(bens, '👍 2 reactions')).toHaveAttribute('aria-pressed', 'true');
  await choose(page, 'Demo at ten', 'More reactions');
  await page.getByRole('searchbox').fill('rocket');
  await button(page, 'rocket').click();
  await button(bens, '👍 2 reactions').click();
  await expect(button(bens, '👍 1 reaction')).toHaveAttribute('aria-pressed', 'false');
  await choose(bens, 'Demo at ten', 'Who reacted');
  await expect(sheet(bens)).toContainText(/Ana Reyes👍.*Ana Reyes🚀/);
  await bens.keyboard.press('Escape');

  await composer(page).fill('Half a thought');
  await choose(page, 'Demo at ten', 'Edit');
  await expect(composer(page)).toHaveValue('Demo at ten');
  await composer(page).fill('Demo at eleven');
  await button(page, 'Save changes').click();
  await expect(bubble(bens, 'Demo at eleven')).toContainText('edited');
  await expect(composer(page)).toHaveValue('Half a thought');

  await choose(page, 'Demo at eleven', 'Info');
  await expect(page.getByRole('list', { name: 'Read by 1' })).toContainText('Ben Okoro');
  await expect(page.getByRole('list', { name: 'Not read yet by 1' })).toContainText('Cho Müller');
  await page.keyboard.press('Escape');

  await choose(page, 'Demo at eleven', 'Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Demo at eleven');

  await choose(bens, 'Demo at eleven', 'Pin');
  await button(page, /^Pinned message Demo at eleven/).click();
  await expectLandedOn(page, 'Demo at eleven');

  await choose(bens, 'Demo at eleven', 'Reply');
  await send(bens, 'Works for me');
  await expect(quoteIn(bubble(page, 'Works for me'))).toContainText('Demo at eleven');
  await bubble(bens, 'Demo at eleven').click({ button: 'right' });
  await expect(menuItem(bens, 'Forward')).toBeVisible();
  await expect(bens.getByRole('menuitem', { name: /Edit|Delete/ })).toHaveCount(0);
  await menuItem(bens, 'Reply').click();

  await choose(page, 'Demo at eleven', 'Delete');
  await confirmDeleting(page);
  for (const reader of [page, bens]) {
    await expect(shown(reader, 'Message deleted')).toHaveCount(2);
    await expect(reader.locator('body')).not.toContainText('Demo at');
  }
});

test('several messages are forwarded to at most five chats, without their source', async ({
  start,
  open,
}) => {
  const company = await start();
  const { ana, ben, cho, dee, eli, finance, salon } = company;
  const chat = await startGroup(ben, [ana], 'Secret plans');
  const targets = [ben, cho, dee, eli, finance, salon];
  const directs = await Promise.all(targets.map((person) => startDirect(ana, person)));
  for (const direct of directs) await say(ana, direct, 'Hi');
  for (const text of ['First', 'Second', 'Third']) await say(ben, chat, text);
  const page = await open(company, ana, `chats/${chat.id}`);

  await choose(page, 'Third', 'Select');
  await page.getByRole('checkbox', { name: 'Ben Okoro: First' }).click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await button(page, 'Forward').click();
  for (const { name } of targets) await sheet(page).getByRole('checkbox', { name }).click();
  await expect(sheet(page).getByRole('alert')).toContainText('up to 5 chats');
  await button(page, 'Forward to 5 chats').click();
  await expect(shown(page, 'Forwarded to 5 chats')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Secret plans' })).toBeVisible();

  const chos = await open(company, cho, `chats/${directs[1].id}`);
  await expect(chos.getByRole('article')).toHaveText([/Hi/, /ForwardedFirst/, /ForwardedThird/]);
  await expect(chos.locator('body')).not.toContainText(/Secret plans|Ben Okoro/);
  expect((await latestIn(salon, directs[5])).text).toBe('Hi');
});

test('the composer completes mentions, keeps drafts and long text, and text stays text', async ({
  start,
  open,
}) => {
  const company = await start();
  const { ana, ben, cho } = company;
  const chat = await startGroup(ana, [ben, cho]);
  const page = await open(company, ana, `chats/${chat.id}`);

  await composer(page).pressSequentially('Ask @mul');
  await button(page, 'Cho Müller').click();
  await page.keyboard.type('<b>now</b> javascript:alert(1) example.com/plan');
  await page.reload();
  await button(page, 'Send').click();

  const row = page.getByRole('article');
  await expect(row).toContainText(
    'Ask @Cho Müller <b>now</b> javascript:alert(1) example.com/plan',
  );
  await expect(row.getByRole('link')).toHaveText(['@Cho Müller', 'example.com/plan']);
  await expect(row.getByRole('link').last()).toHaveAttribute('href', 'https://example.com/plan');
  await expect(tick(row, 'Sent')).toBeVisible();
  expect((await latestIn(cho, chat)).mentions).toEqual([{ id: cho.id, name: cho.name }]);

  await composer(page).fill('a'.repeat(4002));
  await expect(page.getByRole('alert')).toContainText('Too long by 2 characters');
  await expect(button(page, 'Send')).toBeDisabled();
  await send(page, 'a'.repeat(4000));
  await expect.poll(async () => (await latestIn(cho, chat)).text).toHaveLength(4000);
  await expect(tick(row.last(), 'Sent')).toBeInViewport();
});

test('on a touch screen, a swipe replies and a long press opens the menu', async ({
  start,
  open,
}) => {
  const company = await start();
  const { ana, ben, dee } = company;
  const chat = await startGroup(ben, [dee]);
  const early = await say(ben, chat, 'Before Ana came');
  await ben.post(`/conversations/${chat.id}/members`, { memberIds: [ana.id] });
  await say(dee, chat, 'Agreed', { replyToId: early.id });
  const page = await open(company, ana, `chats/${chat.id}`, { hasTouch: true, isMobile: true });
  await expect(shown(page, 'Ben Okoro added you')).toBeVisible();
  await expect(bubble(page, 'Agreed')).toContainText('Earlier message');

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Sent without waiting, so that a busy machine cannot stretch the swipe into a long press.
  async function swipeLeft(from) {
    const moves = numbers(1, 6).map((step) => ['touchMove', { ...from, x: from.x - step * 20 }]);
    await Promise.all([['touchStart', from], ...moves].map((event) => touch(...event)));
    await touch('touchEnd');
  }
  await bubble(page, 'Agreed').hover();
  await swipeLeft({ x: 340, y: (await bubble(page, 'Agreed').boundingBox()).y + 20 });
  await expect(shown(page, 'Reply to Dee Park')).toBeVisible();

  await touch('touchStart', { x: 100, y: (await bubble(page, 'Agreed').boundingBox()).y + 20 });
  await expect(page.getByRole('menu')).toBeVisible();
  await touch('touchEnd');
  await menuItem(page, 'React with 🔥').tap();
  await expect(button(page, '🔥 1 reaction')).toBeVisible();

  await say(ben, chat, null, { kind: 'voice', mediaKey: (await upload(ben, 'voice')).mediaKey });
  const waveform = page.getByRole('slider', { name: 'Position' });
  await waveform.hover();
  const bars = await waveform.boundingBox();
  const from = { x: bars.x + bars.width - 10, y: bars.y + 10 };
  await touch('touchStart', from);
  await expect(page.getByRole('menu')).toBeVisible();
  await touch('touchEnd');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('menu')).toBeHidden();

  await swipeLeft(from);
  await expect(shown(page, 'Reply to Ben Okoro')).toBeVisible();
  await expect(button(page, 'Play voice note')).toBeVisible();
});

test('a refused message says why, and can be retried or deleted', async ({ start, open }) => {
  const company = await start();
  const { ana, ben } = company;
  const chat = await startDirect(ana, ben);
  const page = await open(company, ana, `chats/${chat.id}`);
  await expect(composer(page)).toBeVisible();

  await page.context().setOffline(true);
  await send(page, 'Are you in today?');
  await send(page, 'Never mind');
  await company.admin.put(`/admin/employees/${ben.id}/deactivation`);
  await page.context().setOffline(false);

  const refused = bubble(page, 'Never mind');
  await expect(refused.getByRole('alert')).toHaveText('This colleague has left the company');
  await expect(tick(refused, 'Not sent')).toBeVisible();
  await expect(shown(page, 'this chat is read-only')).toBeVisible();
  await button(refused, 'Delete').click();
  await confirmDeleting(page);
  await expect(refused).toBeHidden();

  await company.transact(({ db }) =>
    db.updateTable('employees').set({ active: true }).where('id', '=', ben.id).execute(),
  );
  await button(bubble(page, 'Are you in today?'), 'Retry').click();
  await expect(tick(bubble(page, 'Are you in today?'), 'Sent')).toBeVisible();
});

test('on a wide screen the list stays beside the chat, and the keyboard does everything', async ({
  start,
  open,
}) => {
  const company = await start();
  const { ana, ben, cho } = company;
  const [chat, direct] = [await startGroup(ana, [ben, cho]), await startDirect(cho, ana)];
  await say(cho, direct, 'Got a minute?');
  await writeHistory(company, chat, 300, (number) => ({
    sender: ben,
    text: number % 100 === 7 ? `Café order ${number}` : `Note ${number}`,
  }));
  await say(ana, chat, 'Too old to edit');
  await readAll(ana, chat);
  company.clock.advance(16 * MINUTE);
  const page = await open(company, ana, `chats/${chat.id}`, { viewport: DESKTOP });
  const { keyboard } = page;

  await button(bubble(page, 'Too old to edit'), 'Message actions').press('Enter');
  await expect(menuItem(page, 'Delete')).toBeVisible();
  await expect(menuItem(page, 'Edit')).toBeHidden();
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await expect(button(page, '👍 1 reaction')).toBeVisible();
  await expect(button(bubble(page, 'Too old to edit'), 'Message actions')).toBeFocused();

  await composer(page).pressSequentially('One');
  await keyboard.press('Shift+Enter');
  await keyboard.type('@b');
  await expect(button(page, 'Ben Okoro')).toBeVisible();
  await keyboard.press('Enter');
  await keyboard.press('Enter');
  await expect(tick(bubble(page, 'One @Ben Okoro'), 'Sent')).toBeVisible();
  await keyboard.press('ArrowUp');
  await expect(composer(page)).toHaveValue('One\n@Ben Okoro');
  await keyboard.press('Escape');
  await expect(composer(page)).toHaveValue('');

  await button(page, 'Search this chat').click();
  await keyboard.type('cafe');
  await button(page, /Café order 107/).click();
  await expectLandedOn(page, 'Café order 107');
  await expect(shown(page, '2 of 3')).toBeVisible();
  await button(page, 'Older match').click();
  await expectLandedOn(page, 'Café order 7');
  await keyboard.press('Escape');
  await expect(composer(page)).toBeVisible();

  await shown(page, 'Got a minute?').click();
  await expect(page.getByRole('heading', { name: 'Cho Müller', level: 1 })).toBeVisible();
  await expect(bubble(page, 'Got a minute?')).toBeVisible();
  await expect(shown(page, 'Launch', { exact: true })).toBeVisible();
});
