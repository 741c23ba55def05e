import { canEdit } from '@companion/rules/chat/messages';
import { serverNow } from '../../stores/account';
import { saveMedia } from '../../stores/media';
import { hasReactions } from './Reactions';

/** The lines of a message's menu, as `[key, icon, onPress]`. */
export function menuChoices(message, { actions, myId, canWrite }) {
  const copy = message.text && ['copy', 'content-copy', () => actions.copy([message])];
  const remove = ['delete', 'trash-can-outline', () => actions.remove([message])];
  if (!message.id) return [copy, remove].filter(Boolean);

  const isEditable = canWrite && canEdit(message, myId, serverNow());
  const [pinKey, pinIcon] = message.pinnedAt
    ? ['unpin', 'pin-off-outline']
    : ['pin', 'pin-outline'];
  return [
    canWrite && ['reply', 'reply-outline', () => actions.reply(message)],
    copy,
    message.media && ['save', 'tray-arrow-down', () => saveMedia(message.media)],
    ['forward', 'share-outline', () => actions.show('forward', { messages: [message] })],
    isEditable && ['edit', 'pencil-outline', () => actions.edit(message)],
    [pinKey, pinIcon, () => actions.togglePinned(message)],
    ['select', 'checkbox-marked-circle-outline', () => actions.toggleSelected(message)],
    hasReactions(message) && [
      'reactors',
      'emoticon-outline',
      () => actions.show('reactors', { message }),
    ],
    ['info', 'information-outline', () => actions.show('info', { message })],
    message.senderId === myId && remove,
  ].filter(Boolean);
}
