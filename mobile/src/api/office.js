import { http } from './http';

export function fetchOfficeChoices() {
  return http.get('/admin/settings/choices');
}

export function saveOfficeSettings(settings, options) {
  return http.patch('/admin/settings', settings, options);
}

export function setFlag(key, enabled, options) {
  return http.put(`/admin/flags/${key}`, { enabled }, options);
}
