import { quoteOf } from '@companion/rules/chat/messages';
import { notFound } from '../../infra/refusal.js';
import { avatarUrlOf } from '../people/directory.js';

/** The messages that the caller may see: those of their chats, from when they joined. */
export function visibleMessages({ db, actor }) {
  return db.selectFrom('messages').innerJoin('conversationMembers as me', (join) =>
    join
      .onRef('me.conversationId', '=', 'messages.conversationId')
      .on('me.employeeId', '=', actor.id)
      // `+ 0` keeps SQLite from scanning from here instead of from a page's own, later, start.
      .on((eb) => eb('me.firstSeq', '<=', eb('messages.seq', '+', eb.lit(0)))),
  );
}

/** Selects all that `toMessage` needs, the sender and the quoted message included. */
export function withDetails(query) {
  return query
    .innerJoin('employees as sender', 'sender.id', 'messages.senderId')
    .leftJoin('messages as quoted', 'quoted.id', 'messages.replyToId')
    .leftJoin('employees as quotedSender', 'quotedSender.id', 'quoted.senderId')
    .selectAll('messages')
    .select(['sender.name as senderName', 'sender.avatarKey'])
    .select(['quoted.seq as quotedSeq', 'quoted.kind as quotedKind', 'quoted.text as quotedText'])
    .select(['quoted.senderId as quotedSenderId', 'quoted.deletedAt as quotedDeletedAt'])
    .select('quotedSender.name as quotedSenderName');
}

function quoteIn(row) {
  return quoteOf({
    id: row.replyToId,
    seq: row.quotedSeq,
    kind: row.quotedKind,
    text: row.quotedText,
    senderId: row.quotedSenderId,
    sender: { name: row.quotedSenderName },
    deletedAt: row.quotedDeletedAt,
  });
}

export function sendKeyOf(senderId, clientId) {
  return `${senderId}/${clientId}`;
}

export function toMessage(row, replyTo = row.replyToId ? quoteIn(row) : null) {
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    changeNo: row.changeNo,
    clientId: row.sendKey?.slice(row.senderId.length + 1) ?? null,
    senderId: row.senderId,
    sender: { id: row.senderId, name: row.senderName, avatarUrl: avatarUrlOf(row) ?? null },
    kind: row.kind,
    text: row.text ?? null,
    mediaKey: row.media?.mediaKey ?? null,
    durationSec: row.media?.durationSec ?? null,
    media: row.media ?? null,
    replyToId: replyTo?.id ?? null,
    replyTo,
    forwardedFromId: row.forwardedFromId ?? null,
    mentions: row.mentions ?? [],
    reactions: row.reactions ?? {},
    system: row.system ?? null,
    sentAt: row.sentAt,
    editedAt: row.editedAt ?? null,
    pinnedAt: row.pinnedAt ?? null,
    deletedAt: row.deletedAt ?? null,
  };
}

/** Hides the quote from a member whose history starts after the quoted message. */
export function asSeenFrom(message, firstSeq) {
  if (!message.replyTo || message.replyTo.seq >= firstSeq) return message;
  return { ...message, replyTo: { state: 'earlier', id: message.replyToId } };
}

/** Runs a query built on `visibleMessages`. */
export async function loadMessages(query) {
  const rows = await withDetails(query).select('me.firstSeq').execute();
  return rows.map((row) => asSeenFrom(toMessage(row), row.firstSeq));
}

export async function readMessage(context, id) {
  const [message] = await loadMessages(visibleMessages(context).where('messages.id', '=', id));
  if (!message) throw notFound('Message');
  return message;
}

export function idsOfMentioningMessages(db, conversationId) {
  return db
    .selectFrom('messages')
    .select('id')
    .where('conversationId', '=', conversationId)
    .where('mentions', 'is not', null);
}
