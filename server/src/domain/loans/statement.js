import { monthName } from '@companion/rules/loans/months';
import { plainAmount } from '@companion/rules/money/format';
import { csvFile } from '../../infra/exports/csvFile.js';
import { requireCurrency } from '../office/office.js';
import { readOwnLoan } from './loans.js';
import { officeToday } from './payrollCalendar.js';

const HEADER = ['Date', 'Entry', 'Details', 'Debit', 'Credit', 'Of which interest', 'Balance'];

const ENTRY_NAMES = {
  payout: 'Paid out',
  opening: 'Balance brought forward',
  deduction: 'Payroll deduction',
  repayment: 'Early repayment',
  writeOff: 'Written off',
  reversal: 'Correction',
};

/** One's own loan as a file: every entry with the balance after it, then what is still to come. */
export async function statementOf(context, id) {
  const loan = await readOwnLoan(context, id);
  const money = await requireCurrency(context);
  const today = await officeToday(context);
  const written = (amount) => plainAmount(Math.abs(amount), money);

  let balance = 0;
  function line(date, name, details, { principal, interest }) {
    balance += principal;
    const amount = written(principal + interest);
    const sides = principal + interest > 0 ? [amount, ''] : ['', amount];
    return [date, name, details, ...sides, written(interest), written(balance)];
  }
  const past = loan.entries.map((entry) => {
    const details = entry.month ? monthName(entry.month) : entry.reference || entry.note;
    return line(entry.date, ENTRY_NAMES[entry.kind], details, entry);
  });
  const now = [today, 'Balance today', '', '', '', '', written(balance)];
  const coming = (loan.status === 'active' ? loan.schedule : []).map((row) =>
    line(row.month, 'Scheduled', monthName(row.month), {
      principal: -row.principal,
      interest: -row.interest,
    }),
  );
  const title = [loan.name, context.actor.name, `Amounts in ${money.currency}`];
  return csvFile(`loan-statement-${today}`, title, [HEADER, ...past, now, ...coming]);
}
