import { holdsAny } from '@companion/rules/people/roles';
import { csvFile } from '../../infra/exports/csvFile.js';
import { forbidden, notFound } from '../../infra/refusal.js';
import { requireCurrency } from '../office/office.js';

/**
 * An area lists its imports in its `hooks.js` as `imports`, each with:
 * - `kind`, the `role` that may run it, and `columns` for the table reader. No two rows may
 *   share a value of a column that is `unique`.
 * - `plan(context, rows, options)`: reads only, and returns `{ entries, problems }`. An entry is
 *   `{ row, employeeId, label, before, after }`, the last two by column; what is new has no `before`.
 * - `apply(tx, changes)`: writes the entries that differ. Each has gained `action` and `changed`.
 * - Optionally `lock(tx)`, to hold still what `plan` reads; `canDeactivateMissing`;
 *   `auditReader`, the role that reads its audit entries in place of admin; and
 *   `colleagueAlerts`, a notification’s `{ module, link }`, if one’s own row needs a colleague.
 */
export function requireImport({ services, actor }, kind) {
  const definition = services.hooks('imports').find((candidate) => candidate.kind === kind);
  if (!definition) throw notFound('Import');
  if (actor && !holdsAny(actor, [definition.role])) {
    throw forbidden('missing_role', 'Your role does not allow this');
  }
  return definition;
}

export function hasAmounts({ columns }) {
  return columns.some(({ type }) => type === 'amount');
}

/** The office's currency, which only an import with amounts needs to have been chosen. */
export async function moneyFor(context, definition) {
  return hasAmounts(definition) ? requireCurrency(context) : {};
}

export function templateFor(context, kind) {
  const columns = requireImport(context, kind).columns.filter((column) => !column.byCommand);
  return csvFile(
    kind,
    columns.map(({ name }) => name),
    [],
  );
}
