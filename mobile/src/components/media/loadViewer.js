import { t } from '../../i18n/translate';
import { closeViewer } from '../../stores/media';
import { showToast } from '../../stores/overlays';

export async function loadViewer() {
  try {
    const { Viewer } = await import('./Viewer');
    return Viewer;
  } catch {
    closeViewer();
    showToast(t('errors.unreachable'));
  }
}
