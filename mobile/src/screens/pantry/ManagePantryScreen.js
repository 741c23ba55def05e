import { pantrySettingsInput } from '@companion/rules/pantry/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { savePantrySettings } from '../../api/pantry';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { MenuItemSheet } from '../../components/pantry/MenuItemSheet';
import { MenuSections } from '../../components/pantry/MenuSections';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { showToast } from '../../stores/overlays';
import { pantrySettingsQuery } from '../../stores/pantry';

function AllowanceForm({ settings }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: pantrySettingsInput,
    defaultValues: settings,
    send: (values, options) =>
      savePantrySettings(values, options).then(() => showToast(t('forms.saved'))),
  });
  return (
    <Card title={t('pantry.manage.allowance')}>
      <TextField
        form={form}
        name="weeklyPoints"
        label={t('pantry.manage.allowanceField')}
        note={t('pantry.manage.allowanceNote')}
        numeric
      />
      {form.isDirty ? <SubmitButton form={form} kind="tonal" label={t('actions.save')} /> : null}
    </Card>
  );
}

export function ManagePantryScreen() {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);

  return (
    <Screen
      scroll
      footer={
        <Button icon="plus" label={t('pantry.manage.newItem')} onPress={() => setEdited({})} />
      }
    >
      <Loaded query={useQuery(pantrySettingsQuery)}>
        {(settings) => <AllowanceForm key={settings.weeklyPoints} settings={settings} />}
      </Loaded>
      <MenuSections>
        {(items) => (
          <Card flush>
            {items.map((item) => (
              <Row
                key={item.id}
                title={item.name}
                detail={t('pantry.points', { count: item.points })}
                trailing={item.available ? null : <Pill label={t('pantry.unavailable')} />}
                onPress={() => setEdited(item)}
              />
            ))}
          </Card>
        )}
      </MenuSections>
      {edited ? <MenuItemSheet item={edited} onClose={() => setEdited(null)} /> : null}
    </Screen>
  );
}
