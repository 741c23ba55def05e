export function createEmitter() {
  const listeners = new Map();
  return {
    on(type, listener) {
      listeners.set(type, (listeners.get(type) ?? new Set()).add(listener));
      return () => listeners.get(type).delete(listener);
    },
    emit(type, data) {
      for (const listener of [...(listeners.get(type) ?? [])]) listener(data);
    },
  };
}
