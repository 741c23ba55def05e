import { downloadFile, http } from './http';

export function fetchWaiting() {
  return http.get('/finance/waiting');
}

export function fetchRequests(params) {
  return http.get('/finance/loan-requests', { params });
}

export function fetchRequest({ id }) {
  return http.get(`/finance/loan-requests/${id}`);
}

export function approveRequest(id, options) {
  return http.post(`/finance/loan-requests/${id}/approval`, {}, options);
}

export function rejectRequest(id, rejection, options) {
  return http.post(`/finance/loan-requests/${id}/rejection`, rejection, options);
}

export function fetchTrail(params) {
  return http.get('/finance/audit-entries', { params });
}

export function fetchSkips() {
  return http.get('/finance/loan-skips');
}

export function approveSkip(id, options) {
  return http.post(`/finance/loan-skips/${id}/approval`, {}, options);
}

export function rejectSkip(id, rejection, options) {
  return http.post(`/finance/loan-skips/${id}/rejection`, rejection, options);
}

export function fetchLoans(params) {
  return http.get('/finance/loans', { params });
}

export function fetchLoan({ id }) {
  return http.get(`/finance/loans/${id}`);
}

export function payOut(id, payout, options) {
  return http.post(`/finance/loans/${id}/payout`, payout, options);
}

export function cancelLoan(id, why, options) {
  return http.post(`/finance/loans/${id}/cancellation`, why, options);
}

export function recordRepayment(id, repayment, options) {
  return http.post(`/finance/loans/${id}/repayments`, repayment, options);
}

export function writeOff(id, why, options) {
  return http.post(`/finance/loans/${id}/write-off`, why, options);
}

export function reverseEntry(id, entryId, why, options) {
  return http.post(`/finance/loans/${id}/entries/${entryId}/reversal`, why, options);
}

export function fetchPortfolio() {
  return http.get('/finance/portfolio');
}

export function fetchPayrollMonths() {
  return http.get('/finance/payroll-months');
}

export function fetchPayrollMonth({ month, ...params }) {
  return http.get(`/finance/payroll-months/${month}`, { params });
}

export function exportPayroll(month, options) {
  const call = { method: 'post', data: {}, ...options };
  return downloadFile(`/finance/payroll-months/${month}/export`, call);
}

export function alterPayrollLine(month, loanId, line, options) {
  return http.put(`/finance/payroll-months/${month}/lines/${loanId}`, line, options);
}

export function confirmPayroll(month, options) {
  return http.post(`/finance/payroll-months/${month}/confirmation`, {}, options);
}

export function fetchProducts() {
  return http.get('/finance/loan-products');
}

export function saveProduct(id, product, options) {
  return id
    ? http.put(`/finance/loan-products/${id}`, product, options)
    : http.post('/finance/loan-products', product, options);
}

export function fetchLoanSettings() {
  return http.get('/finance/settings');
}

export function saveLoanSettings(settings, options) {
  return http.put('/finance/settings', settings, options);
}

export function fetchPayProfile({ id }) {
  return http.get(`/finance/pay-profiles/${id}`);
}

export function savePayProfile(id, profile, options) {
  return http.put(`/finance/pay-profiles/${id}`, profile, options);
}
