import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencySign, decimalMarkIn, formatMoney, plainAmount } from './format.js';
import { MAX_AMOUNT } from './limits.js';
import { parseAmount, provenDecimalMark } from './parse.js';

const EURO = { currency: 'EUR', currencyDigits: 2, signs: ['EUR', '€'] };
const YEN = { currency: 'JPY', currencyDigits: 0 };
const DINAR = { currency: 'KWD', currencyDigits: 3 };

test.each([
  [400050, EURO, '€4,000.50'],
  [5, EURO, '€0.05'],
  [-120, EURO, '−€1.20'],
  [400050, { ...EURO, locale: 'de' }, '4.000,50 €'],
  [400000, { ...EURO, short: true }, '€4,000'],
  [400050, { ...EURO, short: true }, '€4,000.50'],
  [250000, YEN, '¥250,000'],
  [1000005, DINAR, 'KWD 1,000.005'],
])('%i minor units are written out', (amount, options, text) => {
  expect(formatMoney(amount, options).replace(/\s/g, ' ')).toBe(text);
});

test.each([
  ['4000', 400000],
  ['4,000.50', 400050],
  ['4.000,50', 400050],
  ['4\u202f000,5 €', 400050],
  ["EUR 4'000.50", 400050],
  ['12,34,567.00', 123456700],
  ['1.234.567', 123456700],
  ['0,500', 50],
  ['.5', 50],
  ['12.', 1200],
  ['٤٠٠٫٥', 40050],
])('"%s" can be read only one way', (text, amount) => {
  expect(parseAmount(text, EURO)).toEqual({ amount });
});

test.each([
  ['', 'notAmount'],
  ['4,00,0', 'notAmount'],
  ['1e3', 'notAmount'],
  ['10 20', 'notAmount'],
  ['4k', 'otherCurrency'],
  ['$40', 'otherCurrency'],
  ['-40', 'negative'],
  ['(40.00)', 'negative'],
  ['4.000', 'ambiguous'],
  ['4000.505', 'tooPrecise'],
  ['10000000000', 'tooLarge'],
])('"%s" is refused as %s', (text, problem) => {
  expect(parseAmount(text, EURO)).toEqual({ problem });
});

test('the decimal mark settles only what could be read both ways', () => {
  expect(parseAmount('4.000', { ...DINAR, decimalMark: '.' })).toEqual({ amount: 4000 });
  expect(parseAmount('4.000', { ...DINAR, decimalMark: ',' })).toEqual({ amount: 4000000 });
  expect(parseAmount('12,50', { ...EURO, decimalMark: '.' })).toEqual({ amount: 1250 });
  expect(parseAmount('1.234', { ...EURO, decimalMark: '.' })).toEqual({ problem: 'tooPrecise' });
  expect(parseAmount('250,000', YEN)).toEqual({ amount: 250000 });
  expect(['4.000', '4000', '4,5', '1,000,000'].map(provenDecimalMark)).toEqual([
    undefined,
    undefined,
    ',',
    '.',
  ]);
});

test('whatever is shown in a locale is read back as the same amount', () => {
  const locales = ['en', 'de', 'fr', 'de-CH', 'en-IN', 'ar-KW', 'ja', 'sv', 'pt-BR'];
  const property = fc.property(
    fc.integer({ min: 0, max: MAX_AMOUNT }),
    fc.constantFrom(EURO, YEN, DINAR),
    fc.constantFrom(...locales),
    (amount, money, locale) => {
      const signs = [currencySign(money.currency, locale)];
      const local = { ...money, locale, signs, decimalMark: decimalMarkIn(locale) };
      expect(parseAmount(formatMoney(amount, local), local)).toEqual({ amount });
      expect(parseAmount(plainAmount(amount, local), local)).toEqual({ amount });
    },
  );
  fc.assert(property, { seed: 6, numRuns: 1000 });
});
