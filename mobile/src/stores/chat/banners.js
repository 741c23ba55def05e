import { excerptOf, isMentioned, linkTo, placeIn } from '@companion/rules/chat/messages';
import { onLive } from '../../live/connection';
import { previewOf } from '../../utils/messageText';
import { serverNow, useAccount } from '../account';
import { inboxQuery, pushService, silenceNotifications } from '../notifications';
import { conversationEvents, getConversation, myId, refreshConversations } from './conversations';
import { isBeingRead } from './reading';
import { isQuiet } from './summary';
import { messageEvents } from './sync';
import { keepsTraces } from './traces';

async function announce(message) {
  const { id, conversationId, seq, sender, kind } = message;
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
    seq,
  });
}

/** The `{ conversationId, seq }` that an alert is about. Both are undefined outside chat. */
function subjectOf({ module, link, seq }) {
  return module === 'chat' ? { seq, ...placeIn(link) } : {};
}

function forgetAlerts(isGone) {
  const matches = (alert) => isGone(subjectOf(alert));
  pushService.withdraw(matches);
  // The inbox is fetched again only when it is opened, and until then its cache holds the words.
  inboxQuery.patch((data) =>
    data.items.some(matches)
      ? { ...data, items: data.items.filter((item) => !matches(item)) }
      : data,
  );
}

// Reading in another tab or on another device ends the alert here too.
function withdrawRead(marker) {
  if (marker.employeeId !== myId()) return;
  pushService.withdraw((alert) => {
    const { conversationId, seq } = subjectOf(alert);
    return conversationId === marker.conversationId && seq <= marker.seq;
  });
}

onLive('message.new', announce);
onLive('read.marker', withdrawRead);
keepsTraces(() => (inboxQuery.get().data?.items ?? []).map(subjectOf).filter(({ seq }) => seq));
messageEvents.on('message', ({ deletedAt, ...gone }) => {
  if (!deletedAt) return;
  forgetAlerts(
    ({ conversationId, seq }) => conversationId === gone.conversationId && seq === gone.seq,
  );
});
conversationEvents.on('lost', (id) => forgetAlerts(({ conversationId }) => conversationId === id));
silenceNotifications((alert) => isBeingRead(subjectOf(alert).conversationId));
