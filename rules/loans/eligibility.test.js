import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offerFor, problemWith } from './eligibility.js';
import { whyImpossible } from './existingLoan.js';
import { fitsWithin, largestRequest } from './maximum.js';
import { firstDeductionMonth } from './months.js';
import { productTemplates } from './templates.js';

const [ADVANCE, , PERSONAL] = productTemplates(2).map((product, id) => ({ ...product, id }));

function standing(profile, more) {
  return {
    profile: { netPay: 400_000, hireDate: '2020-01-06', contractEnd: null, ...profile },
    openLoans: [],
    capPercent: 30,
    today: '2027-01-12',
    firstMonth: '2027-01',
    ...more,
  };
}

function owing(productId, amount, lastMonth) {
  return { productId, schedule: [{ month: lastMonth, amount }] };
}

test('on 4,000.00 net, 10,000.00 is refused over 8 months and allowed over 9', () => {
  const offer = offerFor(PERSONAL, standing());

  expect(problemWith(offer, { amount: 1_000_000, months: 8 }, String)).toEqual({
    code: 'over_monthly_limit',
    field: 'months',
    message: '125000 a month is above the limit of 120000. Choose 9 months, or ask for less.',
  });
  expect(problemWith(offer, { amount: 1_000_000, months: 9 }, String)).toBeNull();
});

test.each([
  ['Finance has not added your details yet', null, standing({}, { profile: null })],
  ['Finance has put your new requests on hold', null, standing({ onHold: true })],
  ['Eligible from 3 March', '2027-03-03', standing({ hireDate: '2026-12-03' })],
  ['Eligible from 28 February', '2027-02-28', standing({ hireDate: '2026-11-30' })],
  ['You have a request awaiting a decision', null, standing({}, { hasPending: true })],
  ['The smallest amount is more than your pay and contract allow', null, standing({ netPay: 900 })],
  [
    'Your contract’s end, 30 January, leaves too few months to repay',
    '2027-01-30',
    standing({ contractEnd: '2027-01-30' }),
  ],
  [
    'Your contract’s end, 28 February, leaves too few months to repay',
    '2027-02-28',
    standing({ hireDate: '2026-12-03', contractEnd: '2027-02-28' }),
  ],
  [
    'Eligible once finance confirms your last payroll deduction',
    null,
    standing({}, { openLoans: [owing(ADVANCE.id, 100, '2026-12')] }),
  ],
  [
    'Eligible from 1 March, once you have repaid more of what you owe',
    '2027-03-01',
    standing({}, { openLoans: [owing(ADVANCE.id, 100, '2027-02')] }),
  ],
  [
    'Eligible from 1 January 2028, once you have repaid more of what you owe',
    '2028-01-01',
    standing({}, { openLoans: [owing(7, 60_000, '2028-06'), owing(8, 60_000, '2027-12')] }),
  ],
])('someone is told “%s”', (message, date, person) => {
  expect(offerFor(ADVANCE, person)).toMatchObject({
    eligible: false,
    maxAmount: 0,
    reason: { message, date },
  });
});

test('service counts from its very day', () => {
  expect(offerFor(ADVANCE, standing({ hireDate: '2026-10-12' })).eligible).toBe(true);
  expect(offerFor(ADVANCE, standing({ hireDate: '2026-10-13' })).eligible).toBe(false);
});

test('a contract’s end shortens the term, and with it the maximum', () => {
  expect(offerFor(PERSONAL, standing({ contractEnd: '2027-05-30' }))).toMatchObject({
    maxMonths: 4,
    maxAmount: 480_000,
  });
});

test('deductions start in the month of the payout until the cut-off day or its export', () => {
  const startFor = (date, lastExported) =>
    firstDeductionMonth(date, { cutOffDay: 20, lastExported });

  expect(startFor('2027-12-20', '2027-11')).toBe('2027-12');
  expect(startFor('2027-12-21')).toBe('2028-01');
  expect(startFor('2027-12-02', '2027-12')).toBe('2028-01');
});

const terms = fc.record({
  annualRatePercent: fc.constantFrom(0, 7, 9.99, 36),
  method: fc.constantFrom('reducing', 'flat'),
  instalmentUnit: fc.constantFrom(1, 5, 100),
});

test('the maximum shown can always be requested, and one unit more cannot', () => {
  const pay = fc.integer({ min: 20_000, max: 2_000_000 });
  fc.assert(
    fc.property(terms, pay, fc.nat(100_000), (rate, netPay, committed) => {
      const person = standing({ netPay }, { openLoans: [owing(9, committed, '2027-06')] });
      const offer = offerFor({ ...PERSONAL, ...rate }, person);
      fc.pre(offer.eligible);
      const asking = (amount) =>
        problemWith(offer, { amount, months: offer.maxAmountMonths }, String);
      return asking(offer.maxAmount) === null && asking(offer.maxAmount + 1) !== null;
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('the maximum is the one that trying every amount finds', () => {
  const small = fc.integer({ min: 1, max: 8 });
  fc.assert(
    fc.property(terms, small, fc.integer({ min: 1, max: 250 }), (rate, maxMonths, monthlyRoom) => {
      const everyTerm = Array.from({ length: maxMonths }, (_, index) => index + 1);
      const fits = (amount) =>
        everyTerm.some((months) => fitsWithin(monthlyRoom, { ...rate, amount, months }));
      let most = 900;
      while (most > 0 && !fits(most)) most -= 1;

      const limits = { minAmount: 1, ceiling: 900, minMonths: 1, maxMonths, monthlyRoom };
      expect(largestRequest({ ...limits, terms: rate })?.amount ?? 0).toBe(most);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test.each([
  [{}, undefined],
  [{ instalment: 25_000 }, undefined],
  [{ balance: 200_001 }, 'balance'],
  [{ balance: 3 }, 'balance'],
  [{ months: 0 }, 'months'],
  [{ instalment: 10_000 }, 'instalment'],
  [{ instalment: 30_000 }, 'instalment'],
  [{ nextMonth: '2027-02' }, 'nextMonth'],
])('an existing loan with %j is faulted in %s', (figures, field) => {
  const loan = { amount: 200_000, balance: 110_000, months: 5, ...figures };

  expect(whyImpossible(loan, '2027-03')?.field).toBe(field);
});
