import { chunksOf } from '../../infra/db/bulk.js';
import { createMediaStore } from '../../infra/media/store.js';
import { notFound } from '../../infra/refusal.js';
import { isAvailable, storedName } from './files.js';

/** A `canRead` for records that all staff may see. */
export function isEmployee({ actor }) {
  return actor.roles.includes('employee');
}

async function mayRead(context, file) {
  if (file.uploaderId === context.actor.id) return true;
  const references = await context.db
    .selectFrom('mediaReferences')
    .select(['holder', 'recordId'])
    .where('mediaKey', '=', file.id)
    .execute();

  for (const { holder, canRead } of context.services.hooks('mediaReaders')) {
    const recordIds = references
      .filter((each) => each.holder === holder)
      .map((each) => each.recordId);
    for (const chunk of chunksOf(recordIds)) if (await canRead(context, chunk)) return true;
  }
  return false;
}

/** A file in one of its sizes, for its uploader or a reader of a record that refers to it. */
export async function openMedia(context, key, size) {
  const file = await context.db
    .selectFrom('mediaFiles')
    .select(['id', 'uploaderId', 'kind', 'type', 'name'])
    .where('id', '=', key)
    .where((eb) => isAvailable(eb, context.now))
    .executeTakeFirst();
  const stored =
    file &&
    (await mayRead(context, file)) &&
    (await context.services.part(createMediaStore).open(storedName(file.id, size)));
  if (!stored) throw notFound('File');
  return size === 'full' ? { ...file, ...stored } : { type: 'image/jpeg', ...stored };
}
