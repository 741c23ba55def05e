import { useRef, useState } from 'react';
import { ApiError, withIdempotencyKey } from '../api/http';
import { newId } from '../device/ids';
import { t } from '../i18n/translate';
import { isOffline } from '../live/connection';
import { showToast } from '../stores/overlays';

function toastError(error) {
  showToast(error.message);
}

function asApiError(error) {
  if (error instanceof ApiError) return error;
  console.error(error);
  return new ApiError(0, { code: 'unexpected', message: t('errors.unexpected') });
}

/**
 * The one way to write: `run(input)` calls `action(input, options)` and resolves to whether it
 * worked. It is blocked offline and while under way. Pass `options` on to the API call: its
 * idempotency key is reused when the same input is retried after an attempt of unknown outcome.
 */
export function useAction(action, { onError = toastError } = {}) {
  const [isBusy, setBusy] = useState(false);
  const attempt = useRef({});

  async function run(input) {
    if (attempt.current.isUnderWay) return false;
    const fingerprint = JSON.stringify(input ?? null);
    const key = attempt.current.fingerprint === fingerprint ? attempt.current.key : newId();
    attempt.current = { key, fingerprint, isUnderWay: true };
    setBusy(true);
    try {
      if (isOffline()) throw new ApiError(0, { code: 'offline', message: t('errors.offline') });
      await action(input, withIdempotencyKey(key));
      attempt.current = {};
      return true;
    } catch (error) {
      attempt.current = error.isRefusal ? {} : { key, fingerprint };
      onError(asApiError(error));
      return false;
    } finally {
      setBusy(false);
    }
  }

  return { run, isBusy };
}
