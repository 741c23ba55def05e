import { t } from '../../i18n/translate';
import { confirm } from '../../stores/overlays';

export function confirmDiscard() {
  return confirm({
    title: t('forms.discardTitle'),
    message: t('forms.discardMessage'),
    confirmLabel: t('forms.discard'),
    cancelLabel: t('forms.keepEditing'),
    destructive: true,
  });
}
