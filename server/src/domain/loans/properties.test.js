import { peakOf, totalOf } from '@companion/rules/loans/schedule';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PRODUCT, openLending } from '../../../test/loans.js';
import { startCompany } from '../../../test/startCompany.js';

const SLOW = { timeout: 120_000 };

// A rule may refuse a random step; a crash or a lost sign-in is a failure.
function unlessRefused(attempt) {
  return attempt.catch((error) => {
    if (![409, 422].includes(error.status)) throw error;
  });
}

function stepsOf(company, lending, person, loan, percent) {
  const { finance } = company;
  const partOf = (whole) => Math.ceil((whole * percent) / 100);
  const pick = (list) => list[percent % list.length];
  const nextRun = async () => (await finance.get('/finance/payroll-months')).items[0].month;
  const latestMonth = (month) => [month, company.clock.now().toISOString().slice(0, 7)].sort()[1];

  async function exportMonth() {
    const month = await nextRun();
    await lending.moveTo(`${latestMonth(month)}-10`);
    await lending.payroll(month, 'export');
    return month;
  }
  return {
    export: exportMonth,
    confirm: async () => lending.payroll(await exportMonth(), 'confirmation'),
    repay: () => lending.repay(loan.id, partOf(loan.balance)),
    reverse: () => lending.reverse(loan.id, pick(loan.entries)),
    payOut: () => lending.payOut(loan.id),
    async shorten() {
      if (loan.monthWithPayroll) {
        await lending.alter(loan.monthWithPayroll, loan.id, partOf(loan.next.amount));
      }
    },
    async skip() {
      const month = pick(loan.schedule)?.month;
      const { skips } = await person.post(`/loans/${loan.id}/skips`, { month, reason: 'Bills' });
      await finance.post(`/finance/loan-skips/${skips.at(-1).id}/approval`);
    },
  };
}

test('whatever happens to a loan, its ledger only grows and equals its balance', SLOW, async () => {
  const company = await startCompany();
  const lending = await openLending(company);
  const kinds = ['export', 'confirm', 'confirm', 'repay', 'reverse', 'payOut', 'shorten', 'skip'];
  const history = fc.record({
    amount: fc.integer({ min: 10_000, max: 200_000 }),
    months: fc.integer({ min: 2, max: 6 }),
    annualRatePercent: fc.constantFrom(0, 9.99, 24),
    method: fc.constantFrom('reducing', 'flat'),
    steps: fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(100)), { minLength: 14 }),
  });
  const seen = new Set();
  let run = 0;

  await fc.assert(
    fc.asyncProperty(history, async ({ amount, months, steps, ...rate }) => {
      const [person] = await company.addCrowd(1, `borrower${(run += 1)}-`);
      await lending.setPay(person);
      const product = `/finance/loan-products/${lending.product.id}`;
      await company.finance.put(product, { ...PRODUCT, ...rate });
      let loan = await lending.lend(person, amount, months);
      const agreedInterest = totalOf(loan.schedule, 'interest');

      for (const [kind, percent] of steps) {
        await unlessRefused(stepsOf(company, lending, person, loan, percent)[kind]());
        const ledger = loan.entries.map(({ stands, ...entry }) => entry);
        loan = await lending.read(loan.id);

        expect(loan.entries.slice(0, ledger.length)).toMatchObject(ledger);
        expect(totalOf(loan.entries, 'principal')).toBe(loan.balance);
        expect(totalOf(loan.schedule, 'principal')).toBe(
          loan.status === 'approved' ? amount : loan.balance,
        );
        const interest = totalOf(loan.schedule, 'interest') - totalOf(loan.entries, 'interest');
        expect(interest).toBeLessThanOrEqual(agreedInterest);
        for (const entry of loan.entries) seen.add(entry.kind);
      }
    }),
    { seed: 5, numRuns: 12, endOnFailure: true },
  );
  expect([...seen].sort()).toEqual(['deduction', 'payout', 'repayment', 'reversal']);
});

test('requests and approvals sent at once never pass the cap', SLOW, async () => {
  const company = await startCompany();
  const { ask, approve, setPay } = await openLending(company, { maxOpen: 10 });
  const request = fc.tuple(fc.integer({ min: 2, max: 9 }), fc.integer({ min: 1, max: 6 }));
  const wave = fc.array(request, { minLength: 3, maxLength: 5 });
  let [run, mostLoans] = [0, 0];

  await fc.assert(
    fc.asyncProperty(fc.array(wave, { minLength: 4, maxLength: 6 }), async (waves) => {
      const [person] = await company.addCrowd(1, `borrower${(run += 1)}-`);
      await setPay(person);
      let waiting = [];

      for (const requests of [...waves, []]) {
        const attempts = [
          ...waiting.flatMap((one) => [approve(one, company.finance), approve(one)]),
          ...requests.map(([size, months]) => ask(person, size * 10_001 * months, months)),
        ];
        await Promise.all(attempts.map(unlessRefused));
        const { items } = await person.get('/loan-requests');
        waiting = items.filter(({ status }) => status === 'submitted');
        const granted = items.filter(({ status }) => status === 'approved');

        expect(waiting.length).toBeLessThan(2);
        expect((await person.get('/loans')).items).toHaveLength(granted.length);
        const monthly = granted.reduce((sum, { instalments }) => sum + peakOf(instalments), 0);
        expect(monthly).toBeLessThanOrEqual(120_000);
        mostLoans = Math.max(mostLoans, granted.length);
      }
    }),
    { seed: 6, numRuns: 8, endOnFailure: true },
  );
  expect(mostLoans).toBeGreaterThan(1);
});
