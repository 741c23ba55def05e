import { findUnconfirmed } from '../people/identity.js';

export const EMPLOYEE_NO = {
  name: 'employeeNo',
  type: 'code',
  required: true,
  aliases: ['emp no', 'staff no', 'personnel no', 'employee id', 'staff id', 'employee code'],
};

/** For files of private data: a second person's word on who an employee number belongs to. */
export const CONFIRMING_EMAIL = { name: 'email', max: 254, aliases: ['work email'] };

export function labelOf({ name, employeeNo }) {
  return `${name} (${employeeNo})`;
}

function withoutZeros(employeeNo) {
  return employeeNo.replace(/^0+/, '');
}

async function checkEmails(context, rows) {
  const unconfirmed = await findUnconfirmed(
    context,
    rows.map(({ employee }) => employee.id),
  );
  return rows.flatMap(({ row, employee, email }) => {
    const onRecord = unconfirmed.get(employee.id);
    const isFine = email
      ? email.toLowerCase() === onRecord?.email
      : onRecord?.adminEmailEdit === 'added';
    if (!onRecord || isFine) return [];
    const message = `An admin set the email of ${labelOf(employee)} to ${onRecord.email}, and whoever has it will see this row. If it is theirs, put it in the email column`;
    return { row, column: 'email', message };
  });
}

/** Gives each row its `employee`, and reports the rows that are nobody's or may be another's. */
export async function matchEmployees(context, rows) {
  const employees = await context.db
    .selectFrom('employees')
    .select(['id', 'employeeNo', 'name'])
    .execute();
  const byNumber = new Map(employees.map((employee) => [employee.employeeNo, employee]));
  const lookalikes = new Map(
    employees.map(({ employeeNo }) => [withoutZeros(employeeNo), employeeNo]),
  );
  const matched = [];
  const problems = [];

  for (const row of rows) {
    const employee = byNumber.get(row.employeeNo);
    if (employee) {
      matched.push({ ...row, employee });
      continue;
    }
    const lookalike = lookalikes.get(withoutZeros(row.employeeNo));
    const advice = lookalike
      ? `There is a ${lookalike}: format the column as text to keep its zeros`
      : 'Import the staff list first';
    const message = `No employee has the number ${row.employeeNo}. ${advice}`;
    problems.push({ row: row.row, column: 'employeeNo', message });
  }
  return { matched, problems: [...problems, ...(await checkEmails(context, matched))] };
}
