import { excerptOf, isMentioned, linkTo } from '@companion/rules/chat/messages';
import { onLive } from '../../live/connection';
import { previewOf } from '../../utils/messageText';
import { serverNow, useAccount } from '../account';
import { inboxQuery, pushService, silenceNotifications } from '../notifications';
import { getConversation, refreshConversations } from './conversations';
import { isBeingRead } from './reading';
import { isQuiet } from './summary';
import { messageEvents } from './sync';

async function announce(message) {
  const { id, conversationId, sender, kind } = message;
  const { me } = useAccount.getState();
  if (sender.id === me.id || kind === 'system' || me.mutedModules.includes('chat')) return;
  // A mention comes as a notification of its own, which no chat's mute stops.
  if (isMentioned(message, me.id)) return;

  if (!getConversation(conversationId)) await refreshConversations(conversationId);
  const conversation = getConversation(conversationId);
  if (!conversation || isQuiet(conversation, serverNow()) || isBeingRead(conversationId)) return;

  const preview = excerptOf(previewOf(message));
  pushService.receive({
    id,
    module: 'chat',
    title: conversation.title,
    body: conversation.type === 'group' ? `${sender.name}: ${preview}` : preview,
    link: linkTo({ conversationId }),
  });
}

// The inbox is fetched again only when it is opened, and until then its cache holds the words.
function forgetAlert(message) {
  const isAboutIt = ({ link }) => link === linkTo(message);
  inboxQuery.patch((data) =>
    data.items.some(isAboutIt)
      ? { ...data, items: data.items.filter((item) => !isAboutIt(item)) }
      : data,
  );
}

onLive('message.new', announce);
messageEvents.on('message', (message) => message.deletedAt && forgetAlert(message));
silenceNotifications(({ module, link }) => module === 'chat' && isBeingRead(link.split(/[/?]/)[2]));
