import { downloadFile, http } from './http';

export function fetchAllRooms() {
  return http.get('/admin/rooms');
}

export function addRoom(room, options) {
  return http.post('/admin/rooms', room, options);
}

export function editRoom(id, changes, options) {
  return http.patch(`/admin/rooms/${id}`, changes, options);
}

export function deactivateRoom(id, options) {
  return http.put(`/admin/rooms/${id}/deactivation`, {}, options);
}

export function reactivateRoom(id, options) {
  return http.delete(`/admin/rooms/${id}/deactivation`, options);
}

export function blockRoom(block, options) {
  return http.post('/admin/room-blocks', block, options);
}

export function liftBlock(id, options) {
  return http.delete(`/admin/room-blocks/${id}`, options);
}

export function fetchHeldBookings(params) {
  return http.get('/admin/room-bookings', { params });
}

export function cancelAnyBooking(id, body, options) {
  return http.put(`/admin/room-bookings/${id}/cancellation`, body, options);
}

export function fetchUsage(params) {
  return http.get('/admin/room-usage', { params });
}

export function downloadUsage(params) {
  return downloadFile('/admin/room-usage/export', { params });
}
