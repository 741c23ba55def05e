import { MAX_ROWS } from '@companion/rules/imports/limits';
import { CsvError, parse } from 'csv-parse/sync';
import { tooManyRows, unreadable } from './faults.js';
import { HEADER_DEPTH, closest } from './header.js';

const DELIMITERS = [',', ';', '\t', '|'];
// A sheet's formatted but empty rows are saved too, up to its very last.
const MAX_LINES = 2 ** 20 + MAX_ROWS;

function split(bytes, delimiter, options) {
  return parse(bytes, {
    delimiter,
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
}

/** The file's one sheet, split by whichever delimiter gives it a header. */
export function readCsv(bytes, headerIn) {
  const heads = DELIMITERS.map((delimiter) => {
    const head = split(bytes, delimiter, { to: HEADER_DEPTH, skip_records_with_error: true });
    return { delimiter, header: headerIn(head) };
  });
  const { delimiter, header } = closest(heads, (head) => head.header);
  if (header.missing.length > 0) return [{ header, rows: [] }];

  try {
    const rows = split(bytes, delimiter, { to: MAX_LINES });
    if (rows.length === MAX_LINES) throw tooManyRows();
    return [{ header, rows }];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${error.records + 1} has a quotation mark that is not closed.`);
  }
}
