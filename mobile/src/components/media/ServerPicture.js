import { useEffect, useState } from 'react';
import { sourceOf } from '../../api/media';
import { onLive } from '../../live/connection';
import { Picture } from './Picture';

/** Fills its parent with a picture from the server. One that fails is tried on reconnecting. */
export function ServerPicture({ path, size, fallback = null, ...picture }) {
  const [failedPath, setFailedPath] = useState(null);
  useEffect(
    () => (failedPath ? onLive('resync', () => setFailedPath(null)) : undefined),
    [failedPath],
  );

  if (failedPath === path) return fallback;
  return <Picture {...picture} source={sourceOf(path, size)} onError={() => setFailedPath(path)} />;
}
