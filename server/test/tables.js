import { strToU8, zipSync } from 'fflate';
import { formWith } from './media.js';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FORMATS = ['General', 'dd/mm/yyyy', '00000', '0.0%'];

function cellXml(cell, address) {
  if (cell === null) return '';
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (cell.error) return `<c r="${address}" t="e"><f>A1</f><v>${cell.error}</v></c>`;
  const { number = cell, format = 'General' } = cell;
  return `<c r="${address}" s="${FORMATS.indexOf(format)}"><v>${number}</v></c>`;
}

function sheetXml(rows) {
  const lines = rows.map((cells, index) => {
    const row = index + 1;
    const xml = cells.map((cell, place) =>
      cellXml(cell, `${String.fromCharCode(65 + place)}${row}`),
    );
    return `<row r="${row}">${xml.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN}"><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

/**
 * An .xlsx file from `{ sheetName: rows }`. A cell is text, a number, null, `{ number, format }`
 * or `{ error }`. `edit` may change each part's XML.
 */
export function workbookOf(sheets, edit = (xml) => xml) {
  const names = Object.keys(sheets);
  const each = (items, toXml) => items.map(toXml).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${each(names, (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(names, (_, index) => `<Relationship Id="r${index}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${index}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}"><numFmts>${each(FORMATS, (code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`)}</numFmts><cellXfs>${each(FORMATS, (_, index) => `<xf numFmtId="${164 + index}"/>`)}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name, index) => [`xl/worksheets/sheet${index}.xml`, sheetXml(sheets[name])]),
    ),
  };
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(edit(xml))]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}

/** A form with one `file`, from bytes or from lines of text. */
export function fileForm(content) {
  return formWith(Array.isArray(content) ? content.join('\n') : content, 'file.csv');
}

export function importAs(person, kind, content, query = {}) {
  return person.post(`/imports/${kind}?${new URLSearchParams(query)}`, fileForm(content));
}

export function previewAs(person, kind, content, query) {
  return importAs(person, `${kind}/previews`, content, query);
}
