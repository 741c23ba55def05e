import { forAll } from '../../infra/db/bulk.js';
import { createMediaStore } from '../../infra/media/store.js';
import { SIZES, isAbandoned, storedName } from './files.js';

export function removeBytes(store, key) {
  return Promise.all(SIZES.map((size) => store.remove(storedName(key, size))));
}

/** The bytes go before the rows, so that after a crash the job still knows what to erase. */
export async function eraseFiles(context, keys) {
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
