import { toPeople } from '../../infra/live/audience.js';

export async function listMutedModules({ db, actor }) {
  const rows = await db
    .selectFrom('mutedModules')
    .select('module')
    .where('employeeId', '=', actor.id)
    .orderBy('module')
    .execute();
  return rows.map((row) => row.module);
}

export function setModuleNotifications(context, module, enabled) {
  return context.transact(async (tx) => {
    const row = { employeeId: tx.actor.id, module };
    const change = enabled
      ? tx.db.deleteFrom('mutedModules').where((eb) => eb.and(row))
      : tx.db
          .insertInto('mutedModules')
          .values(row)
          .onConflict((clash) => clash.doNothing());
    await change.execute();
    tx.publish(toPeople([tx.actor.id]), 'me.changed', {});
    return { mutedModules: await listMutedModules(tx) };
  });
}

/** A push token belongs to one session, so that it ends with it. */
export function registerPushToken(context, { token, platform }) {
  return context.transact(async (tx) => {
    const { id: employeeId, sessionId } = tx.actor;
    await tx.lock(`push:${token}`);
    await tx.db.deleteFrom('pushTokens').where('token', '=', token).execute();
    await tx.db
      .insertInto('pushTokens')
      .values({ token, platform, employeeId, sessionId })
      .onConflict((clash) => clash.column('sessionId').doUpdateSet({ token, platform }))
      .execute();
  });
}
