import { serverUrl } from '../device/platform';
import { storage } from '../device/storage';
import { vault } from '../device/vault';

const ROOT = 'cache/';
const SEALED = 'sealed:';
const WRITE_DELAY_MS = 250;
// In characters, which take up to three bytes: even then the outbox has room in Android's 6 MB.
const TOTAL_LIMIT = 1_500_000;
export const ENTRY_LIMIT = 250_000;
// Still under Android's 2 MB for one key.
export const LARGE_ENTRY_LIMIT = 650_000;

let prefix = null;
// By name, least recently written first.
const texts = new Map();
const pending = new Map();
let timer;
let writing = Promise.resolve();

async function loadEntry([key, stored]) {
  const text = stored.startsWith(SEALED) ? await vault.open(stored.slice(SEALED.length)) : stored;
  texts.set(key.slice(prefix.length), text);
}

/** Loads an account's cache into memory, so that screens can read it without waiting. */
export async function openCache(accountId) {
  prefix = `${ROOT}${serverUrl}/${accountId}/`;
  // A damaged cache is only a slower start.
  const entries = await storage.entriesUnder(prefix).catch(() => []);
  await Promise.allSettled(entries.map(loadEntry));
}

export function readCache(name) {
  if (pending.has(name)) return pending.get(name).value;
  try {
    return JSON.parse(texts.get(name));
  } catch {
    return undefined;
  }
}

/** The entries whose names start with `folder`, as `[rest of the name, value]`. */
export function readCacheUnder(folder) {
  return [...new Set([...texts.keys(), ...pending.keys()])]
    .filter((name) => name.startsWith(folder))
    .map((name) => [name.slice(folder.length), readCache(name)])
    .filter(([, value]) => value !== undefined);
}

/** Keeps a value for offline reading, or with `undefined` drops it. The write follows shortly. */
export function writeCache(name, value, { encrypted = false, limit = ENTRY_LIMIT } = {}) {
  if (!prefix || (encrypted && !vault)) return;
  pending.set(name, { value, encrypted, limit });
  timer ??= setTimeout(flushCache, WRITE_DELAY_MS);
}

function makeRoom() {
  let total = [...texts.values()].reduce((sum, text) => sum + text.length, 0);
  const dropped = [];
  for (const [name, text] of texts) {
    if (total <= TOTAL_LIMIT) break;
    total -= text.length;
    texts.delete(name);
    dropped.push(name);
  }
  return dropped;
}

function inTurn(write) {
  writing = writing.then(write).catch(() => {});
}

export function flushCache() {
  clearTimeout(timer);
  timer = undefined;
  const folder = prefix;

  for (const [name, { value, encrypted, limit }] of pending) {
    const text = JSON.stringify(value);
    const fits = text !== undefined && text.length <= limit;
    texts.delete(name);
    if (fits) texts.set(name, text);
    for (const dropped of fits ? makeRoom() : [name])
      inTurn(() => storage.remove(folder + dropped));
    if (!fits) continue;
    inTurn(async () => {
      const stored = encrypted ? SEALED + (await vault.seal(text)) : text;
      // On a full disk the old copy must go: it may hold something since deleted.
      await storage.set(folder + name, stored).catch(() => storage.remove(folder + name));
    });
  }
  pending.clear();
  return writing;
}

export function wipeCache() {
  prefix = null;
  texts.clear();
  pending.clear();
  inTurn(() => storage.removeUnder(ROOT));
  inTurn(() => vault?.discardKey());
  return writing;
}
