import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { previewOf } from '../../utils/messageText';
import { Tap } from '../ui/Tap';
import { Excerpt } from './Excerpt';
import { useOpenConversation } from './viewState';

export function Quote({ message: { replyTo: quote, seq }, onLongPress }) {
  const { timeline } = useOpenConversation();
  const me = useMe();
  const frame = [styles.quote, { backgroundColor: useColors().bubbleInset }];

  if (quote.state !== 'shown') {
    return (
      <View style={frame}>
        <Excerpt message={quote} style={styles.excerpt} />
      </View>
    );
  }
  return (
    <Tap
      filled
      label={t('conversation.bubble.quote', { name: quote.senderName, text: previewOf(quote) })}
      onPress={() => timeline.jumpTo(quote.seq, { from: seq })}
      onLongPress={onLongPress}
      style={frame}
    >
      <Excerpt
        title={quote.senderId === me.id ? t('conversation.you') : quote.senderName}
        message={quote}
        style={styles.excerpt}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  quote: { marginVertical: 3, borderRadius: 6, overflow: 'hidden' },
  excerpt: { paddingVertical: 3 },
});
