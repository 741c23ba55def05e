import { useDeferredValue, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';

/**
 * The way to a message's menu for a keyboard, a screen reader or a mouse. It lies beside the
 * bubble and is drawn only while hovered or focused.
 */
export function MenuButton({ isOwn, isRowHovered, onPress }) {
  const backgroundColor = useColors().otherBubble;
  const [isFocused, setFocused] = useState(false);
  // It draws nothing at first, so it need not hold up a row's first frame.
  if (!useDeferredValue(true, false)) return null;
  return (
    <Pressable
      role="button"
      aria-label={t('conversation.bubble.actions')}
      aria-haspopup="menu"
      onPress={onPress}
      onLongPress={onPress}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.target, isOwn ? styles.before : styles.after]}
    >
      {({ hovered, pressed }) =>
        isRowHovered || isFocused || hovered || pressed ? (
          <View style={[styles.disc, { backgroundColor }]}>
            <Icon name="dots-horizontal" size={20} />
          </View>
        ) : null
      }
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    bottom: -5,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  before: { left: -44 },
  after: { right: -44 },
  disc: { padding: 4, borderRadius: 14 },
});
