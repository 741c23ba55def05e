import { fold } from '@companion/rules/common/fold';
import { quoted } from '../../infra/tables/faults.js';
import { labelOf, matchEmployees } from '../imports/employees.js';

const ON_THE_CARD = ['cardNumber', 'planName'];

function keyOf(employeeId, memberName) {
  return `${employeeId} ${fold(memberName)}`;
}

function inColumns({ name, usedElsewhere, ...member }) {
  return { ...member, memberName: name, used: usedElsewhere };
}

function checkFamilies(rows, firstRows) {
  const memberRows = new Map();
  return rows.flatMap((row) => {
    const { id } = row.employee;
    const first = firstRows.get(id);
    const problems = ON_THE_CARD.filter((column) => fold(row[column]) !== fold(first[column])).map(
      (column) => ({
        row: row.row,
        column,
        message: `A family shares one card, and row ${first.row} has ${quoted(first[column])}`,
      }),
    );

    const key = keyOf(id, row.memberName);
    if (memberRows.has(key)) {
      const message = `${quoted(row.memberName)} is also in row ${memberRows.get(key)}`;
      problems.push({ row: row.row, column: 'memberName', message });
    } else memberRows.set(key, row.row);
    return problems;
  });
}

function toEntry({ row, employee, ...cells }, { cardNumber, planName }, member) {
  const planYear = cells.planYear ?? member?.planYear ?? null;
  // Naming the year for the first time does not begin a new one.
  const isSameYear = member && [planYear, null].includes(member.planYear);
  const carried = isSameYear ? member : { used: 0, usedElsewhere: 0 };
  const { memberName, relation, limit } = cells;
  return {
    row,
    employeeId: employee.id,
    label: `${memberName}, under ${labelOf(employee)}`,
    member,
    claimed: carried.used - carried.usedElsewhere,
    before: member && inColumns(member),
    after: {
      cardNumber,
      planName,
      planYear,
      memberName,
      relation,
      limit,
      used: cells.used ?? carried.usedElsewhere,
      active: true,
    },
  };
}

function toEnding({ employeeName, employeeNo, ...member }) {
  const label = `${member.name}, under ${labelOf({ name: employeeName, employeeNo })}`;
  return { employeeId: member.employeeId, label, member, before: member, after: { active: false } };
}

export async function planCover(context, rows, { deactivateMissing }) {
  const { matched, problems } = await matchEmployees(context, rows);
  const members = await context.db
    .selectFrom('coveredMembers')
    .innerJoin('employees', 'employees.id', 'coveredMembers.employeeId')
    .innerJoin('medicalCovers', 'medicalCovers.employeeId', 'employees.id')
    .selectAll('coveredMembers')
    .select(['employees.name as employeeName', 'employeeNo', ...ON_THE_CARD])
    .orderBy('coveredMembers.id')
    .execute();
  const firstRows = new Map(matched.toReversed().map((row) => [row.employee.id, row]));
  const byKey = new Map(members.map((member) => [keyOf(member.employeeId, member.name), member]));
  const entries = matched.map((row) =>
    toEntry(row, firstRows.get(row.employee.id), byKey.get(keyOf(row.employee.id, row.memberName))),
  );
  const overspent = entries
    .filter(({ claimed, after }) => claimed + after.used > after.limit)
    .map(({ row }) => ({
      row,
      column: 'limit',
      message: 'This is less than has already been used',
    }));

  // An older file would otherwise wipe what this year has used.
  const outdated = entries
    .filter(({ member, after }) => member?.planYear > after.planYear)
    .map(({ row, member }) => ({
      row,
      column: 'planYear',
      message: `The ${member.planYear} plan year has already begun`,
    }));

  const listed = new Set(entries.map(({ member }) => member));
  const missing = members.filter(
    (member) => deactivateMissing && member.active && !listed.has(member),
  );
  return {
    entries: [...entries, ...missing.map(toEnding)],
    problems: [...problems, ...checkFamilies(matched, firstRows), ...overspent, ...outdated],
  };
}
