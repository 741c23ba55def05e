import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { platformName } from '../../device/platform';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Why a denied `camera` or `microphone` is needed, and the way to allow it. */
export function PermissionHelp({ permission, reason, onRetry }) {
  const { t } = useTranslation();
  const isPhone = platformName !== 'web';
  return (
    <View style={styles.help}>
      <Icon name={`${permission}-off`} size={36} />
      <View role="alert" style={styles.words}>
        <Text weight="medium" center>
          {reason ?? t(`media.permission.${permission}`)}
        </Text>
        <Text variant="detail" tone="quiet" center>
          {t(isPhone ? 'media.permission.onPhone' : 'media.permission.inBrowser')}
        </Text>
      </View>
      {isPhone ? (
        <Button
          kind="tonal"
          label={t('media.permission.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      ) : null}
      {onRetry ? (
        <Button kind="text" label={t('media.permission.retry')} onPress={onRetry} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  help: { alignItems: 'center', gap: 12, padding: 16 },
  words: { gap: 4 },
});
