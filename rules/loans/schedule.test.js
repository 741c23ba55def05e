import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSchedule, totalOf } from './schedule.js';

function schedule(amount, months, annualRatePercent, more) {
  const terms = { amount, months, annualRatePercent, method: 'reducing', instalmentUnit: 1 };
  return buildSchedule({ ...terms, ...more });
}

const column = (rows, part = 'amount') => rows.map((row) => row[part]);

test('100,000.00 at 9.99% over 36 months is 3,226.25 a month', () => {
  expect(schedule(10_000_000, 36, 9.99)[0].amount).toBe(322_625);
});

test('130.00 at 20% over 12 months is twelve rows: 12.04, and 12.07 last', () => {
  expect(column(schedule(13_000, 12, 20))).toEqual([...Array(11).fill(1204), 1207]);
});

test('the last month takes the odd cent of an interest-free loan', () => {
  expect(column(schedule(100_000, 3, 0))).toEqual([33_333, 33_333, 33_334]);
});

test('a half goes to the even neighbour, in interest and in the instalment', () => {
  expect([250, 350].map((amount) => schedule(amount, 1, 12)[0].interest)).toEqual([2, 4]);
  expect(column(schedule(500, 2, 0, { instalmentUnit: 100 }))).toEqual([200, 300]);
  expect(column(schedule(700, 2, 0, { instalmentUnit: 100 }))).toEqual([400, 300]);
});

test('a half is found even where the monthly rate has no exact decimal form', () => {
  // 10% a year is 1/120 a month, so these owe exactly 2.5 and 3.5.
  expect([300, 420].map((amount) => schedule(amount, 1, 10)[0].interest)).toEqual([2, 4]);
});

test('flat interest is rounded once and split evenly, the last month taking the rest', () => {
  const rows = schedule(100_001, 3, 10, { method: 'flat' });

  expect(column(rows, 'interest')).toEqual([833, 833, 834]);
  expect(column(rows, 'principal')).toEqual([33_334, 33_334, 33_333]);
});

test('flat interest that runs out early never turns negative', () => {
  const rows = schedule(1000, 12, 0.8, { method: 'flat' });

  expect(column(rows, 'interest')).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 0, 0, 0, 0]);
});

test('an amount that cannot fill every month is refused', () => {
  expect(schedule(2, 3, 0)).toBeNull();
  expect(schedule(1000, 12, 0, { instalmentUnit: 100 })).toBeNull();
  expect(schedule(40, 2, 0, { instalmentUnit: 100 })).toBeNull();
});

test('any schedule has one positive row a month, and its principal sums to the amount', () => {
  const terms = fc.record({
    amount: fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: 999e9 })),
    months: fc.integer({ min: 1, max: 120 }),
    annualRatePercent: fc.nat(400_000).map((parts) => parts / 10_000),
    method: fc.constantFrom('reducing', 'flat'),
    instalmentUnit: fc.constantFrom(1, 5, 100, 1000),
  });
  fc.assert(
    fc.property(terms, (given) => {
      const rows = buildSchedule(given);
      if (!rows) return given.amount < given.instalmentUnit * 100_000;
      expect(rows).toHaveLength(given.months);
      expect(totalOf(rows, 'principal')).toBe(given.amount);
      expect(new Set(column(rows.slice(0, -1))).size).toBeLessThan(2);
      return rows.every(
        ({ amount, principal, interest }, index) =>
          Number.isSafeInteger(amount) &&
          principal > 0 &&
          interest >= 0 &&
          (index === given.months - 1 || amount % given.instalmentUnit === 0),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
