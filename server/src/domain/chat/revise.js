import { EDIT_WINDOW } from '@companion/rules/chat/limits';
import { canEdit } from '@companion/rules/chat/messages';
import { MINUTE } from '@companion/rules/common/durations';
import { forbidden, invalid } from '../../infra/refusal.js';
import { detachMedia } from '../media/references.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { toJson } from './append.js';
import { changeMessage, requireContent } from './change.js';
import { dropTerms } from './indexing.js';
import { resolveMentions, reviseAlerts } from './mentions.js';

const NO_CONTENT = {
  text: null,
  media: null,
  replyToId: null,
  forwardedFromId: null,
  mentions: null,
  reactions: null,
  editedAt: null,
  pinnedAt: null,
};

function requireAuthor({ actor }, { senderId, kind }) {
  if (senderId === actor.id && kind !== 'system') return;
  throw forbidden('not_author', 'You can only change your own messages');
}

function requireEditable(tx, message) {
  requireAuthor(tx, message);
  requireContent(message);
  if (canEdit(message, tx.actor.id, tx.now)) return;
  throw canEdit(message, tx.actor.id, Date.parse(message.sentAt))
    ? invalid('too_late', `A message can be edited for ${EDIT_WINDOW / MINUTE} minutes`)
    : invalid('not_editable', 'Voice notes and forwarded messages cannot be edited');
}

export function editMessage(context, id, input) {
  return changeMessage(context, id, async (tx, message, { conversation, save }) => {
    requireEditable(tx, message);
    const text = input.text.trim() ? input.text : null;
    if (!text && !message.media) throw invalid('bad_input', 'Write a message first');
    if (text === message.text) return;

    const named = [...message.mentions.map((person) => person.id), ...(input.mentionIds ?? [])];
    const mentions = await resolveMentions(tx, conversation, text, named);
    const edited = await save({ text, mentions: toJson(mentions), editedAt: tx.now });
    await dropTerms(tx, [id]);
    await reviseAlerts(tx, conversation, message, edited);
  });
}

/** The row stays, so that numbers have no gaps. Quotes and previews are read from it, and so empty too. */
export function deleteMessage(context, id) {
  return changeMessage(context, id, async (tx, message, { save }) => {
    requireAuthor(tx, message);
    if (message.deletedAt) return;

    await save({ ...NO_CONTENT, deletedAt: tx.now });
    await dropTerms(tx, [id]);
    await withdrawNotifications(tx, id);
    if (message.media) await detachMedia(tx, { holder: 'message', id });
  });
}
