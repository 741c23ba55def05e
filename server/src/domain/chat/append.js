import { insertAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { toMessage } from './messages.js';
import { announceMessage } from './roster.js';

export function toJson(value) {
  return value && Object.keys(value).length > 0 ? JSON.stringify(value) : null;
}

function advanceCounts({ db, now }, conversationIds) {
  const lastSeq = db
    .selectFrom('messages')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .whereRef('conversationId', '=', 'conversations.id');
  return db
    .updateTable('conversations')
    .set((eb) => ({
      lastSeq,
      changeCount: eb(eb('changeCount', '-', eb.ref('lastSeq')), '+', lastSeq),
      lastMessageAt: now,
    }))
    .where('id', 'in', conversationIds)
    .execute();
}

/**
 * Numbers, stores and announces checked messages, in two statements however many there are. A
 * draft is a message's content with its locked `conversation` and its `sender`.
 */
export async function appendMessages(tx, drafts) {
  if (drafts.length === 0) return [];
  const sentAt = tx.now.toISOString();
  const rows = [];

  const messages = drafts.map((draft) => {
    const { conversation, sender, media, mentions, system, replyTo = null } = draft;
    const row = {
      id: draft.id ?? newId(),
      conversationId: conversation.id,
      seq: (conversation.lastSeq += 1),
      changeNo: (conversation.changeCount += 1),
      senderId: sender.id,
      sendKey: draft.sendKey ?? null,
      kind: draft.kind,
      text: draft.text ?? null,
      replyToId: replyTo?.id ?? null,
      forwardedFromId: draft.forwardedFromId ?? null,
      sentAt,
    };
    rows.push({ ...row, media: toJson(media), mentions: toJson(mentions), system: toJson(system) });

    const { name: senderName, avatarKey } = sender;
    const message = toMessage({ ...row, media, mentions, system, senderName, avatarKey }, replyTo);
    announceMessage(tx, conversation, 'message.new', message);
    return message;
  });

  await insertAll(tx.db, 'messages', rows);
  await advanceCounts(tx, [...new Set(rows.map((row) => row.conversationId))]);
  return messages;
}
