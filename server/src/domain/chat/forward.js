import { hasContent } from '@companion/rules/chat/messages';
import { newId } from '../../infra/ids.js';
import { conflict, notFound } from '../../infra/refusal.js';
import { shareMedia } from '../media/references.js';
import { appendMessages } from './append.js';
import { loadMessages, visibleMessages } from './messages.js';
import { lockConversations } from './roster.js';
import { requireOpenTo } from './send.js';

async function requireOriginals(tx, messageIds) {
  const originals = await loadMessages(
    visibleMessages(tx)
      .where('messages.id', 'in', messageIds)
      .orderBy('messages.sentAt')
      .orderBy('messages.seq'),
  );
  if (originals.length < new Set(messageIds).size) throw notFound('Message');
  if (originals.every(hasContent)) return originals;
  throw conflict('no_content', 'Deleted messages and system lines cannot be forwarded');
}

/** A copy takes the content alone: not the author, the quote, the mentions or the reactions. */
export function forwardMessages(context, { messageIds, conversationIds }) {
  return context.transact(async (tx) => {
    const conversations = await lockConversations(tx, conversationIds);
    const originals = await requireOriginals(tx, messageIds);
    const drafts = [];

    for (const conversationId of new Set(conversationIds)) {
      const conversation = requireOpenTo(conversations.get(conversationId), tx.actor.id);
      for (const { id: forwardedFromId, kind, text, media } of originals) {
        const id = newId();
        if (media) await shareMedia(tx, { holder: 'message', id }, media.mediaKey);
        drafts.push({ id, conversation, sender: tx.actor, kind, text, media, forwardedFromId });
      }
    }
    const copies = await appendMessages(tx, drafts);
    return { items: copies.map(({ id, conversationId, seq }) => ({ id, conversationId, seq })) };
  });
}
