import { postMessage } from '../../api/chat';
import { ApiError } from '../../api/http';
import { uploadMedia } from '../../api/media';
import { isOffline } from '../../live/connection';
import { nextTurn, removeQueued, updateQueued, useQueue } from './queue';
import { createRetry } from './retry';
import { receiveMessage } from './sync';

// Each conversation has a lane for sends and one for uploads, so that a file never holds up text.
const lanes = new Map();
let isPaused = true;

function needsUpload({ file, mediaKey }) {
  return Boolean(file) && !mediaKey;
}

async function upload({ clientId, file }, signal) {
  // Progress is throttled, so a last report may follow the end and must not undo its status.
  let isOver = false;
  const onProgress = (progress) =>
    isOver || updateQueued(clientId, { status: 'uploading', progress }, { isPassing: true });
  onProgress(0);
  const { mediaKey } = await uploadMedia(file, { signal, onProgress }).finally(
    () => (isOver = true),
  );
  if (signal.aborted) return;
  updateQueued(clientId, { mediaKey, status: 'waiting', progress: 1, turn: nextTurn() });
}

async function send({ conversationId, clientId, kind, text, mediaKey, replyTo, mentions }, signal) {
  const mentionIds = mentions.length > 0 ? mentions.map(({ id }) => id) : undefined;
  const body = { clientId, kind, text, mediaKey, replyToId: replyTo?.id, mentionIds };
  const message = await postMessage(conversationId, body);
  if (signal.aborted) return;
  // The queued bubble stays until the real one can take its place.
  await receiveMessage(message);
  removeQueued(clientId);
}

function recordFailure({ clientId, mediaKey }, error, lane) {
  if (error.code === 'unknown_media' && mediaKey) {
    // The server keeps a file that no message claims for only a day.
    updateQueued(clientId, { mediaKey: null, progress: 0 });
  } else if (error.isRefusal || !(error instanceof ApiError)) {
    return updateQueued(clientId, { status: 'refused', error: error.message });
  }
  updateQueued(clientId, { status: 'waiting' }, { isPassing: true });
  lane.retry.schedule();
}

async function attempt(lane, item) {
  const controller = new AbortController();
  Object.assign(lane, { clientId: item.clientId, controller, wasNudged: false });
  try {
    await (needsUpload(item) ? upload : send)(item, controller.signal);
    lane.retry.reset();
  } catch (error) {
    if (!controller.signal.aborted) recordFailure(item, error, lane);
    // The connection came back during this attempt, so there is no reason to wait.
    if (lane.wasNudged) lane.retry.reset();
  }
  lane.clientId = null;
  deliver();
}

/** Starts the first waiting message of every free lane. */
export function deliver() {
  if (isPaused || isOffline()) return;
  for (const item of useQueue.getState().items) {
    const name = `${item.conversationId} ${needsUpload(item)}`;
    if (!lanes.has(name)) lanes.set(name, { retry: createRetry(deliver) });
    const lane = lanes.get(name);
    if (item.status === 'waiting' && !lane.clientId && !lane.retry.isWaiting()) attempt(lane, item);
  }
}

/** Delivers at once, whatever waits were under way. */
export function resumeDelivery() {
  isPaused = false;
  for (const lane of lanes.values()) {
    lane.retry.reset();
    lane.wasNudged = true;
  }
  deliver();
}

export function abortDelivery(clientId) {
  for (const lane of lanes.values()) if (lane.clientId === clientId) lane.controller.abort();
}

export function stopDelivery() {
  isPaused = true;
  for (const { retry, controller } of lanes.values()) {
    retry.reset();
    controller?.abort();
  }
  lanes.clear();
}
