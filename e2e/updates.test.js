import { readFile } from 'node:fs/promises';
import { button, expect, shown, test } from './support/fixtures.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('an announcement appears on Home as it is published, is read, and is withdrawn', async ({
  start,
  open,
}) => {
  const company = await start();
  const [admin, ana] = await Promise.all([
    open(company, company.admin, 'admin/updates'),
    open(company, company.ana),
  ]);
  await expect(shown(ana, 'No announcements yet')).toBeVisible();

  await button(admin, 'New announcement').click();
  await field(admin, 'Title').fill('Fire drill');
  await button(admin, 'Publish').click();
  await expect(shown(admin, 'Text is required')).toBeVisible();
  await field(admin, 'Text').fill('Meet at the <b>steps</b>');
  await button(admin, 'Publish').click();

  await button(ana, /^Fire drill.*New/).click();
  await expect(shown(ana, 'Meet at the <b>steps</b>')).toBeVisible();
  await button(admin, /Read by 1/).click();
  await button(admin, 'Withdraw').click();
  await button(admin.getByRole('alertdialog'), 'Withdraw').click();
  await expect(shown(ana, 'Announcement not found')).toBeVisible();
});

test('a survey with all four kinds is published, answered once, totalled and exported', async ({
  start,
  open,
}) => {
  const company = await start();
  const [admin, ana] = await Promise.all([
    open(company, company.admin, 'admin/updates'),
    open(company, company.ana, 'updates'),
  ]);
  for (const page of [admin, ana]) await page.getByRole('tab', { name: 'Surveys' }).click();

  await button(admin, 'New survey').click();
  await field(admin, 'Title').fill('Lunch');
  await admin.getByLabel('Closes on').fill('2027-03-12');
  const questions = [
    ['Single choice', 'Where?', 'In\nOut\n'],
    ['Multiple choice', 'When?', 'Mon\nTue'],
    ['Rating 1–5', 'How good?'],
    ['Text', 'Why?'],
  ];
  for (const [index, [kind, text, options]] of questions.entries()) {
    if (index > 0) await button(admin, 'Add a question').click();
    await field(admin, `Question ${index + 1}`).fill(text);
    await admin.getByRole('radio', { name: kind }).nth(index).click();
    if (options) await field(admin, `Options for question ${index + 1}`).fill(options);
  }
  await button(admin, 'Publish').click();

  await button(ana, /^Lunch.*Closes: Sat 13 Mar, 00:00/).click();
  await button(ana, 'Submit').click();
  await expect(shown(ana, 'Answer at least one question')).toBeVisible();
  await ana.getByRole('radio', { name: 'Out' }).click();
  for (const name of ['Tue', 'Mon']) await ana.getByRole('checkbox', { name }).click();
  await ana.getByRole('radio', { name: '4' }).click();
  await field(ana, 'Why?').fill('Sun');
  await button(ana, 'Submit').click();
  await expect(shown(ana, 'Your answers are saved')).toBeVisible();
  await expect(button(ana, 'Submit')).toBeHidden();

  await button(admin, /^Lunch.*1 response/).click();
  await expect(admin.getByRole('list', { name: 'Where?' })).toHaveText('In0Out1');
  const downloading = admin.waitForEvent('download');
  await button(admin, 'Export CSV').click();
  const csv = await readFile(await (await downloading).path(), 'utf8');
  expect(csv).toBe('\uFEFFWhere?,When?,How good?,Why?\r\nOut,"Mon; Tue",4,Sun\r\n');
});
