import { auditAll } from '../audit/entries.js';
import { listAuditEntries } from '../audit/queries.js';

/**
 * Only finance reads these entries. Even without names, a look at someone's pay just before an
 * approval, or a write-off just after someone left, would tell an admin who borrows.
 */
export function auditFinance(tx, action, employeeId = null, details = {}) {
  return auditAll(tx, [{ reader: 'finance', action, subjectId: employeeId, details }]);
}

export function auditLookAtPay(context, page, employeeId) {
  return context.transact((tx) => auditFinance(tx, 'pay.viewed', employeeId, { page }));
}

export function listTrail(context, page) {
  return listAuditEntries(context, page, 'finance');
}
