import { CLOSE_SIGNED_OUT } from '@companion/rules/auth/protocol';
import { SECOND } from '@companion/rules/common/durations';
import { create } from 'zustand';
import { serverUrl } from '../device/platform';
import { openSocket } from '../device/socket';
import { createEmitter } from '../utils/emitter';

const PING_EVERY = 25 * SECOND;
const ANSWER_DEADLINE = 8 * SECOND;
const FIRST_RETRY = 500;
const LONGEST_RETRY = 30 * SECOND;

/** `connecting` only until the first attempt ends; after that `online` or `offline`. */
export const useConnection = create(() => ({ status: 'connecting' }));

const events = createEmitter();
let token = null;
let socket = null;
let failures = 0;
// The one thing awaited: a retry, the next ping, or the deadline for an answer.
let timer;
let awaitingAnswer = false;

/**
 * Hears a server event, and returns a function that stops. Two more come from here: `resync`
 * whenever events may have been missed, the first connection included, and `signedOut`.
 */
export const onLive = events.on;

export function isOffline() {
  return useConnection.getState().status === 'offline';
}

function wait(ms, next) {
  clearTimeout(timer);
  timer = setTimeout(next, ms);
}

function abandonSocket() {
  clearTimeout(timer);
  if (!socket) return;
  Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
  socket.close();
  socket = null;
}

function retryLater() {
  abandonSocket();
  useConnection.setState({ status: 'offline' });
  // The jitter keeps a whole office from returning in the same instant.
  const longest = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures++);
  wait(longest * (0.5 + Math.random() / 2), open);
}

function expectAnswer() {
  awaitingAnswer = true;
  wait(ANSWER_DEADLINE, retryLater);
}

function ping() {
  expectAnswer();
  socket.send(JSON.stringify({ type: 'ping' }));
}

function receive({ data: frame }) {
  const { type, data } = JSON.parse(frame);
  awaitingAnswer = false;
  wait(PING_EVERY, ping);
  if (type !== 'ready') return events.emit(type, data);

  failures = 0;
  useConnection.setState({ status: 'online' });
  events.emit('resync');
}

function open() {
  expectAnswer();
  socket = openSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
  socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
  socket.onmessage = receive;
  socket.onclose = ({ code }) =>
    code === CLOSE_SIGNED_OUT ? events.emit('signedOut') : retryLater();
}

export function connect(sessionToken) {
  disconnect();
  token = sessionToken;
  open();
}

export function disconnect() {
  abandonSocket();
  token = null;
  failures = 0;
  useConnection.setState({ status: 'connecting' });
}

/** Tests an open socket now, since one can die without closing. */
export function probe() {
  if (socket && !awaitingAnswer) ping();
}

export function networkChanged(isConnected) {
  if (!token) return;
  failures = 0;
  if (!isConnected) return retryLater();
  if (!isOffline()) return probe();
  abandonSocket();
  open();
}

/** A phone suspends a background app's socket, so its silence meanwhile proves nothing. */
export function cameToForeground() {
  networkChanged(true);
  if (useConnection.getState().status === 'online') events.emit('resync');
}
