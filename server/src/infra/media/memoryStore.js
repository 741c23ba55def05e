import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export function createMemoryStore() {
  const staged = new Map();
  const kept = new Map();

  return {
    async stage(name, chunks) {
      staged.set(name, await buffer(chunks));
      return staged.get(name);
    },

    unstage: async (name) => staged.delete(name),

    async keep(name) {
      kept.set(name, staged.get(name));
      staged.delete(name);
    },

    async open(name) {
      const bytes = kept.get(name);
      const read = ({ start = 0, end = Infinity } = {}) =>
        Readable.from(bytes.subarray(start, end + 1), { objectMode: false });
      return bytes && { size: bytes.length, read };
    },

    remove: async (name) => kept.delete(name),

    async dropAbandoned() {},
  };
}
