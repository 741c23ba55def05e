import { conflict, forbidden, invalid, notFound } from '../../infra/refusal.js';
import { assess } from '../imports/assess.js';
import { readDepartment } from '../people/departments.js';
import { readPerson } from './current.js';
import { peopleImport } from './peopleImport.js';

// A change made by hand is an import of one row, so that the two share every rule.
async function saveRow(tx, row) {
  const table = { rows: [{ ...row, row: 1, isByHand: true }] };
  const { problems, changes } = await assess(tx, peopleImport, table, {});
  if (problems.length === 0) return peopleImport.apply(tx, changes);

  const [{ code = 'bad_input', column, message }] = problems;
  if (code === 'missing_role') throw forbidden(code, message);
  throw (code === 'bad_input' ? invalid : conflict)(code, message, { field: column });
}

function findByNumber({ db }, employeeNo) {
  return db
    .selectFrom('employees')
    .select(['id', 'name'])
    .where('employeeNo', '=', employeeNo)
    .executeTakeFirst();
}

export function addPerson(context, details) {
  return context.transact(async (tx) => {
    await peopleImport.lock(tx);
    const owner = await findByNumber(tx, details.employeeNo);
    if (owner) {
      throw conflict('taken', `This number belongs to ${owner.name}`, { field: 'employeeNo' });
    }
    await saveRow(tx, details);
    return readPerson(tx, (await findByNumber(tx, details.employeeNo)).id);
  });
}

// The number never changes: pay and cover are matched on it.
function changePerson(context, id, changesFor) {
  return context.transact(async (tx) => {
    await peopleImport.lock(tx);
    const person = await readPerson(tx, id);
    const { employeeNo, name, email, department } = person;
    await saveRow(tx, { name, email, department, ...(await changesFor(person, tx)), employeeNo });
    return readPerson(tx, id);
  });
}

export function editPerson(context, id, changes) {
  return changePerson(context, id, () => changes);
}

export function setApprover(context, { departmentId, employeeId }, isApprover) {
  return changePerson(context, employeeId, async ({ active, approves }, tx) => {
    if (!active) throw notFound('Colleague');
    const { name } = await readDepartment(tx, departmentId);
    const others = approves.filter((other) => other !== name);
    return { approves: isApprover ? [...others, name] : others };
  });
}
