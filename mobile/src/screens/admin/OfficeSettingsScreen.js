import { officeSettingsInput } from '@companion/rules/office/schemas';
import { useTranslation } from 'react-i18next';
import { saveOfficeSettings } from '../../api/office';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { useMe } from '../../stores/account';
import { officeChoicesQuery } from '../../stores/office';
import { showToast } from '../../stores/overlays';

export function OfficeSettingsScreen() {
  const { t } = useTranslation();
  const { companyName, switchboard, timeZone, currency, currencyLocked } = useMe().office;
  const { timeZones = [], currencies = [] } = useQuery(officeChoicesQuery).data ?? {};
  const form = useServerForm({
    schema: officeSettingsInput,
    defaultValues: { companyName, switchboard, timeZone, currency },
    send: saveOfficeSettings,
    onDone() {
      showToast(t('forms.saved'));
      goBack();
    },
  });

  return (
    <FormScreen form={form}>
      <TextField form={form} name="companyName" label={t('admin.companyName')} />
      <SelectField
        form={form}
        name="timeZone"
        label={t('admin.timeZone')}
        note={t('admin.timeZoneNote')}
        options={timeZones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
      />
      <SelectField
        form={form}
        name="currency"
        label={t('admin.currency')}
        note={t('admin.currencyNote')}
        disabled={currencyLocked}
        options={currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }))}
      />
      <TextField
        form={form}
        name="switchboard"
        label={t('admin.switchboard')}
        note={t('admin.switchboardNote')}
        inputMode="tel"
      />
    </FormScreen>
  );
}
