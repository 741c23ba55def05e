import { http } from './http';

export function fetchConversations() {
  return http.get('/conversations');
}

export function fetchConversation(id) {
  return http.get(`/conversations/${encodeURIComponent(id)}`);
}

export function postConversation(body, options) {
  return http.post('/conversations', body, options);
}

export function patchConversation(id, changes, options) {
  return http.patch(`/conversations/${id}`, changes, options);
}

export function patchPreferences(id, changes) {
  return http.patch(`/conversations/${id}/preferences`, changes);
}

export function fetchMembers({ id }) {
  return http.get(`/conversations/${id}/members`);
}

export function postMembers(id, memberIds, options) {
  return http.post(`/conversations/${id}/members`, { memberIds }, options);
}

export function deleteMember(id, employeeId, options) {
  return http.delete(`/conversations/${id}/members/${employeeId}`, options);
}

export function putReadMarker(id, seq) {
  return http.put(`/conversations/${id}/read-marker`, { seq });
}

export function postTyping(id) {
  return http.post(`/conversations/${id}/typing`);
}

export function fetchHistory(id, params) {
  return http.get(`/conversations/${id}/messages`, { params });
}

/** Every change after `since`, however many pages that takes. */
export async function fetchChanges(id, { since, only }) {
  const params = { since, only, limit: 200 };
  const page = await http.get(`/conversations/${id}/changes`, { params });
  if (!page.hasMore) return page;
  const rest = await fetchChanges(id, { since: page.changeCount, only });
  return { ...rest, items: [...page.items, ...rest.items] };
}

export function fetchPins({ id }) {
  return http.get(`/conversations/${id}/pins`);
}

export function fetchSharedMedia({ id, ...params }) {
  return http.get(`/conversations/${id}/media`, { params });
}

export function fetchSearchHits(params) {
  return http.get('/messages', { params });
}

export function fetchReaders({ id }) {
  return http.get(`/messages/${id}/readers`);
}

export function postMessage(id, body) {
  return http.post(`/conversations/${id}/messages`, body);
}

export function postForward(body, options) {
  return http.post('/forwards', body, options);
}

export function patchMessage(id, body) {
  return http.patch(`/messages/${id}`, body);
}

export function eraseMessage(id) {
  return http.delete(`/messages/${id}`);
}

export function switchReaction(id, emoji, isOn) {
  return http[isOn ? 'put' : 'delete'](`/messages/${id}/reactions/${encodeURIComponent(emoji)}`);
}

export function switchPin(id, isOn) {
  return http[isOn ? 'put' : 'delete'](`/messages/${id}/pin`);
}
