import { MUTED_FOR_EVER } from '@companion/rules/chat/limits';
import { DAY, HOUR, after } from '@companion/rules/common/durations';
import { readConversation } from './conversations.js';
import { requireMembership, updateMembership } from './membership.js';
import { announceConversation } from './roster.js';

function muteEnd(mute, now) {
  const ends = { eightHours: after(now, 8 * HOUR), week: after(now, 7 * DAY) };
  return { ...ends, always: MUTED_FOR_EVER, off: null }[mute];
}

/** Pin, archive, mute and "marked unread" are private: only the caller's own devices hear. */
export async function setPreferences(context, id, { mute, ...flags }) {
  await context.transact(async (tx) => {
    await requireMembership(tx, id);
    const changes = { ...flags, ...(mute && { mutedUntil: muteEnd(mute, tx.now) }) };
    if (Object.keys(changes).length === 0) return;
    await updateMembership(tx, id, changes).execute();
    announceConversation(tx, id, [tx.actor.id]);
  });
  return readConversation(context, id);
}
