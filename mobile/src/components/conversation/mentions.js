import { matcherFor } from '@companion/rules/common/fold';

// An @ that begins a word, then a first name and perhaps the start of a second.
const UNFINISHED_MENTION = /(?:^|[\s(])@((?:[^\s@]+ ?[^\s@]*)?)$/;
const MOST_SUGGESTIONS = 20;

/** The members whom the text before the caret may be about to name. */
export function suggestMembers(beforeCaret, members, mentions = []) {
  const typed = UNFINISHED_MENTION.exec(beforeCaret.slice(-80))?.[1];
  if (typed === undefined) return [];
  if (mentions.some(({ name }) => `${typed} `.startsWith(`${name} `))) return [];
  const matches = matcherFor(typed);
  return members.filter(({ name }) => matches(name)).slice(0, MOST_SUGGESTIONS);
}

export function completeMention({ text, mentions }, caret, { id, name }) {
  const head = `${text.slice(0, text.lastIndexOf('@', caret - 1))}@${name} `;
  return {
    text: head + text.slice(caret).replace(/^ /, ''),
    mentions: [...mentions.filter((person) => person.id !== id), { id, name }],
    caret: head.length,
  };
}

/** What is sent: trimmed, and without the mentions that were typed over. */
export function finishedText({ text, mentions }) {
  return { text: text.trim(), mentions: mentions.filter(({ name }) => text.includes(`@${name}`)) };
}
