import { newId } from '../../infra/ids.js';
import { toStaff } from '../../infra/live/audience.js';
import { notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';

export async function listMenu({ db }) {
  return { items: await db.selectFrom('menuItems').selectAll().orderBy('name').execute() };
}

function changeMenu(context, action, change) {
  return context.transact(async (tx) => {
    const item = await change(tx.db).returningAll().executeTakeFirst();
    if (!item) throw notFound('Menu item');
    await audit(tx, action, item.id, item);
    tx.publish(toStaff, 'catalog.changed', { catalog: 'pantry' });
    return item;
  });
}

export function addMenuItem(context, input) {
  return changeMenu(context, 'menuItem.added', (db) =>
    db.insertInto('menuItems').values({ ...input, id: newId() }),
  );
}

export function editMenuItem(context, id, changes) {
  return changeMenu(context, 'menuItem.edited', (db) =>
    db.updateTable('menuItems').set(changes).where('id', '=', id),
  );
}

export function removeMenuItem(context, id) {
  return changeMenu(context, 'menuItem.removed', (db) =>
    db.deleteFrom('menuItems').where('id', '=', id),
  );
}
