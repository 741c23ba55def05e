import { http } from './http';

export function checkInForLunch(code, options) {
  return http.post('/lunch-check-ins', code, options);
}

export function fetchLunchSites(params) {
  return http.get('/admin/lunch-sites', { params });
}

export function addLunchSite(site, options) {
  return http.post('/admin/lunch-sites', site, options);
}

export function renameLunchSite(id, name, options) {
  return http.patch(`/admin/lunch-sites/${id}`, { name }, options);
}

export function removeLunchSite(id, options) {
  return http.delete(`/admin/lunch-sites/${id}`, options);
}
