import { QUICK_REACTIONS } from '@companion/rules/chat/limits';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeldFocus } from '../../device/desktop';
import { useBackKey } from '../../device/useBackKey';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { BUBBLE_RADIUS } from './Bubble';
import { menuChoices } from './menuChoices';
import { placeMenu } from './menuPlace';

const TARGET = 44;
const PADDING = 4;
const GAP = 8;
const PILL_HEIGHT = TARGET + 2 * PADDING;
const PILL_WIDTH = (QUICK_REACTIONS.length + 1) * TARGET + 2 * PADDING;

function QuickReactions({ message, actions, choose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const myId = useMe().id;
  return (
    <View role="group" style={[styles.pill, { backgroundColor: colors.chatBar }]}>
      {QUICK_REACTIONS.map((emoji) => {
        const isMine = Boolean(message.reactions[emoji]?.includes(myId));
        return (
          <Tap
            key={emoji}
            role="menuitem"
            label={t(`conversation.menu.${isMine ? 'unreact' : 'react'}`, { emoji })}
            onPress={choose(() => actions.react(message, emoji))}
            style={[styles.reaction, isMine && { backgroundColor: colors.highlight }]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Tap>
        );
      })}
      <IconButton
        role="menuitem"
        icon="plus"
        tone="quiet"
        label={t('conversation.menu.moreEmoji')}
        onPress={() => actions.show('emoji', { message })}
      />
    </View>
  );
}

function usePlace(anchor, height) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bottom = window.height - Math.max(insets.bottom, keyboardHeight);
  const room = { top: insets.top, bottom, width: window.width };
  return placeMenu(anchor, { width: PILL_WIDTH, height }, room);
}

/** Dims everything but the bubble. */
function Spotlight({ anchor: { x: left, y: top, width, height }, onPress }) {
  const window = useWindowDimensions();
  const boxShadow = `0 0 0 ${window.width + window.height}px ${useColors().scrim}`;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onContextMenu={(event) => event.preventDefault()}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <View style={[styles.spot, { left, top, width, height, boxShadow }]} />
    </Pressable>
  );
}

function Menu({ message, anchor, actions, canWrite }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().chatBar;
  const choices = menuChoices(message, { actions, myId: useMe().id, canWrite });
  const canReact = canWrite && Boolean(message.id);
  const height = (canReact ? PILL_HEIGHT + GAP : 0) + choices.length * TARGET + 2 * PADDING;
  const place = usePlace(anchor, height);
  const menuRef = useRef(null);
  useHeldFocus(menuRef);
  useBackKey(actions.dismiss);

  const choose = (action) => () => {
    actions.dismiss();
    action();
  };

  return (
    <>
      <Spotlight anchor={anchor} onPress={actions.dismiss} />
      <View
        ref={menuRef}
        role="menu"
        aria-label={t('conversation.bubble.actions')}
        accessibilityViewIsModal
        onAccessibilityEscape={actions.dismiss}
        tabIndex={-1}
        style={[styles.menu, place]}
      >
        {canReact ? <QuickReactions message={message} actions={actions} choose={choose} /> : null}
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={[styles.card, anchor.isOwn && styles.atRight, { backgroundColor }]}
        >
          {choices.map(([key, icon, action]) => (
            <Tap key={key} role="menuitem" onPress={choose(action)} style={styles.choice}>
              <Icon name={icon} tone={key === 'delete' ? 'error' : 'quiet'} />
              <Text tone={key === 'delete' ? 'error' : 'text'}>
                {t(`conversation.menu.${key}`)}
              </Text>
            </Tap>
          ))}
        </ScrollView>
      </View>
    </>
  );
}

export function MessageMenu(props) {
  return (
    <Portal>
      <Menu {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { overflow: 'hidden', cursor: 'auto' },
  spot: { position: 'absolute', borderRadius: BUBBLE_RADIUS },
  menu: {
    position: 'absolute',
    width: PILL_WIDTH,
    gap: GAP,
    pointerEvents: 'box-none',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  pill: { flexDirection: 'row', padding: PADDING, borderRadius: PILL_HEIGHT / 2 },
  reaction: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emoji: { fontSize: 26, lineHeight: 34 },
  card: { alignSelf: 'flex-start', minWidth: 208, paddingVertical: PADDING, borderRadius: 14 },
  atRight: { alignSelf: 'flex-end' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TARGET,
    paddingHorizontal: 16,
  },
});
