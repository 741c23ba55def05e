import { MAX_CELLS, MAX_UNPACKED_BYTES, inMegabytes } from '@companion/rules/imports/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { Refusal } from '../refusal.js';
import { tooLarge, unreadable } from './faults.js';
import { keepWhatIsShown, storedFigure } from './numberFormats.js';

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const FILLED_CELL = /<(?:\w+:)?c [^>]*?\br="([A-Z]+)(\d+)"[^>]*(?<!\/)>/g;

function unpack(bytes) {
  let total = 0;
  // The library unpacks each part into exactly the room that it declares.
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += originalSize;
      if (total <= MAX_UNPACKED_BYTES) return true;
      throw tooLarge(`A workbook can unpack to ${inMegabytes(MAX_UNPACKED_BYTES)} at most`);
    },
  });
}

// The reader fills the whole rectangle, so one stray cell far away would cost gigabytes.
function checkExtent(xml) {
  let [width, height] = [0, 0];
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [width, height] = [Math.max(width, column), Math.max(height, Number(row))];
    if (width * height > MAX_CELLS) {
      const limit = MAX_CELLS.toLocaleString('en-US');
      throw tooLarge(`A sheet can span ${limit} cells, and this one reaches ${letters}${row}`);
    }
  }
}

function toCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return value?.figure ? value : String(value ?? '');
}

async function readSheets(bytes) {
  const parts = unpack(bytes);
  const styles = strFromU8(parts['xl/styles.xml'] ?? new Uint8Array());
  for (const name of Object.keys(parts).filter((part) => SHEET.test(part))) {
    const xml = strFromU8(parts[name]);
    checkExtent(xml);
    parts[name] = strToU8(keepWhatIsShown(xml, styles));
  }
  const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })), {
    parseNumber: (stored) => ({ figure: storedFigure(stored) }),
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(toCell)),
  }));
}

/** Every sheet. A cell is text, or `{ figure }` for a number, whose decimal mark is a point. */
export async function readWorkbook(bytes, headerIn) {
  const sheets = await readSheets(bytes).catch((error) => {
    if (error instanceof Refusal) throw error;
    throw unreadable('This file is damaged or is not an .xlsx workbook. Save it again as .xlsx.');
  });
  if (sheets.length === 0) throw unreadable('This workbook has no sheets.');
  return sheets.map((sheet) => ({ ...sheet, header: headerIn(sheet.rows) }));
}
