import { readFile } from 'node:fs/promises';
import { deactivateAll } from '../server/src/domain/leavers/deactivate.js';
import { openLending } from '../server/test/loans.js';
import { samplePath } from '../server/test/media.js';
import { button, expect, shown, test } from './support/fixtures.js';

const AMERICAN = { locale: 'en-US' };

const see = (page, text) => expect(shown(page, text).first()).toBeVisible();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const inSheet = (page, name) => button(page.getByRole('dialog'), name).click();
const agree = (page, name) => button(page.getByRole('alertdialog'), name).click();
const back = (page) => button(page, 'Back').click();

async function choose(page, name, files) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await choosing).setFiles(files);
}

async function downloaded(page, act) {
  const downloading = page.waitForEvent('download');
  await act();
  return readFile(await (await downloading).path(), 'utf8');
}

test('a loan goes from import to settled, live on both screens', async ({ start, open }) => {
  test.slow();
  const company = await start();
  await company.admin.put('/admin/flags/loans', { enabled: true });
  const ana = await open(company, company.ana, 'loans', AMERICAN);
  const fin = await open(company, company.finance, 'finance', AMERICAN);
  await see(ana, 'No loans are on offer yet');

  await button(fin, 'Choose products').click();
  await button(fin, /^Salary advance/).click();
  await button(fin, 'Save').click();
  await see(ana, 'Finance has not added your details yet');

  await expect(fin).toHaveURL(/finance\/products$/);
  await back(fin);
  await button(fin, 'Manage').click();
  await button(fin, /^Import pay profiles/).click();
  const buffer = Buffer.from('employeeNo;netPay;hireDate\nana;4.000,00;2020-01-06\n');
  await choose(fin, 'Choose a file', { name: 'pay.csv', mimeType: 'text/csv', buffer });
  await button(fin, /^Import 1 change/).click();
  await see(ana, 'Up to $2,000');
  await fin.goto('./finance');

  await button(ana, 'Request Salary advance').click();
  await field(ana, 'Amount').fill('1,500');
  await see(ana, '$500.00');
  await field(ana, 'Months').fill('1');
  await see(ana, '$1,500.00 a month is above the limit of $1,200.00. Choose 2 months');
  await button(ana, 'One month more').click();
  await see(ana, '$750.00');
  await see(ana, 'April 2027');
  await field(ana, 'Reason').fill('The boiler broke');
  await button(ana, 'Add document').click();
  await choose(ana, /^(Document|File)/, samplePath('document'));
  await button(ana, 'Send request').click();
  await see(ana, 'Agree to the deductions to send your request');
  await ana.getByRole('switch', { name: 'Agree to payroll deduction' }).click();
  await button(ana, 'Send request').click();
  await see(ana, 'Waiting for a decision');

  await see(fin, 'Deductions would be 18.8% of net pay');
  await button(fin, /Ana Reyes/).click();
  await see(fin, /\.pdf$/);
  await button(fin, 'Approve').click();
  await agree(fin, 'Approve');
  await see(ana, 'Waiting for the payout');

  await button(fin, 'Go to the payout').click();
  await button(fin, 'Record payout').click();
  await field(fin, 'Reference').fill('TR-88');
  await inSheet(fin, 'Save');
  await see(ana, 'Paid out');
  await button(ana, 'Open the loan').click();
  await see(ana, '$750.00 in Mar 2027');

  await fin.goto('./finance/payroll');
  for (const [month, after] of [
    ['March 2027', '$750.00 of $1,500.00 repaid'],
    ['April 2027', 'Settled'],
  ]) {
    await button(fin, new RegExp(month)).click();
    await button(fin, 'Export CSV').click();
    expect(await downloaded(fin, () => agree(fin, 'Export'))).toMatch(/Ana Reyes.*,750\.00,USD/);
    await see(ana, 'Sent to payroll');
    await button(fin, 'Confirm deductions').click();
    await agree(fin, 'Confirm');
    await see(ana, after);
    await back(fin);
  }

  const statement = await downloaded(ana, () => button(ana, 'Share statement').click());
  expect(statement).toContain('Payroll deduction,April 2027,,750.00,0.00,0.00');
  const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
  expect((await stored(ana)) + (await stored(fin))).not.toMatch(/Salary advance|netPay/);
});

test('a suggestion reopens the form, typed the local way, and can be withdrawn', async ({
  start,
  open,
}) => {
  const company = await start();
  const { id } = await (await openLending(company)).ask(company.ana, 1_000_000, 9);
  const ana = await open(company, company.ana, `loans/requests/${id}`, { locale: 'de-DE' });
  const fin = await open(company, company.finance, `finance/requests/${id}`, AMERICAN);

  await button(fin, 'Reject').click();
  await field(fin, 'Reason').fill('Too much at once');
  await field(fin, 'Suggested amount (optional)').fill('5,000');
  await field(fin, 'Suggested months (optional)').fill('10');
  await inSheet(fin, 'Reject');
  await see(ana, 'Too much at once');

  await button(ana, 'Request this instead').click();
  await expect(field(ana, 'Amount')).toHaveValue('5000,00');
  await expect(field(ana, 'Months')).toHaveValue('10');
  await field(ana, 'Amount').fill('4.000,50');
  await ana.getByRole('switch').click();
  await button(ana, 'Send request').click();
  await button(ana, 'Withdraw request').click();
  await agree(ana, 'Withdraw');
  await see(ana, 'Request withdrawn');

  const [latest] = (await company.ana.get('/loan-requests')).items;
  expect(latest).toMatchObject({ amount: 400_050, months: 10, reason: 'A new boiler' });
});

test('finance services a loan: a skip, a short month, a correction, a write-off', async ({
  start,
  open,
}) => {
  const company = await start();
  const { lend, payroll } = await openLending(company);
  const { id } = await lend(company.ana, 40_000, 4);
  const ana = await open(company, company.ana, `loans/${id}`, AMERICAN);
  const fin = await open(company, company.finance, 'finance', AMERICAN);

  await button(ana, 'Ask to skip a month').click();
  await ana.getByRole('radio', { name: 'Apr 2027' }).click();
  await field(ana, 'Reason').fill('School fees');
  await inSheet(ana, 'Send request');
  await fin.getByRole('tab', { name: /Skips/ }).click();
  await button(fin, /School fees/).click();
  await button(fin, 'Approve').click();
  await see(ana, 'Moved from an earlier month');

  await payroll('2027-03', 'export');
  await fin.goto('./finance/payroll/2027-03');
  await button(fin, /Ana Reyes/).click();
  await field(fin, 'Amount deducted').fill('60');
  await inSheet(fin, 'Save');
  await see(fin, '$40.00 short');
  await payroll('2027-03', 'confirmation');
  await see(ana, '$60.00 of $400.00 repaid');

  await see(fin, 'These deductions are in the ledger');
  await button(fin, /Ana Reyes/).click();
  await button(fin, 'Record repayment').click();
  await inSheet(fin, 'Whole balance');
  await inSheet(fin, 'Save');
  await see(ana, 'Settled');
  await button(fin, 'Reverse: Early repayment').click();
  await field(fin, 'Reason').fill('The transfer bounced');
  await inSheet(fin, 'Reverse entry');
  await see(ana, '$60.00 of $400.00 repaid');

  await company.transact((tx) => deactivateAll(tx, [company.ana.id]));
  await fin.goto('./finance/manage');
  await button(fin, /^Portfolio/).click();
  await expect(fin.getByRole('list', { name: 'Outstanding by product' })).toContainText('$340.00');
  await back(fin);
  await button(fin, /^Leavers/).click();
  await button(fin, /Ana Reyes/).click();
  await button(fin, 'Write off').click();
  await field(fin, 'Reason').fill('Agreed on leaving');
  await inSheet(fin, 'Write off');
  await see(fin, '$400.00 of $400.00 cleared');

  await back(fin);
  await back(fin);
  await button(fin, /^Audit trail/).click();
  await see(fin, 'Wrote off a loan to Ana Reyes');
});

test('saving a pay profile keeps what a colleague changed meanwhile', async ({ start, open }) => {
  const company = await start();
  const { ana, finance, admin } = company;
  const { setPay } = await openLending(company);
  await admin.put('/admin/flags/loans', { enabled: false });
  const fin = await open(company, finance, `finance/people/${ana.id}`, AMERICAN);

  await fin.getByRole('switch', { name: /On hold/ }).click();
  await setPay(ana, { netPay: 450_000 });
  await expect(field(fin, 'Net monthly pay')).toHaveValue('4500.00');
  await button(fin, 'Save').click();
  await see(fin, 'No requests are waiting');

  const { profile } = await finance.get(`/finance/pay-profiles/${ana.id}`);
  expect(profile).toMatchObject({ netPay: 450_000, onHold: true, contractEnd: null });
});

test('with the flag off, Loans says "Coming soon" and makes no request', async ({
  start,
  open,
}) => {
  const company = await start();
  const page = await open(company, company.finance, 'settings');
  const calls = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (/^\/(loan|finance)/.test(pathname)) calls.push(pathname);
  });

  for (const path of ['loans/new?product=1', 'loans/requests/1', 'loans/1', '']) {
    await page.goto(`./${path}`);
    await see(page, 'Coming soon');
  }
  await button(page, /^Loans/).click();
  await see(page, 'Loans is not open yet');
  await page.waitForLoadState('networkidle');
  expect(calls).toEqual([]);

  await company.admin.put('/admin/flags/loans', { enabled: true });
  await see(page, 'No loans are on offer yet');
  expect(calls).toContain('/loan-products');
});
