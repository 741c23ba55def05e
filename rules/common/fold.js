// Letters whose plain form Unicode does not reach by decomposing.
const PLAIN_LETTERS = { ß: 'ss', ø: 'o', đ: 'd', ł: 'l', ı: 'i', æ: 'ae', œ: 'oe', ς: 'σ', ـ: '' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Accents, Hebrew points, Arabic vowel marks and emoji selectors. Indic, Thai and kana marks
// spell different words, so they stay.
const OPTIONAL_MARK = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|[\ufe00-\ufe0f]/g;

/** The form in which text is compared: without case, accents or vowel marks. */
export function fold(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');
}

export function foldedWords(query) {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** A test for texts that contain every word of the query. */
export function matcherFor(query) {
  const words = foldedWords(query);
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}
