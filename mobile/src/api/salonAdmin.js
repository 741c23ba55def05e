import { downloadFile, http } from './http';

export function fetchSetUp({ service }) {
  return http.get(`/admin/services/${service}`);
}

export function saveTemplate(service, template, options) {
  return http.put(`/admin/services/${service}/template`, template, options);
}

export function saveWeeklyCap(service, cap, options) {
  return http.put(`/admin/services/${service}/weekly-cap`, cap, options);
}

/** Adds to `list`, which is `treatments` or `staff`, or with an `id` changes one entry. */
export function saveEntry({ service, list, id }, entry, options) {
  const path = `/admin/services/${service}/${list}`;
  return id ? http.put(`${path}/${id}`, entry, options) : http.post(path, entry, options);
}

export function addExtraSlot(slot, options) {
  return http.post('/admin/service-slots', slot, options);
}

export function resizeSlot(id, size, options) {
  return http.patch(`/admin/service-slots/${id}`, size, options);
}

export function removeExtraSlot(id, options) {
  return http.delete(`/admin/service-slots/${id}`, options);
}

export function fetchUsage({ service, ...params }) {
  return http.get(`/admin/services/${service}/usage`, { params });
}

export function downloadUsage({ service, ...params }) {
  return downloadFile(`/admin/services/${service}/usage-file`, { params });
}
