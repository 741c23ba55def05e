import { button, expect, shown, test } from './support/fixtures.js';

const dialogButton = (page, name) =>
  page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name, exact: true })
    .last();

test('an admin adds a person, signs out a lost phone, lets a leaver go and reads the log', async ({
  start,
  open,
}) => {
  const company = await start();
  const page = await open(company, company.admin, 'admin');
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  await button(page, /^People/).click();

  await button(page, 'Add a person').click();
  await field('Employee number').fill('007');
  await field('Name').fill('Zoë Bond');
  await field('Email').fill('ben@test.example');
  await button(page, 'Department').click();
  await button(page, 'Sales').click();
  await expect(page.getByRole('checkbox', { name: 'Finance' })).toBeDisabled();
  await button(page, 'Save').click();
  await expect(shown(page, 'already belongs to Ben Okoro')).toBeVisible();
  await field('Email').fill('zoe@test.example');
  await button(page, 'Save').click();
  await button(page, 'Edit details').click();
  await page.getByRole('checkbox', { name: 'Pantry' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Not signed in anywhere')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('searchbox').fill('ana@');
  await button(page, /Ana Reyes/).click();
  await button(page, /^Sign out: /).click();
  await dialogButton(page, 'Sign out').click();
  await expect(shown(page, 'Not signed in anywhere')).toBeVisible();
  await expect(company.ana.get('/me')).rejects.toMatchObject({ status: 401 });

  await button(page, 'Deactivate').click();
  await expect(shown(page, 'Their messages and debts stay')).toBeVisible();
  await dialogButton(page, 'Deactivate').click();
  await button(page, 'Reactivate').click();
  await dialogButton(page, 'Reactivate').click();
  await expect(shown(page, 'Signed in on')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, /^Audit log/).click();
  for (const words of ['reactivated Ana Reyes', 'signed out Ana Reyes', 'added Zoë Bond']) {
    await expect(shown(page, `Adam Min ${words}`)).toBeVisible();
  }
  await expect(shown(page, 'Roles: none → Pantry')).toBeVisible();
});

test('the checklist leads to approvers and features, and ticks what is done', async ({
  start,
  open,
}) => {
  const company = await start({ timeZone: null });
  const page = await open(company, company.admin, 'admin');
  await expect(shown(page, '1 of 8 done')).toBeVisible();

  await button(page, /Name each department’s approvers/).click();
  const finance = page.getByRole('group', { name: 'Finance' });
  await expect(finance).toContainText('No approver');
  await button(finance, 'Add an approver').click();
  await button(page, /Ana Reyes/).click();
  await expect(finance).toContainText('Ana Reyes');
  await button(page, 'Back').click();

  await button(page, /Decide on Loans and Medical/).click();
  await button(page, 'Keep both off for now').click();
  await expect(shown(page, '2 of 8 done')).toBeVisible();
});
