export const EMPLOYEE_NO = {
  name: 'employeeNo',
  type: 'code',
  required: true,
  aliases: ['emp no', 'staff no', 'personnel no', 'employee id', 'staff id', 'employee code'],
};

export function labelOf({ name, employeeNo }) {
  return `${name} (${employeeNo})`;
}

function withoutZeros(employeeNo) {
  return employeeNo.replace(/^0+/, '');
}

/** Gives each row its `employee`, and reports the rows whose number is nobody's. */
export async function matchEmployees({ db }, rows) {
  const employees = await db.selectFrom('employees').select(['id', 'employeeNo', 'name']).execute();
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
  return { matched, problems };
}
