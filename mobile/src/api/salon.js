import { downloadFile, http } from './http';

export function fetchServiceWeek(params) {
  return http.get('/service-slots', { params });
}

export function fetchOwnWeek(params) {
  return http.get('/me/service-week', { params });
}

export function fetchPastVisits(params) {
  return http.get('/service-bookings', { params: { ...params, when: 'past' } });
}

export function bookSeat(request, options) {
  return http.post('/service-bookings', request, options);
}

export function moveVisit(id, request, options) {
  return http.patch(`/service-bookings/${id}`, request, options);
}

export function cancelVisit(id, options) {
  return http.delete(`/service-bookings/${id}`, options);
}

export function reportAbsence(id, options) {
  return http.put(`/service-bookings/${id}/absence`, {}, options);
}

export function acknowledgePromotion(id) {
  return http.put(`/service-bookings/${id}/acknowledgement`, {});
}

export function downloadVisit(id) {
  return downloadFile(`/service-bookings/${id}/calendar-file`);
}

export function joinWaitlist(request, options) {
  return http.post('/waitlist-places', request, options);
}

export function leaveWaitlist(id, options) {
  return http.delete(`/waitlist-places/${id}`, options);
}
