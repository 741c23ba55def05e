import { http } from './http';

/** `kind` is `gate` or `guest`. */
export function fetchPasses(kind, params) {
  return http.get(`/${kind}-passes`, { params });
}

export function fetchPass(kind, id) {
  return http.get(`/${kind}-passes/${encodeURIComponent(id)}`);
}

export function createPass(kind, input, options) {
  return http.post(`/${kind}-passes`, input, options);
}

/** Withdraws a gate pass, or revokes a guest pass. */
export function endPass(kind, id, options) {
  return http.delete(`/${kind}-passes/${id}`, options);
}

export function fetchApprovals(params) {
  return http.get('/gate-approvals', { params });
}

export function decideGatePass(id, decision, options) {
  return http.post(`/gate-passes/${id}/decision`, decision, options);
}

export function fetchVisits(params) {
  return http.get('/admin/guest-passes', { params });
}

export function lookUpPass(code) {
  return http.post('/pass-lookups', { code });
}

export function recordStep(code, step, options) {
  return http.post('/pass-scans', { code, step }, options);
}
