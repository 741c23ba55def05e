import { fold, foldedWords } from '@companion/rules/common/fold';

const CHARACTERS_BEFORE = 24;
const LONGEST = 110;

/** The part of a text around its first match, as runs of `{ text, isMatch }`. */
export function snippetOf(text, query) {
  const characters = [...text];
  // Folding changes lengths, so each folded place remembers the character that it came from.
  const pieces = characters.map(fold);
  const origins = pieces.flatMap((piece, index) => Array(piece.length).fill(index));
  const folded = pieces.join('');
  const matched = characters.map(() => false);
  for (const word of foldedWords(query)) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      matched.fill(true, origins[at], origins[at + word.length] ?? characters.length);
    }
  }

  const first = matched.indexOf(true);
  const start = first > 2 * CHARACTERS_BEFORE ? first - CHARACTERS_BEFORE : 0;
  const runs = start > 0 ? [{ text: '…', isMatch: false }] : [];
  for (const [offset, character] of characters.slice(start, start + LONGEST).entries()) {
    const isMatch = matched[start + offset];
    if (runs.at(-1)?.isMatch === isMatch) runs.at(-1).text += character;
    else runs.push({ text: character, isMatch });
  }
  return start + LONGEST < characters.length ? [...runs, { text: '…', isMatch: false }] : runs;
}
