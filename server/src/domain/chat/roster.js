import { LRUCache } from 'lru-cache';
import { forAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { toPeople } from '../../infra/live/audience.js';
import { notFound } from '../../infra/refusal.js';
import { asSeenFrom } from './messages.js';

// A conversation gets a new `rosterId` whenever its members change, so an entry is never stale.
function createRosterCache() {
  return new LRUCache({ maxSize: 500_000, sizeCalculation: ({ ids }) => ids.length + 1 });
}

async function loadRosters(db, conversationIds) {
  const rosters = new Map(
    conversationIds.map((id) => [id, { ids: [], firstSeqs: new Map(), hasLeaver: false }]),
  );
  const members = await forAll(conversationIds, (chunk) =>
    db
      .selectFrom('conversationMembers')
      .innerJoin('employees', 'id', 'employeeId')
      .select(['conversationId', 'employeeId', 'firstSeq', 'active'])
      .where('conversationId', 'in', chunk),
  );
  for (const { conversationId, employeeId, firstSeq, active } of members) {
    const roster = rosters.get(conversationId);
    roster.ids.push(employeeId);
    roster.firstSeqs.set(employeeId, firstSeq);
    roster.hasLeaver ||= !active;
  }
  return rosters;
}

async function withRosters({ db, services }, conversations) {
  const cache = services.part(createRosterCache);
  for (const conversation of conversations) conversation.roster = cache.get(conversation.rosterId);
  const lacking = conversations.filter(({ roster }) => !roster);
  const ids = lacking.map(({ id }) => id);
  const loaded = await loadRosters(db, ids);

  for (const conversation of lacking) {
    conversation.roster = loaded.get(conversation.id);
    // A leaver may be taken back on, and nothing tells chat when.
    if (!conversation.roster.hasLeaver) cache.set(conversation.rosterId, conversation.roster);
  }
  return new Map(conversations.map((conversation) => [conversation.id, conversation]));
}

/**
 * Conversations by id, each with its `roster`. Every change to a conversation starts here: the
 * lock is what keeps its numbers free of gaps and its audience exact.
 */
export async function lockConversations(tx, ids) {
  const conversations = await forAll([...new Set(ids)].sort(), (chunk) =>
    tx.db
      .selectFrom('conversations')
      .select(['id', 'type', 'name', 'photoKey', 'ownerId', 'rosterId', 'lastSeq', 'changeCount'])
      .where('id', 'in', chunk)
      .orderBy('id')
      .forUpdate(),
  );
  return withRosters(tx, conversations);
}

export function requireMember(conversation, employeeId) {
  if (!conversation?.roster.firstSeqs.has(employeeId)) throw notFound('Chat');
  return conversation;
}

export async function lockOwnConversation(tx, id) {
  return requireMember((await lockConversations(tx, [id])).get(id), tx.actor.id);
}

/** Call after changing the members of a locked conversation. */
export async function renewRoster(tx, conversation) {
  conversation.rosterId = newId();
  await tx.db
    .updateTable('conversations')
    .set({ rosterId: conversation.rosterId })
    .where('id', '=', conversation.id)
    .execute();
  await withRosters(tx, [conversation]);
}

export function announceConversation(tx, conversationId, employeeIds) {
  tx.publish(toPeople(employeeIds), 'conversation.changed', { conversationId });
}

/** Sends a message to the members who may see it, without its quote to those who joined since. */
export function announceMessage(tx, { roster, lastSeq }, type, message) {
  if (message.seq === lastSeq && !message.replyTo) {
    return tx.publish(toPeople(roster.ids), type, message);
  }
  const { seq, replyTo } = message;
  const joinedBy = (position) => (id) => roster.firstSeqs.get(id) <= position;
  const seesAll = joinedBy(replyTo?.seq ?? seq);
  const latecomers = roster.ids.filter((id) => joinedBy(seq)(id) && !seesAll(id));
  tx.publish(toPeople(roster.ids.filter(seesAll)), type, message);
  if (latecomers.length > 0) tx.publish(toPeople(latecomers), type, asSeenFrom(message, seq));
}
