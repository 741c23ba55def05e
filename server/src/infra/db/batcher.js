const LARGEST_BATCH = 200;
// SQLite has one writer. On PostgreSQL a second batch fills the time that the first waits.
const BATCHES_AT_ONCE = { sqlite: 1, postgres: 2 };

/**
 * Commits whatever queued during the last commit as one batch: nothing waits when it is quiet, and
 * one sync serves many when it is busy. `commit(items)` gives each item a result or an Error. An
 * item must be safe to commit twice, because a batch that fails is tried again item by item.
 */
export function createBatcher({ engine }, commit) {
  const waiting = [];
  let running = 0;

  async function settle(batch) {
    try {
      const outcomes = await commit(batch.map(({ item }) => item));
      for (const [index, outcome] of outcomes.entries()) {
        batch[index][outcome instanceof Error ? 'reject' : 'resolve'](outcome);
      }
    } catch (error) {
      if (batch.length === 1) return batch[0].reject(error);
      await Promise.all(batch.map((entry) => settle([entry])));
    }
  }

  async function drain() {
    running += 1;
    while (waiting.length > 0) await settle(waiting.splice(0, LARGEST_BATCH));
    running -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (running < BATCHES_AT_ONCE[engine]) drain();
    });
}
