import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';
import { Tap } from './Tap';
import { Text } from './Text';

/** A value between minus and plus; a missing handler disables its button. `onPress` opens a list. */
export function Stepper({ label, text, onLess, onMore, onPress, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [Frame, tapping] = onPress ? [Tap, { onPress, label: `${label}: ${text}` }] : [View];
  return (
    <View role="group" aria-label={label} style={[styles.stepper, style]}>
      <Text variant="detail" weight="medium" tone="quiet">
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: colors.field }]}>
        <IconButton
          icon="minus"
          label={t('actions.decrease', { label })}
          disabled={!onLess}
          onPress={onLess}
        />
        <Frame {...tapping} style={styles.value}>
          <Text variant="title" tone={onPress ? 'onSelected' : 'text'} aria-live="polite" center>
            {text}
          </Text>
        </Frame>
        <IconButton
          icon="plus"
          label={t('actions.increase', { label })}
          disabled={!onMore}
          onPress={onMore}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 4 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: 8 },
  value: { flexGrow: 1, minHeight: 44, justifyContent: 'center', borderRadius: 8 },
});
