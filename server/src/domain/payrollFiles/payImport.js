import { payProfileInput } from '@companion/rules/loans/schemas';
import { CONFIRMING_EMAIL, EMPLOYEE_NO, labelOf, matchEmployees } from '../imports/employees.js';
import { lockLoans } from '../loans/changes.js';
import { findPayProfiles, savePayProfiles } from '../loans/payProfiles.js';

function toEntry({ row, employee, netPay, hireDate, contractEnd, onHold }, before) {
  return {
    row,
    employeeId: employee.id,
    label: labelOf(employee),
    before,
    after: {
      netPay,
      hireDate,
      contractEnd: contractEnd === undefined ? (before?.contractEnd ?? null) : contractEnd,
      // Finance also sets holds by hand, so a blank lifts none.
      onHold: onHold ?? before?.onHold ?? false,
    },
  };
}

function check({ row, after }) {
  const issues = payProfileInput.safeParse(after).error?.issues ?? [];
  return issues.map(({ path: [column], message }) => ({ row, column, message }));
}

async function plan(context, rows) {
  const { matched, problems } = await matchEmployees(context, rows);
  const profiles = await findPayProfiles(
    context,
    matched.map(({ employee }) => employee.id),
  );
  const entries = matched.map((row) => toEntry(row, profiles.get(row.employee.id)));
  return { entries, problems: [...problems, ...entries.flatMap(check)] };
}

export const payImport = {
  kind: 'pay',
  role: 'finance',
  auditReader: 'finance',
  colleagueAlerts: { module: 'loans', link: '/finance/imports/pay' },
  columns: [
    { ...EMPLOYEE_NO, unique: true },
    {
      name: 'netPay',
      type: 'amount',
      required: true,
      aliases: ['net monthly pay', 'monthly net pay', 'net salary'],
    },
    {
      name: 'hireDate',
      type: 'date',
      required: true,
      aliases: ['date of hire', 'hired', 'date of joining', 'joining date', 'start date'],
    },
    { name: 'contractEnd', type: 'date', aliases: ['contract end date', 'contract ends'] },
    { name: 'onHold', type: 'flag', aliases: ['hold'] },
    CONFIRMING_EMAIL,
  ],
  lock: lockLoans,
  plan,
  apply: (tx, changes) =>
    savePayProfiles(
      tx,
      changes.map(({ employeeId, after }) => ({ employeeId, ...after })),
    ),
};
