import { forbidden, invalid, notFound } from '../../infra/refusal.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { requireColleagues } from '../people/directory.js';
import { appendMessages } from './append.js';
import { readConversation } from './conversations.js';
import { insertMembers, membersOf } from './membership.js';
import { idsOfMentioningMessages } from './messages.js';
import {
  announceConversation,
  lockConversations,
  lockOwnConversation,
  renewRoster,
} from './roster.js';
import { requireRoomFor, setGroupPhoto } from './start.js';

async function lockGroup(tx, id) {
  const group = await lockOwnConversation(tx, id);
  if (group.type === 'group') return group;
  throw invalid('not_a_group', 'A direct chat always has the same two people');
}

function requireOwner({ actor }, group) {
  if (group.ownerId === actor.id) return group;
  throw forbidden('not_owner', 'Only the group’s owner can do this');
}

function findPerson({ db }, id) {
  const person = db.selectFrom('employees').select(['id', 'name', 'avatarKey']);
  return person.where('id', '=', id).executeTakeFirstOrThrow();
}

function addSystemLine(tx, conversation, action, { people = [], name = null, by = tx.actor } = {}) {
  const system = { action, name, people: people.map(({ id, name }) => ({ id, name })) };
  return appendMessages(tx, [{ conversation, sender: by, kind: 'system', system }]);
}

function update({ db }, { id }, changes) {
  return db.updateTable('conversations').set(changes).where('id', '=', id).execute();
}

async function handOver(tx, group, ownerId, by) {
  await update(tx, group, { ownerId });
  if (!ownerId) return;
  await addSystemLine(tx, group, 'ownerChanged', { people: [await findPerson(tx, ownerId)], by });
}

export async function changeGroup(context, id, { name, photoKey, ownerId }) {
  await context.transact(async (tx) => {
    const group = requireOwner(tx, await lockGroup(tx, id));
    if (name && name !== group.name) {
      await update(tx, group, { name });
      await addSystemLine(tx, group, 'renamed', { name });
    }
    if (photoKey !== undefined && photoKey !== group.photoKey) {
      await setGroupPhoto(tx, id, photoKey);
      await update(tx, group, { photoKey });
      await addSystemLine(tx, group, photoKey ? 'photoSet' : 'photoRemoved');
    }
    if (ownerId && ownerId !== group.ownerId) {
      if (!group.roster.firstSeqs.has(ownerId)) {
        throw invalid('not_a_member', 'The new owner must be in the group');
      }
      await handOver(tx, group, ownerId);
    }
    announceConversation(tx, id, group.roster.ids);
  });
  return readConversation(context, id);
}

export async function addMembers(context, id, memberIds) {
  await context.transact(async (tx) => {
    const group = requireOwner(tx, await lockGroup(tx, id));
    const newIds = [...new Set(memberIds)].filter((other) => !group.roster.firstSeqs.has(other));
    if (newIds.length === 0) return;
    requireRoomFor(group.roster.ids.length + newIds.length);
    const entries = await requireColleagues(tx, newIds);

    await insertMembers(tx, group, newIds);
    await renewRoster(tx, group);
    await addSystemLine(tx, group, 'added', { people: newIds.map((other) => entries.get(other)) });
    announceConversation(tx, id, group.roster.ids);
  });
  return readConversation(context, id);
}

async function takeOut(tx, group, employeeId, isLeaving) {
  const person = await findPerson(tx, employeeId);
  await tx.db
    .deleteFrom('conversationMembers')
    .where('conversationId', '=', group.id)
    .where('employeeId', '=', employeeId)
    .execute();
  await renewRoster(tx, group);
  await withdrawNotifications(tx, idsOfMentioningMessages(tx.db, group.id), [employeeId]);

  if (isLeaving) await addSystemLine(tx, group, 'left', { by: person });
  else await addSystemLine(tx, group, 'removed', { people: [person] });
  if (group.ownerId === employeeId) {
    const [longestStanding] = await membersOf(tx, group.id);
    await handOver(tx, group, longestStanding?.employeeId ?? null, person);
  }
  announceConversation(tx, group.id, [...group.roster.ids, employeeId]);
}

/** The owner removes anyone, and anyone removes themselves. */
export function removeMember(context, id, employeeId) {
  return context.transact(async (tx) => {
    const group = await lockGroup(tx, id);
    const isLeaving = employeeId === tx.actor.id;
    if (!isLeaving) requireOwner(tx, group);
    if (!group.roster.firstSeqs.has(employeeId)) throw notFound('Member');
    await takeOut(tx, group, employeeId, isLeaving);
  });
}

/** A leaver goes from every group. Their direct chats stay readable and take no more messages. */
export async function leaveEveryChat(tx, employeeId) {
  const memberships = await tx.db
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where('employeeId', '=', employeeId)
    .execute();
  const ids = memberships.map(({ conversationId }) => conversationId);

  for (const conversation of (await lockConversations(tx, ids)).values()) {
    if (conversation.type === 'group') {
      await takeOut(tx, conversation, employeeId, true);
    } else {
      await renewRoster(tx, conversation);
      announceConversation(tx, conversation.id, conversation.roster.ids);
    }
  }
}
