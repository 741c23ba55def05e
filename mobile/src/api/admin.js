import { http } from './http';

export function fetchChecklist() {
  return http.get('/admin/checklist');
}

export function fetchStaffList(params) {
  return http.get('/admin/employees', { params });
}

export function fetchPerson({ id }) {
  return http.get(`/admin/employees/${id}`);
}

export function addPerson(details, options) {
  return http.post('/admin/employees', details, options);
}

export function editPerson(id, changes, options) {
  return http.patch(`/admin/employees/${id}`, changes, options);
}

export function deactivatePerson(id, options) {
  return http.put(`/admin/employees/${id}/deactivation`, undefined, options);
}

export function reactivatePerson(id, options) {
  return http.delete(`/admin/employees/${id}/deactivation`, options);
}

export function fetchSessions({ id }) {
  return http.get(`/admin/employees/${id}/sessions`);
}

/** Without a `sessionId`, all of them. */
export function revokeSessions({ id, sessionId }, options) {
  return http.delete(`/admin/employees/${id}/sessions${sessionId ? `/${sessionId}` : ''}`, options);
}

export function fetchDepartments() {
  return http.get('/admin/departments');
}

export function saveDepartment(id, details, options) {
  return id
    ? http.patch(`/admin/departments/${id}`, details, options)
    : http.post('/admin/departments', details, options);
}

export function addApprover({ departmentId, employeeId }, options) {
  return http.put(`/admin/departments/${departmentId}/approvers/${employeeId}`, undefined, options);
}

export function removeApprover({ departmentId, employeeId }, options) {
  return http.delete(`/admin/departments/${departmentId}/approvers/${employeeId}`, options);
}

export function fetchAuditEntries(params) {
  return http.get('/admin/audit-entries', { params });
}
