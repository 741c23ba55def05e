import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFewEmoji, textParts } from './textParts';

const ANA = { id: 'ana', name: 'Ana' };
const ANA_REYES = { id: 'reyes', name: 'Ana Reyes' };

test.each([
  ['See example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(http://intranet/wiki)', ['http://intranet/wiki']],
  ['Write to ana@example.com', ['mailto:ana@example.com']],
  ['Call +49 30 1234567 or tel:101', ['tel:+49301234567', 'tel:101']],
  ['javascript:alert(1) data:text/html,x file:///etc/passwd ftp://example.com', []],
  ['It costs 12.50, up 2+12345678', []],
])('only web, mail and phone addresses are links in %j', (text, hrefs) => {
  expect(textParts(text).flatMap(({ href }) => href ?? [])).toEqual(hrefs);
});

test('of two names that begin alike, the longer is mentioned', () => {
  expect(textParts('@Ana Reyes, @Ana', [ANA, ANA_REYES])).toEqual([
    { text: '@Ana Reyes', personId: 'reyes' },
    { text: ', ' },
    { text: '@Ana', personId: 'ana' },
  ]);
});

test('the parts always join into the very same text', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom('@Ana', '@Ana Reyes', 'a.com', 'https://', '+4930123456', ' ', '\n', '/'),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const parts = textParts(pieces.join(''), [ANA, ANA_REYES]);
      expect(parts.map(({ text }) => text).join('')).toBe(pieces.join(''));
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('up to three emoji alone are drawn large', () => {
  expect(['👍', '❤️🔥', '👩🏽‍💻 🇩🇪 🎉'].filter(isFewEmoji)).toHaveLength(3);
  expect(['ok 👍', '123', '😂😂😂😂'].filter(isFewEmoji)).toEqual([]);
});
