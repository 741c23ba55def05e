import { eraseMessage, patchMessage, postForward, switchPin, switchReaction } from '../../api/chat';
import { myId } from './conversations';
import { receiveMessage } from './sync';

export function toggleReaction({ id, reactions }, emoji) {
  return switchReaction(id, emoji, !reactions[emoji]?.includes(myId())).then(receiveMessage);
}

export function editMessage({ id }, { text, mentions = [] }) {
  const mentionIds = mentions.map((person) => person.id);
  return patchMessage(id, { text, mentionIds }).then(receiveMessage);
}

export function deleteMessage({ id }) {
  return eraseMessage(id).then(receiveMessage);
}

export function setMessagePinned({ id }, isPinned) {
  return switchPin(id, isPinned).then(receiveMessage);
}

export function forwardMessages(messageIds, conversationIds, options) {
  return postForward({ messageIds, conversationIds }, options);
}
