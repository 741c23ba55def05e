import { createHash } from 'node:crypto';
import { newId } from '../../infra/ids.js';
import { createMediaStore } from '../../infra/media/store.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { removeBytes } from './erase.js';
import { examineFile } from './examine.js';
import { describeMedia, storedName } from './files.js';

const MAX_NAME_LENGTH = 120;

/** The sender's name for a file, without what could disguise it, and with its true extension. */
function honestName(given, { kind, ext }) {
  const stem = given
    .toWellFormed()
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .replace(/[/\\]/g, '-')
    .replace(/\.[a-z][a-z\d]{1,4}$|\.3gp$/i, '');
  return `${[...stem].slice(0, MAX_NAME_LENGTH).join('').trim() || kind}.${ext}`;
}

async function stageFile(store, stagedName, { name, chunks }) {
  const hash = createHash('sha256');
  let size = 0;
  async function* measured() {
    for await (const chunk of chunks) {
      hash.update(chunk);
      size += chunk.length;
      yield chunk;
    }
  }
  const source = await store.stage(stagedName, measured());
  return { name, source, size, checksum: hash.digest('base64url') };
}

async function keepFiles(store, key, drawn) {
  for (const [size, bytes] of Object.entries(drawn))
    await store.stage(storedName(key, size), [bytes]);
  const sizes = new Set(['full', ...Object.keys(drawn)]);
  await Promise.all([...sizes].map((size) => store.keep(storedName(key, size))));
}

async function recordFile(context, key, file, { ext, drawn, waveform, ...found }) {
  const saved = await context.transact(async (tx) => {
    await tx.db
      .insertInto('mediaFiles')
      .values({
        ...found,
        id: key,
        uploaderId: tx.actor.id,
        status: 'uploaded',
        name: honestName(file.name, { kind: found.kind, ext }),
        waveform: waveform && JSON.stringify(waveform),
        hasThumbnail: Boolean(drawn),
        createdAt: tx.now,
      })
      .execute();
    return { key, checksum: file.checksum };
  });
  // A repeated request is answered with the first one's file.
  if (saved.checksum === file.checksum) return saved.key;
  throw conflict('idempotency_key_reused', 'This Idempotency-Key was used for another file');
}

/**
 * Stores one upload and describes it. `parts` yields `{ field: 'file', name, chunks }` and, if the
 * sender has them, `{ field: 'poster', chunks }` and `{ field: 'name' | 'waveform', value }`.
 */
export async function storeUpload(context, parts) {
  const store = context.services.part(createMediaStore);
  const key = newId();
  // The poster waits under the name of the thumbnail that will replace it.
  const stagedNames = { file: key, poster: storedName(key, 'thumbnail') };
  let savedKey;
  try {
    const received = {};
    for await (const { field, value, ...part } of parts) {
      received[field] = value ?? (await stageFile(store, stagedNames[field], part));
    }
    const { file, name, ...extras } = received;
    if (!file?.size) throw invalid('no_file', 'Choose a file that is not empty', { field: 'file' });
    file.name = name ?? file.name;

    const found = await examineFile(file, extras);
    await keepFiles(store, key, found.drawn ?? {});
    savedKey = await recordFile(context, key, file, found);
  } finally {
    await Promise.all(Object.values(stagedNames).map(store.unstage));
    if (savedKey !== key) await removeBytes(store, key);
  }

  const media = (await describeMedia(context, [savedKey])).get(savedKey);
  if (!media) throw notFound('File');
  return media;
}
