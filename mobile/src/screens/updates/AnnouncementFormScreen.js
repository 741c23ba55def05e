import { announcementInput } from '@companion/rules/updates/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { saveUpdate } from '../../api/updates';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotoField } from '../../components/form/PhotoField';
import { TextField } from '../../components/form/TextField';
import { LoadedPage } from '../../components/layout/LoadedPage';
import { WithdrawButton } from '../../components/updates/WithdrawButton';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { showToast } from '../../stores/overlays';
import { announcementQuery } from '../../stores/updates';

function AnnouncementForm({ announcement = {} }) {
  const { t } = useTranslation();
  const { id, title = '', body = '', imageKey = null } = announcement;
  const form = useServerForm({
    schema: announcementInput,
    defaultValues: { title, body, imageKey },
    send: (values, options) => saveUpdate('announcements', id, values, options),
    onDone() {
      showToast(t(id ? 'forms.saved' : 'updates.manage.published'));
      goBack('/admin/updates/announcement');
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(id ? 'updates.manage.editAnnouncement' : 'updates.manage.newAnnouncement')}
      submitLabel={id ? undefined : t('updates.manage.publish')}
      below={
        id && <WithdrawButton kind="announcements" update={announcement} onWithdrawn={goBack} />
      }
    >
      <TextField form={form} name="title" label={t('updates.manage.title')} />
      <TextField
        form={form}
        name="body"
        label={t('updates.manage.body')}
        multiline
        numberOfLines={8}
      />
      <PhotoField form={form} name="imageKey" label={t('updates.manage.image')} />
    </FormScreen>
  );
}

export function AnnouncementFormScreen() {
  const { id } = useLocalSearchParams();
  const query = useQuery(announcementQuery, { id }, { enabled: Boolean(id) });
  if (!id) return <AnnouncementForm />;
  // A newer version than the cached one starts the form again, so that it is not overwritten.
  return (
    <LoadedPage query={query}>
      {(announcement) => (
        <AnnouncementForm key={announcement.editedAt} announcement={announcement} />
      )}
    </LoadedPage>
  );
}
