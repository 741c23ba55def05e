import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { showToast } from '../../stores/overlays';

/**
 * A form for a record that a colleague may change meanwhile. Fields that were not edited here
 * follow the record, so that saving never puts an old figure back.
 */
export function useRecordForm({ record, ...options }) {
  const path = usePathname();
  const { t } = useTranslation();
  const form = useServerForm({
    ...options,
    defaultValues: record,
    onDone() {
      showToast(t('forms.saved'));
      goBack(path);
    },
  });
  const { reset } = form;
  const latest = JSON.stringify(record);
  useEffect(() => reset(JSON.parse(latest), { keepDirtyValues: true }), [latest, reset]);
  return form;
}
