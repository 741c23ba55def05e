/** A socket that a test scripts. Give `openSocket` to `openApp`; it signs in by itself. */
export function createFakeSocket({ answers = true } = {}) {
  const opened = [];

  function emit(type, data) {
    opened.at(-1).onmessage?.({ data: JSON.stringify({ type, data }) });
  }

  function openSocket() {
    const socket = {
      sent: [],
      close() {},
      send(frame) {
        const { type } = JSON.parse(frame);
        socket.sent.push(type);
        if (fake.answers) queueMicrotask(() => emit(type === 'auth' ? 'ready' : 'pong'));
      },
    };
    opened.push(socket);
    queueMicrotask(() => socket.onopen?.());
    return socket;
  }

  const fake = {
    answers,
    opened,
    openSocket,
    emit,
    drop: (code = 1006) => opened.at(-1).onclose?.({ code }),
  };
  return fake;
}
