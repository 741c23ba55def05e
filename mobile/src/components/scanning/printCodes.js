import { printPage } from '../../device/printPage';
import { t } from '../../i18n/translate';
import { showToast } from '../../stores/overlays';

const STYLE = `
  body { margin: 0; font-family: sans-serif; text-align: center; overflow-wrap: anywhere; }
  section { padding: 15mm; break-inside: avoid; }
  section + section { break-before: page; }
  h1 { margin: 0; font-size: 36pt; }
  p { margin: 4mm 0; font-size: 18pt; }
  svg { width: 120mm; max-width: 100%; }`;

function asText(text = '') {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

async function sheetOf({ title, subtitle, value, note }) {
  const { toString: draw } = await import('qrcode');
  const picture = await draw(value, { type: 'svg' });
  return `<section><h1>${asText(title)}</h1><p>${asText(subtitle)}</p>${picture}<p>${asText(note)}</p></section>`;
}

/** Prints a page for each `{ title, subtitle?, value, note? }`, with `value` as its QR code. */
export async function printCodes(codes) {
  try {
    const sheets = await Promise.all(codes.map(sheetOf));
    const head = `<meta charset="utf-8"><title>${asText(codes[0].title)}</title><style>${STYLE}</style>`;
    await printPage(`<!doctype html>${head}${sheets.join('')}`);
  } catch {
    showToast(t('scanning.cannotPrint'));
  }
}
