import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deduct, repayEarly, skipMonth, startingIn } from './repayment.js';
import { buildSchedule, peakOf, totalOf } from './schedule.js';

const FREE = { annualRatePercent: 0, method: 'reducing', instalmentUnit: 1 };
const REDUCING = { ...FREE, annualRatePercent: 12 };

function running(amount, months, terms = FREE) {
  return startingIn('2027-01', buildSchedule({ ...terms, amount, months }));
}

const dues = (rows) => rows.map(({ month, amount }) => [month, amount]);

test('skipping February leaves January, March and April at 100.00 each', () => {
  expect(dues(skipMonth(running(30_000, 3), '2027-02'))).toEqual([
    ['2027-01', 10_000],
    ['2027-03', 10_000],
    ['2027-04', 10_000],
  ]);
});

test('a short deduction pays interest first, and the rest moves to the end', () => {
  const { paid, schedule } = deduct(running(100_000, 2, REDUCING), '2027-01', 20_000);

  expect(paid).toEqual({ amount: 20_000, principal: 19_000, interest: 1000 });
  expect(schedule.at(-1)).toMatchObject({ month: '2027-03', principal: 30_751, interest: 0 });
});

test('early repayment keeps the instalment, and charges interest on the lower balance', () => {
  const rows = repayEarly(running(120_000, 4, REDUCING), 60_000, REDUCING);

  expect(rows).toEqual([
    { month: '2027-01', amount: 30_754, principal: 30_154, interest: 600 },
    { month: '2027-02', amount: 30_144, principal: 29_846, interest: 298 },
  ]);
});

test('early repayment of a flat loan drops the interest of the months not reached', () => {
  const flat = { ...REDUCING, method: 'flat' };

  const rows = repayEarly(running(120_000, 4, flat), 60_000, flat);

  expect([rows.length, totalOf(rows, 'interest')]).toEqual([2, 2400]);
});

test('no run of skips, short months and repayments loses principal or adds interest', () => {
  const step = fc.tuple(fc.constantFrom('skip', 'deduct', 'repay'), fc.nat(100));
  const loan = fc.record({
    amount: fc.integer({ min: 100_000, max: 9_000_000 }),
    months: fc.integer({ min: 1, max: 24 }),
    annualRatePercent: fc.nat(30),
    method: fc.constantFrom('reducing', 'flat'),
    instalmentUnit: fc.constantFrom(1, 100),
  });
  fc.assert(
    fc.property(loan, fc.array(step, { maxLength: 30, size: 'max' }), (terms, steps) => {
      const first = running(terms.amount, terms.months, terms);
      let [rows, balance, interestPaid] = [first, terms.amount, 0];
      for (const [kind, percent] of steps) {
        if (rows.length === 0) break;
        const partOf = (whole) => Math.ceil((whole * percent) / 100);
        if (kind === 'skip') rows = skipMonth(rows, rows[percent % rows.length].month);
        if (kind === 'repay') {
          rows = repayEarly(rows, partOf(balance), terms);
          balance -= partOf(balance);
        }
        if (kind === 'deduct') {
          const { paid, schedule } = deduct(rows, rows[0].month, partOf(rows[0].amount));
          [rows, balance] = [schedule, balance - paid.principal];
          interestPaid += paid.interest;
        }
        expect(totalOf(rows, 'principal')).toBe(balance);
        expect(interestPaid + totalOf(rows, 'interest')).toBeLessThanOrEqual(
          totalOf(first, 'interest'),
        );
        expect(peakOf(rows)).toBeLessThanOrEqual(peakOf(first));
        expect(
          rows.every((row, at) => row.principal > 0 && row.month > (rows[at - 1]?.month ?? '')),
        ).toBe(true);
      }
    }),
    { seed: 2, numRuns: 300 },
  );
});
