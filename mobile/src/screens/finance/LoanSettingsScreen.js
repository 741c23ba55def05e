import { loanSettingsInput } from '@companion/rules/loans/schemas';
import { useTranslation } from 'react-i18next';
import { saveLoanSettings } from '../../api/finance';
import { useRecordForm } from '../../components/finance/useRecordForm';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { useQuery } from '../../hooks/useQuery';
import { loanSettingsQuery } from '../../stores/finance';

function SettingsForm({ settings, title }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: loanSettingsInput,
    record: settings,
    send: saveLoanSettings,
  });
  return (
    <FormScreen form={form} title={title}>
      <TextField
        form={form}
        name="capPercent"
        numeric
        label={t('finance.settings.cap')}
        note={t('finance.settings.capNote')}
      />
      <TextField
        form={form}
        name="cutOffDay"
        numeric
        label={t('finance.settings.cutOff')}
        note={t('finance.settings.cutOffNote')}
      />
    </FormScreen>
  );
}

export function LoanSettingsScreen() {
  const { t } = useTranslation();
  const query = useQuery(loanSettingsQuery);
  const title = t('finance.pages.settings.name');
  if (query.data) return <SettingsForm settings={query.data} title={title} />;
  return (
    <Screen scroll title={title}>
      <Loaded query={query} />
    </Screen>
  );
}
