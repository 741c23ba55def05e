import { westernDigits } from '../common/digits.js';
import { MAX_AMOUNT } from './limits.js';

const DECIMAL_MARKS = ['.', ','];

// Whole units in groups of three, or the Indian way (12,34,567), with one kind of separator.
function layoutFor(decimalMark) {
  const separator = decimalMark === '.' ? "[, ']" : "[. ']";
  const grouped = `[1-9]\\d{0,2}(${separator})(?:(?:\\d{3}\\2)*|(?:\\d{2}\\2)+)\\d{3}`;
  return new RegExp(`^(${grouped}|\\d*)(?:[${decimalMark}](\\d*))?$`);
}

const LAYOUTS = { '.': layoutFor('.'), ',': layoutFor(',') };

function tidy(text) {
  return westernDigits(text.normalize('NFKC'))
    .replace(/[\u200e\u200f]/g, '')
    .replace(/[’٬]/g, "'")
    .replace(/٫/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

// The dot of an abbreviation such as `Rs.500` is no decimal mark.
const PARTS = /^((?:[^\d.,]*[a-z]\.)?[^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/i;

function takeApart(text) {
  const [, before, figure, after] = PARTS.exec(tidy(text)) ?? [];
  if (!figure) return { marks: [] };
  return {
    figure,
    sign: before + after,
    marks: DECIMAL_MARKS.filter((mark) => LAYOUTS[mark].test(figure)),
  };
}

function bareSign(sign) {
  return tidy(sign).replace(/[. ]/g, '').toLowerCase();
}

function toMinorUnits(figure, decimalMark, currencyDigits) {
  const [, whole, , decimals = ''] = LAYOUTS[decimalMark].exec(figure);
  if (/[1-9]/.test(decimals.slice(currencyDigits))) return { problem: 'tooPrecise' };
  const fraction = decimals.slice(0, currencyDigits).padEnd(currencyDigits, '0');
  const amount = Number(whole.replace(/\D/g, '') + fraction);
  return amount > MAX_AMOUNT ? { problem: 'tooLarge' } : { amount };
}

/** The decimal mark that this text can only have been written with, if there is one. */
export function provenDecimalMark(text) {
  const { marks } = takeApart(text);
  return marks.length === 1 ? marks[0] : undefined;
}

/**
 * Reads an amount as people write it: `4,000.50`, `4.000,50`, `4 000,5 €`. `decimalMark` settles
 * text that both marks would fit, such as `4.000`, and `signs` are the currency's own.
 * Returns `{ amount }` in minor units, or a `{ problem }`: `notAmount`, `negative`,
 * `otherCurrency`, `ambiguous`, `tooPrecise` or `tooLarge`.
 */
export function parseAmount(text, { currencyDigits, decimalMark, signs = [] }) {
  const { figure, sign, marks } = takeApart(text);
  if (marks.length === 0) return { problem: 'notAmount' };
  if (/[-−–()]/.test(sign)) return { problem: 'negative' };
  if (sign && !['', '+', ...signs].map(bareSign).includes(bareSign(sign))) {
    return { problem: 'otherCurrency' };
  }

  if (marks.length === 1 || !/[.,]/.test(figure)) {
    return toMinorUnits(figure, marks[0], currencyDigits);
  }
  // A currency with no minor unit leaves one reading of `250,000`.
  const groupsOnly = figure.includes(',') ? '.' : ',';
  const mark = currencyDigits === 0 ? groupsOnly : decimalMark;
  return mark ? toMinorUnits(figure, mark, currencyDigits) : { problem: 'ambiguous' };
}
