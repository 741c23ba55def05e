import { hasContent, isMentioned, isMuted } from '@companion/rules/chat/messages';
import { withQuoteFrom } from './window';

// How a conversation's row follows events. What cannot be worked out here sets `isStale`.

function unreadChangeFrom(conversation, message, myId) {
  if (message.senderId === myId || message.seq <= conversation.readSeq) return 0;
  if (message.seq > conversation.lastSeq) return hasContent(message) ? 1 : 0;
  return message.deletedAt ? -1 : 0;
}

export function withMessage(conversation, message, myId) {
  const { changeCount, lastSeq, readSeq, unreadCount, mentionCount, lastMessage } = conversation;
  if (message.changeNo <= changeCount) return conversation;
  if (message.changeNo > changeCount + 1) return { ...conversation, isStale: true };

  const isNew = message.seq > lastSeq;
  const unreadChange = unreadChangeFrom(conversation, message, myId);
  const namesMe = isMentioned(message, myId);
  const isRewritten = !isNew && message.seq > readSeq && (message.editedAt || message.deletedAt);
  const isLast = message.seq >= lastSeq;
  return {
    ...conversation,
    changeCount: message.changeNo,
    lastSeq: isNew ? message.seq : lastSeq,
    lastMessage: isLast ? message : withQuoteFrom(lastMessage, message),
    lastMessageAt: isNew ? message.sentAt : conversation.lastMessageAt,
    unreadCount: unreadCount + unreadChange,
    mentionCount: mentionCount + (namesMe && unreadChange > 0 ? 1 : 0),
    ...(isRewritten && (namesMe || mentionCount > 0) && { isStale: true }),
  };
}

function withReadSeq(conversation, seq) {
  const readSeq = Math.max(conversation.readSeq, seq);
  const isAllRead = readSeq >= conversation.lastSeq;
  return { ...conversation, readSeq, ...(isAllRead && { unreadCount: 0, mentionCount: 0 }) };
}

/** Reading shows at once; `unsentReadSeq` stays until the server has it. */
export function withUnsentRead(conversation, seq) {
  const read = withReadSeq(conversation, seq);
  return { ...read, markedUnread: false, unsentReadSeq: read.readSeq };
}

export function withMarker(conversation, { employeeId, seq, lastReadAt }, myId) {
  if (employeeId !== myId) {
    return seq > conversation.othersReadSeq
      ? { ...conversation, othersReadSeq: seq }
      : conversation;
  }
  if (seq < conversation.readSeq) return conversation;
  const isPartlyRead = seq < conversation.lastSeq && conversation.unreadCount > 0;
  return { ...withReadSeq(conversation, seq), lastReadAt, ...(isPartlyRead && { isStale: true }) };
}

/** Pinned first, then by last message. */
export function inListOrder(conversations) {
  const rank = ({ pinned, lastMessageAt, lastMessage, id }) =>
    `${Number(pinned)} ${lastMessageAt} ${lastMessage?.id ?? ''} ${id}`;
  return conversations
    .map((conversation) => [rank(conversation), conversation])
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([, conversation]) => conversation);
}

export function isUnread({ unreadCount, markedUnread }) {
  return unreadCount > 0 || markedUnread;
}

export function isQuiet(conversation, now) {
  return conversation.archived || isMuted(conversation, now);
}

/** What a chat adds to the app's badge. A quiet one adds only its mentions. */
export function badgeShareOf(conversation, now) {
  const { unreadCount, mentionCount, markedUnread } = conversation;
  return (isQuiet(conversation, now) ? mentionCount : unreadCount) || Number(markedUnread);
}
