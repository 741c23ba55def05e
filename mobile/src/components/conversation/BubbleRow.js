import { memo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { nudge } from '../../device/haptics';
import { t } from '../../i18n/translate';
import { Avatar } from '../ui/Avatar';
import { Bubble } from './Bubble';
import { Flash } from './Flash';
import { MenuButton } from './MenuButton';
import { Refusal } from './Refusal';
import { SelectionCover } from './SelectionCover';
import { Swipeable } from './SwipeToReply';
import { useOpenConversation, useView } from './viewState';

const AVATAR_SIZE = 32;
const LONG_PRESS_MS = 320;

/** The props that open a message's menu by a long press or a right click. */
function useMenuGestures(message, isOwn) {
  const { actions } = useOpenConversation();
  const bubbleRef = useRef(null);
  const isHeld = useRef(false);

  function openMenu() {
    if (message.deletedAt) return;
    bubbleRef.current.measureInWindow((x, y, width, height) =>
      actions.show('menu', { message, anchor: { x, y, width, height, isOwn } }),
    );
  }

  const gestures = {
    onLongPress() {
      isHeld.current = true;
      nudge();
      openMenu();
    },
    onContextMenu(event) {
      event.preventDefault();
      openMenu();
    },
    onTouchEnd(event) {
      // A browser would otherwise tap whatever part of the menu is now under the finger.
      if (isHeld.current && event.cancelable) event.preventDefault();
      isHeld.current = false;
    },
  };
  return { bubbleRef, openMenu, gestures };
}

/** `delivery` is null on other people's messages. */
export const BubbleRow = memo(function BubbleRow({
  message,
  delivery,
  startsRun,
  endsRun,
  isGroup,
}) {
  const isOwn = Boolean(delivery);
  const isLive = Boolean(message.id) && !message.deletedAt;
  const showsSender = isGroup && !isOwn;
  const isSelecting = useView(({ selected }) => selected.length > 0);
  const highlight = useView((view) =>
    view.highlight?.seq === message.seq ? view.highlight : null,
  );
  const { bubbleRef, openMenu, gestures } = useMenuGestures(message, isOwn);

  const line = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_MS}
      {...gestures}
      style={[styles.line, isSelecting && styles.besideTicks]}
    >
      {({ hovered }) => (
        <>
          <View style={[styles.spread, isOwn && styles.own]}>
            {showsSender && !isSelecting ? (
              <View style={styles.avatar}>
                {endsRun ? <Avatar of={message.sender} size={AVATAR_SIZE} /> : null}
              </View>
            ) : null}
            <View style={[styles.holder, !isOwn && styles.beforeGutter]}>
              <Bubble
                ref={bubbleRef}
                message={message}
                delivery={delivery}
                startsRun={startsRun}
                endsRun={endsRun}
                showsSender={showsSender && startsRun}
                onLongPress={gestures.onLongPress}
              />
              {message.deletedAt || isSelecting ? null : (
                <MenuButton isOwn={isOwn} isRowHovered={hovered} onPress={openMenu} />
              )}
            </View>
          </View>
          {delivery === 'refused' ? <Refusal message={message} /> : null}
        </>
      )}
    </Pressable>
  );

  return (
    <View
      role="article"
      aria-label={isOwn ? t('conversation.you') : message.sender.name}
      aria-current={highlight ? true : undefined}
      style={startsRun && styles.apart}
    >
      {highlight ? <Flash occasion={highlight} /> : null}
      <Swipeable message={message}>{line}</Swipeable>
      {isSelecting && isLive ? <SelectionCover message={message} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  apart: { marginTop: 6 },
  line: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    cursor: 'auto',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  besideTicks: { paddingLeft: 8 + AVATAR_SIZE + 6 },
  spread: { flexDirection: 'row', alignItems: 'flex-end' },
  own: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE, marginRight: 6 },
  holder: { flexShrink: 1, maxWidth: '86%' },
  beforeGutter: { marginRight: 36 },
});
