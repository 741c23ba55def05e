import { t } from '../i18n/translate';

const NAMES_SPELLED_OUT = 4;

function listOfNames(names) {
  if (names.length === 1) return names[0];
  const isLong = names.length > NAMES_SPELLED_OUT;
  const first = names.slice(0, isLong ? NAMES_SPELLED_OUT - 1 : -1);
  const last = isLong ? t('chat.others', { count: names.length - first.length }) : names.at(-1);
  return t('chat.namesAnd', { first: first.join(', '), last });
}

export function firstNameOf(name) {
  return name.split(' ')[0];
}

export function systemLineOf({ system, sender }, myId) {
  const names = system.people.map(({ id, name }) => (id === myId ? t('chat.youAsObject') : name));
  return t(`chat.system.${system.action}`, {
    who: sender.id === myId ? t('chat.you') : sender.name,
    people: names.length > 0 ? listOfNames(names) : '',
    name: system.name,
  });
}

/** One line for a message, a quote or a queued message. */
export function previewOf(message, myId) {
  const { state, deletedAt, kind, text, media, file } = message;
  if (state === 'earlier') return t('chat.earlierMessage');
  if (state === 'deleted' || deletedAt) return t('chat.messageDeleted');
  if (kind === 'system') return systemLineOf(message, myId);
  if (text) return text.replace(/\s+/g, ' ').trim();
  return (kind === 'document' && (media ?? file)?.name) || t(`media.kinds.${kind}`);
}

export function typingLineOf(typists, { type }) {
  if (typists.length === 0) return null;
  if (type === 'direct') return t('chat.typing');
  const names = listOfNames(typists.map(({ name }) => firstNameOf(name)));
  return t('chat.peopleTyping', { count: typists.length, names });
}
