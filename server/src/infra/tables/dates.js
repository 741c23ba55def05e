import { westernDigits } from '@companion/rules/common/digits';
import { fold } from '@companion/rules/common/fold';

const MONTH_LANGUAGES = ['en', 'en-GB', 'de', 'fr', 'es', 'it', 'pt', 'nl'];
const YEARS_AHEAD = 30;

// A time with a zone may fall on another day at the office, unless it is a date's midnight.
const TIME =
  /(?:t|,? (?:at )?)(?:00:00(?::00(?:\.0+)?)? ?(?:z|utc|[+-]\d\d:?\d\d)|\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?)$/;
const FILLERS =
  /\b(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\b|\b(of|de)\b|(?<=\d)(st|nd|rd|th|er)\b/g;

function monthNames() {
  const months = new Map();
  for (const language of MONTH_LANGUAGES) {
    for (const month of ['long', 'short']) {
      const format = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
      for (let index = 0; index < 12; index += 1) {
        months.set(fold(format.format(Date.UTC(2001, index))).replace('.', ''), String(index + 1));
      }
    }
  }
  return months;
}

let months;

function toDate(year, month, day, thisYear) {
  if (!/^(\d\d|(19|2\d)\d\d) \d\d? \d\d?$/.test(`${year} ${month} ${day}`)) return undefined;
  const latest = thisYear + YEARS_AHEAD;
  const fullYear = year.length === 4 ? year : latest - ((latest - year) % 100);
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const time = Date.parse(date);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date) ? date : undefined;
}

function partsOf(text) {
  return westernDigits(fold(text))
    .replace(TIME, '')
    .replace(FILLERS, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .split(/[\s./,\u2010-\u2015年月日-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/)
    .filter(Boolean);
}

/** `{ value }` for a date that is plain, `{ ways }` by order when that matters, or nothing. */
export function readDate(text, thisYear) {
  const parts = partsOf(text);
  if (parts.length !== 3) return undefined;
  const [a, b, c] = parts;

  if (/\D/.test(a + b) || a.length === 4) {
    months ??= monthNames();
    const value =
      a.length === 4 && !months.has(a)
        ? toDate(a, months.get(b) ?? b, c, thisYear)
        : (toDate(c, months.get(b), a, thisYear) ?? toDate(c, months.get(a), b, thisYear));
    return value && { value };
  }

  const ways = Object.entries({
    dmy: toDate(c, b, a, thisYear),
    mdy: toDate(c, a, b, thisYear),
    ymd: toDate(a, b, c, thisYear),
  }).filter(([, value]) => value);
  if (ways.length === 0) return undefined;
  return { ways: Object.fromEntries(ways.map(([order, value]) => [order, { value }])) };
}

/** `{ value }` for `2027-03`, `03/2027`, `Mar-27` or a plain date in that month, or nothing. */
export function readMonth(text, thisYear) {
  const parts = partsOf(text);
  const [year, month] = /^\d{4}$/.test(parts[0]) ? parts : parts.toReversed();
  const firstDay = /^\d{4}$/.test(year) ? `${year} ${month} 1` : `1 ${month} ${year}`;
  const date = readDate(parts.length === 2 ? firstDay : text, thisYear)?.value;
  return date && { value: date.slice(0, 7) };
}
