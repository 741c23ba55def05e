import { MAX_ROWS } from '@companion/rules/imports/limits';
import { tidyText } from './cells.js';
import { readColumn } from './column.js';
import { readCsv } from './csv.js';
import { quoted, tooManyRows, unreadable } from './faults.js';
import { checkHeader, closest, findHeader, otherHeadings, textOf } from './header.js';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';
const TOTAL = /^(grand )?totals?:?$/i;

function isFilled(cell) {
  return textOf(cell).trim() !== '';
}

async function readSheets(bytes, headerIn) {
  const signature = bytes.toString('hex', 0, 4);
  if (bytes.length === 0) throw unreadable('The file is empty.');
  if (signature === OLD_OFFICE) {
    throw unreadable('This is an old .xls file or has a password. Save it as a plain .xlsx file.');
  }
  if (signature !== ZIP) return readCsv(bytes, headerIn);
  const { readWorkbook } = await import('./workbook.js');
  return readWorkbook(bytes, headerIn);
}

function askForSheet(sheets) {
  return {
    key: 'sheet',
    message: `The sheets ${sheets.map(({ name }) => quoted(name)).join(', ')} all have these columns. Which one is meant?`,
    options: sheets.map(({ name }) => ({ value: name, label: name })),
  };
}

/** The `{ row, cells }` under the header, less empty rows, repeated headers and a closing total. */
function recordsOf({ rows, header }) {
  const isHeader = (cells) => header.cells.every((cell, place) => cell === cells[place]);
  const records = rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some(isFilled) && !isHeader(cells));

  const last = records.at(-1)?.cells ?? [];
  const hasGap = header.matches.some((column, place) => column?.required && !isFilled(last[place]));
  return hasGap && TOTAL.test(tidyText(last.find(isFilled))) ? records.slice(0, -1) : records;
}

// An unquoted `4,000` adds a cell and shifts the rest. A delimiter that ends every row does not.
function overflowing(records, header) {
  const narrowest = records.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = header.cells.length;
  return records.filter(
    ({ cells }) => cells.length > Math.max(width, narrowest) || cells.slice(width).some(isFilled),
  );
}

function readRecords(records, header, options) {
  const shifted = new Set(overflowing(records, header));
  const problems = [...shifted].map(({ row }) => ({
    row,
    message: 'This row has more cells than the header. Quote any value that holds the separator',
  }));
  const sound = records.filter((record) => !shifted.has(record));
  const rows = sound.map(({ row }) => ({ row }));
  const unread = new Set();
  const questions = new Map();

  for (const [place, column] of header.matches.entries()) {
    if (!column) continue;
    const entries = sound.map(({ row, cells }) => ({ row, cell: cells[place] }));
    const { readings, question } = readColumn(entries, column, options);
    if (question && !questions.has(question.key)) questions.set(question.key, question);
    for (const [index, { value, problem }] of readings.entries()) {
      rows[index][column.name] = value;
      if (value === undefined) unread.add(rows[index]);
      if (problem) problems.push({ row: rows[index].row, column: column.name, message: problem });
    }
  }
  return {
    rows: rows.filter((row) => !unread.has(row)),
    problems,
    questions: [...questions.values()],
  };
}

/**
 * Reads a CSV file or workbook by `columns`, each `{ name, type?, required?, aliases? }`; cells.js
 * has the types. `options` holds the currency, `thisYear` and the answers to earlier questions.
 * Returns the `rows` that were read whole, as `{ row, ...values }` with null for a blank cell and
 * no key for an absent column; `problems` by row and column; `questions`; and `ignoredColumns`.
 */
export async function parseTable(bytes, columns, options) {
  const sheets = await readSheets(bytes, (rows) => findHeader(rows, columns, options));
  const nearest = closest(sheets, ({ header }) => header);
  checkHeader(nearest.header);

  const filled = sheets
    .filter(({ header }) => header.missing.length === 0)
    .map((sheet) => ({ ...sheet, records: recordsOf(sheet) }))
    .filter(({ records }) => records.length > 0);
  if (filled.length === 0) throw unreadable('The file has no rows under its header.');
  const sheet = filled.length === 1 ? filled[0] : filled.find(({ name }) => name === options.sheet);
  if (!sheet)
    return { rows: [], problems: [], questions: [askForSheet(filled)], ignoredColumns: [] };

  const { header, records } = sheet;
  checkHeader(header);
  if (records.length > MAX_ROWS) throw tooManyRows();
  return { ...readRecords(records, header, options), ignoredColumns: otherHeadings(header) };
}
