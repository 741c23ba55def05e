import { MAX_PINS } from '@companion/rules/chat/limits';
import { invalid } from '../../infra/refusal.js';
import { changeMessage, requireContent } from './change.js';
import { messagesOf } from './history.js';
import { requireMembership } from './membership.js';
import { loadMessages } from './messages.js';

// Counted among those that the caller can see, since they could not unpin the others.
function pinsOf(context, conversationId) {
  return messagesOf(context, conversationId).where('messages.pinnedAt', 'is not', null);
}

export async function listPins(context, conversationId) {
  await requireMembership(context, conversationId);
  const newestFirst = pinsOf(context, conversationId)
    .orderBy('messages.pinnedAt', 'desc')
    .orderBy('messages.seq', 'desc');
  return { items: await loadMessages(newestFirst) };
}

export function setPinned(context, id, isPinned) {
  return changeMessage(context, id, async (tx, message, { save }) => {
    if (Boolean(message.pinnedAt) === isPinned) return;
    requireContent(message);
    const pins = await pinsOf(tx, message.conversationId).select('messages.id').execute();
    if (isPinned && pins.length >= MAX_PINS) {
      throw invalid(
        'too_many_pins',
        `A chat can have ${MAX_PINS} pinned messages. Unpin one first.`,
      );
    }
    await save({ pinnedAt: isPinned ? tx.now : null });
  });
}
