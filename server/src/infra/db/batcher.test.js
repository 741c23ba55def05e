import { expect, test } from 'vitest';
import { createBatcher } from './batcher.js';

test('what queues during a commit goes as one batch, and one bad item fails alone', async () => {
  const batches = [];
  const enqueue = createBatcher({ engine: 'sqlite' }, async (items) => {
    batches.push(items);
    if (items.includes('bad')) throw new Error('Rolled back');
    return items.map((item) => item.toUpperCase());
  });

  const outcomes = await Promise.allSettled(['a', 'b', 'bad', 'c'].map(enqueue));

  expect(batches).toEqual([['a'], ['b', 'bad', 'c'], ['b'], ['bad'], ['c']]);
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
    'A',
    'B',
    'Rolled back',
    'C',
  ]);
});
