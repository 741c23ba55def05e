import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function LunchButton() {
  const { t } = useTranslation();
  return (
    <Button icon="qrcode-scan" label={t('lunch.scanIn')} onPress={() => router.push('/lunch')} />
  );
}
