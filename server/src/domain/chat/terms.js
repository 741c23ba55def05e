import { fold } from '@companion/rules/common/fold';

const LONGEST_TERM = 40;
const SCRIPTS_WITHOUT_SPACES = 'Hani Hira Kana Hang Thai Laoo Khmr Mymr Tibt'.split(' ');
const UNSPACED = SCRIPTS_WITHOUT_SPACES.map((script) => `\\p{scx=${script}}`).join('');

const WORD = /\p{Extended_Pictographic}|[\p{L}\p{N}\p{M}]+/gu;
const RUN = new RegExp(`([${UNSPACED}]+)|[^${UNSPACED}]+`, 'gu');

function termsBy(text, splitUnspaced) {
  const terms = (fold(text).match(WORD) ?? []).flatMap((word) =>
    [...word.matchAll(RUN)].flatMap(([run, unspaced]) =>
      unspaced ? splitUnspaced([...run]) : [...run].slice(0, LONGEST_TERM).join(''),
    ),
  );
  return [...new Set(terms)];
}

// Each character with the next. The last stands alone, so that every character starts a term.
function pairs(characters) {
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

/** What a text is indexed under: its words, or pairs of characters where words are not spaced. */
export function termsOf(text) {
  return termsBy(text, pairs);
}

/** What a text that matches this query must have at the start of some term. */
export function prefixesOf(query) {
  return termsBy(query, (characters) =>
    characters.length === 1 ? characters : pairs(characters).slice(0, -1),
  );
}

export function searchableTextOf({ text, kind, media }) {
  return [text, kind === 'document' && media?.name].filter(Boolean).join(' ');
}
