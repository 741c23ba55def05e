import { DAY, after } from '@companion/rules/common/durations';
import { forAll } from '../../infra/db/bulk.js';

export const SIZES = ['full', 'thumbnail', 'icon'];

export function storedName(key, size) {
  return size === 'full' ? key : `${key}.${size}`;
}

export function storedNames(key) {
  return SIZES.map((size) => storedName(key, size));
}

export function toMedia({ id, uploaderId, status, createdAt, ...description }) {
  return { mediaKey: id, ...description };
}

export function isAbandoned(eb, now) {
  return eb.and([eb('status', '=', 'uploaded'), eb('createdAt', '<=', after(now, -DAY))]);
}

/** Holds whether or not the clean-up job has run. */
export function isAvailable(eb, now) {
  return eb.and([eb('status', '!=', 'released'), eb.not(isAbandoned(eb, now))]);
}

/** Descriptions by key, for the keys of records that the caller has already been allowed to read. */
export async function describeMedia({ db }, keys) {
  const rows = await forAll([...new Set(keys.filter(Boolean))], (chunk) =>
    db.selectFrom('mediaFiles').selectAll().where('id', 'in', chunk),
  );
  return new Map(rows.map((row) => [row.id, toMedia(row)]));
}
