import { forAll, upsertAll } from '../../infra/db/bulk.js';
import { lockCurrency } from '../office/office.js';
import { readEntry } from '../people/directory.js';
import { refuseUnconfirmed } from '../people/identity.js';
import { announce, changeLoans, lockLoans, refuseOwn } from './changes.js';
import { auditFinance, auditLookAtPay } from './trail.js';

export async function findPayProfiles({ db }, employeeIds) {
  const rows = await forAll(employeeIds, (chunk) =>
    db.selectFrom('payProfiles').selectAll().where('employeeId', 'in', chunk),
  );
  return new Map(rows.map((row) => [row.employeeId, row]));
}

export async function findPayProfile(context, employeeId) {
  return (await findPayProfiles(context, [employeeId])).get(employeeId) ?? null;
}

/** Adds or replaces any number. The caller sees to it that nobody saves their own. */
export async function savePayProfiles(tx, profiles) {
  if (profiles.length === 0) return;
  await lockLoans(tx);
  await lockCurrency(tx);
  const rows = profiles.map(({ employeeId, netPay, hireDate, contractEnd, onHold }) => ({
    employeeId,
    netPay,
    hireDate,
    contractEnd: contractEnd ?? null,
    onHold: onHold ?? false,
  }));
  await upsertAll(tx.db, 'payProfiles', rows, 'employeeId');
  announce(
    tx,
    rows.map((row) => row.employeeId),
  );
}

export async function viewPayProfile(context, employeeId) {
  const employee = await readEntry(context, employeeId);
  await auditLookAtPay(context, 'payProfile', employeeId);
  return { employee, profile: await findPayProfile(context, employeeId) };
}

export function editPayProfile(context, employeeId, profile) {
  return changeLoans(context, async (tx) => {
    refuseOwn(tx, employeeId);
    await readEntry(tx, employeeId);
    await refuseUnconfirmed(tx, employeeId);
    await savePayProfiles(tx, [{ ...profile, employeeId }]);
    await auditFinance(tx, 'payProfile.changed', employeeId);
  });
}
