import { PixelRatio, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { formatPhoneTime } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DELIVERY_LOOKS = {
  waiting: { name: 'clock-outline', size: 14 },
  sent: { name: 'check' },
  read: { name: 'check-all', tone: 'bubbleLink' },
  refused: { name: 'alert-circle', tone: 'error' },
};

/** The room that the last line of text leaves for the stamp. */
export function stampWidth(message, delivery) {
  const words = 38 + (message.editedAt ? 35 : 0);
  return words * PixelRatio.getFontScale() + (delivery ? 19 : 0) + (message.pinnedAt ? 15 : 0);
}

/** The corner of a bubble: its time and, on one's own, how far it has got. */
export function Stamp({ message, delivery, tone, style }) {
  const time = formatPhoneTime(message.sentAt ?? message.queuedAt);
  return (
    <View style={[styles.stamp, style]}>
      {message.pinnedAt ? (
        <Icon name="pin" size={12} tone={tone} label={t('conversation.bubble.pinned')} />
      ) : null}
      <Text variant="tiny" tone={tone} style={styles.time}>
        {message.editedAt && !message.deletedAt
          ? `${t('conversation.bubble.edited')} ${time}`
          : time}
      </Text>
      {delivery ? (
        <Icon
          size={16}
          {...DELIVERY_LOOKS[delivery]}
          tone={tone === 'paper' ? tone : (DELIVERY_LOOKS[delivery].tone ?? tone)}
          label={t(`conversation.delivery.${delivery}`)}
          style={styles.tick}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 16 },
  time: { userSelect: 'none' },
  tick: { width: 16, textAlign: 'center' },
});
