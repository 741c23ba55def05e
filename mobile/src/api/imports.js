import { downloadFile, http } from './http';
import { postFile } from './media';

export function fetchImport({ kind }) {
  return http.get(`/imports/${kind}`);
}

export function downloadTemplate(kind) {
  return downloadFile(`/imports/${kind}/template`);
}

export function previewFile(kind, file, choices) {
  return postFile(`/imports/${kind}/previews`, file, { params: choices });
}

export function importFile(kind, file, choices, options) {
  return postFile(`/imports/${kind}`, file, { ...options, params: choices });
}

export function fetchHeldPreview({ kind, id }) {
  return http.get(`/imports/${kind}/held/${id}`);
}

export function confirmHeld({ kind, id, fingerprint }, options) {
  return http.put(`/imports/${kind}/held/${id}/confirmation`, { fingerprint }, options);
}

export function discardHeld({ kind, id }, options) {
  return http.delete(`/imports/${kind}/held/${id}`, options);
}
