import { stringify } from 'csv-stringify/sync';

/** A download from a header and rows of cells. The mark makes Excel read it as UTF-8. */
export function csvFile(name, header, rows) {
  return {
    name: `${name}.csv`,
    type: 'text/csv; charset=utf-8',
    content: stringify([header, ...rows], {
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;]/,
    }),
  };
}
