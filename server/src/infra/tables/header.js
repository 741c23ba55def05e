import { fold } from '@companion/rules/common/fold';
import { SAVE_AS_UTF8, isGarbled, quoted, unreadable } from './faults.js';

/** How far down a title and its notes may push the header. */
export const HEADER_DEPTH = 50;

export function textOf(cell) {
  return cell?.figure ?? cell ?? '';
}

function keyOf(heading) {
  return fold(heading)
    .replace(/(#|№|number|\bnum|\bnr)\W*$/, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function from a heading to its column. An amount's heading may name the currency. */
function matcherFor(columns, { currency = '' }) {
  const byKey = new Map();
  for (const column of columns) {
    for (const name of [column.name, ...(column.aliases ?? [])]) {
      byKey.set(keyOf(name), column);
      if (column.type === 'amount') byKey.set(keyOf(name + currency), column);
    }
  }
  return (cell) => byKey.get(keyOf(textOf(cell)));
}

/** The first row that names the most required columns: `{ index, cells, matches, missing }`. */
export function findHeader(rows, columns, options) {
  const columnOf = matcherFor(columns, options);
  const required = columns.filter((column) => column.required);
  const candidates = rows.slice(0, HEADER_DEPTH).map((cells, index) => {
    const matches = cells.map(columnOf);
    const missing = required.filter((column) => !matches.includes(column));
    return { index, cells, matches, missing };
  });
  return closest(candidates, (header) => header) ?? { cells: [], matches: [], missing: required };
}

export function closest(candidates, headerOf) {
  const missing = (candidate) => headerOf(candidate).missing.length;
  return candidates.toSorted((a, b) => missing(a) - missing(b))[0];
}

export function checkHeader({ index, cells, matches, missing }) {
  const names = missing.map(({ name }) => name).join(', ');
  if (!matches.some(Boolean)) {
    if (cells.map(textOf).some(isGarbled)) {
      throw unreadable(`This is not a CSV file in UTF-8 or a workbook. ${SAVE_AS_UTF8}`);
    }
    throw unreadable(`No header was found. One row must name the columns ${names}.`);
  }
  if (missing.length > 0) {
    const others = otherHeadings({ cells, matches }).slice(0, 12).map(quoted).join(', ');
    throw unreadable(
      `The header in row ${index + 1} has no column for ${names}.` +
        (others && ` These headings were not recognised: ${others}.`),
    );
  }

  const twice = matches.find((column, place) => column && matches.indexOf(column) !== place);
  if (twice) {
    const headings = cells.filter((_, place) => matches[place] === twice).map(textOf);
    throw unreadable(
      `In row ${index + 1}, ${headings.map(quoted).join(' and ')} could each be ${twice.name}. ` +
        'Rename or remove all but one.',
    );
  }
}

export function otherHeadings({ cells, matches }) {
  return cells.map((cell) => textOf(cell).trim()).filter((text, place) => text && !matches[place]);
}
