import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useResolved } from '../../hooks/useResolved';
import { closeViewer, useViewer } from '../../stores/media';
import { loadViewer } from './loadViewer';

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
