import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { PolicyList } from '../../components/policies/PolicyList';
import { Button } from '../../components/ui/Button';

export function AdminPoliciesScreen() {
  const { t } = useTranslation();
  const edit = (id) => router.push(`/admin/policies/${id}`);
  return (
    <Screen footer={<Button icon="plus" label={t('policies.add')} onPress={() => edit('new')} />}>
      <PolicyList
        emptyMessage={t('policies.emptyForAdmin')}
        actionIcon="pencil-outline"
        onPress={({ id }) => edit(id)}
      />
    </Screen>
  );
}
