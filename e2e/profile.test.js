import { samplePath } from '../server/test/media.js';
import { chooseFiles } from './support/files.js';
import { button, expect, shown, test } from './support/fixtures.js';

test('people set their own desk and photo, and saving waits for the upload', async ({
  start,
  open,
}) => {
  const company = await start();
  const ben = await open(company, company.ben, 'directory');
  const ana = await open(company, company.ana, 'settings');
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await ana.route('**/media', (route) => released.then(() => route.continue()));

  await button(ana, /Edit desk and photo/).click();
  await ana.getByRole('textbox', { name: 'Desk' }).fill('4.12, by the window');
  await button(ana, 'Add photo').click();
  await chooseFiles(ana, 'Photo from gallery', samplePath('photo'));
  await expect(shown(ana, /Uploading/)).toBeVisible();
  await button(ana, 'Save').click();
  release();

  await expect(button(ana, /Edit desk and photo.*4\.12, by the window/)).toBeVisible();
  await expect(button(ben, /Ana Reyes/).locator('img')).toHaveJSProperty('naturalWidth', 192);
});
