import { buildSchedule, draftSchedule, peakOf, regularInstalment } from './schedule.js';

const MAX_STEPS_DOWN = 200;

/** The last number from `low` to `high` that passes, or `low - 1`. Those that pass come first. */
function lastPassing(low, high, passes) {
  if (low > high || !passes(low)) return low - 1;
  let [good, bad] = [low, high + 1];
  while (bad - good > 1) {
    const middle = Math.floor((good + bad) / 2);
    if (passes(middle)) good = middle;
    else bad = middle;
  }
  return good;
}

export function fitsWithin(monthlyRoom, terms) {
  const rows = buildSchedule(terms);
  return rows !== null && peakOf(rows) <= monthlyRoom;
}

// Rounding makes the last instalment rise and fall as the amount grows, so one search could stop
// short. Among amounts that share a regular instalment it only rises: search those, highest first.
function largestOver(terms, least, most, monthlyRoom, steps) {
  const regular = (amount) => (terms.months === 1 ? 0 : regularInstalment({ ...terms, amount }));
  const last = (amount) => draftSchedule({ ...terms, amount }).at(-1).amount;

  let top = lastPassing(least, most, (amount) => regular(amount) <= monthlyRoom);
  for (let step = 0; step < steps && top >= least; step += 1) {
    const instalment = regular(top);
    const below = lastPassing(least, top, (amount) => regular(amount) < instalment);
    const amount = lastPassing(below + 1, top, (tried) => last(tried) <= monthlyRoom);
    if (amount > below && fitsWithin(monthlyRoom, { ...terms, amount })) return amount;
    top = below;
  }
  return null;
}

/** The largest `{ amount, months }` within the limits whose every instalment fits, or null. */
export function largestRequest(limits) {
  const { minAmount, ceiling, minMonths, maxMonths, monthlyRoom, terms } = limits;
  let best = null;
  // Long terms at high rates fail step after step. A first, shallow pass leaves them little to try.
  for (const steps of [1, MAX_STEPS_DOWN]) {
    for (let months = maxMonths; months >= minMonths; months -= 1) {
      const least = best ? best.amount + 1 : minAmount;
      const amount = largestOver({ ...terms, months }, least, ceiling, monthlyRoom, steps);
      if (amount) best = { amount, months };
    }
  }
  return best;
}
