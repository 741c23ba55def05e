import { fold } from '@companion/rules/common/fold';
import { DOCUMENT_TYPES } from '@companion/rules/media/limits';
import { newId } from '../../infra/ids.js';
import { toStaff } from '../../infra/live/audience.js';
import { invalid, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { describeMedia, detachMedia, replaceMedia } from '../media/references.js';
import { notify, withdrawNotifications } from '../notifications/notify.js';
import { holdersOf } from '../people/accounts.js';

function recordOf(id) {
  return { holder: 'policy', id };
}

async function withFiles(context, rows) {
  const files = await describeMedia(
    context,
    rows.map(({ fileKey }) => fileKey),
  );
  return rows.map((row) => ({ ...row, file: files.get(row.fileKey) }));
}

export async function listPolicies(context) {
  const rows = await context.db.selectFrom('policies').selectAll().execute();
  rows.sort((a, b) => a.category.localeCompare(b.category) || a.title.localeCompare(b.title));
  // A policy replaced between the two reads has lost its old file; its event brings a new list.
  return { items: (await withFiles(context, rows)).filter(({ file }) => file) };
}

/** Keeps "travel" from starting a second category beside "Travel". */
async function usualSpelling({ db }, category, policyId) {
  const others = await db
    .selectFrom('policies')
    .select('category')
    .where('id', '!=', policyId)
    .execute();
  return others.find((other) => fold(other.category) === fold(category))?.category ?? category;
}

async function announce(tx, action, { id, title }) {
  await audit(tx, action, id, { title });
  tx.publish(toStaff, 'catalog.changed', { catalog: 'policies' });
}

async function alertStaff(tx, title, policy) {
  const staff = (await holdersOf(tx, 'employee')).filter((id) => id !== tx.actor.id);
  await withdrawNotifications(tx, policy.id);
  await notify(tx, staff, {
    module: 'policies',
    title,
    body: policy.title,
    link: `/policies/${policy.id}`,
    subjectId: policy.id,
  });
}

async function finishSaving(tx, action, row) {
  await replaceMedia(tx, recordOf(row.id), [row.fileKey], { field: 'fileKey' });
  const [policy] = await withFiles(tx, [row]);
  if (policy.file.type !== DOCUMENT_TYPES.pdf) {
    throw invalid('wrong_media_kind', 'A policy must be a PDF', { field: 'fileKey' });
  }
  await announce(tx, action, row);
  return policy;
}

export function addPolicy(context, input) {
  return context.transact(async (tx) => {
    const id = newId();
    const category = await usualSpelling(tx, input.category, id);
    const row = { ...input, id, category, updatedAt: tx.now.toISOString() };
    await tx.db.insertInto('policies').values(row).execute();
    await alertStaff(tx, 'New policy', row);
    return finishSaving(tx, 'policy.added', row);
  });
}

export function changePolicy(context, id, changes) {
  return context.transact(async (tx) => {
    const before = await tx.db
      .selectFrom('policies')
      .select('fileKey')
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (!before) throw notFound('Policy');
    const category = changes.category && (await usualSpelling(tx, changes.category, id));
    const row = await tx.db
      .updateTable('policies')
      .set({ ...changes, category, updatedAt: tx.now })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (row.fileKey !== before.fileKey) await alertStaff(tx, 'Policy updated', row);
    return finishSaving(tx, 'policy.changed', row);
  });
}

export function removePolicy(context, id) {
  return context.transact(async (tx) => {
    const row = await tx.db
      .deleteFrom('policies')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw notFound('Policy');
    await detachMedia(tx, recordOf(id));
    await withdrawNotifications(tx, id);
    await announce(tx, 'policy.removed', row);
  });
}
