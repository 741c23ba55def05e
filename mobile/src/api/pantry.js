import { http } from './http';

export function fetchMenu() {
  return http.get('/menu-items');
}

export function fetchAllowance() {
  return http.get('/allowance');
}

export function fetchOrders(params) {
  return http.get('/pantry-orders', { params });
}

export function placeOrder(order, options) {
  return http.post('/pantry-orders', order, options);
}

export function cancelOrder(id, options) {
  return http.delete(`/pantry-orders/${id}`, options);
}

export function fetchQueue() {
  return http.get('/pantry/orders');
}

export function advanceOrder({ id, status }, options) {
  return http.put(`/pantry/orders/${id}/status`, { status }, options);
}

export function declineOrder(id, reason, options) {
  return http.post(`/pantry/orders/${id}/decline`, reason, options);
}

export function setAvailability(id, available, options) {
  return http.put(`/pantry/menu-items/${id}/availability`, { available }, options);
}

export function saveMenuItem(id, item, options) {
  return id
    ? http.put(`/admin/menu-items/${id}`, item, options)
    : http.post('/admin/menu-items', item, options);
}

export function removeMenuItem(id, options) {
  return http.delete(`/admin/menu-items/${id}`, options);
}

export function fetchPantrySettings() {
  return http.get('/admin/pantry-settings');
}

export function savePantrySettings(settings, options) {
  return http.put('/admin/pantry-settings', settings, options);
}
