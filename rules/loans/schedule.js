import { RATE_DECIMALS } from './limits.js';

// A month's rate is the exact fraction `rateOf(terms) / WHOLE`. With whole numbers on both sides,
// a half is really a half, and phone and server cannot round it differently.
const RATE_SCALE = 10 ** RATE_DECIMALS;
const WHOLE = BigInt(RATE_SCALE * 100 * 12);

function rateOf({ annualRatePercent }) {
  return BigInt(Math.round(annualRatePercent * RATE_SCALE));
}

function divideHalfEven(dividend, divisor) {
  const quotient = dividend / divisor;
  const excess = 2n * (dividend % divisor) - divisor;
  const roundsUp = excess > 0n || (excess === 0n && quotient % 2n === 1n);
  return Number(roundsUp ? quotient + 1n : quotient);
}

// Not `**`, which a phone's compiler may turn into Math.pow.
function power(base, exponent) {
  if (exponent === 0) return 1n;
  const root = power(base, Math.floor(exponent / 2));
  return exponent % 2 === 0 ? root * root : root * root * base;
}

export function interestOn(balance, terms, months = 1) {
  return divideHalfEven(BigInt(balance) * rateOf(terms) * BigInt(months), WHOLE);
}

function flatInterest(terms) {
  return interestOn(terms.originalAmount ?? terms.amount, terms, terms.months);
}

/** What every month but the last deducts. */
export function regularInstalment(terms) {
  const { amount, months, method, instalmentUnit } = terms;
  const rate = rateOf(terms);
  const inUnits = (dividend, divisor) =>
    divideHalfEven(dividend, divisor * BigInt(instalmentUnit)) * instalmentUnit;

  if (method === 'flat' || rate === 0n) {
    return inUnits(BigInt(amount + flatInterest(terms)), BigInt(months));
  }
  const grown = power(WHOLE + rate, months);
  return inUnits(BigInt(amount) * rate * grown, WHOLE * (grown - power(WHOLE, months)));
}

export function instalmentOf(principal, interest) {
  return { amount: principal + interest, principal, interest };
}

/** The rows as the arithmetic gives them, sound or not. They stop once one repays nothing. */
export function draftSchedule(terms) {
  const { months, method, instalment = regularInstalment(terms) } = terms;
  let balance = terms.amount;
  let interestLeft = flatInterest(terms);
  const evenShare = divideHalfEven(BigInt(interestLeft), BigInt(months));

  const rows = [];
  for (let monthsLeft = months; monthsLeft > 0; monthsLeft -= 1) {
    const flatShare = monthsLeft === 1 ? interestLeft : Math.min(evenShare, interestLeft);
    const interest = method === 'flat' ? flatShare : interestOn(Math.max(balance, 0), terms);
    const principal = monthsLeft === 1 ? balance : instalment - interest;
    rows.push(instalmentOf(principal, interest));
    if (principal <= 0) break;
    balance -= principal;
    interestLeft -= interest;
  }
  return rows;
}

/**
 * One `{ amount, principal, interest }` a month, or null if the amount is too small for every
 * month to repay some of it. `terms` is `{ amount, months, annualRatePercent, method,
 * instalmentUnit }`. A loan that began elsewhere may add its `instalment` and `originalAmount`.
 */
export function buildSchedule(terms) {
  const rows = draftSchedule(terms);
  return rows.every((row) => row.principal > 0) ? rows : null;
}

export function totalOf(rows, part = 'amount') {
  return rows.reduce((sum, row) => sum + row[part], 0);
}

/** The most that any one month deducts, which is what must fit within a person's pay. */
export function peakOf(rows) {
  return Math.max(0, ...rows.map((row) => row.amount));
}
