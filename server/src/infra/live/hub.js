const TEXT_FRAME = { binary: false };
// A reader this far behind is cut off; it catches up by fetching when it reconnects.
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;

function groupIndex() {
  const groups = new Map();
  return {
    get: (key) => groups.get(key) ?? [],
    add: (key, member) => groups.set(key, (groups.get(key) ?? new Set()).add(member)),
    remove(key, member) {
      if (groups.get(key)?.delete(member) && groups.get(key).size === 0) groups.delete(key);
    },
  };
}

/** The signed-in sockets of this process. A listener is `{ socket, stream, actor }`. */
export function createHub(bus) {
  const byEmployee = groupIndex();
  const byRole = groupIndex();
  const corked = new Set();

  function flush() {
    for (const { stream } of corked) stream.uncork();
    corked.clear();
  }

  // Corking turns all of a tick's frames for one socket into one write.
  function write(listener, frame) {
    if (listener.socket.bufferedAmount > MAX_BACKLOG_BYTES) return listener.socket.terminate();
    if (!corked.has(listener)) {
      if (corked.size === 0) process.nextTick(flush);
      corked.add(listener);
      listener.stream.cork();
    }
    listener.socket.send(frame, TEXT_FRAME);
  }

  bus.onEvent(({ audience: { employeeIds = [], roles = [] }, event }) => {
    const listeners = new Set();
    for (const id of employeeIds)
      for (const listener of byEmployee.get(id)) listeners.add(listener);
    for (const role of roles) for (const listener of byRole.get(role)) listeners.add(listener);
    if (listeners.size === 0) return;

    const frame = Buffer.from(JSON.stringify(event));
    for (const listener of listeners) write(listener, frame);
  });

  return {
    listenersOf: (employeeId) => [...byEmployee.get(employeeId)],
    add(listener) {
      byEmployee.add(listener.actor.id, listener);
      for (const role of listener.actor.roles) byRole.add(role, listener);
    },
    remove(listener) {
      byEmployee.remove(listener.actor.id, listener);
      for (const role of listener.actor.roles) byRole.remove(role, listener);
    },
  };
}
