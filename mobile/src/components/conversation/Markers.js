import { HOUR } from '@companion/rules/common/durations';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/translate';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { formatPhoneDay } from '../../utils/dates';
import { systemLineOf } from '../../utils/messageText';
import { Text } from '../ui/Text';
import { WallpaperNote } from './WallpaperNote';

// Midnight falls on a quarter hour in every zone.
const DAY_CHECK = HOUR / 4;

export function DayPill({ time, ...props }) {
  return <WallpaperNote text={formatPhoneDay(time, useNow(DAY_CHECK))} {...props} />;
}

export function SystemLine({ message }) {
  return <WallpaperNote text={systemLineOf(message, useMe().id)} />;
}

export function UnreadDivider() {
  return (
    <View style={[styles.divider, { backgroundColor: useColors().otherBubble }]}>
      <Text
        role="heading"
        aria-level={2}
        variant="caption"
        weight="medium"
        tone="bubbleLink"
        center
      >
        {t('conversation.list.unread')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: 10, marginBottom: 4, paddingVertical: 5, opacity: 0.92 },
});
