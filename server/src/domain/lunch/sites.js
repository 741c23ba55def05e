import { newId } from '../../infra/ids.js';
import { toRoles } from '../../infra/live/audience.js';
import { conflict, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { requireCalendar } from '../office/office.js';

/** Every site with its check-ins on one day, today unless given. `total` includes removed sites. */
export async function listLunchSites(context, chosenDate) {
  const { db, now } = context;
  const date = chosenDate ?? (await requireCalendar(context)).dateOf(now);
  const [sites, counts] = await Promise.all([
    db.selectFrom('lunchSites').selectAll().orderBy('id').execute(),
    db
      .selectFrom('lunchCheckIns')
      .select((eb) => ['siteCode', eb.fn.countAll().as('count')])
      .where('date', '=', date)
      .groupBy('siteCode')
      .execute(),
  ]);
  const bySite = new Map(counts.map(({ siteCode, count }) => [siteCode, count]));
  return {
    date,
    total: counts.reduce((sum, { count }) => sum + count, 0),
    items: sites.map((site) => ({ ...site, checkIns: bySite.get(site.siteCode) ?? 0 })),
  };
}

function changeSite(context, action, write, refusal = notFound('Site')) {
  return context.transact(async (tx) => {
    const site = await write(tx.db).returningAll().executeTakeFirst();
    if (!site) throw refusal;
    await audit(tx, `lunchSite.${action}`, site.id, { name: site.name });
    tx.publish(toRoles('admin'), 'catalog.changed', { catalog: 'lunchSites' });
    return site;
  });
}

export function addLunchSite(context, input) {
  const insert = (db) =>
    db
      .insertInto('lunchSites')
      .values({ ...input, id: newId() })
      .onConflict((clash) => clash.doNothing());
  const taken = conflict('site_code_taken', 'Another site has this code', { field: 'siteCode' });
  return changeSite(context, 'added', insert, taken);
}

/** The code never changes, since it is on paper and on past check-ins. */
export function renameLunchSite(context, id, name) {
  return changeSite(context, 'renamed', (db) =>
    db.updateTable('lunchSites').set({ name }).where('id', '=', id),
  );
}

export function removeLunchSite(context, id) {
  return changeSite(context, 'removed', (db) => db.deleteFrom('lunchSites').where('id', '=', id));
}
