import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function expectAccessible(page) {
  // A sheet fades in, and its contrast counts only once it has.
  await page.waitForFunction(() => {
    let part = document.querySelector('[role=dialog]');
    while (part && getComputedStyle(part).opacity === '1') part = part.parentElement;
    return !part;
  });
  await page.mouse.move(0, 0);
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa']);
  expect((await axe.analyze()).violations).toEqual([]);
}

/** The text of the file that pressing `control` saves. */
export async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await file.path(), 'utf8');
}
