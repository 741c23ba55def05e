/** What a canteen's QR code holds. */
export function lunchCodeFor(siteCode, date) {
  return `LUNCH:${siteCode}:${date}`;
}

/** The `{ siteCode, date }` in a scanned text, or null for any other code. */
export function readLunchCode(text) {
  const match = /^LUNCH:([A-Z\d-]+):(\d{4}-\d\d-\d\d)$/.exec(text.trim());
  return match && { siteCode: match[1], date: match[2] };
}
