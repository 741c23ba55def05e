import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useOpenConversation } from './viewState';

export function hasReactions(message) {
  return Object.keys(message.reactions ?? {}).length > 0;
}

/** A chip for each emoji, which a tap toggles and a long press explains. `children` end the line. */
export function Reactions({ message, children }) {
  const { actions } = useOpenConversation();
  const colors = useColors();
  const me = useMe();

  return (
    <View style={styles.reactions}>
      {Object.entries(message.reactions).map(([emoji, ids]) => {
        const isMine = ids.includes(me.id);
        return (
          <Tap
            key={emoji}
            filled
            label={t('conversation.bubble.reaction', { emoji, count: ids.length })}
            aria-pressed={isMine}
            onPress={() => actions.react(message, emoji)}
            onLongPress={() => actions.show('reactors', { message })}
            style={styles.target}
          >
            <View
              style={[styles.chip, { backgroundColor: colors[isMine ? 'primary' : 'bubbleInset'] }]}
            >
              <Text>{emoji}</Text>
              <Text variant="caption" weight="bold" tone={isMine ? 'onPrimary' : 'bubbleLink'}>
                {ids.length}
              </Text>
            </View>
          </Tap>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  reactions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4, marginBottom: 2 },
  // Taller than the chip that it draws, for a thumb.
  target: { paddingVertical: 8, marginVertical: -8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 28,
    paddingHorizontal: 8,
    borderRadius: 14,
  },
});
