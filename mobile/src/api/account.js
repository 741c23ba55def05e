import { http } from './http';

export function checkHealth() {
  return http.get('/health', { timeout: 5000 });
}

export function createSession(answer) {
  return http.post('/auth/session', answer);
}

export function deleteSession(token) {
  return http.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
}

export function fetchMe() {
  return http.get('/me');
}

export function saveProfile(changes, options) {
  return http.patch('/me', changes, options);
}
