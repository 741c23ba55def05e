import { expect, test } from 'vitest';
import { fold, matcherFor } from './fold.js';

test.each([
  ['Zoë MÜLLER', 'zoe muller'],
  ['ОТЧЁТ', 'отчет'],
  ['Straße Łódź İzmir', 'strasse lodz izmir'],
  ['مُحَمَّد', 'محمد'],
  ['שָׁלוֹם', 'שלום'],
  ['ＡＢＣ', 'abc'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('marks that spell a different word are kept', () => {
  expect(fold('がき')).not.toBe(fold('かき'));
});

test('a query matches when every word is there, in any order', () => {
  expect(matcherFor(' muller  ZOE')('Zoë Müller')).toBe(true);
  expect(matcherFor('zoe smith')('Zoë Müller')).toBe(false);
});
