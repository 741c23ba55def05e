import { officeTime } from '../server/test/passes.js';
import { button, expect, shown } from './support/fixtures.js';
import { test } from './support/qrCamera.js';
import { readQr } from './support/readQr.js';

test('check 8: having checked in at lunch, a second scan shows "Already checked in at" and the earlier time', async ({
  start,
  open,
  cameraShowing,
}) => {
  const company = await start({ now: officeTime('12:05'), ticking: false });
  const admin = await open(company, company.admin, 'admin/lunch');
  const codeOnShow = async () => {
    const picture = admin.getByRole('img', { name: 'Lunch code for Main <b>hall</b>' });
    return (await readQr(await picture.screenshot()))[0];
  };
  await button(admin, 'Add a site').click();
  await admin.getByLabel('Name').fill('Main <b>hall</b>');
  await admin.getByLabel('Site code').fill('main');
  await button(admin, 'Save').click();
  await button(admin, /^Main/).click();
  await button(admin, 'Next day').click();
  await expect(shown(admin, 'Thursday 11 March 2027')).toBeVisible();
  const browser = await cameraShowing(await codeOnShow());
  await button(admin, 'Previous day').click();

  const page = await open(company, company.ana, '', { browser });
  await button(page, 'Scan in for lunch').click();
  await expect(page.getByRole('alert')).toContainText('This code is for another day');
  await browser.show(await codeOnShow());
  await button(page, 'Scan again').click();
  await expect(page.getByRole('alert')).toContainText('Checked in at 12:05');
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'Done').click();

  company.clock.set(officeTime('12:40'));
  await button(page, 'Scan in for lunch').click();

  await expect(page.getByRole('alert')).toContainText('Already checked in at 12:05');
  await expect(shown(admin, '1 check-in', { exact: true })).toBeVisible();

  await button(admin, 'Print seven days').click();
  const sheets = admin.frameLocator('iframe').locator('section:has(svg)');
  await expect(sheets).toHaveCount(7);
  await expect(sheets.last()).toContainText('Main <b>hall</b>Tuesday 16 March 2027');
});
