import { http } from './http';

export function fetchHome() {
  return http.get('/home');
}
