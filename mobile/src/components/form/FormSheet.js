import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../stores/overlays';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from './SubmitButton';

/**
 * A Sheet for one `useServerForm`, which asks before it loses changes. `submit` holds the
 * button's props; `hasUnsaved` narrows what is worth asking about.
 */
export function FormSheet({ form, submit, hasUnsaved = form.isDirty, onClose, ...sheet }) {
  const { t } = useTranslation();

  async function close() {
    if (!hasUnsaved || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={<SubmitButton form={form} label={t('actions.save')} {...submit} />}
    />
  );
}
