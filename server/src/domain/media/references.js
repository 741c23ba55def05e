import { KIND_NOUNS, MEDIA_KINDS } from '@companion/rules/media/limits';
import { createContext } from '../../infra/context.js';
import { insertAll } from '../../infra/db/bulk.js';
import { invalid } from '../../infra/refusal.js';
import { eraseFiles } from './erase.js';
import { isAvailable, toMedia } from './files.js';

export { describeMedia } from './files.js';

// In this file a record is `{ holder, id }`, where `holder` names one of the `mediaReaders` hooks.

function isOn({ holder, id }) {
  return (eb) => eb.and({ holder, recordId: id });
}

async function keysOn({ db }, record) {
  const rows = await db
    .selectFrom('mediaReferences')
    .select('mediaKey')
    .where(isOn(record))
    .execute();
  return rows.map(({ mediaKey }) => mediaKey);
}

async function refer(tx, record, keys, { uploaderId, kinds = MEDIA_KINDS, field }) {
  if (keys.length === 0) return [];
  // The update also locks each row against whoever is dropping its last reference.
  const rows = await tx.db
    .updateTable('mediaFiles')
    .set({ status: 'attached' })
    .where('id', 'in', keys)
    .where((eb) => isAvailable(eb, tx.now))
    .$if(Boolean(uploaderId), (query) => query.where('uploaderId', '=', uploaderId))
    .returningAll()
    .execute();

  const files = keys.map((key) => rows.find(({ id }) => id === key));
  if (!files.every(Boolean)) {
    throw invalid('unknown_media', 'That file is no longer available. Add it again.', { field });
  }
  if (!files.every(({ kind }) => kinds.includes(kind))) {
    const allowed = kinds.map((kind) => KIND_NOUNS[kind]).join(' or ');
    throw invalid('wrong_media_kind', `That file is not a ${allowed}`, { field });
  }

  await insertAll(
    tx.db,
    'mediaReferences',
    rows.map(({ id }) => ({ holder: record.holder, recordId: record.id, mediaKey: id })),
    (query) => query.onConflict((clash) => clash.doNothing()),
  );
  return files.map(toMedia);
}

async function release(tx, record, keys) {
  if (keys.length === 0) return;
  const { db, services } = tx;
  await db.selectFrom('mediaFiles').select('id').where('id', 'in', keys).forUpdate().execute();
  await db
    .deleteFrom('mediaReferences')
    .where(isOn(record))
    .where('mediaKey', 'in', keys)
    .execute();

  const stillUsed = db
    .selectFrom('mediaReferences')
    .select('mediaKey')
    .where('mediaKey', 'in', keys);
  const released = await db
    .updateTable('mediaFiles')
    .set({ status: 'released' })
    .where('id', 'in', keys)
    .where('id', 'not in', stillUsed)
    .returning('id')
    .execute();
  const unused = released.map(({ id }) => id);
  if (unused.length > 0) tx.afterCommit(() => eraseFiles(createContext(services), unused));
}

/** Attaches the caller's own uploads, which must be of `kinds`, and describes them in order. */
export function attachMedia(tx, record, keys, { kinds, field } = {}) {
  return refer(tx, record, keys, { uploaderId: tx.actor.id, kinds, field });
}

/** Gives a copy its own reference. The caller has checked that the original may be read. */
export async function shareMedia(tx, record, key) {
  const [media] = await refer(tx, record, [key], {});
  return media;
}

/** Makes a record's files exactly `keys`. Those it has already stay, whoever uploaded them. */
export async function replaceMedia(tx, record, keys, options) {
  const held = await keysOn(tx, record);
  const added = keys.filter((key) => key && !held.includes(key));
  const dropped = held.filter((key) => !keys.includes(key));
  await attachMedia(tx, record, added, options);
  await release(tx, record, dropped);
}

export async function detachMedia(tx, record) {
  await release(tx, record, await keysOn(tx, record));
}
