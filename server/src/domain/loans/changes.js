import { toPeople, toRoles } from '../../infra/live/audience.js';
import { forbidden } from '../../infra/refusal.js';
import { notify } from '../notifications/notify.js';
import { holdersOf } from '../people/accounts.js';

const toFinance = toRoles('finance');

/**
 * Every loan write takes this one lock. Most rules span pay, requests, loans and the payroll
 * month, and writes are rare enough that taking turns costs nothing.
 */
export function lockLoans(tx) {
  return tx.lock('loans');
}

export function changeLoans(context, work) {
  return context.transact(async (tx) => {
    await lockLoans(tx);
    return work(tx);
  });
}

export function refuseOwn({ actor }, employeeId) {
  if (actor.id !== employeeId) return;
  throw forbidden('own_record', 'This is your own, so a colleague in finance must do it');
}

/** Tells finance and the people concerned. Of a `record`, only its id and status are sent. */
export function announce(tx, employeeIds, record) {
  const data = record ? { id: record.id, status: record.status } : {};
  tx.publish({ ...toPeople([...new Set(employeeIds)]), ...toFinance }, 'loan.changed', data);
  tx.publish(toFinance, 'home.changed', {});
}

// An alert may show on a screen that others can see, so neither of these says what happened.
export function alertBorrower(tx, employeeId, link) {
  return notify(tx, [employeeId], { module: 'loans', title: 'Your request was updated', link });
}

export async function alertFinance(tx, { subjectId, link, except }) {
  const deciders = (await holdersOf(tx, 'finance')).filter((id) => !except.includes(id));
  await notify(tx, deciders, { module: 'loans', title: 'A request was updated', link, subjectId });
}
