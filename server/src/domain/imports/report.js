import { formatMoney } from '@companion/rules/money/format';
import { fingerprintOf } from './assess.js';

const SHOWN = 100;
const MOST_TELLING_FIRST = ['deactivated', 'updated', 'added'];

function inWords(value, type, money) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (type === 'amount') return formatMoney(value, money);
  return type === 'percent' ? `${value}%` : [value].flat().join(', ');
}

function describeChange({ row, action, label, before, after, changed }, columns, money) {
  const fields = changed.map((column) => {
    const type = columns.find(({ name }) => name === column)?.type;
    const [from, to] = [before, after].map((side) => inWords(side?.[column], type, money));
    return { column, from, to };
  });
  return { row, action, label, fields: fields.filter(({ from, to }) => from || to) };
}

export function problemsOf({ problems, questions }) {
  return { problems: problems.slice(0, SHOWN), problemCount: problems.length, questions };
}

/** An assessment for people to read. The rows of `firstFor`, an employee's id, lead the list. */
export function reportOf(assessment, { columns }, money, { firstFor, shown = SHOWN } = {}) {
  const rank = ({ employeeId, action }) =>
    firstFor && employeeId === firstFor ? -1 : MOST_TELLING_FIRST.indexOf(action);
  const sample = assessment.changes.toSorted((a, b) => rank(a) - rank(b)).slice(0, shown);
  return {
    ...problemsOf(assessment),
    counts: assessment.counts,
    changes: sample.map((change) => describeChange(change, columns, money)),
    ignoredColumns: assessment.ignoredColumns,
    fingerprint: assessment.isSound ? fingerprintOf(assessment) : null,
  };
}
