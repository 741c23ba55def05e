import { listDepartments } from './departments.js';
import { peopleImport } from './peopleImport.js';

export const imports = [peopleImport];

export async function setUpSteps(context) {
  const staffed = (await listDepartments(context)).items.filter(({ headcount }) => headcount > 0);
  // The first admin is always there.
  const hasPeople = staffed.reduce((sum, { headcount }) => sum + headcount, 0) > 1;
  return {
    people: hasPeople,
    approvers: hasPeople && staffed.every(({ approverIds }) => approverIds.length > 0),
  };
}
