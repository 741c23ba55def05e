import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Standalone } from '../../components/layout/Standalone';
import { Hint } from '../../components/ui/Hint';
import { useAccount } from '../../stores/account';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const start = useAccount(({ status }) => (status === 'signedIn' ? '/' : '/sign-in'));
  const action = { label: t('errors.goHome'), onPress: () => router.replace(start) };
  return (
    <Standalone>
      <Hint icon="map-marker-question-outline" message={t('errors.notFound')} action={action} />
    </Standalone>
  );
}
