import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { PolicyList } from '../../components/policies/PolicyList';

export function PoliciesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PolicyList
        emptyMessage={t('policies.empty')}
        actionIcon="chevron-right"
        onPress={({ id }) => router.push(`/policies/${id}`)}
      />
    </Screen>
  );
}
