import { siteInput, siteNameInput } from '@companion/rules/lunch/schemas';
import { useTranslation } from 'react-i18next';
import { addLunchSite, renameLunchSite } from '../../api/lunch';
import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** Renames `site`, or without one adds a site. */
export function SiteSheet({ site, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: site ? siteNameInput : siteInput,
    defaultValues: { name: site?.name ?? '', siteCode: '' },
    send: site ? ({ name }, options) => renameLunchSite(site.id, name, options) : addLunchSite,
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(site ? 'lunch.admin.rename' : 'lunch.admin.add')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('lunch.admin.name')} />
      {site ? null : (
        <TextField
          form={form}
          name="siteCode"
          label={t('lunch.admin.siteCode')}
          note={t('lunch.admin.siteCodeNote')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </FormSheet>
  );
}
