import axios from 'axios';
import { serverUrl } from '../device/platform';
import { t } from '../i18n/translate';
import { createEmitter } from '../utils/emitter';

/** A failed call. `isRefusal` means the server said no for good; otherwise it may be retried. */
export class ApiError extends Error {
  constructor(status, { code, message, field, ...details }) {
    super(message);
    Object.assign(this, { status, code, field, details });
    this.isRefusal = status >= 400 && status < 500 && ![401, 408, 429].includes(status);
  }
}

/** The one axios instance. Calls resolve to the body and fail with an ApiError. */
export const http = axios.create({ baseURL: serverUrl, timeout: 20_000 });

/** Emits `unauthorized` when the token is dead, and `unreachable` when a call gets no answer. */
export const httpEvents = createEmitter();

export function setBearerToken(token) {
  http.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}

/** The options that make a write safe to repeat. */
export function withIdempotencyKey(key) {
  return { headers: { 'Idempotency-Key': key } };
}

/** Fetches a text file that the server makes, in the shape that `saveFile` takes. */
export async function downloadFile(url, options) {
  const { headers, data } = await http.request({ url, ...options, wholeResponse: true });
  const type = headers['content-type'].split(';')[0];
  const [, name] = /filename="(.+)"/.exec(headers['content-disposition']);
  // Decoding drops the mark that tells Excel that a CSV file is UTF-8.
  return { name, type, content: type === 'text/csv' ? data.replace(/^\uFEFF?/, '\uFEFF') : data };
}

function toApiError(error) {
  if (axios.isCancel(error)) throw error;
  const { response, config } = error;
  if (!response) httpEvents.emit('unreachable');
  // A late answer to an earlier account's call says nothing about this one.
  if (
    response?.status === 401 &&
    config.headers.Authorization === http.defaults.headers.common.Authorization
  ) {
    httpEvents.emit('unauthorized');
  }
  if (response?.data?.code) throw new ApiError(response.status, response.data);
  if (response?.status === 413)
    throw new ApiError(413, { code: 'too_large', message: t('errors.tooLarge') });
  throw new ApiError(0, { code: 'unreachable', message: t('errors.unreachable') });
}

http.interceptors.response.use(
  (response) => (response.config.wholeResponse ? response : response.data),
  toApiError,
);
