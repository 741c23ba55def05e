import { forAll } from '../../infra/db/bulk.js';
import { BACKUP_LOCK } from '../../infra/db/processLocks.js';
import { createMediaStore } from '../../infra/media/store.js';
import { isAbandoned, storedNames } from './files.js';

export function removeBytes(store, key) {
  return Promise.all(storedNames(key).map(store.remove));
}

/** The bytes go before the rows, so that after a crash the job still knows what to erase. */
export async function eraseFiles(context, keys) {
  // A backup under way may still need them. They stay released, and the job comes back for them.
  if (await context.services.database.processLock(BACKUP_LOCK).isTaken()) return;
  const store = context.services.part(createMediaStore);
  for (const key of keys) await removeBytes(store, key);
  await context.transact(({ db }) =>
    forAll(keys, (chunk) => db.deleteFrom('mediaFiles').where('id', 'in', chunk)),
  );
}

export async function eraseUnusedFiles(context) {
  const released = await context.transact(async ({ db, now }) => {
    await db
      .updateTable('mediaFiles')
      .set({ status: 'released' })
      .where((eb) => isAbandoned(eb, now))
      .execute();
    return db.selectFrom('mediaFiles').select('id').where('status', '=', 'released').execute();
  });
  await eraseFiles(
    context,
    released.map(({ id }) => id),
  );
  await context.services.part(createMediaStore).dropAbandoned();
}
