import { create } from 'zustand';
import { serverUrl } from '../../device/platform';
import { queuedFiles } from '../../device/queuedFiles';
import { storage } from '../../device/storage';
import { t } from '../../i18n/translate';
import { serverNow } from '../account';
import { showToast } from '../overlays';

// One key a message: two browser tabs share this storage, and would overwrite each other's list.
const ROOT = 'outbox/';

/** The unsent messages in the order in which they go. `folder` names the open account's storage. */
export const useQueue = create(() => ({ items: [], folder: null }));

const onDisk = new Set();
const finished = new Set();
let writing = Promise.resolve();
let lastTurn = 0;

function inTurn(write) {
  const done = writing.then(write);
  writing = done.catch(() => {});
  return done;
}

function setItems(items) {
  useQueue.setState({ items: [...items].sort((a, b) => a.turn - b.turn) });
}

function findQueued(clientId) {
  return useQueue.getState().items.find((item) => item.clientId === clientId);
}

/** A place at the back of the queue, even if the clock has been set back. */
export function nextTurn() {
  const last = useQueue.getState().items.at(-1)?.turn ?? 0;
  lastTurn = Math.max(serverNow(), lastTurn + 1, last + 1);
  return lastTurn;
}

function show(item) {
  setItems([...useQueue.getState().items.filter((it) => it.clientId !== item.clientId), item]);
}

export function putQueued(item) {
  const key = useQueue.getState().folder + item.clientId;
  const status = item.status === 'refused' ? 'refused' : 'waiting';
  show(item);
  inTurn(() => storage.set(key, JSON.stringify({ ...item, status }))).then(
    () => onDisk.add(item.clientId),
    () => showToast(t('chat.notStored')),
  );
}

/** With `isPassing`, a change such as progress is shown and not written. */
export function updateQueued(clientId, changes, { isPassing = false } = {}) {
  const item = findQueued(clientId);
  if (item) (isPassing ? show : putQueued)({ ...item, ...changes });
}

async function erase(key, { clientId, file }) {
  await storage.remove(key);
  if (file) await queuedFiles.discard(clientId);
}

export function removeQueued(clientId) {
  const { items, folder } = useQueue.getState();
  const item = findQueued(clientId);
  if (!item) return;
  finished.add(clientId);
  setItems(items.filter((other) => other !== item));
  inTurn(() => erase(folder + clientId, item));
}

function parsed([key, text]) {
  try {
    return [{ key, item: JSON.parse(text) }].filter(({ item }) => item?.clientId);
  } catch {
    return [];
  }
}

/** Takes up what an earlier run or another tab left, and lets go of what that tab has dealt with. */
export function readQueue() {
  const { folder } = useQueue.getState();
  return inTurn(async () => {
    const written = new Set(onDisk);
    const entries = (await storage.entriesUnder(ROOT)).flatMap(parsed);
    if (!folder || useQueue.getState().folder !== folder) return;

    const own = entries.filter(({ key }) => key.startsWith(folder)).map(({ item }) => item);
    const stored = new Set(own.map(({ clientId }) => clientId));
    const kept = useQueue
      .getState()
      .items.filter(({ clientId }) => stored.has(clientId) || !written.has(clientId));
    const adopted = own.filter(({ clientId }) => !findQueued(clientId) && !finished.has(clientId));
    for (const clientId of stored) onDisk.add(clientId);
    setItems([...kept, ...adopted]);

    // What someone else left after their token died is never sent as this person.
    for (const { key, item } of entries) if (!key.startsWith(folder)) await erase(key, item);
  }).catch(() => {});
}

export function openQueue(accountId) {
  useQueue.setState({ items: [], folder: `${ROOT}${serverUrl}/${accountId}/` });
}

export function closeQueue({ keep }) {
  useQueue.setState({ items: [], folder: null });
  onDisk.clear();
  finished.clear();
  if (keep) return writing;
  return inTurn(() => Promise.all([storage.removeUnder(ROOT), queuedFiles.discardAll()]));
}
