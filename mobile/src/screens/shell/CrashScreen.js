import { useTranslation } from 'react-i18next';
import { Standalone } from '../../components/layout/Standalone';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';

export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Standalone>
      <Text variant="title">{t('errors.crashTitle')}</Text>
      <Text tone="quiet">{t('errors.crashDetail')}</Text>
      <Button label={t('actions.retry')} onPress={retry} />
    </Standalone>
  );
}
