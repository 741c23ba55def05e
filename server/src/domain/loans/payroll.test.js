import { expect, test } from 'vitest';
import { dueByMonth } from '../../../test/loans.js';
import { refused, startLending } from '../../../test/startLending.js';
import { deactivateAll } from '../leavers/deactivate.js';
import { findExistingLoans, openExistingLoans } from './existingLoans.js';

test('exporting freezes the lines and changes no balance; confirming twice counts once', async () => {
  const { ana, ben, finance, lend, payroll, read } = await startLending({ name: '=Loan' });
  const loan = await lend(ana, 30_000, 3);
  await refused(payroll('2027-03', 'confirmation'), { code: 'not_exported' });

  const file = await payroll('2027-03', 'export');
  const late = await lend(ben, 30_000, 3);

  expect(file.trim().split('\r\n')).toEqual([
    'month,employeeNo,name,loan,loanId,amount,currency',
    `2027-03,ana,Ana Reyes,'=Loan,${loan.id},100.00,USD`,
  ]);
  expect(late.next.month).toBe('2027-04');
  expect(await payroll('2027-03', 'export')).toBe(file);
  expect((await read(loan.id)).balance).toBe(30_000);

  await Promise.all([
    payroll('2027-03', 'confirmation'),
    payroll('2027-03', 'confirmation', finance),
  ]);
  expect((await read(loan.id)).balance).toBe(20_000);
  expect((await finance.get('/finance/payroll-months')).items).toEqual([
    { month: '2027-04', status: 'open' },
    { month: '2027-03', status: 'confirmed' },
  ]);
});

test('months run one at a time, in order, and at most one ahead', async () => {
  const { ana, lend, payroll } = await startLending();
  await lend(ana, 30_000, 3);
  const exporting = (month, message) => refused(payroll(month, 'export'), { message });

  await exporting('2027-02', 'Nothing is due in February 2027');
  await exporting('2027-04', 'Export and confirm March 2027 first');
  await payroll('2027-03', 'export');
  await exporting('2027-04', 'Confirm March 2027 first');
  await payroll('2027-03', 'confirmation');
  await payroll('2027-04', 'export');
  await payroll('2027-04', 'confirmation');
  await exporting('2027-05', 'May 2027 can be exported from April 2027');
});

test('with February skipped, 100.00 is taken in January, March and April', async () => {
  const { ana, finance, lend, runMonth, read } = await startLending(
    {},
    { now: '2027-01-12T09:00:00Z' },
  );
  const { id } = await lend(ana, 30_000, 3);
  const skipping = (month) => ana.post(`/loans/${id}/skips`, { month, reason: 'Car repair' });

  await refused(skipping('2027-04'), { code: 'nothing_due' });
  const { skips } = await skipping('2027-02');
  await refused(skipping('2027-03'), { code: 'skip_pending' });
  await finance.post(`/finance/loan-skips/${skips[0].id}/approval`);
  for (const month of ['2027-01', '2027-03', '2027-04']) await runMonth(month);

  const { status, entries } = await read(id);
  expect(status).toBe('settled');
  expect(entries.slice(1).map(({ month, principal }) => [month, principal])).toEqual([
    ['2027-01', -10_000],
    ['2027-03', -10_000],
    ['2027-04', -10_000],
  ]);
});

test('a skip is too late once its month is exported, and must not outlast the contract', async () => {
  const { ana, lend, payroll, read, setPay } = await startLending();
  const { id } = await lend(ana, 30_000, 3);
  const skipping = (month) => ana.post(`/loans/${id}/skips`, { month, reason: 'Car repair' });
  await skipping('2027-03');

  await payroll('2027-03', 'export');

  expect((await read(id)).skips[0].status).toBe('lapsed');
  await refused(skipping('2027-03'), { code: 'with_payroll' });
  await setPay(ana, { contractEnd: '2027-06-15' });
  await refused(skipping('2027-04'), { code: 'contract_ending' });
});

test('a short deduction moves to the end and adds no interest', async () => {
  const { ana, lend, payroll, alter, read } = await startLending({ annualRatePercent: 12 });
  const { id } = await lend(ana, 100_000, 2);
  await payroll('2027-03', 'export');

  await refused(alter('2027-03', id, 50_752), { code: 'above_due' });
  await alter('2027-03', id, 20_000);
  await payroll('2027-03', 'confirmation');

  const loan = await read(id);
  expect(loan.balance).toBe(81_000);
  expect(dueByMonth(loan)).toEqual({ '2027-04': 50_751, '2027-05': 30_751 });
  await refused(alter('2027-03', id, 0), { code: 'already_confirmed' });
});

test('early repayment shortens the term, and never takes what payroll already has', async () => {
  const { ana, lend, payroll, repay, read } = await startLending();
  const { id } = await lend(ana, 40_000, 4);

  await refused(repay(id, 40_001), { message: 'This is more than the balance of $400.00' });
  const shorter = await repay(id, 15_000);
  expect(dueByMonth(shorter)).toEqual({ '2027-03': 10_000, '2027-04': 10_000, '2027-05': 5000 });

  await payroll('2027-03', 'export');
  await refused(repay(id, 15_001), { code: 'above_balance' });
  await repay(id, 15_000);
  await payroll('2027-03', 'confirmation');
  expect(await read(id)).toMatchObject({ status: 'settled', balance: 0, schedule: [] });
});

test('a correction is a reversing entry, and brings back what was owed', async () => {
  const { ana, lend, runMonth, repay, reverse } = await startLending({ annualRatePercent: 12 });
  const loan = await lend(ana, 100_000, 2);
  const [payout, repayment] = (await repay(loan.id, 100_000)).entries;

  await refused(reverse(loan.id, payout), { code: 'has_payments' });
  const restored = await reverse(loan.id, repayment);
  expect(restored).toMatchObject({ status: 'active', schedule: loan.schedule });
  await refused(reverse(loan.id, repayment), { code: 'already_reversed' });
  await refused(reverse(loan.id, restored.entries[2]), { code: 'already_reversed' });

  await runMonth('2027-03');
  const { entries } = await ana.get(`/loans/${loan.id}`);
  const reopened = await reverse(loan.id, entries.at(-1));
  expect(dueByMonth(reopened)).toEqual({ '2027-04': 50_751, '2027-05': 50_751 });
  expect(await reverse(loan.id, payout)).toMatchObject({ status: 'approved', balance: 0 });
});

test('the database itself refuses to change or delete a ledger entry', async () => {
  const { ana, lend, transact } = await startLending();
  await lend(ana, 30_000, 3);

  for (const tamper of [
    ({ db }) => db.updateTable('loanEntries').set({ principal: 1 }).execute(),
    ({ db }) => db.deleteFrom('loanEntries').execute(),
  ]) {
    await expect(transact(tamper)).rejects.toThrow('The ledger is append-only');
  }
});

test('a leaver is left out of payroll, and is settled or written off', async () => {
  const lending = await startLending();
  const { ana, ben, finance, transact, lend, act, repay, reverse, runMonth, read } = lending;
  const { id } = await lend(ana, 30_000, 3);
  const writeOff = (loanId) => act(loanId, 'write-off', { reason: 'Cannot be reached' });
  await refused(writeOff((await lend(ben, 30_000, 3)).id), { code: 'still_employed' });

  await transact((tx) => deactivateAll(tx, [ana.id]));
  await runMonth('2027-03');

  expect((await finance.get('/finance/payroll-months/2027-03')).count).toBe(1);
  expect((await finance.get('/finance/loans?status=leavers&q=ana')).items).toMatchObject([
    { id, balance: 30_000 },
  ]);
  expect(await finance.get('/finance/portfolio')).toMatchObject({
    outstanding: 50_000,
    owedByLeavers: 30_000,
    months: [
      { month: '2027-04', due: 10_000, outstandingAfter: 40_000 },
      { month: '2027-05', due: 10_000, outstandingAfter: 30_000 },
    ],
  });
  await repay(id, 12_000);
  const { status, entries } = await writeOff(id);
  expect([status, entries.at(-1).principal]).toEqual(['writtenOff', -18_000]);
  await refused(reverse(id, entries[1]), { code: 'written_off' });
  await reverse(id, entries.at(-1));
  expect(await read(id)).toMatchObject({ status: 'active', balance: 18_000 });
});

test('an existing loan keeps its instalment, counts against the cap, and is opened once', async () => {
  const { ana, transact, offerTo } = await startLending();
  const figures = {
    employeeId: ana.id,
    reference: 'L-007',
    name: 'personal loan',
    amount: 200_000,
    balance: 60_000,
    months: 3,
    instalment: 25_000,
  };
  const open = () => transact((tx) => openExistingLoans(tx, [figures]));

  expect([await open(), await open()]).toEqual([1, 0]);

  const [{ id }] = (await ana.get('/loans')).items;
  const due = dueByMonth(await ana.get(`/loans/${id}`));
  expect(due).toEqual({ '2027-03': 25_000, '2027-04': 25_000, '2027-05': 10_000 });
  expect((await offerTo(ana)).monthlyRoom).toBe(95_000);
  const known = await transact((tx) => findExistingLoans(tx, ['L-007', 'L-7']));
  expect([...known]).toEqual([['L-007', figures]]);
});

test('a statement lists each entry with the balance after it', async () => {
  const { ana, lend, runMonth } = await startLending({ annualRatePercent: 12 });
  const { id } = await lend(ana, 100_000, 2);
  await runMonth('2027-03');

  expect((await ana.get(`/loans/${id}/statement`)).trim().split('\r\n')).toEqual([
    'Personal loan,Ana Reyes,Amounts in USD',
    'Date,Entry,Details,Debit,Credit,Of which interest,Balance',
    '2027-03-10,Paid out,TR-1,1000.00,,0.00,1000.00',
    '2027-03-25,Payroll deduction,March 2027,,507.51,10.00,502.49',
    '2027-03-25,Balance today,,,,,502.49',
    '2027-04,Scheduled,April 2027,,507.51,5.02,0.00',
  ]);
});
