import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@companion/rules/common/durations';
import { MAX_FILE_BYTES } from '@companion/rules/imports/limits';
import { Refusal } from '../refusal.js';
import { tooLarge, tooManyBytes } from './faults.js';

/** `parseTable` on a thread of its own, so that no file can stall the server or fill its memory. */
export async function readTable(bytes, columns, options) {
  if (bytes.length > MAX_FILE_BYTES) throw tooManyBytes();
  const worker = new Worker(new URL('./tableWorker.js', import.meta.url), {
    workerData: { bytes, columns, options },
    resourceLimits: { maxOldGenerationSizeMb: 768 },
    execArgv: [],
  });

  try {
    const signal = AbortSignal.timeout(MINUTE);
    const [{ table, refusal }] = await once(worker, 'message', { signal });
    if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message);
    return table;
  } catch (error) {
    if (!['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code)) throw error;
    throw tooLarge('This file takes too long or too much memory to read');
  } finally {
    await worker.terminate();
  }
}
