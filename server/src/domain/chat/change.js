import { hasContent } from '@companion/rules/chat/messages';
import { conflict, notFound } from '../../infra/refusal.js';
import { readMessage, toMessage, withDetails } from './messages.js';
import { announceMessage, lockConversations } from './roster.js';

async function lockMessage(tx, id) {
  const messages = tx.db.selectFrom('messages').where('messages.id', '=', id);
  const place = await messages.select(['conversationId', 'seq']).executeTakeFirst();
  const [conversation] = (
    await lockConversations(tx, place ? [place.conversationId] : [])
  ).values();
  const firstSeq = conversation?.roster.firstSeqs.get(tx.actor.id);
  if (!firstSeq || firstSeq > place.seq) throw notFound('Message');

  const load = async () => toMessage(await withDetails(messages).executeTakeFirstOrThrow());
  return { conversation, load };
}

export function requireContent(message) {
  if (hasContent(message)) return;
  throw conflict('no_content', 'This message was deleted or is a system line');
}

/**
 * The one way to alter a stored message. `work(tx, message, { conversation, save })` decides, and
 * calls `save(columns)` if anything changes; that counts the change and announces it.
 */
export async function changeMessage(context, id, work) {
  await context.transact(async (tx) => {
    const { conversation, load } = await lockMessage(tx, id);

    async function save(columns) {
      const changeNo = conversation.changeCount + 1;
      await tx.db
        .updateTable('messages')
        .set({ ...columns, changeNo })
        .where('id', '=', id)
        .execute();
      await tx.db
        .updateTable('conversations')
        .set({ changeCount: changeNo })
        .where('id', '=', conversation.id)
        .execute();
      const changed = await load();
      announceMessage(tx, conversation, 'message.update', changed);
      return changed;
    }

    await work(tx, await load(), { conversation, save });
  });
  // Loaded afterwards, so that no text is kept under the request's idempotency key.
  return readMessage(context, id);
}
