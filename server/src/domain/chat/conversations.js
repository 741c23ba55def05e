import { isMentioned } from '@companion/rules/chat/messages';
import { chunksOf } from '../../infra/db/bulk.js';
import { notFound } from '../../infra/refusal.js';
import { avatarUrlOf, findEntries } from '../people/directory.js';
import { ownConversations } from './membership.js';
import { loadMessages, visibleMessages } from './messages.js';
import { readUpTo } from './reading.js';

function unreadOf(query, actor) {
  return query
    .whereRef('messages.seq', '>', 'me.readSeq')
    .where('messages.senderId', '<>', actor.id)
    .where('messages.kind', '<>', 'system')
    .where('messages.deletedAt', 'is', null);
}

// One statement, so that the unread count and the change count describe the same moment.
function loadRows(own, actor) {
  return own
    .selectAll('me')
    .selectAll('conversations')
    .select((eb) => {
      const messages = eb
        .selectFrom('messages')
        .whereRef('conversationId', '=', 'conversations.id');
      return [
        unreadOf(messages, actor).select(eb.fn.countAll().as('count')).as('unreadCount'),
        messages.whereRef('seq', '=', 'lastSeq').select('messages.id').as('lastMessageId'),
      ];
    })
    .orderBy('lastMessageAt', 'desc')
    .orderBy('lastMessageId', (order) => order.desc().nullsLast())
    .orderBy('conversations.id', 'desc')
    .execute();
}

function loadMembers(own) {
  return own
    .innerJoin('conversationMembers as member', 'member.conversationId', 'me.conversationId')
    .select(['member.conversationId', 'member.employeeId', 'member.firstSeq', 'member.readSeq'])
    .execute();
}

function loadUnreadMentions(own, actor) {
  return unreadOf(own.innerJoin('messages', 'messages.conversationId', 'me.conversationId'), actor)
    .where('messages.mentions', 'is not', null)
    .select(['messages.conversationId', 'messages.seq', 'messages.mentions'])
    .execute();
}

async function loadLastMessages(context, rows) {
  const ids = rows.flatMap(({ lastMessageId }) => lastMessageId ?? []);
  const pages = chunksOf(ids).map((chunk) =>
    loadMessages(visibleMessages(context).where('messages.id', 'in', chunk)),
  );
  return new Map((await Promise.all(pages)).flat().map((message) => [message.id, message]));
}

function byConversation(rows) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row.conversationId)) groups.set(row.conversationId, []);
    groups.get(row.conversationId).push(row);
  }
  return (id) => groups.get(id) ?? [];
}

async function describe(context, own) {
  const { actor } = context;
  const peerIdOf = ({ pairKey }) => pairKey?.split('/').find((id) => id !== actor.id);
  const rows = await loadRows(own, actor);
  const peerIds = rows.flatMap((row) => peerIdOf(row) ?? []);
  const [membersIn, mentionsIn, lastMessages, peers] = await Promise.all([
    loadMembers(own).then(byConversation),
    loadUnreadMentions(own, actor).then(byConversation),
    loadLastMessages(context, rows),
    findEntries(context, peerIds),
  ]);

  return rows.map((row) => {
    const members = membersIn(row.id);
    const others = members.filter(({ employeeId }) => employeeId !== actor.id);
    const peer = peers.get(peerIdOf(row)) ?? null;
    // In place, because copying hundreds of rows this wide is slow.
    return Object.assign(row, {
      peer,
      title: row.name ?? peer?.name ?? '',
      avatarUrl: peer?.avatarUrl ?? avatarUrlOf({ avatarKey: row.photoKey }),
      memberIds: members.map(({ employeeId }) => employeeId).sort(),
      lastMessage: lastMessages.get(row.lastMessageId) ?? null,
      othersReadSeq: Math.max(0, ...others.map(readUpTo)),
      mentionCount: mentionsIn(row.id).filter(
        (message) => message.seq <= row.lastSeq && isMentioned(message, actor.id),
      ).length,
    });
  });
}

/** All of the caller's conversations, last message first, in five queries however many there are. */
export async function listConversations(context) {
  return { items: await describe(context, ownConversations(context)) };
}

export async function readConversation(context, id) {
  const own = ownConversations(context).where('me.conversationId', '=', id);
  const [conversation] = await describe(context, own);
  if (!conversation) throw notFound('Chat');
  return conversation;
}
