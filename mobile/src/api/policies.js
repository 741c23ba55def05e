import { http } from './http';

export function fetchPolicies() {
  return http.get('/policies');
}

export function createPolicy(policy, options) {
  return http.post('/admin/policies', policy, options);
}

export function updatePolicy(id, changes, options) {
  return http.patch(`/admin/policies/${id}`, changes, options);
}

export function deletePolicy(id, options) {
  return http.delete(`/admin/policies/${id}`, options);
}
