import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Picture from 'react-native-qrcode-svg';
import { useColors } from '../../theme/useColors';

/** Dark on light in both themes, inside the blank margin that scanners need. */
export function QrCode({ value, label, size = 240 }) {
  const { t } = useTranslation();
  const { paper, ink } = useColors();
  return (
    <View role="img" aria-label={label ?? t('scanning.qrCode')} style={styles.frame}>
      <Picture value={value} size={size} quietZone={size / 7} color={ink} backgroundColor={paper} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: 8, overflow: 'hidden' },
});
