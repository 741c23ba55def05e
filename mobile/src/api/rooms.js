import { downloadFile, http } from './http';

function bookingPath(id) {
  return `/room-bookings/${encodeURIComponent(id)}`;
}

export function fetchRooms() {
  return http.get('/rooms');
}

export function setFavourite(roomId, enabled, options) {
  return http.put(`/rooms/${roomId}/favourite`, { enabled }, options);
}

export function fetchTimeline(params) {
  return http.get('/room-timeline', { params });
}

export function fetchBookings(params) {
  return http.get('/room-bookings', { params });
}

export function fetchBooking({ id }) {
  return http.get(bookingPath(id));
}

export function bookRoom(booking, options) {
  return http.post('/room-bookings', booking, options);
}

export function changeBooking(id, changes, options) {
  return http.patch(bookingPath(id), changes, options);
}

export function cancelBooking(id, options) {
  return http.delete(bookingPath(id), options);
}

export function endBooking(id, options) {
  return http.put(`${bookingPath(id)}/ending`, {}, options);
}

export function checkIn(id, options) {
  return http.put(`${bookingPath(id)}/check-in`, {}, options);
}

export function declineInvitation(id, options) {
  return http.delete(`${bookingPath(id)}/invitation`, options);
}

export function downloadCalendarFile(id) {
  return downloadFile(`${bookingPath(id)}/calendar-file`);
}

export function fetchWatches() {
  return http.get('/room-watches');
}

export function watchSlot(slot, options) {
  return http.post('/room-watches', slot, options);
}

export function stopWatching(id, options) {
  return http.delete(`/room-watches/${id}`, options);
}
