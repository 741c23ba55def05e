import { totalOf } from '@companion/rules/loans/schedule';
import { loansWithPeople } from './loans.js';

function sumBy(records, key, part) {
  const sums = new Map();
  for (const record of records) sums.set(record[key], (sums.get(record[key]) ?? 0) + record[part]);
  return sums;
}

/** What is owed now, by product, and what payroll will bring back month by month. */
export async function readPortfolio(context) {
  const loans = await loansWithPeople(context)
    .select(['loans.name', 'status', 'amount', 'balance', 'schedule', 'active'])
    .where('status', 'in', ['approved', 'active'])
    .execute();
  const running = loans.filter((loan) => loan.status === 'active');
  const unpaid = loans.filter((loan) => loan.status === 'approved');
  const ofLeavers = running.filter((loan) => !loan.active);
  const rows = running.filter((loan) => loan.active).flatMap((loan) => loan.schedule);

  const outstanding = totalOf(running, 'balance');
  const due = sumBy(rows, 'month', 'amount');
  const repaid = sumBy(rows, 'month', 'principal');
  let left = outstanding;
  const months = [...due.keys()].sort().map((month) => {
    left -= repaid.get(month);
    return { month, due: due.get(month), outstandingAfter: left };
  });

  return {
    outstanding,
    count: running.length,
    awaitingPayout: totalOf(unpaid),
    owedByLeavers: totalOf(ofLeavers, 'balance'),
    products: [...sumBy(running, 'name', 'balance')]
      .map(([name, sum]) => ({ name, outstanding: sum }))
      .sort((a, b) => b.outstanding - a.outstanding),
    months,
  };
}
