import { MAX_FILE_BYTES, MAX_ROWS, inMegabytes } from '@companion/rules/imports/limits';
import { Refusal, invalid } from '../refusal.js';

export const SAVE_AS_UTF8 = 'Save the file as “CSV UTF-8” or .xlsx.';

/** Bytes that were not UTF-8 arrive as U+FFFD, and UTF-16 without its mark as NULs. */
export function isGarbled(text) {
  return /[\ufffd\0]/.test(text) || !text.isWellFormed();
}

export function quoted(text) {
  const shown = text.length > 60 ? `${text.slice(0, 60)}…` : text;
  return `“${shown.toWellFormed().replace(/\p{Cc}/gu, '')}”`;
}

export function unreadable(message) {
  return invalid('unreadable_file', message);
}

export function tooLarge(message) {
  return new Refusal(413, 'too_large', `${message}. Split it into smaller files.`);
}

export function tooManyBytes() {
  return tooLarge(`A file can be up to ${inMegabytes(MAX_FILE_BYTES)}`);
}

export function tooManyRows() {
  return tooLarge(`A file can have up to ${MAX_ROWS.toLocaleString('en-US')} rows`);
}
