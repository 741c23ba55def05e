import { hasContent, quoteOf } from '@companion/rules/chat/messages';
import { createContext } from '../../infra/context.js';
import { createBatcher } from '../../infra/db/batcher.js';
import { forAll } from '../../infra/db/bulk.js';
import { newId } from '../../infra/ids.js';
import { Refusal, invalid } from '../../infra/refusal.js';
import { attachMedia } from '../media/references.js';
import { appendMessages } from './append.js';
import { alertMentioned, resolveMentions } from './mentions.js';
import { readMessage, sendKeyOf, toMessage, withDetails } from './messages.js';
import { lockConversations, requireMember } from './roster.js';

export function requireOpenTo(conversation, employeeId) {
  const { type, roster } = requireMember(conversation, employeeId);
  if (type === 'direct' && roster.hasLeaver) {
    throw invalid('colleague_left', 'This colleague has left the company');
  }
  return conversation;
}

async function findResends({ db }, sendKeys) {
  const rows = await forAll(sendKeys, (chunk) =>
    db.selectFrom('messages').select(['sendKey', 'id']).where('sendKey', 'in', chunk),
  );
  return new Map(rows.map(({ sendKey, id }) => [sendKey, id]));
}

async function findOriginals({ db }, sends) {
  const rows = await forAll(
    sends.flatMap(({ replyToId }) => replyToId ?? []),
    (chunk) => withDetails(db.selectFrom('messages')).where('messages.id', 'in', chunk),
  );
  return new Map(rows.map((row) => [row.id, toMessage(row)]));
}

// A reply queued offline may find its original deleted; it is still worth delivering.
function quoteFor(original, conversation, sender) {
  const isVisible =
    original?.conversationId === conversation.id &&
    original.seq >= conversation.roster.firstSeqs.get(sender.id);
  if (isVisible && (hasContent(original) || original.deletedAt)) return quoteOf(original);
  throw invalid('unknown_original', 'The message you are replying to is not in this chat');
}

async function toDraft(tx, send, conversation, originals) {
  const { sender, kind, mediaKey, replyToId, mentionIds } = send;
  requireOpenTo(conversation, sender.id);
  const text = send.text?.trim() ? send.text : null;
  const draft = { id: newId(), conversation, sender, kind, text };

  if (replyToId) draft.replyTo = quoteFor(originals.get(replyToId), conversation, sender);
  if (mentionIds) draft.mentions = await resolveMentions(tx, conversation, text, mentionIds);
  if (mediaKey) {
    const record = { holder: 'message', id: draft.id };
    const rules = { kinds: [kind], field: 'mediaKey' };
    [draft.media] = await attachMedia({ ...tx, actor: sender }, record, [mediaKey], rules);
  }
  return draft;
}

function keepRefusal(error) {
  if (error instanceof Refusal) return error;
  throw error;
}

/**
 * Stores many people's sends together. Each gets its message, its own refusal, or `{ firstId }`
 * when its client id has been used before. Plain texts cost four statements a batch.
 */
export async function storeSends(tx, sends) {
  const conversationIds = sends.map((send) => send.conversationId);
  const conversations = await lockConversations(tx, conversationIds);
  const sendKeys = sends.map(({ sender, clientId }) => sendKeyOf(sender.id, clientId));
  const firstIds = await findResends(tx, sendKeys);
  const originals = await findOriginals(tx, sends);

  const outcomes = [];
  const accepted = [];
  for (const [index, send] of sends.entries()) {
    const sendKey = sendKeys[index];
    const conversation = conversations.get(send.conversationId);
    outcomes[index] = firstIds.has(sendKey)
      ? { firstId: firstIds.get(sendKey) }
      : await toDraft(tx, send, conversation, originals).catch(keepRefusal);
    if (!outcomes[index].conversation) continue;
    firstIds.set(sendKey, outcomes[index].id);
    accepted.push({ ...outcomes[index], sendKey, index });
  }

  for (const [position, message] of (await appendMessages(tx, accepted)).entries()) {
    const { index, conversation } = accepted[position];
    outcomes[index] = message;
    if (message.mentions.length > 0) await alertMentioned(tx, conversation, message);
  }
  return outcomes;
}

function createSendQueue(services) {
  return createBatcher(services.database, (sends) =>
    createContext(services).transact((tx) => storeSends(tx, sends)),
  );
}

// Alone, so that a refusal also undoes what was done to the file.
function storeWithFile(services, send) {
  return createContext(services).transact(async (tx) => {
    const [outcome] = await storeSends(tx, [send]);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  });
}

/** Resolves once the message is on disk. A resend returns the first message as it now is. */
export async function sendMessage(context, conversationId, input) {
  const { services, actor: sender } = context;
  const send = { ...input, conversationId, sender };
  const outcome = await (send.mediaKey
    ? storeWithFile(services, send)
    : services.part(createSendQueue)(send));
  return outcome.firstId ? readMessage(context, outcome.firstId) : outcome;
}
