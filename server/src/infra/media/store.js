import { join } from 'node:path';
import { createDiskStore } from './diskStore.js';
import { createMemoryStore } from './memoryStore.js';

/**
 * Files by name. A file is first staged, where it can be examined, and then kept or unstaged.
 * - `stage(name, chunks)` resolves to a path or a Buffer: what the media libraries read.
 * - `keep(name)` resolves once the file would survive a power cut.
 * - `open(name)` resolves to `{ size, read({ start, end }?) }`, or undefined.
 */
export function createMediaStore({ config }) {
  return config.inMemory ? createMemoryStore() : createDiskStore(join(config.dataDir, 'media'));
}
