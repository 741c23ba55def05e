import { expect, test } from 'vitest';
import { snippetOf } from './snippet';

function marked(text, query) {
  return snippetOf(text, query)
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');
}

test('matches are marked in the text as it was written', () => {
  expect(marked('Große Réunion 🙂 ОТЧЁТ', 'gross reunion отчет')).toBe(
    '[Groß]e [Réunion] 🙂 [ОТЧЁТ]',
  );
  expect(marked('明日の会議室', '会議')).toBe('明日の[会議]室');
});

test('a long text is cut to the part around its first match', () => {
  const snippet = marked(`${'a '.repeat(500)}needle${' b'.repeat(500)}`, 'needle');

  expect(snippet).toMatch(/^…(a ){12}\[needle\]( b)+…$/);
});
