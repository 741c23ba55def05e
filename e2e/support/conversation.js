import { chatAsSeenBy } from '../../server/test/chat.js';
import { button, expect } from './fixtures.js';

export async function readAll(person, chat) {
  const { lastSeq } = await chatAsSeenBy(person, chat);
  await person.put(`/conversations/${chat.id}/read-marker`, { seq: lastSeq });
}

export function composer(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function send(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** The row of the message that says `text` itself, and does not merely quote it. */
export function bubble(page, text) {
  const words = page.getByText(text, { exact: true }).and(page.locator(':not(button *)'));
  return page.getByRole('article').filter({ has: words });
}

/** The list's scrolling element. */
export function scroller(page) {
  return page.getByRole('region', { name: 'Messages' }).locator('[style*="overflow"]').first();
}

export function tick(row, name) {
  return row.getByRole('img', { name, exact: true });
}

export function menuItem(page, name) {
  return page.getByRole('menuitem', { name, exact: true });
}

export function quoteIn(row) {
  return button(row, /^Go to the message from/);
}

export async function longPress(page, row) {
  await row.hover();
  await page.mouse.down();
  await expect(page.getByRole('menu')).toBeVisible();
  await page.mouse.up();
}

export async function choose(page, text, item) {
  await bubble(page, text).click({ button: 'right' });
  await menuItem(page, item).click();
}

export async function expectLandedOn(page, text) {
  await expect(bubble(page, text)).toBeInViewport({ ratio: 0.9 });
  await expect(bubble(page, text)).toHaveAttribute('aria-current', 'true');
}
