import { http } from './http';

export function fetchDaySheet(params) {
  return http.get('/front-desk/day-sheet', { params });
}

export function bookWalkIn(request, options) {
  return http.post('/front-desk/bookings', request, options);
}

export function markOutcome(id, outcome, options) {
  return http.put(`/front-desk/bookings/${id}/outcome`, outcome, options);
}

export function releaseSeat(bookingId, options) {
  return http.delete(`/front-desk/bookings/${bookingId}`, options);
}

export function closeSlot(id, closure, options) {
  return http.put(`/front-desk/slots/${id}/closure`, closure, options);
}

export function reopenSlot(id, options) {
  return http.delete(`/front-desk/slots/${id}/closure`, options);
}

export function closeDays(closure, options) {
  return http.post('/service-closures', closure, options);
}

export function reopenDays(closureId, options) {
  return http.delete(`/service-closures/${closureId}`, options);
}
