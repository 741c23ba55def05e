import { button, expect, shown, test } from './support/fixtures.js';

async function choose(page, lines, name = 'list.csv') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (
    await choosing
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

test('on a fresh install, an admin mends a staff list, previews it and imports it', async ({
  start,
  open,
}) => {
  const company = await start({ timeZone: null });
  const page = await open(company, company.admin, 'admin/people/import');
  const header = 'Employee No;Name;E-mail;Department';
  const file = [
    header,
    '007;Zoë Bond;zoe@test.example;Field',
    'admin;Adam Min;admin@test.example;IT',
  ];

  await choose(page, ['Employee No;Name', '007;Zoë Bond']);
  await expect(page.getByRole('alert')).toContainText('no column for email, department');
  await choose(page, [header, '007;Zoë Bond;zoe;Field']);
  await expect(page.getByRole('list', { name: 'Problems' })).toContainText('Row 2 · email');

  await choose(page, file);
  await expect(shown(page, 'Department: Workplace → IT')).toBeVisible();
  const missing = page.getByRole('switch', { name: /not in the file/ });
  await missing.click();
  await expect(shown(page, '10 deactivated')).toBeVisible();
  await missing.click();
  await button(page, 'Import 2 changes').click();
  await expect(shown(page, 'Imported 2 changes.')).toBeVisible();
  expect((await company.ana.get('/employees?q=zoe')).items).toHaveLength(1);

  await choose(page, file);
  await expect(shown(page, 'already up to date')).toBeVisible();
});

test('finance answers for a doubtful date, and their own row waits for a colleague', async ({
  start,
  open,
}) => {
  const company = await start();
  const fin = await open(company, company.finance, 'finance/imports/pay');
  const fay = await open(company, company.finance2, 'finance/imports/pay');

  await choose(fin, ['employeeNo;netPay;hireDate', 'finance;4.000,50;01/02/2021'], 'März.csv');
  await expect(shown(fin, /Row 2, hireDate: “01\/02\/2021”/)).toBeVisible();
  await fin.getByRole('radio', { name: 'Day, month, year' }).click();
  await button(fin, 'Send to a colleague').click();
  await expect(shown(fin, 'Nothing changes until a colleague confirms it')).toBeVisible();

  await button(fay, /März\.csv/).click();
  await expect(shown(fay, /Net pay: \$4,000\.50 · Hire date: 2021-02-01/)).toBeVisible();
  await button(fay, 'Confirm and import').click();
  await expect(shown(fay, 'Imported März.csv')).toBeVisible();
  await expect(button(fin, /März\.csv/)).toBeHidden();
  const { profile } = await company.finance2.get(`/finance/pay-profiles/${company.finance.id}`);
  expect(profile).toMatchObject({ netPay: 400050, hireDate: '2021-02-01' });
});
