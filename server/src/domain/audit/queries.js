import { newestFirst } from '../../infra/db/paging.js';

export function listAuditEntries({ db }, page) {
  const entries = db
    .selectFrom('auditEntries')
    .leftJoin('employees', 'employees.id', 'actorId')
    .leftJoin('employees as subjects', 'subjects.id', 'subjectId')
    .selectAll('auditEntries')
    .select(['employees.name as actorName', 'subjects.name as subjectName']);
  return newestFirst(entries, 'auditEntries.id', page);
}
