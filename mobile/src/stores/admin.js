import {
  fetchAuditEntries,
  fetchChecklist,
  fetchDepartments,
  fetchPerson,
  fetchSessions,
  fetchStaffList,
} from '../api/admin';
import { createQuery, isCatalog } from './createQuery';

// Emails, roles and the log are never written to the phone's disk.
function adminQuery(name, fetch, refetchOn = { 'catalog.changed': isCatalog('directory') }) {
  return createQuery({ name, fetch, refetchOn, keep: 'memory' });
}

export const staffListQuery = adminQuery('staffList', fetchStaffList);

export const personQuery = adminQuery('personRecord', fetchPerson);

export const departmentsQuery = adminQuery('departments', fetchDepartments);

export const sessionsQuery = adminQuery('sessions', fetchSessions);

export const checklistQuery = adminQuery('checklist', fetchChecklist, {});

export const auditQuery = adminQuery('audit', fetchAuditEntries, {});
