import { newestFirst } from '../../infra/db/paging.js';

export function listAuditEntries({ db }, page) {
  const entries = db
    .selectFrom('auditEntries')
    .leftJoin('employees', 'employees.id', 'actorId')
    .selectAll('auditEntries')
    .select('employees.name as actorName');
  return newestFirst(entries, 'auditEntries.id', page);
}
