import { MAX_GROUP_SIZE } from '@companion/rules/chat/limits';
import { newId } from '../../infra/ids.js';
import { invalid } from '../../infra/refusal.js';
import { replaceMedia } from '../media/references.js';
import { requireColleagues } from '../people/directory.js';
import { readConversation } from './conversations.js';
import { insertMembers } from './membership.js';
import { announceConversation } from './roster.js';

export function requireRoomFor(memberCount) {
  if (memberCount <= MAX_GROUP_SIZE) return;
  throw invalid('group_full', `A group can have up to ${MAX_GROUP_SIZE} members`);
}

export function setGroupPhoto(tx, id, photoKey) {
  const rules = { kinds: ['image'], field: 'photoKey' };
  return replaceMedia(tx, { holder: 'conversation', id }, [photoKey], rules);
}

async function create(tx, { type, name, photoKey = null }, everyone) {
  const pairKey = type === 'direct' ? everyone.join('/') : null;
  const details = pairKey ? { pairKey } : { name, photoKey, ownerId: tx.actor.id };
  const origin = { createdById: tx.actor.id, lastMessageAt: tx.now };
  const created = await tx.db
    .insertInto('conversations')
    .values({ id: newId(), rosterId: newId(), type, ...details, ...origin })
    .onConflict((clash) => clash.column('pairKey').doNothing())
    .returning(['id', 'lastSeq'])
    .executeTakeFirst();
  if (!created) {
    const existing = tx.db.selectFrom('conversations').select('id').where('pairKey', '=', pairKey);
    return (await existing.executeTakeFirstOrThrow()).id;
  }

  await insertMembers(tx, created, everyone);
  if (details.photoKey) await setGroupPhoto(tx, created.id, photoKey);
  announceConversation(tx, created.id, everyone);
  return created.id;
}

/** Two people have one direct chat, whoever asks and however often. */
export async function startConversation(context, input) {
  const everyone = [...new Set([context.actor.id, ...input.memberIds])].sort();
  if (input.type === 'direct' && everyone.length !== 2) {
    throw invalid('bad_input', 'A direct chat is with one other person', { field: 'memberIds' });
  }
  requireRoomFor(everyone.length);

  const id = await context.transact(async (tx) => {
    await requireColleagues(tx, everyone);
    return create(tx, input, everyone);
  });
  return readConversation(context, id);
}
