import { EventEmitter } from 'node:events';

/**
 * Carries envelopes to this process and, through `forward`, to the other servers. An envelope is
 * an event for sockets, or a signal that tells servers to drop something they remember.
 */
export function createBus() {
  const emitter = new EventEmitter();

  function deliver(envelopes) {
    for (const envelope of envelopes) {
      if (envelope.signal) emitter.emit(`signal:${envelope.signal}`, envelope.data);
      else emitter.emit('event', envelope);
    }
  }

  return {
    deliver,
    send(envelopes) {
      if (envelopes.length === 0) return;
      deliver(envelopes);
      emitter.emit('sent', envelopes);
    },
    forward: (listener) => emitter.on('sent', listener),
    onEvent: (listener) => emitter.on('event', listener),
    /** A signal may arrive more than once. */
    onSignal: (name, listener) => emitter.on(`signal:${name}`, listener),
  };
}
