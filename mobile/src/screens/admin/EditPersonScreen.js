import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PersonForm } from '../../components/admin/PersonForm';
import { LoadedPage } from '../../components/layout/LoadedPage';
import { useQuery } from '../../hooks/useQuery';
import { personQuery } from '../../stores/admin';

export function EditPersonScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <LoadedPage query={useQuery(personQuery, { id })} title={t('staff.form.edit')}>
      {(person) => <PersonForm person={person} />}
    </LoadedPage>
  );
}
