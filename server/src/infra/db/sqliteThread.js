import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** One SQLite connection on a thread of its own, so that no query holds up the event loop. */
export async function openSqliteThread(file, { readOnly }) {
  const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), {
    workerData: { file, readOnly },
    execArgv: [],
  });
  await once(worker, 'message');

  // The thread answers in the order it was asked.
  const waiting = [];
  worker.on('message', (answer) => waiting.shift()(answer));

  return {
    get backlog() {
      return waiting.length;
    },
    async executeQuery({ sql, parameters }) {
      worker.postMessage({ sql, parameters });
      const { result, error } = await new Promise((resolve) => waiting.push(resolve));
      if (error) throw Object.assign(new Error(error.message), { code: error.code });
      return result.rowsAsJson ? { rows: JSON.parse(result.rowsAsJson) } : result;
    },
    async close() {
      worker.postMessage('close');
      await once(worker, 'exit');
    },
  };
}
