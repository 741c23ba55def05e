import { conflict, invalid } from '../../infra/refusal.js';
import { auditAll } from '../audit/entries.js';
import { lockCurrency } from '../office/office.js';
import { assess, fingerprintOf } from './assess.js';
import { hasAmounts } from './definitions.js';
import { problemsOf } from './report.js';

export function problemLine({ row, column, message }) {
  const place = [row && `Row ${row}`, column].filter(Boolean).join(', ');
  return place ? `${place}: ${message}` : message;
}

export function auditImport(tx, { kind, auditReader }, action, subjectId, details) {
  return auditAll(tx, [{ reader: auditReader, action, subjectId, details: { kind, ...details } }]);
}

/** Assesses again under the import's locks, and refuses unless all of it can go in as previewed. */
export async function assessForGood(tx, definition, table, options) {
  await tx.lock(`import:${definition.kind}`);
  await definition.lock?.(tx);
  const assessment = await assess(tx, definition, table, options);

  if (!assessment.isSound) {
    const first = problemLine(assessment.problems[0] ?? assessment.questions[0]);
    throw invalid('import_refused', `Nothing was imported. ${first}`, problemsOf(assessment));
  }
  if (options.fingerprint && options.fingerprint !== fingerprintOf(assessment)) {
    throw conflict('preview_outdated', 'Records have changed since this preview. Check it again.');
  }
  return assessment;
}

export async function applyChanges(tx, definition, { changes, counts }, money, details) {
  if (changes.length === 0) return { status: 'unchanged', counts };
  if (hasAmounts(definition) && (await lockCurrency(tx)).currency !== money.currency) {
    throw conflict('preview_outdated', 'The currency has just changed. Check the file again.');
  }
  await definition.apply(tx, changes);
  await auditImport(tx, definition, 'import.applied', null, { ...counts, ...details });
  return { status: 'applied', counts };
}

/** A preview sets the file's amounts beside the stored ones, so it is a look at them. */
export async function auditPreview(context, definition) {
  if (!context.actor || !hasAmounts(definition)) return;
  await context.transact((tx) => auditImport(tx, definition, 'import.previewed', null));
}
