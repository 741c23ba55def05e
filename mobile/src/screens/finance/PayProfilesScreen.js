import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '../../components/directory/PeoplePicker';
import { Screen } from '../../components/layout/Screen';

export function PayProfilesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('finance.pages.people.name')}>
      <PeoplePicker onPick={({ id }) => router.push(`/finance/people/${id}`)} />
    </Screen>
  );
}
