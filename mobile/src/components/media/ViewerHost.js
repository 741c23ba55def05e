import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useResolved } from '../../hooks/useResolved';
import { t } from '../../i18n/translate';
import { closeViewer, useViewer } from '../../stores/media';
import { showToast } from '../../stores/overlays';

async function loadViewer() {
  try {
    const { Viewer } = await import('./Viewer');
    return Viewer;
  } catch {
    closeViewer();
    showToast(t('errors.unreachable'));
  }
}

function LoadedViewer(props) {
  const { data: Viewer } = useResolved(loadViewer);
  return Viewer ? <Viewer {...props} /> : null;
}

/** Draws what `viewMedia` asks for. The video player and the zoom library load on first use. */
export function ViewerHost() {
  const viewing = useViewer();
  const pathname = usePathname();
  useEffect(() => closeViewer, [pathname]);
  return viewing.items.length > 0 ? <LoadedViewer {...viewing} /> : null;
}
