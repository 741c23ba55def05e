import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { shiftDate } from '../office/calendar.js';

// Noon is the same day in every zone, whatever the clocks do.
function noonOf(date) {
  return new Date(`${date}T12:00:00`);
}

/** The `YYYY-MM` payroll month of a `YYYY-MM-DD` date. */
export function monthOf(date) {
  return date.slice(0, 7);
}

function indexOf(month) {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
}

export function shiftMonth(month, count) {
  const index = indexOf(month) + count;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function laterOf(month, other) {
  return other && other > month ? other : month;
}

/** The same day `count` months on, or the last day of a shorter month. */
export function monthsAfter(date, count) {
  return format(addMonths(noonOf(date), count), 'yyyy-MM-dd');
}

/** How many whole payroll months, from `firstMonth` on, a contract still covers. */
export function monthsWithin(contractEnd, firstMonth) {
  return contractEnd ? indexOf(monthOf(shiftDate(contractEnd, 1))) - indexOf(firstMonth) : Infinity;
}

/** The month in which deductions start for money paid out on `paidOn`. */
export function firstDeductionMonth(paidOn, { cutOffDay, lastExported }) {
  const byDate = shiftMonth(monthOf(paidOn), Number(paidOn.slice(8)) <= cutOffDay ? 0 : 1);
  return laterOf(byDate, lastExported && shiftMonth(lastExported, 1));
}

export function monthName(month, pattern = 'MMMM yyyy') {
  return format(noonOf(`${month}-01`), pattern);
}

/** "3 March", with the year only when it is not this one. */
export function dateName(date, today) {
  return format(noonOf(date), date.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy');
}
