import { downloadFile, http } from './http';

export function fetchOffers() {
  return http.get('/loan-products');
}

export function fetchOwnRequests(params) {
  return http.get('/loan-requests', { params });
}

export function fetchOwnRequest({ id }) {
  return http.get(`/loan-requests/${id}`);
}

export function submitRequest(request, options) {
  return http.post('/loan-requests', request, options);
}

export function withdrawRequest(id, options) {
  return http.post(`/loan-requests/${id}/withdrawal`, {}, options);
}

export function fetchOwnLoans() {
  return http.get('/loans');
}

export function fetchOwnLoan({ id }) {
  return http.get(`/loans/${id}`);
}

export function fetchStatement(id) {
  return downloadFile(`/loans/${id}/statement`);
}

export function askToSkip(id, skip, options) {
  return http.post(`/loans/${id}/skips`, skip, options);
}
