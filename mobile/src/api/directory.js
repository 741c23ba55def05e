import { http } from './http';

export function fetchEmployees(params) {
  return http.get('/employees', { params });
}

export function fetchEmployee({ id }) {
  return http.get(`/employees/${encodeURIComponent(id)}`);
}
