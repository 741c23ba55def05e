export const MAX_RECEIPTS = 6;

export function remainingOf({ limit, used }) {
  return limit - used;
}
