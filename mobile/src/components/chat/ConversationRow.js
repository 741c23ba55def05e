import { isMuted } from '@companion/rules/chat/messages';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { isQuiet } from '../../stores/chat/summary';
import { useColors } from '../../theme/useColors';
import { formatRecent } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ConversationAvatar';
import { useRowLine } from './useRowLine';

const AVATAR_SIZE = 52;
const PADDING = 8;

/** A row's height, unless the text is enlarged. */
export const ROW_HEIGHT = AVATAR_SIZE + 2 * PADDING;

const DELIVERY_ICONS = {
  waiting: { name: 'clock-outline', tone: 'quiet' },
  refused: { name: 'alert-circle', tone: 'error' },
  sent: { name: 'check', tone: 'quiet' },
  read: { name: 'check-all', tone: 'accent' },
};

function Marks({ conversation: { unreadCount, mentionCount, markedUnread, pinned }, muted }) {
  const colors = useColors();
  const dot = { backgroundColor: muted ? colors.quiet : colors.primary };
  return (
    <>
      {pinned ? <Icon name="pin" size={16} /> : null}
      {mentionCount > 0 ? <Icon name="at" size={20} tone="link" /> : null}
      {markedUnread && unreadCount === 0 ? <View style={[styles.dot, dot]} /> : null}
      <Badge count={unreadCount} muted={muted} />
    </>
  );
}

function spokenLabel(t, conversation, { line, time, muted }) {
  const { title, unreadCount, mentionCount, markedUnread, pinned } = conversation;
  return [
    title,
    unreadCount > 0 && t('chat.row.unread', { count: unreadCount }),
    markedUnread && t('chat.row.markedUnread'),
    mentionCount > 0 && t('chat.row.mentioned'),
    [line.lead, line.text].filter(Boolean).join(' '),
    line.delivery && t(`chat.row.${line.delivery}`),
    time,
    pinned && t('chat.row.pinned'),
    muted && t('chat.row.muted'),
  ]
    .filter(Boolean)
    .join(', ');
}

function menuGestures(label, open) {
  return {
    onLongPress: open,
    onContextMenu(event) {
      event.preventDefault();
      open();
    },
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: open,
  };
}

/** `onOpen` and `onMenu` are given the conversation's id, so that one function serves every row. */
export const ConversationRow = memo(function ConversationRow({
  conversation,
  isSelected,
  onOpen,
  onMenu,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const { id, title, lastMessageAt } = conversation;
  const line = useRowLine(conversation, { showsDraft: !isSelected });
  const time = formatRecent(lastMessageAt, now);
  const muted = isMuted(conversation, now);

  return (
    <Tap
      label={spokenLabel(t, conversation, { line, time, muted })}
      aria-current={isSelected || undefined}
      onPress={() => onOpen(id)}
      {...(onMenu && menuGestures(t('chat.row.actions'), () => onMenu(id)))}
      style={[styles.row, isSelected && { backgroundColor: colors.selected }]}
    >
      <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={[styles.line, styles.main]}>
            <Text weight="medium" numberOfLines={1} style={styles.shrinking}>
              {title}
            </Text>
            {muted ? <Icon name="bell-off-outline" size={15} /> : null}
          </View>
          {line.delivery ? <Icon size={16} {...DELIVERY_ICONS[line.delivery]} /> : null}
          <Text variant="small" tone="quiet">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="detail" tone={line.tone ?? 'quiet'} numberOfLines={1} style={styles.main}>
            {line.lead ? (
              <Text variant="detail" tone={line.leadTone}>{`${line.lead} `}</Text>
            ) : null}
            {line.text}
          </Text>
          <Marks conversation={conversation} muted={isQuiet(conversation, now)} />
        </View>
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: PADDING,
    userSelect: 'none',
  },
  lines: { flex: 1, minWidth: 0, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 22 },
  main: { flex: 1, minWidth: 0 },
  shrinking: { flexShrink: 1 },
  dot: { width: 14, height: 14, margin: 4, borderRadius: 7 },
});
