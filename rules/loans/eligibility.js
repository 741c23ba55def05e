import { MULTIPLE_DECIMALS } from './limits.js';
import { fitsWithin, largestRequest } from './maximum.js';
import { dateName, laterOf, monthOf, monthsAfter, monthsWithin, shiftMonth } from './months.js';
import { buildSchedule, peakOf } from './schedule.js';

// A person's `standing` is `{ profile, openLoans, hasPending, capPercent, today, firstMonth }`.

const MULTIPLE_SCALE = 10 ** MULTIPLE_DECIMALS;

function shareOf(amount, parts, whole) {
  return Number((BigInt(amount) * BigInt(parts)) / BigInt(whole));
}

/** The most that payroll may take in a month, what open loans take of it, and what is left. */
export function monthlyBudget({ profile, openLoans, capPercent }) {
  const cap = profile ? shareOf(profile.netPay, capPercent, 100) : 0;
  const committed = openLoans.reduce((sum, loan) => sum + peakOf(loan.schedule), 0);
  return { cap, committed, monthlyRoom: Math.max(0, cap - committed) };
}

export function termsOf({ annualRatePercent, method, instalmentUnit }) {
  return { annualRatePercent, method, instalmentUnit };
}

function limitsOf(product, standing) {
  const { profile, firstMonth } = standing;
  const multiple = Math.round(product.payMultiple * MULTIPLE_SCALE);
  return {
    minAmount: product.minAmount,
    ceiling: Math.min(product.maxAmount, shareOf(profile.netPay, multiple, MULTIPLE_SCALE)),
    minMonths: product.minMonths,
    maxMonths: Math.min(product.maxMonths, monthsWithin(profile.contractEnd, firstMonth)),
    monthlyRoom: monthlyBudget(standing).monthlyRoom,
    terms: termsOf(product),
  };
}

function hasTooManyOpen(product, { openLoans }) {
  return openLoans.filter((loan) => loan.productId === product.id).length >= product.maxOpen;
}

function largestFor(product, standing) {
  return hasTooManyOpen(product, standing) ? null : largestRequest(limitsOf(product, standing));
}

/** The day after the payroll month that repays enough of today's loans, if there is one. */
function dayOfEnoughRoom(product, standing) {
  const endOf = ({ schedule }) =>
    schedule.at(-1).month ?? shiftMonth(standing.firstMonth, schedule.length - 1);
  const lastMonth = standing.openLoans
    .map(endOf)
    .sort()
    .find((month) =>
      largestFor(product, {
        ...standing,
        openLoans: standing.openLoans.filter((loan) => endOf(loan) > month),
        firstMonth: laterOf(standing.firstMonth, shiftMonth(month, 1)),
      }),
    );
  return lastMonth ? `${shiftMonth(lastMonth, 1)}-01` : null;
}

function reason(code, message, date = null) {
  return { code, message, date };
}

function personalBar(product, { profile, hasPending, today, firstMonth }) {
  if (!profile) return reason('no_pay_profile', 'Finance has not added your details yet');
  if (profile.onHold) return reason('on_hold', 'Finance has put your new requests on hold');

  const { hireDate, contractEnd } = profile;
  const servedOn = monthsAfter(hireDate, product.serviceMonths);
  if (monthsWithin(contractEnd, laterOf(firstMonth, monthOf(servedOn))) < product.minMonths) {
    const message = `Your contract’s end, ${dateName(contractEnd, today)}, leaves too few months to repay`;
    return reason('contract_ending', message, contractEnd);
  }
  if (servedOn > today) {
    return reason('service_too_short', `Eligible from ${dateName(servedOn, today)}`, servedOn);
  }
  return hasPending ? reason('request_pending', 'You have a request awaiting a decision') : null;
}

function whyNoRoom(product, standing) {
  const code = hasTooManyOpen(product, standing) ? 'too_many_open' : 'no_room';
  const date = dayOfEnoughRoom(product, standing);
  if (date && date <= standing.today) {
    return reason(code, 'Eligible once finance confirms your last payroll deduction');
  }
  if (date) {
    const day = dateName(date, standing.today);
    return reason(code, `Eligible from ${day}, once you have repaid more of what you owe`, date);
  }
  return code === 'too_many_open'
    ? reason(code, 'You already have as many of these as may be open')
    : reason(code, 'The smallest amount is more than your pay and contract allow');
}

/** What a person may ask of a product: its limits for them, or the `reason` why nothing. */
export function offerFor(product, standing) {
  const bar = personalBar(product, standing);
  const largest = !bar && largestFor(product, standing);
  const { minAmount, minMonths, maxMonths } = product;
  const offer = { minAmount, minMonths, maxMonths, terms: termsOf(product) };
  if (!largest) {
    const why = bar ?? whyNoRoom(product, standing);
    return { ...offer, eligible: false, reason: why, maxAmount: 0, monthlyRoom: 0 };
  }
  return {
    ...limitsOf(product, standing),
    eligible: true,
    reason: null,
    maxAmount: largest.amount,
    maxAmountMonths: largest.months,
  };
}

function shortestTerm(offer, amount) {
  for (let months = offer.minMonths; months <= offer.maxMonths; months += 1) {
    if (fitsWithin(offer.monthlyRoom, { ...offer.terms, amount, months })) return months;
  }
  return null;
}

export const TOO_SMALL = {
  code: 'amount_too_small',
  field: 'amount',
  message: 'This amount is too small to spread over that many months',
};

/** Why an offer does not cover a request, as `{ code, field, message }`, or null if it does. */
export function problemWith(offer, { amount, months }, formatAmount) {
  if (!offer.eligible) return offer.reason;
  const { minAmount, maxAmount, minMonths, maxMonths, monthlyRoom } = offer;

  if (amount < minAmount || amount > maxAmount) {
    const message = `Ask for between ${formatAmount(minAmount)} and ${formatAmount(maxAmount)}`;
    return { code: 'amount_out_of_range', field: 'amount', message };
  }
  if (months < minMonths || months > maxMonths) {
    const range = minMonths === maxMonths ? minMonths : `${minMonths} to ${maxMonths}`;
    const message = `Repay over ${range} ${maxMonths === 1 ? 'month' : 'months'}`;
    return { code: 'months_out_of_range', field: 'months', message };
  }
  const rows = buildSchedule({ ...offer.terms, amount, months });
  if (!rows) return TOO_SMALL;
  if (peakOf(rows) <= monthlyRoom) return null;

  const enough = shortestTerm(offer, amount);
  const advice = enough ? `Choose ${enough} months, or ask for less.` : 'Ask for a little less.';
  const message = `${formatAmount(peakOf(rows))} a month is above the limit of ${formatAmount(monthlyRoom)}. ${advice}`;
  return { code: 'over_monthly_limit', field: 'months', message };
}
