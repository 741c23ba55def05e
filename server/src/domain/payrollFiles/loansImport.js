import { whyImpossible } from '@companion/rules/loans/existingLoan';
import { MAX_MONTHS, METHODS, RATE_DECIMALS } from '@companion/rules/loans/limits';
import { quoted } from '../../infra/tables/faults.js';
import { CONFIRMING_EMAIL, EMPLOYEE_NO, labelOf, matchEmployees } from '../imports/employees.js';
import { lockLoans } from '../loans/changes.js';
import { findExistingLoans, openExistingLoans } from '../loans/existingLoans.js';
import { earliestOpenMonth, firstMonthFor, officeToday } from '../loans/payrollCalendar.js';

// In a payroll file `name` is the employee's, and `months` could be the whole term.
const COLUMN_OF = { name: 'product', months: 'monthsLeft', employeeId: 'employeeNo' };

function toLoan(row) {
  return {
    employeeId: row.employee.id,
    reference: row.reference,
    name: row.product,
    amount: row.amount,
    balance: row.balance,
    months: row.monthsLeft,
    instalment: row.instalment ?? null,
    annualRatePercent: row.annualRatePercent ?? 0,
    method: row.method ?? 'reducing',
    nextMonth: row.nextMonth ?? null,
  };
}

function inColumns({ employeeId: _borrower, ...figures }) {
  return Object.fromEntries(
    Object.entries(figures).map(([field, value]) => [COLUMN_OF[field] ?? field, value]),
  );
}

// The ledger is append-only, so a second file cannot rewrite a loan.
function whyNotARepeat(loan, known) {
  const field = Object.keys(loan).find((name) => loan[name] !== known[name]);
  const message = `Loan ${quoted(loan.reference)} was imported with another value here, and an import never changes a loan`;
  return field && { field, message };
}

async function plan(context, rows) {
  const { matched, problems } = await matchEmployees(context, rows);
  const knownLoans = await findExistingLoans(
    context,
    matched.map(({ reference }) => reference),
  );
  const earliestMonth = await earliestOpenMonth(context);
  // After the cut-off, the old system may already have sent this month's deduction to payroll.
  const firstMonth = await firstMonthFor(context, await officeToday(context));

  const entries = matched.map((cells) => {
    const { row, employee } = cells;
    const loan = toLoan(cells);
    const known = knownLoans.get(loan.reference);
    const { field, message } =
      (known ? whyNotARepeat(loan, known) : whyImpossible(loan, earliestMonth)) ?? {};
    if (message) problems.push({ row, column: COLUMN_OF[field] ?? field, message });
    return {
      row,
      employeeId: employee.id,
      label: labelOf(employee),
      loan,
      before: known && inColumns(known),
      after: inColumns(known ? loan : { ...loan, nextMonth: loan.nextMonth ?? firstMonth }),
    };
  });
  return { entries, problems };
}

export const loansImport = {
  kind: 'loans',
  role: 'finance',
  auditReader: 'finance',
  colleagueAlerts: { module: 'loans', link: '/finance/imports/loans' },
  columns: [
    EMPLOYEE_NO,
    {
      name: 'reference',
      type: 'code',
      required: true,
      unique: true,
      aliases: ['loan no', 'loan reference', 'loan id', 'ref'],
    },
    { name: 'product', required: true, max: 80, aliases: ['loan type'] },
    {
      name: 'amount',
      type: 'amount',
      required: true,
      aliases: ['loan amount', 'amount lent', 'original amount'],
    },
    {
      name: 'balance',
      type: 'amount',
      required: true,
      aliases: ['outstanding', 'outstanding balance'],
    },
    {
      name: 'monthsLeft',
      type: 'whole',
      min: 1,
      max: MAX_MONTHS,
      required: true,
      aliases: ['months remaining', 'remaining months'],
    },
    { name: 'instalment', type: 'amount', aliases: ['installment', 'monthly deduction'] },
    {
      name: 'annualRatePercent',
      type: 'percent',
      decimals: RATE_DECIMALS,
      aliases: ['annual rate', 'yearly rate', 'interest rate', 'rate'],
    },
    { name: 'method', type: 'choice', choices: METHODS, aliases: ['interest method'] },
    { name: 'nextMonth', type: 'month', aliases: ['next deduction'] },
    CONFIRMING_EMAIL,
  ],
  lock: lockLoans,
  plan,
  apply: (tx, changes) =>
    openExistingLoans(
      tx,
      changes.map(({ loan }) => loan),
    ),
};
