/** A named group of settings, over its defaults. Any area may keep one. */
export async function readSettings({ db }, group, defaults) {
  const row = await db
    .selectFrom('settings')
    .select('value')
    .where('id', '=', group)
    .executeTakeFirst();
  return { ...defaults, ...row?.value };
}

export async function writeSettings(tx, group, changes) {
  await tx.lock(`settings:${group}`);
  const value = JSON.stringify({ ...(await readSettings(tx, group)), ...changes });
  await tx.db
    .insertInto('settings')
    .values({ id: group, value })
    .onConflict((clash) => clash.column('id').doUpdateSet({ value }))
    .execute();
}
