import { useCallback, useEffect } from 'react';
import { loadPicture, loadedPicture } from '../../device/pictureCache.web';
import { useResolved } from '../../hooks/useResolved';

const FILL = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

export function Picture({ source: { uri, headers }, contentFit = 'cover', label = '', onError }) {
  const token = headers?.Authorization;
  const { data, error } = useResolved(
    useCallback(
      async () => token && loadPicture({ uri, headers: { Authorization: token } }),
      [uri, token],
    ),
  );
  useEffect(() => {
    if (error) onError?.();
  }, [error, onError]);

  const src = headers ? (data ?? loadedPicture(uri)) : uri;
  return src ? <img src={src} alt={label} style={{ ...FILL, objectFit: contentFit }} /> : null;
}
