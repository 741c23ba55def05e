import { ENTRY_LIMIT, writeCache } from '../cache';

/** As many of the first items as one cache entry holds. */
export function thatFit(items) {
  let room = ENTRY_LIMIT - 1000;
  return items.filter((item) => room > 0 && (room -= JSON.stringify(item).length + 1) > 0);
}

/** Works the value out when the cache is next written, and not for each message until then. */
export function cacheLazily(name, valueOf) {
  writeCache(name, { toJSON: valueOf });
}
