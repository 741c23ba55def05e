import { TYPING_REPEAT } from '@companion/rules/chat/limits';
import { create } from 'zustand';
import { postTyping } from '../../api/chat';
import { isOffline, onLive } from '../../live/connection';
import { whileSignedIn } from '../account';

const SHOWN_FOR = 2 * TYPING_REPEAT;
const NOBODY = [];

const useTyping = create(() => ({}));
const reportedAt = new Map();

export function useTypists(conversationId) {
  return useTyping((typists) => typists[conversationId] ?? NOBODY);
}

export function reportTyping(conversationId) {
  const now = performance.now();
  if (isOffline() || now - reportedAt.get(conversationId) < TYPING_REPEAT) return;
  reportedAt.set(conversationId, now);
  postTyping(conversationId).catch(() => {});
}

/** A message ends its sender's typing for the others, so the next key must report afresh. */
export function endTyping(conversationId) {
  reportedAt.delete(conversationId);
}

function setTypist(conversationId, employeeId, typist) {
  const typists = useTyping.getState()[conversationId] ?? NOBODY;
  const old = typists.find(({ id }) => id === employeeId);
  if (!old && !typist) return;
  clearTimeout(old?.timer);
  const changed = old
    ? typists.map((other) => (other === old ? typist : other))
    : [...typists, typist];
  useTyping.setState({ [conversationId]: changed.filter(Boolean) });
}

onLive('typing', ({ conversationId, employeeId: id, name }) => {
  const timer = setTimeout(() => setTypist(conversationId, id), SHOWN_FOR);
  setTypist(conversationId, id, { id, name, timer });
});
onLive('message.new', ({ conversationId, senderId }) => setTypist(conversationId, senderId));
whileSignedIn(() => () => useTyping.setState({}, true));
