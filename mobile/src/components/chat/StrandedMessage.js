import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversations } from '../../stores/chat/conversations';
import { discardQueued } from '../../stores/chat/outbox';
import { useQueue } from '../../stores/chat/queue';
import { useColors } from '../../theme/useColors';
import { previewOf } from '../../utils/messageText';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The first refused message whose chat has gone, and which therefore has no bubble to show in. */
export function StrandedMessage() {
  const { t } = useTranslation();
  const backgroundColor = useColors().errorTint;
  const { byId, isLoaded } = useConversations();
  const stranded = useQueue(({ items }) =>
    items.find(({ status, conversationId }) => status === 'refused' && !byId.has(conversationId)),
  );
  if (!isLoaded || !stranded) return null;

  return (
    <View role="alert" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.words}>
        <Text variant="detail" weight="bold" tone="error">
          {t('chat.list.stranded')}
        </Text>
        <Text variant="detail" numberOfLines={4} selectable>
          {previewOf(stranded)}
        </Text>
      </View>
      <Button
        kind="text"
        destructive
        label={t('actions.delete')}
        onPress={() => discardQueued(stranded.clientId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingVertical: 8,
  },
  words: { flex: 1 },
});
