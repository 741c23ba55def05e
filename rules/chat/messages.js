import { EDIT_WINDOW } from './limits.js';

const EXCERPT_LENGTH = 200;

/** The start of a text, never cut inside a character. */
export function excerptOf(text) {
  if (!text || text.length <= EXCERPT_LENGTH) return text;
  return text.slice(0, EXCERPT_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** How a message appears inside a reply to it. */
export function quoteOf({ id, seq, senderId, sender, kind, text, deletedAt }) {
  const state = deletedAt ? 'deleted' : 'shown';
  return { state, id, seq, senderId, senderName: sender.name, kind, text: excerptOf(text) };
}

/** True for what can be replied to, reacted to, pinned and forwarded. */
export function hasContent({ kind, deletedAt }) {
  return kind !== 'system' && !deletedAt;
}

export function canEdit(message, employeeId, now) {
  return (
    hasContent(message) &&
    message.senderId === employeeId &&
    message.kind !== 'voice' &&
    !message.forwardedFromId &&
    now - Date.parse(message.sentAt) <= EDIT_WINDOW
  );
}

export function isMentioned({ mentions }, employeeId) {
  return mentions.some(({ id }) => id === employeeId);
}

export function isMuted({ mutedUntil }, now) {
  return Boolean(mutedUntil) && Date.parse(mutedUntil) > now;
}

export function linkTo({ conversationId, seq }) {
  return `/chats/${conversationId}${seq ? `?seq=${seq}` : ''}`;
}

/** What `linkTo` was given. */
export function placeIn(link) {
  const [, conversationId, seq] = /^\/chats\/([^?]+)(?:\?seq=(\d+))?$/.exec(link) ?? [];
  return { conversationId, ...(seq && { seq: Number(seq) }) };
}
