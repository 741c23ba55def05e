import { profileInput } from '@companion/rules/people/profile';
import { useTranslation } from 'react-i18next';
import { saveProfile } from '../../api/account';
import { updateMe } from '../../auth/session';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotoField } from '../../components/form/PhotoField';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { useMe } from '../../stores/account';
import { showToast } from '../../stores/overlays';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { avatarKey, deskLocation } = useMe();
  const form = useServerForm({
    schema: profileInput,
    defaultValues: { avatarKey, deskLocation },
    send: saveProfile,
    onDone(me) {
      updateMe(me);
      showToast(t('forms.saved'));
      goBack('/settings/profile');
    },
  });

  return (
    <FormScreen form={form} title={t('settings.editProfile')}>
      <PhotoField
        round
        form={form}
        name="avatarKey"
        label={t('settings.photo')}
        note={t('settings.photoNote')}
      />
      <TextField
        form={form}
        name="deskLocation"
        label={t('settings.desk')}
        note={t('settings.deskNote')}
      />
    </FormScreen>
  );
}
