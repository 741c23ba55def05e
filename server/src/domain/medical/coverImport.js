import { fold } from '@companion/rules/common/fold';
import { forAll, upsertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { toPeople, toRoles } from '../../infra/live/audience.js';
import { CONFIRMING_EMAIL, EMPLOYEE_NO } from '../imports/employees.js';
import { lockLimits } from './cover.js';
import { planCover } from './coverPlan.js';

function toMember({
  employeeId,
  member,
  claimed,
  after: { memberName, used, relation, limit, planYear },
}) {
  return {
    id: member?.id ?? newId(),
    employeeId,
    name: memberName,
    foldedName: fold(memberName),
    relation,
    planYear,
    limit,
    active: true,
    used: used + claimed,
    usedElsewhere: used,
  };
}

async function applyCover(tx, changes) {
  const listed = changes.filter(({ after }) => after.active);
  const ended = changes.filter(({ after }) => !after.active).map(({ member }) => member.id);
  const cards = new Map(
    listed.map(({ employeeId, after: { cardNumber, planName } }) => [
      employeeId,
      { employeeId, cardNumber, planName },
    ]),
  );
  await upsertAll(tx.db, 'medicalCovers', [...cards.values()], 'employeeId');
  await upsertAll(tx.db, 'coveredMembers', listed.map(toMember), 'id');
  await forAll(ended, (ids) =>
    tx.db.updateTable('coveredMembers').set({ active: false }).where('id', 'in', ids),
  );

  const holders = [...new Set(changes.map(({ employeeId }) => employeeId))];
  tx.publish({ ...toPeople(holders), ...toRoles('benefits') }, 'cover.changed', {});
}

export const coverImport = {
  kind: 'cover',
  role: 'benefits',
  canDeactivateMissing: true,
  columns: [
    EMPLOYEE_NO,
    { name: 'cardNumber', type: 'code', required: true, aliases: ['card', 'policy no'] },
    { name: 'planName', required: true, aliases: ['plan'] },
    { name: 'memberName', required: true, aliases: ['member'] },
    { name: 'relation', required: true, max: 40, aliases: ['relationship'] },
    { name: 'limit', type: 'amount', required: true, allowZero: true, aliases: ['annual limit'] },
    { name: 'used', type: 'amount', allowZero: true, aliases: ['amount used'] },
    { name: 'planYear', type: 'whole', min: 2000, max: 2999, aliases: ['policy year'] },
    CONFIRMING_EMAIL,
  ],
  lock: lockLimits,
  plan: planCover,
  apply: applyCover,
};
