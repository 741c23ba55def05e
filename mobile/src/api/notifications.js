import { http } from './http';

export function fetchNotifications(params) {
  return http.get('/notifications', { params });
}

export function markNotificationsRead(ids, options) {
  return http.post('/notification-reads', { ids }, options);
}

export function setModuleNotifications(module, enabled, options) {
  return http.put(`/me/notification-modules/${module}`, { enabled }, options);
}

export function savePushToken(token, platform) {
  return http.put('/me/push-token', { token, platform });
}
