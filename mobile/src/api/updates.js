import { downloadFile, http } from './http';

export function fetchAnnouncements(params) {
  return http.get('/announcements', { params });
}

export function fetchAnnouncement({ id }) {
  return http.get(`/announcements/${id}`);
}

export function markAnnouncementRead(id) {
  return http.put(`/announcements/${id}/read`);
}

export function fetchSurveys(params) {
  return http.get('/surveys', { params });
}

export function fetchSurvey({ id }) {
  return http.get(`/surveys/${id}`);
}

export function answerSurvey(id, response, options) {
  return http.post(`/surveys/${id}/responses`, response, options);
}

// Below, `kind` is `announcements` or `surveys`.

export function fetchManagedUpdates({ kind, ...params }) {
  return http.get(`/admin/${kind}`, { params });
}

export function saveUpdate(kind, id, update, options) {
  return id
    ? http.put(`/admin/${kind}/${id}`, update, options)
    : http.post(`/admin/${kind}`, update, options);
}

export function withdrawUpdate(kind, id, options) {
  return http.delete(`/admin/${kind}/${id}`, options);
}

export function fetchSurveyResults({ id }) {
  return http.get(`/admin/surveys/${id}`);
}

export function downloadSurveyResults(id) {
  return downloadFile(`/admin/surveys/${id}/export`);
}
