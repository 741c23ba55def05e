import { insertAll } from '../../infra/db/bulk.js';
import { toPeople } from '../../infra/live/audience.js';
import { notFound } from '../../infra/refusal.js';
import { findEntries } from '../people/directory.js';

export function ownConversations({ db, actor }) {
  return db
    .selectFrom('conversationMembers as me')
    .innerJoin('conversations', 'conversations.id', 'me.conversationId')
    .where('me.employeeId', '=', actor.id);
}

export async function requireMembership(context, conversationId) {
  const membership = await ownConversations(context)
    .select(['firstSeq', 'readSeq', 'markedUnread', 'lastReadAt', 'lastSeq', 'changeCount'])
    .where('me.conversationId', '=', conversationId)
    .executeTakeFirst();
  if (!membership) throw notFound('Chat');
  return membership;
}

export function updateMembership({ db, actor }, conversationId, changes) {
  return db
    .updateTable('conversationMembers')
    .set(changes)
    .where('conversationId', '=', conversationId)
    .where('employeeId', '=', actor.id);
}

/** New members see, and have to read, only what follows the conversation's last message. */
export function insertMembers({ db, now }, { id: conversationId, lastSeq }, employeeIds) {
  const shared = { conversationId, joinedAt: now, firstSeq: lastSeq + 1, readSeq: lastSeq };
  const rows = employeeIds.map((employeeId) => ({ ...shared, employeeId }));
  return insertAll(db, 'conversationMembers', rows);
}

/** Longest-standing first. */
export function membersOf({ db }, conversationId) {
  return db
    .selectFrom('conversationMembers')
    .select(['employeeId', 'joinedAt', 'firstSeq', 'readSeq', 'lastReadAt'])
    .where('conversationId', '=', conversationId)
    .orderBy('firstSeq')
    .orderBy('joinedAt')
    .orderBy('employeeId')
    .execute();
}

async function requireMembers(context, conversationId) {
  const members = await membersOf(context, conversationId);
  if (!members.some(({ employeeId }) => employeeId === context.actor.id)) throw notFound('Chat');
  return members;
}

export async function listMembers(context, conversationId) {
  const members = await requireMembers(context, conversationId);
  const ids = members.map(({ employeeId }) => employeeId);
  const entries = await findEntries(context, ids);
  const items = members
    .filter(({ employeeId }) => entries.has(employeeId))
    .map((member) => ({ ...member, ...entries.get(member.employeeId) }));
  return { items: items.sort((a, b) => a.name.localeCompare(b.name)) };
}

/** Nothing is stored: the app repeats it while someone types, and forgets it soon after. */
export async function announceTyping(context, conversationId) {
  const { id: employeeId, name } = context.actor;
  const members = await requireMembers(context, conversationId);
  const others = members.map((member) => member.employeeId).filter((id) => id !== employeeId);
  context.publish(toPeople(others), 'typing', { conversationId, employeeId, name });
}
