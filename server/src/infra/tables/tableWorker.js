import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../refusal.js';
import { parseTable } from './parseTable.js';

const { bytes, columns, options } = workerData;

try {
  parentPort.postMessage({ table: await parseTable(Buffer.from(bytes), columns, options) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  const { status, code, message } = error;
  parentPort.postMessage({ refusal: { status, code, message } });
}
