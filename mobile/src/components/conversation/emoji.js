import { matcherFor } from '@companion/rules/common/fold';
import groups from 'unicode-emoji-json/data-by-group.json';

// Phones a few years old draw newer emoji as empty boxes.
const NEWEST_VERSION = 14;

const GROUPS = groups.map(({ slug, emojis }) => ({
  slug,
  emojis: emojis.filter((emoji) => Number(emoji.emoji_version) <= NEWEST_VERSION),
}));

export const EMOJI_GROUPS = GROUPS.map(({ slug }) => slug);

/** Every emoji whose name matches `text`, or without any, those of a group. */
export function findEmoji(text, group) {
  if (!text.trim()) return GROUPS.find(({ slug }) => slug === group).emojis;
  const matches = matcherFor(text);
  return GROUPS.flatMap(({ emojis }) => emojis).filter(
    ({ emoji, name }) => matches(name) || emoji === text.trim(),
  );
}
