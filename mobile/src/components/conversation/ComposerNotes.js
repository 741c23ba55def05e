import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Excerpt } from './Excerpt';

const COUNTED_FROM = 200;

/** The message being edited or replied to. */
export function ComposerStrip({ editing, replyTo, onCancel }) {
  const { t } = useTranslation();
  const title = editing
    ? t('conversation.composer.editing')
    : t('conversation.composer.replyingTo', { name: replyTo.sender.name });
  return (
    <View style={styles.strip}>
      <Icon name={editing ? 'pencil-outline' : 'reply'} size={24} tone="accent" />
      <Excerpt title={title} message={editing ?? replyTo} style={styles.excerpt} />
      <IconButton
        icon="close"
        tone="quiet"
        label={t(`conversation.composer.${editing ? 'cancelEdit' : 'cancelReply'}`)}
        onPress={onCancel}
      />
    </View>
  );
}

/** Near the limit, how much `room` is left. Text beyond it is kept, so a paste is never cut. */
export function LengthNote({ room }) {
  const { t } = useTranslation();
  if (room > COUNTED_FROM) return null;
  const isOver = room < 0;
  return (
    <Text
      role={isOver ? 'alert' : undefined}
      variant="caption"
      tone={isOver ? 'error' : 'quiet'}
      style={styles.length}
    >
      {t(`conversation.composer.${isOver ? 'tooLong' : 'remaining'}`, { count: Math.abs(room) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingRight: 8,
    paddingTop: 6,
  },
  excerpt: { flex: 1 },
  length: { paddingHorizontal: 16, paddingTop: 6, textAlign: 'right' },
});
