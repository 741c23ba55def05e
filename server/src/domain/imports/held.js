import { DAY, after } from '@companion/rules/common/durations';
import { newId } from '../../infra/ids.js';
import { toRoles } from '../../infra/live/audience.js';
import { conflict, forbidden, notFound } from '../../infra/refusal.js';
import { notify, withdrawNotifications } from '../notifications/notify.js';
import { lockCurrency } from '../office/office.js';
import { holdersOf } from '../people/accounts.js';
import { assess } from './assess.js';
import { applyChanges, assessForGood, auditImport, auditPreview } from './commit.js';
import { moneyFor, requireImport } from './definitions.js';
import { reportOf } from './report.js';

const KEPT_FOR = 7 * DAY;

export function needsColleague({ actor }, definition, { changes }) {
  if (!actor || !definition.colleagueAlerts) return false;
  return changes.some(({ employeeId }) => employeeId === actor.id);
}

function waiting({ db, now }, kind) {
  return db
    .selectFrom('heldImports')
    .where('kind', '=', kind)
    .where('createdAt', '>', after(now, -KEPT_FOR));
}

async function requireHeld(context, kind, id) {
  const held = await waiting(context, kind).selectAll().where('id', '=', id).executeTakeFirst();
  if (!held) throw notFound('Waiting import');
  return held;
}

async function drop(tx, matches) {
  const dropped = await tx.db
    .deleteFrom('heldImports')
    .where(matches)
    .returning(['id', 'kind'])
    .execute();
  for (const { id, kind } of dropped) {
    await withdrawNotifications(tx, id);
    const { role } = requireImport({ services: tx.services }, kind);
    tx.publish(toRoles(role), 'import.changed', { kind });
  }
}

/** Keeps an import that changes its sender's own row, whole, until a colleague confirms it. */
export async function holdImport(tx, definition, fileName, rows) {
  const { kind, role, colleagueAlerts } = definition;
  const colleagues = (await holdersOf(tx, role)).filter((id) => id !== tx.actor.id);
  if (colleagues.length === 0) {
    const message = `This file changes your own row, and nobody else has the ${role} role to confirm it. Leave your row out.`;
    throw conflict('no_colleague', message);
  }

  await lockCurrency(tx);
  await drop(tx, (eb) => eb.and({ kind, fileName, requestedById: tx.actor.id }));
  const id = newId();
  await tx.db
    .insertInto('heldImports')
    .values({
      id,
      kind,
      fileName,
      rows: JSON.stringify(rows),
      requestedById: tx.actor.id,
      createdAt: tx.now,
    })
    .execute();
  await auditImport(tx, definition, 'import.held', id);
  await notify(tx, colleagues, {
    ...colleagueAlerts,
    title: `${tx.actor.name} asks you to confirm an import`,
    subjectId: id,
  });
  tx.publish(toRoles(role), 'import.changed', { kind });
}

/** An import's columns, and the files that wait for a colleague. */
export async function describeImport(context, kind) {
  const { columns, canDeactivateMissing = false } = requireImport(context, kind);
  const held = await waiting(context, kind)
    .innerJoin('employees', 'employees.id', 'requestedById')
    .select(['heldImports.id', 'fileName', 'requestedById', 'name as requestedBy', 'createdAt'])
    .orderBy('heldImports.id')
    .execute();
  return { columns: columns.filter((column) => !column.byCommand), canDeactivateMissing, held };
}

export async function previewHeld(context, kind, id) {
  const definition = requireImport(context, kind);
  const { rows, requestedById } = await requireHeld(context, kind, id);
  const assessment = await assess(context, definition, { rows }, {});
  await auditPreview(context, definition);
  const money = await moneyFor(context, definition);
  return {
    ...reportOf(assessment, definition, money, { firstFor: requestedById }),
    needsColleague: requestedById === context.actor.id,
  };
}

/** Takes a waiting import off the list, for the first of any who decide at once. */
async function take(tx, kind, id) {
  await tx.lock(`import:${kind}`);
  const held = await requireHeld(tx, kind, id);
  await drop(tx, (eb) => eb('id', '=', id));
  return held;
}

/** The confirmer's own row may be in it too: the sender has then stood as their colleague. */
export function confirmHeld(context, kind, id, options) {
  const definition = requireImport(context, kind);
  return context.transact(async (tx) => {
    const { rows, requestedById } = await take(tx, kind, id);
    if (requestedById === tx.actor.id) {
      throw forbidden('own_import', 'A colleague must confirm an import that changes your own row');
    }
    const assessment = await assessForGood(tx, definition, { rows }, options);
    const money = await moneyFor(tx, definition);
    return applyChanges(tx, definition, assessment, money, { requestedById });
  });
}

export function discardHeld(context, kind, id) {
  const definition = requireImport(context, kind);
  return context.transact(async (tx) => {
    await take(tx, kind, id);
    await auditImport(tx, definition, 'import.discarded', id);
  });
}

export function dropHeldBy(tx, employeeId) {
  return drop(tx, (eb) => eb('requestedById', '=', employeeId));
}

export function dropExpired(tx) {
  return drop(tx, (eb) => eb('createdAt', '<=', after(tx.now, -KEPT_FOR)));
}
