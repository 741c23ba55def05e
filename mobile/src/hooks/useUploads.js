import { useEffect, useState } from 'react';
import { uploadMedia } from '../api/media';
import { newId } from '../device/ids';

/**
 * A form field's uploads, each `{ id, file, progress, error }` until `onUploaded(media)` takes it.
 * Submitting waits for them, and tries a failed one again, so that no file is silently left out.
 */
export function useUploads(form, onUploaded) {
  const [byId] = useState(() => new Map());
  const [uploads, setUploads] = useState([]);
  const redraw = () => setUploads([...byId.values()]);

  function update(id, change) {
    if (byId.has(id)) byId.set(id, { ...byId.get(id), ...change });
    redraw();
  }

  function cancel(id) {
    byId.get(id)?.attempt.abort();
    byId.delete(id);
    redraw();
  }

  async function send(id, file, signal) {
    const onProgress = (progress) => update(id, { progress });
    try {
      const media = await uploadMedia(file, { signal, onProgress, isPrivate: true });
      if (byId.delete(id)) onUploaded(media);
      redraw();
      return true;
    } catch (error) {
      update(id, { error });
      return false;
    }
  }

  function start({ id = newId(), file }) {
    const attempt = new AbortController();
    const outcome = send(id, file, attempt.signal);
    byId.set(id, { id, file, progress: 0, attempt, outcome });
    redraw();
    return outcome;
  }

  useEffect(() =>
    form.beforeSubmit(async () => {
      const outcomes = [...byId.values()].map((each) => (each.error ? start(each) : each.outcome));
      return (await Promise.all(outcomes)).every(Boolean);
    }),
  );
  useEffect(() => () => byId.forEach(({ attempt }) => attempt.abort()), [byId]);

  return { uploads, start, cancel };
}
