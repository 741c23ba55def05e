import { fold } from '@companion/rules/common/fold';
import { upsertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { conflict, notFound } from '../../infra/refusal.js';
import { lockCurrency } from '../office/office.js';
import { changeLoans } from './changes.js';
import { announceOffers } from './settings.js';
import { auditFinance } from './trail.js';

export async function listProducts({ db }) {
  const rows = await db.selectFrom('loanProducts').selectAll().orderBy('id').execute();
  return rows.map(({ rules, ...product }) => ({ ...rules, ...product }));
}

/** Adds a product, or changes the one with `id`. Requests and loans keep their own copy. */
export function saveProduct(context, rules, id) {
  return changeLoans(context, async (tx) => {
    await lockCurrency(tx);
    const products = await listProducts(tx);
    const current = products.find((product) => product.id === id);
    if (id && !current) throw notFound('Product');
    if (products.some((other) => other !== current && fold(other.name) === fold(rules.name))) {
      throw conflict('name_taken', 'Another product has this name', { field: 'name' });
    }

    const saved = { id: id ?? newId(), version: (current?.version ?? 0) + 1 };
    await upsertAll(tx.db, 'loanProducts', [{ ...saved, rules: JSON.stringify(rules) }], 'id');
    const action = current ? 'loanProduct.changed' : 'loanProduct.added';
    await auditFinance(tx, action, null, { productId: saved.id, name: rules.name });
    announceOffers(tx);
    return { ...rules, ...saved };
  });
}
