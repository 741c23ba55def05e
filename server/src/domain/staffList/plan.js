import { PROTECTED_ROLES, withImpliedRoles } from '@companion/rules/people/roles';
import { labelOf } from '../imports/employees.js';
import { departmentSpellings } from '../people/departments.js';
import { readStaffList } from './current.js';
import { findObjections } from './objections.js';

const NEWCOMER = {
  title: '',
  deskLocation: '',
  phoneExt: '',
  authSubject: null,
  roles: [],
  approves: [],
  active: true,
};

/** For a cell whose blank clears what was there; a column that is left out never does. */
function replacing(cell, earlier) {
  return cell === undefined ? earlier : (cell ?? '');
}

function listedRoles({ roles, isByHand }) {
  if (isByHand) return roles;
  return roles
    ?.toLowerCase()
    .split(/[\s,;|/]+/)
    .filter(Boolean);
}

function rolesAfter(listed, earlier, { active, isByHand }) {
  // Bringing a leaver back must not be a way to grant these.
  const isReturning = active && !earlier.active;
  const kept = ((isByHand && listed) || earlier.roles).filter(
    (role) => PROTECTED_ROLES.includes(role) && !isReturning,
  );
  const plain = (listed ?? earlier.roles).filter(
    (role) => ![...PROTECTED_ROLES, 'approver'].includes(role),
  );
  return withImpliedRoles([...plain, ...kept]);
}

// A department's own name may hold a comma, so a known name is never split.
function approvedIn(cell, departments) {
  if (Array.isArray(cell)) return cell.toSorted();
  const split = (text, separator) =>
    departments.has(text) ? [text] : text.split(separator).map((part) => part.trim());
  const names = split(cell ?? '', /[;|]/).flatMap((part) => split(part, ','));
  return [...new Set(names.filter(Boolean).map(departments.spell))].sort();
}

function toEntry(row, before, departments) {
  const earlier = before ?? NEWCOMER;
  const active = row.active ?? earlier.active;
  const listed = listedRoles(row);
  const approves =
    row.approves === undefined ? earlier.approves : approvedIn(row.approves, departments);
  return {
    row: row.row,
    isByHand: row.isByHand,
    employeeId: before?.id,
    employeeNo: row.employeeNo,
    label: labelOf(row),
    listedRoles: listed ?? [],
    before,
    after: {
      name: row.name,
      email: row.email,
      department: departments.spell(row.department),
      title: replacing(row.title, earlier.title),
      phoneExt: replacing(row.phoneExt, earlier.phoneExt),
      // These are also set outside the file, so a blank leaves them alone.
      deskLocation: row.deskLocation ?? earlier.deskLocation,
      authSubject: row.authSubject ?? earlier.authSubject,
      roles: rolesAfter(listed, earlier, { active, isByHand: row.isByHand }),
      approves: active ? approves : [],
      active,
    },
  };
}

// Shared devices are on no list from HR.
function missingFrom(rows, staff) {
  const listed = new Set(rows.map(({ employeeNo }) => employeeNo));
  return staff
    .filter(
      ({ employeeNo, active, roles }) =>
        active && roles.includes('employee') && !listed.has(employeeNo),
    )
    .map((before) => ({
      employeeId: before.id,
      label: labelOf(before),
      before,
      after: { active: false },
    }));
}

export async function planPeople(context, rows, { deactivateMissing }) {
  const staff = await readStaffList(context);
  const byNumber = new Map(staff.map((person) => [person.employeeNo, person]));
  const departments = await departmentSpellings(context);
  for (const { department } of rows) departments.spell(department);

  const listed = rows.map((row) => toEntry(row, byNumber.get(row.employeeNo), departments));
  const missing = deactivateMissing ? missingFrom(rows, staff) : [];
  return {
    entries: [...listed, ...missing],
    problems: await findObjections(context, { staff, listed, missing }),
  };
}
