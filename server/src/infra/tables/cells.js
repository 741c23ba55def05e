import { fold } from '@companion/rules/common/fold';
import { parseAmount, provenDecimalMark } from '@companion/rules/money/parse';
import { isEmail } from '@companion/rules/people/email';
import { readDate, readMonth } from './dates.js';
import { SAVE_AS_UTF8, isGarbled, quoted } from './faults.js';
import { textOf } from './header.js';

const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|NUM|NULL|DIV\/0|SPILL|CALC)!|NAME\?)$|^#{3,}$/;
const NOTHING = /^(n\/?a|null|none|[-–—])$/i;
// Each is what a spreadsheet makes of a value in a column with the wrong format.
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]\d+$/i;
const DRESSED_NUMBER = /^\d+[.,]00?$|^[1-9]\d{0,2}(,\d{3})+$/;
const DAY_NUMBER = /^[1-7]\d{4}$/;
const YES = ['yes', 'y', 'true', '1', 'x', 'ja', 'oui', 'si', 'wahr', 'vrai'];
const NO = ['no', 'n', 'false', '0', 'nein', 'non', 'falsch', 'faux'];
const MARKS = { point: '.', comma: ',' };

function refuse(text, reason) {
  return { problem: `${quoted(text)} ${reason}` };
}

function readText(text, { max = 120 }) {
  return text.length > max ? refuse(text, `is longer than ${max} characters`) : { value: text };
}

function readCode(text, column, _options, cell) {
  // Spreadsheets keep only 15 digits of a number.
  if (SCIENTIFIC.test(text) || DRESSED_NUMBER.test(text) || cell.figure?.length > 15) {
    return refuse(text, 'was changed by the spreadsheet. Format the column as text');
  }
  return readText(text.replace(/^'/, ''), { max: 64, ...column });
}

function readEmail(text) {
  return isEmail(text) ? { value: text.toLowerCase() } : refuse(text, 'is not an email address');
}

function readAmount(text, column, money, cell) {
  function read(decimalMark) {
    const { amount, problem } = parseAmount(text, { ...money, decimalMark });
    if (amount === 0 && !column.allowZero) return refuse(text, 'must be above zero');
    if (!problem) return { value: amount };
    const reasons = {
      notAmount: 'is not an amount',
      negative: 'is negative',
      otherCurrency: `is not an amount in ${money.currency}`,
      tooPrecise: `has more decimals than ${money.currency} (${money.currencyDigits})`,
      tooLarge: 'is too large',
    };
    return refuse(text, reasons[problem]);
  }

  if (SCIENTIFIC.test(text)) return refuse(text, 'may have lost digits. Format it as a number');
  if (cell.figure || !/[.,]/.test(text)) return read('.');
  const proven = provenDecimalMark(text);
  const ways = Object.entries(MARKS).filter(([, mark]) => mark === (proven ?? mark));
  return { ways: Object.fromEntries(ways.map(([way, mark]) => [way, read(mark)])) };
}

function readWhole(text, { min, max }) {
  const { amount: value } = parseAmount(text, { currencyDigits: 0 });
  if (value >= min && value <= max) return { value };
  return refuse(text, `is not a whole number from ${min} to ${max}`);
}

function readPercent(text, { decimals }) {
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*?)0*)? ?%?$/.exec(text) ?? [];
  const value = Number(`${whole}.${fraction}`);
  if (value <= 100 && fraction.length <= decimals) return { value };
  return refuse(text, `is not a percentage from 0 to 100, with up to ${decimals} decimals`);
}

function readFlag(text, { yes = [], no = [] }) {
  if ([...YES, ...yes].includes(fold(text))) return { value: true };
  if ([...NO, ...no].includes(fold(text))) return { value: false };
  return refuse(text, 'is not yes or no');
}

function readChoice(text, { choices }) {
  const value = fold(text);
  return choices.includes(value) ? { value } : refuse(text, `is not one of ${choices.join(', ')}`);
}

function readDay(text, _column, { thisYear }) {
  if (DAY_NUMBER.test(text)) return refuse(text, 'is a day number. Format the column as dates');
  return (
    readDate(text, thisYear) ?? refuse(text, 'is not a date such as 2027-03-25 or 25 March 2027')
  );
}

const READERS = {
  text: readText,
  code: readCode,
  email: readEmail,
  amount: readAmount,
  whole: readWhole,
  percent: readPercent,
  flag: readFlag,
  choice: readChoice,
  date: readDay,
  month: (text, _column, { thisYear }) =>
    readMonth(text, thisYear) ?? refuse(text, 'is not a month such as 2027-03 or March 2027'),
};

/** A cell's text, without stray spaces or the `="007"` that keeps a spreadsheet off its zeros. */
export function tidyText(cell) {
  return textOf(cell)
    .normalize('NFC')
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=" ?(.*?) ?"$/, '$1');
}

/**
 * `{ value }`, which is null for a blank; `{ problem }`; or `{ ways }`, one of those two for each
 * way of writing that the cell fits.
 */
export function readCell(cell, column, options) {
  const { type = 'text', required } = column;
  const text = tidyText(cell);
  if (text === '' || (type !== 'text' && NOTHING.test(text))) {
    return required ? { problem: 'This cell must be filled in' } : { value: null };
  }
  if (isGarbled(text)) return refuse(text, `is not written in UTF-8. ${SAVE_AS_UTF8}`);
  if (/\p{Cc}/u.test(text)) return refuse(text, 'holds an invisible control character');
  if (FORMULA_ERROR.test(text)) return refuse(text, 'is a spreadsheet error, not a value');
  return READERS[type](text, column, options, cell);
}
