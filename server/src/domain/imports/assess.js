import { isDeepStrictEqual } from 'node:util';
import { quoted } from '../../infra/tables/faults.js';
import { digest } from '../../infra/ids.js';

function findRepeats(rows, columns) {
  const problems = [];
  for (const { name } of columns.filter((column) => column.unique)) {
    const firstRows = new Map();
    for (const { row, [name]: value } of rows) {
      if (firstRows.has(value)) {
        const message = `${quoted(value)} is also in row ${firstRows.get(value)}`;
        problems.push({ row, column: name, message });
      } else if (value) firstRows.set(value, row);
    }
  }
  return problems;
}

function toChange(entry) {
  const { before, after } = entry;
  if (!before) return { ...entry, action: 'added', changed: Object.keys(after) };
  const changed = Object.keys(after).filter(
    (name) => !isDeepStrictEqual(before[name], after[name]),
  );
  const action = before.active && after.active === false ? 'deactivated' : 'updated';
  return { ...entry, action, changed };
}

/** What a table would change, and everything that stands in its way. Writes nothing. */
export async function assess(context, definition, table, options) {
  const { rows, problems: cellProblems = [], questions = [], ignoredColumns = [] } = table;
  const repeats = findRepeats(rows, definition.columns);
  const repeated = new Set(repeats.map(({ row }) => row));
  const isWhole = cellProblems.length + questions.length + repeats.length === 0;

  // A row that could not be read is not a missing one.
  const plan = await definition.plan(
    context,
    rows.filter(({ row }) => !repeated.has(row)),
    { deactivateMissing: isWhole && Boolean(options.deactivateMissing) },
  );
  const problems = [...cellProblems, ...repeats, ...plan.problems];
  const isSound = isWhole && problems.length === 0;
  const entries = isSound ? plan.entries.map(toChange) : [];
  const changes = entries.filter(({ changed }) => changed.length > 0);
  const count = (action) => changes.filter((change) => change.action === action).length;

  return {
    isSound,
    problems: problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
    questions,
    ignoredColumns,
    changes,
    counts: {
      added: count('added'),
      updated: count('updated'),
      deactivated: count('deactivated'),
      unchanged: entries.length - changes.length,
    },
  };
}

/** Ties a confirmation to the preview that was read. */
export function fingerprintOf({ changes }) {
  return digest(
    JSON.stringify(
      changes.map(({ label, changed, after }) => [
        label,
        changed,
        changed.map((name) => after[name]),
      ]),
    ),
  );
}
