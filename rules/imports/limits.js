const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_ROWS = 100_000;
export const MAX_CELLS = 5_000_000;

export function inMegabytes(bytes) {
  return `${bytes / MEGABYTE} MB`;
}
