import { excerptOf, isMentioned, linkTo } from '@companion/rules/chat/messages';
import { notify, rewordNotifications, withdrawNotifications } from '../notifications/notify.js';
import { findEntries } from '../people/directory.js';

/** Keeps only the members whom the text really names, so that nobody is alerted in secret. */
export async function resolveMentions(tx, { roster }, text, mentionIds) {
  const memberIds = mentionIds.filter((id) => roster.firstSeqs.has(id));
  return [...(await findEntries(tx, memberIds)).values()]
    .filter(({ name }) => text?.includes(`@${name}`))
    .map(({ id, name }) => ({ id, name }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** A mention is the one kind of message that goes to the inbox, and it ignores a chat's mute. */
export function alertMentioned(tx, conversation, message, people = message.mentions) {
  const { sender, seq } = message;
  const ids = people
    .map(({ id }) => id)
    .filter((id) => id !== sender.id && conversation.roster.firstSeqs.get(id) <= seq);
  return notify(tx, ids, {
    module: 'chat',
    title: `${sender.name} mentioned you${conversation.name ? ` in ${conversation.name}` : ''}`,
    body: excerptOf(message.text),
    link: linkTo(message),
    subjectId: message.id,
  });
}

/** After an edit: alerts those newly named, and leaves none of the old words in any inbox. */
export async function reviseAlerts(tx, conversation, before, after) {
  const dropped = before.mentions.map(({ id }) => id).filter((id) => !isMentioned(after, id));
  const added = after.mentions.filter(({ id }) => !isMentioned(before, id));
  if (dropped.length > 0) await withdrawNotifications(tx, after.id, dropped);
  if (before.mentions.length > dropped.length) {
    await rewordNotifications(tx, after.id, excerptOf(after.text));
  }
  await alertMentioned(tx, conversation, after, added);
}
