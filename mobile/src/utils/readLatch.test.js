import { expect, test } from 'vitest';
import { createReadLatch } from './readLatch';

test('a code that stays in view is read once, and again after it has been away', () => {
  const isNewRead = createReadLatch();
  const reads = [0, 300, 2900, 5800, 8800].map((now) => isNewRead('code', now));
  expect(reads).toEqual([true, false, false, false, true]);
});

test('two codes in one picture are read once each', () => {
  const isNewRead = createReadLatch();
  const reads = ['a', 'b', 'a', 'b'].map((text, index) => isNewRead(text, index * 100));
  expect(reads).toEqual([true, true, false, false]);
});
