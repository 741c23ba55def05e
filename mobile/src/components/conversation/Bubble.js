import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { discardQueued } from '../../stores/chat/outbox';
import { colorOfPerson, useColors } from '../../theme/useColors';
import { previewOf } from '../../utils/messageText';
import { Attachment } from '../media/Attachment';
import { isVisual } from '../media/kinds';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MessageText } from './MessageText';
import { Quote } from './Quote';
import { Reactions, hasReactions } from './Reactions';
import { Stamp, stampWidth } from './Stamp';
import { hasRightToLeft } from './textParts';

export const BUBBLE_RADIUS = 14;
const JOINED_RADIUS = 5;

function Aside({ icon, text, tone, variant, style }) {
  return (
    <View style={[styles.aside, style]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant={variant} tone={tone} style={styles.italic}>
        {text}
      </Text>
    </View>
  );
}

function uploadOf({ id, status, progress, clientId }) {
  if (id || status === 'refused') return undefined;
  return { progress, onCancel: () => discardQueued(clientId) };
}

/** The corners on the sender's side tighten where bubbles join, and the last one points at them. */
function cornersOf({ isOwn, startsRun, endsRun }) {
  const side = isOwn ? 'Right' : 'Left';
  return {
    [`borderTop${side}Radius`]: startsRun ? BUBBLE_RADIUS : JOINED_RADIUS,
    [`borderBottom${side}Radius`]: endsRun ? 2 : JOINED_RADIUS,
  };
}

function stampPlaceOf(message, file) {
  const { text, deletedAt } = message;
  if (hasReactions(message)) return 'atEnd';
  if (file && !text) return isVisual(file) ? 'overPicture' : 'inLastLine';
  return deletedAt || !hasRightToLeft(text) ? 'inLastLine' : 'atEnd';
}

export function Bubble({ ref, message, delivery, startsRun, endsRun, showsSender, onLongPress }) {
  const colors = useColors();
  const isOwn = Boolean(delivery);
  const tone = isOwn ? 'ownBubbleTime' : 'otherBubbleTime';
  const { text, deletedAt } = message;
  const file = message.media ?? message.file;
  const ticks = deletedAt ? null : delivery;
  const isForwarded = Boolean(message.forwardedFromId) && !deletedAt;
  const isHeaded = showsSender || isForwarded || Boolean(message.replyTo);

  const place = stampPlaceOf(message, file);
  const endRoom = place === 'inLastLine' ? stampWidth(message, ticks) : 0;
  const stamp = (
    <Stamp
      message={message}
      delivery={ticks}
      tone={place === 'overPicture' ? 'paper' : tone}
      style={[styles[place], place === 'overPicture' && { backgroundColor: colors.overPhoto }]}
    />
  );

  return (
    <View
      ref={ref}
      style={[
        styles.bubble,
        cornersOf({ isOwn, startsRun, endsRun }),
        file && styles.asWideAsFile,
        { backgroundColor: isOwn ? colors.ownBubble : colors.otherBubble },
      ]}
    >
      {showsSender ? (
        <Text
          variant="detail"
          weight="medium"
          numberOfLines={1}
          style={{ color: colorOfPerson(colors, message.senderId) }}
        >
          {message.sender.name}
        </Text>
      ) : null}
      {isForwarded ? (
        <Aside
          icon="share"
          text={t('conversation.bubble.forwarded')}
          variant="caption"
          tone={tone}
        />
      ) : null}
      {message.replyTo ? <Quote message={message} onLongPress={onLongPress} /> : null}
      {file ? (
        <View
          style={[
            isVisual(file) ? styles.picture : styles.voiceOrDocument,
            isHeaded && styles.underHead,
            place === 'overPicture' && styles.lastPicture,
          ]}
        >
          <Attachment
            messageId={message.id ?? message.clientId}
            media={message.media}
            file={message.file}
            upload={uploadOf(message)}
            isOwn={isOwn}
            caption={text}
            onLongPress={onLongPress}
          />
        </View>
      ) : null}
      {deletedAt ? (
        <Aside
          icon="cancel"
          text={previewOf(message)}
          tone={tone}
          style={{ marginRight: endRoom }}
        />
      ) : null}
      {text ? <MessageText message={message} endRoom={endRoom} /> : null}
      {hasReactions(message) ? <Reactions message={message}>{stamp}</Reactions> : stamp}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: BUBBLE_RADIUS },
  asWideAsFile: { maxWidth: 266 },
  picture: { marginHorizontal: -7, marginTop: -3, marginBottom: 4 },
  lastPicture: { marginBottom: -3 },
  voiceOrDocument: { marginTop: 2, marginBottom: 4, marginLeft: -2, marginRight: -6 },
  underHead: { marginTop: 4 },
  aside: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  italic: { fontStyle: 'italic' },
  inLastLine: { position: 'absolute', right: 8, bottom: 4 },
  overPicture: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 9,
    pointerEvents: 'none',
  },
  atEnd: {
    alignSelf: 'flex-end',
    marginLeft: 'auto',
    marginRight: -2,
    marginBottom: -2,
    paddingLeft: 6,
  },
});
