import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/useColors';

export function Spinner({ tone = 'link', ...props }) {
  const { t } = useTranslation();
  const color = useColors()[tone];
  return <ActivityIndicator aria-label={t('states.loading')} color={color} {...props} />;
}
