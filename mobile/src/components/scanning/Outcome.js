import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { lookOf } from '../ui/tones';

const ICONS = {
  success: 'check-circle',
  error: 'close-circle',
  warning: 'alert',
  info: 'information',
};

/** What a scan came to, in a colour, an icon and words. Without a `tone`, it is still under way. */
export function Outcome({ tone, title, detail }) {
  const colors = useColors();
  const { text, fill } = lookOf(tone ?? 'neutral');
  return (
    <View
      key={title}
      role={tone ? 'alert' : 'status'}
      style={[styles.outcome, { backgroundColor: colors[fill], borderColor: colors[text] }]}
    >
      {tone ? (
        <Icon name={ICONS[tone]} size={56} tone={text} />
      ) : (
        <ActivityIndicator aria-hidden size={56} />
      )}
      <Text variant="headline" tone={text} center>
        {title}
      </Text>
      {detail ? <Text center>{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: 4, padding: 20, borderRadius: 12, borderWidth: 2 },
});
