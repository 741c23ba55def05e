import { find, registerCustomProtocol } from 'linkifyjs';

registerCustomProtocol('tel', true);

const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)/i;
const MIGHT_LINK = /[.:]\S/;
const INTERNATIONAL_NUMBER = /\B\+[1-9](?:[ -]?\d){7,14}\b/g;
const FEW_EMOJI =
  /^(?:(?:\p{Extended_Pictographic}|\p{Regional_Indicator}{2})(?:\ufe0f|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})* ?){1,3}$/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

function links(text) {
  if (!MIGHT_LINK.test(text)) return [];
  return find(text, { defaultProtocol: 'https' })
    .filter(({ href }) => SAFE_LINK.test(href))
    .map(({ start, end, href }) => ({ start, end, href }));
}

function phoneNumbers(text) {
  return [...text.matchAll(INTERNATIONAL_NUMBER)].map(({ 0: number, index }) => ({
    start: index,
    end: index + number.length,
    href: `tel:${number.replace(/[ -]/g, '')}`,
  }));
}

function mentionsOf(text, { id, name }) {
  const tag = `@${name}`;
  const spans = [];
  for (let start = text.indexOf(tag); start >= 0; start = text.indexOf(tag, start + tag.length))
    spans.push({ start, end: start + tag.length, personId: id });
  return spans;
}

/** Cuts text into `{ text, href?, personId? }` parts which, joined, are exactly that text. */
export function textParts(text, mentions = []) {
  const spans = [
    ...mentions.flatMap((person) => mentionsOf(text, person)),
    ...links(text),
    ...phoneNumbers(text),
  ].sort((a, b) => a.start - b.start || b.end - a.end);

  const parts = [];
  let position = 0;
  for (const { start, end, ...target } of spans) {
    if (start < position) continue;
    parts.push({ text: text.slice(position, start) }, { text: text.slice(start, end), ...target });
    position = end;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text);
}

export function isFewEmoji(text) {
  return FEW_EMOJI.test(text);
}

export function hasRightToLeft(text) {
  return RIGHT_TO_LEFT.test(text);
}
