import { samplePath } from '../server/test/media.js';
import { claim, openMedical } from '../server/test/medical.js';
import { button, expect, shown, test } from './support/fixtures.js';

test('check 12: with the medical flag off, Medical shows "Coming soon" and makes no request', async ({
  start,
  open,
}) => {
  const company = await start();
  const page = await open(company, company.ana);
  await expect(button(page, /^Medical/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await button(page, /^Medical/).click();
  await expect(page.getByText('Medical is not open yet')).toBeVisible();
  await expect(shown(page, 'Coming soon', { exact: true })).toBeVisible();
  // A flag that travels by the socket and back proves that any request has had time to start.
  await company.admin.put('/admin/flags/loans', { enabled: true });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('loans\\":true');
  expect(requests).toEqual([]);

  await company.admin.put('/admin/flags/medical', { enabled: true });
  await expect(shown(page, 'Benefits has not added your cover yet')).toBeVisible();
});

test('a claim goes from its receipt to approval, live on both screens and off both disks', async ({
  start,
  open,
}) => {
  const company = await start();
  await openMedical(company);
  const ana = await open(company, company.ana, 'medical', { locale: 'de-DE' });
  const bea = await open(company, company.benefits, 'benefits');
  await expect(ana.getByRole('group', { name: 'Coverage card' })).toContainText('0042');
  await expect(shown(bea, 'No claims are waiting')).toBeVisible();

  await button(ana, 'New claim').click();
  await ana.getByRole('radio', { name: 'Léo Reyes' }).click();
  await ana.getByLabel('Amount').fill('120,505');
  await button(ana, 'Submit claim').click();
  await expect(shown(ana, 'Use at most 2 decimals')).toBeVisible();
  await expect(shown(ana, 'Add a photo of the receipt')).toBeVisible();

  await ana.getByLabel('Amount').fill('120,50');
  await button(ana, 'Add photo').click();
  const choosing = ana.waitForEvent('filechooser');
  await button(ana, 'Photo from gallery').click();
  await (await choosing).setFiles(samplePath('photo'));
  await expect(button(ana, /^Remove/)).toBeVisible();
  await button(ana, 'Submit claim').click();
  await expect(button(ana, /120,50.*Léo Reyes.*Submitted/)).toBeVisible();

  await button(bea, /120\.50.*Ana Reyes/).click();
  await button(bea, 'Approve').click();
  await expect(button(ana, /120,50.*Approved/)).toBeVisible();
  await expect(shown(ana, /^379,50\s\$ left$/)).toBeVisible();

  await claim(company.ana, { amount: 90001 });
  await button(bea, /900\.01/).click();
  await expect(button(bea, 'Approve')).toBeDisabled();
  await button(bea, 'Reject').click();
  await expect(shown(bea, 'Say why the claim is rejected')).toBeVisible();
  await bea.getByLabel('Comment').fill('Above your limit');
  await button(bea, 'Reject').click();
  await button(ana, /900,01.*Rejected/).click();
  await expect(shown(ana, 'Above your limit')).toBeVisible();

  for (const page of [ana, bea]) {
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Léo|12050/);
  }
});
