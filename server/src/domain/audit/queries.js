import { newestFirst } from '../../infra/db/paging.js';

export function listAuditEntries({ db }, page, reader = 'admin') {
  const entries = db
    .selectFrom('auditEntries')
    .leftJoin('employees', 'employees.id', 'actorId')
    .leftJoin('employees as subjects', 'subjects.id', 'subjectId')
    .selectAll('auditEntries')
    .select(['employees.name as actorName', 'subjects.name as subjectName'])
    .where('reader', '=', reader);
  return newestFirst(entries, 'auditEntries.id', page);
}
