import { create } from 'zustand';
import {
  fetchAllowance,
  fetchMenu,
  fetchOrders,
  fetchPantrySettings,
  fetchQueue,
} from '../api/pantry';
import { useAccount, whileSignedIn } from './account';
import { createQuery, isCatalog } from './createQuery';

const onCatalog = { 'catalog.changed': isCatalog('pantry') };
const onOwnOrder = {
  'order.status': ({ employeeId }) => employeeId === useAccount.getState().me.id,
};

export const menuQuery = createQuery({ name: 'menu', fetch: fetchMenu, refetchOn: onCatalog });

/** Watch it with `{ weekStart }`, so that Monday brings a new entry. */
export const allowanceQuery = createQuery({
  name: 'allowance',
  fetch: fetchAllowance,
  refetchOn: { ...onCatalog, ...onOwnOrder },
});

export const ordersQuery = createQuery({
  name: 'pantryOrders',
  fetch: fetchOrders,
  refetchOn: onOwnOrder,
});

export const queueQuery = createQuery({
  name: 'pantryQueue',
  fetch: fetchQueue,
  refetchOn: { 'order.status': true },
  keep: 'memory',
});

export const pantrySettingsQuery = createQuery({
  name: 'pantrySettings',
  fetch: fetchPantrySettings,
  refetchOn: onCatalog,
});

/** Quantities by menu item id. It outlives the screen, so that a chat in between loses nothing. */
export const useCart = create(() => ({}));

export function emptyCart() {
  useCart.setState({}, true);
}

whileSignedIn(() => emptyCart);
