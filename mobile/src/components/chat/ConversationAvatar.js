import { Avatar } from '../ui/Avatar';

/** A direct chat wears the colleague's own colour, as in the directory. */
export function ConversationAvatar({ conversation: { id, peer, title, avatarUrl }, size }) {
  return <Avatar of={peer ?? { id, name: title, avatarUrl }} size={size} />;
}
