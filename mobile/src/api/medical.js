import { http } from './http';

export function fetchCover() {
  return http.get('/medical/cover');
}

export function fetchClaims(params) {
  return http.get('/medical/claims', { params });
}

export function submitClaim(claim, options) {
  return http.post('/medical/claims', claim, options);
}

export function fetchClaimsToReview(params) {
  return http.get('/benefits/claims', { params });
}

export function decideClaim(id, decision, options) {
  return http.put(`/benefits/claims/${id}/decision`, decision, options);
}
