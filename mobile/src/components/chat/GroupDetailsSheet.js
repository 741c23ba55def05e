import { groupDetails } from '@companion/rules/chat/schemas';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../hooks/useServerForm';
import { PhotoField } from '../form/PhotoField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../ui/Sheet';

/** A group's name and photo, for a new group or an existing `group`. */
export function GroupDetailsSheet({ title, submitLabel, group, send, onDone, onClose }) {
  const { t } = useTranslation();
  const defaultValues = { name: group?.name ?? '', photoKey: group?.photoKey ?? null };
  const form = useServerForm({ schema: groupDetails, defaultValues, send, onDone });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('chat.info.name')}
        autoFocus={!group}
        onSubmitEditing={form.submit}
      />
      <PhotoField round form={form} name="photoKey" label={t('chat.info.photo')} />
    </Sheet>
  );
}
