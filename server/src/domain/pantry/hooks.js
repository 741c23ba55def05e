import { cancelPlacedOrders, countPlacedOrders } from './orders.js';

export const releaseLeaver = cancelPlacedOrders;

export async function homeCounts(context) {
  return context.actor.roles.includes('pantry') ? { pantry: await countPlacedOrders(context) } : {};
}
