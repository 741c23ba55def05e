import { previewOf } from '../../utils/messageText';
import { MessageRow } from '../chat/MessageRow';
import { Avatar } from '../ui/Avatar';

/** A pin or a search hit of this conversation, by its sender. */
export function FoundRow({ message, ...row }) {
  return (
    <MessageRow
      message={message}
      leading={<Avatar of={message.sender} size={40} />}
      title={message.sender.name}
      detail={previewOf(message)}
      {...row}
    />
  );
}
