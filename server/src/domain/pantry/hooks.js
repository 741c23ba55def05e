import { hasRows } from '../../infra/db/hasRows.js';
import { cancelPlacedOrders, countPlacedOrders } from './orders.js';

export const releaseLeaver = cancelPlacedOrders;

export async function homeCounts(context) {
  return context.actor.roles.includes('pantry') ? { pantry: await countPlacedOrders(context) } : {};
}

export async function setUpSteps({ db }) {
  return { menu: await hasRows(db.selectFrom('menuItems')) };
}
