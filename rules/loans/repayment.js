import { laterOf, shiftMonth } from './months.js';
import { instalmentOf, interestOn, totalOf } from './schedule.js';

// A running loan's schedule holds only what is still to be deducted, one row a month, in order.
// Its principal always sums to the balance. A row that left its first month is marked `moved`.

export function startingIn(firstMonth, rows) {
  return rows.map((row, index) => ({ ...row, month: shiftMonth(firstMonth, index) }));
}

/** Adds rows after the last one, and not before `earliestMonth`. Their interest never grows. */
export function withRowsAtEnd(schedule, rows, earliestMonth) {
  const afterLast = schedule.length > 0 && shiftMonth(schedule.at(-1).month, 1);
  const moved = rows.map((row) => ({ ...row, moved: true }));
  return [...schedule, ...startingIn(laterOf(earliestMonth, afterLast), moved)];
}

/** Takes `amount` of a month's row, interest first; whatever is short moves to the end. */
export function deduct(schedule, month, amount) {
  const row = schedule.find((candidate) => candidate.month === month);
  const interest = Math.min(amount, row.interest);
  const paid = instalmentOf(amount - interest, interest);
  const short = instalmentOf(row.principal - paid.principal, row.interest - interest);
  const others = schedule.filter((other) => other !== row);
  return {
    paid,
    schedule: withRowsAtEnd(others, short.amount > 0 ? [short] : [], shiftMonth(month, 1)),
  };
}

export function skipMonth(schedule, month) {
  return deduct(schedule, month, 0).schedule;
}

/** Moves every row up to and including `month` to the end. */
export function skipThrough(schedule, month) {
  return withRowsAtEnd(
    schedule.filter((row) => row.month > month),
    schedule.filter((row) => row.month <= month),
    shiftMonth(month, 1),
  );
}

function shorten(rows, repaid, interestFor) {
  let planned = totalOf(rows, 'principal');
  let balance = planned - repaid;
  const kept = [];
  for (const row of rows) {
    if (balance <= 0) break;
    const saved = interestFor(planned) - interestFor(balance);
    const interest = Math.max(0, row.interest - saved);
    const principal = Math.min(balance, row.amount - interest);
    kept.push({ ...row, ...instalmentOf(principal, interest) });
    planned -= row.principal;
    balance -= principal;
  }
  return kept;
}

/**
 * The schedule after `amount` of principal comes back early: the same instalments, fewer of them.
 * Moved rows bear no new interest, so they are repaid last.
 */
export function repayEarly(schedule, amount, terms) {
  const regular = schedule.filter((row) => !row.moved);
  const moved = schedule.filter((row) => row.moved);
  const fromRegular = Math.min(amount, totalOf(regular, 'principal'));
  const fixed = () => 0;
  const interestFor = terms.method === 'flat' ? fixed : (balance) => interestOn(balance, terms);
  return [
    ...shorten(regular, fromRegular, interestFor),
    ...shorten(moved, amount - fromRegular, fixed),
  ].map((row, index) => ({ ...row, month: schedule[index].month }));
}

/** Interest-free rows of at most `instalment` that repay `principal`. */
export function spread(principal, instalment) {
  return Array.from({ length: Math.ceil(principal / instalment) }, (_, index) =>
    instalmentOf(Math.min(instalment, principal - index * instalment), 0),
  );
}
