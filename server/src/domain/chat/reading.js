import { toPeople } from '../../infra/live/audience.js';
import { forbidden } from '../../infra/refusal.js';
import { settleNotifications } from '../notifications/notify.js';
import { listMembers, membersOf, requireMembership, updateMembership } from './membership.js';
import { idsOfMentioningMessages, readMessage } from './messages.js';
import { announceConversation } from './roster.js';

/** How far a member has really read: a newcomer's starting position is not reading. */
export function readUpTo({ firstSeq, readSeq }) {
  return readSeq >= firstSeq ? readSeq : 0;
}

/**
 * Once two others have read this far, everyone's ticks already show it, and only the authors care
 * who else has. Telling all 500 members of each of 500 reads would swamp a large group.
 */
async function whoCares(tx, conversationId, fromSeq, toSeq) {
  const members = await membersOf(tx, conversationId);
  const ids = members.map(({ employeeId }) => employeeId);
  if (members.filter((member) => readUpTo(member) >= toSeq).length <= 2) return ids;

  const authors = await tx.db
    .selectFrom('messages')
    .select('senderId')
    .distinct()
    .where('conversationId', '=', conversationId)
    .where('seq', '>', fromSeq)
    .where('seq', '<=', toSeq)
    .execute();
  const caring = new Set([tx.actor.id, ...authors.map(({ senderId }) => senderId)]);
  return ids.filter((id) => caring.has(id));
}

/** Only moves forward, and never past the last message. It also ends "marked unread". */
export function moveReadMarker(context, conversationId, wantedSeq) {
  return context.transact(async (tx) => {
    const employeeId = tx.actor.id;
    const { readSeq, lastReadAt, lastSeq, markedUnread } = await requireMembership(
      tx,
      conversationId,
    );
    if (markedUnread) {
      await updateMembership(tx, conversationId, { markedUnread: false }).execute();
      announceConversation(tx, conversationId, [employeeId]);
    }

    const seq = Math.min(wantedSeq, lastSeq);
    const moved = await updateMembership(tx, conversationId, { readSeq: seq, lastReadAt: tx.now })
      .where('readSeq', '<', seq)
      .returning('lastReadAt')
      .executeTakeFirst();
    if (!moved) return { conversationId, employeeId, seq: Math.max(seq, readSeq), lastReadAt };

    const marker = { conversationId, employeeId, seq, ...moved };
    tx.publish(toPeople(await whoCares(tx, conversationId, readSeq, seq)), 'read.marker', marker);
    const seen = idsOfMentioningMessages(tx.db, conversationId)
      .where('seq', '>', readSeq)
      .where('seq', '<=', seq);
    await settleNotifications(tx, seen);
    return marker;
  });
}

export async function listReaders(context, messageId) {
  const { conversationId, senderId, seq } = await readMessage(context, messageId);
  if (senderId !== context.actor.id) {
    throw forbidden('not_author', 'Only its sender sees who has read a message');
  }
  const { items } = await listMembers(context, conversationId);
  return {
    items: items
      .filter(({ id, firstSeq }) => id !== senderId && firstSeq <= seq)
      .map((member) => ({ ...member, hasRead: member.readSeq >= seq })),
  };
}
