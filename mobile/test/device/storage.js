import { phone } from './current';

const keysUnder = (prefix) => [...phone.disk.keys()].filter((key) => key.startsWith(prefix));

function write(change) {
  if (phone.isClosed) return new Promise(() => {});
  change();
}

export const storage = {
  get: async (key) => phone.disk.get(key) ?? null,
  async set(key, text) {
    if (phone.isDiskFull) throw new Error('database or disk is full');
    return write(() => phone.disk.set(key, text));
  },
  remove: async (key) => write(() => phone.disk.delete(key)),
  entriesUnder: async (prefix) => keysUnder(prefix).map((key) => [key, phone.disk.get(key)]),
  removeUnder: async (prefix) =>
    write(() => keysUnder(prefix).forEach((key) => phone.disk.delete(key))),
};
