import { create } from 'zustand';
import { whileSignedIn } from '../account';
import { readCacheUnder, writeCache } from '../cache';
import { cacheLazily, thatFit } from './saved';
import { threadOf } from './window';

// There is no index of the cached threads: another tab's would be missing from it, and never updated.
const FOLDER = 'chat/thread/';
const MOST_THREADS = 20;

/** Threads by conversation id, least recently used first. */
export const useThreads = create(() => ({}));

export function getThread(id) {
  return useThreads.getState()[id];
}

export function dropThread(id) {
  const { [id]: _dropped, ...others } = useThreads.getState();
  writeCache(FOLDER + id, undefined);
  useThreads.setState(others, true);
}

export function putThread(id, thread) {
  const { [id]: old, ...others } = useThreads.getState();
  if (thread === old) return;
  useThreads.setState({ ...others, [id]: thread }, true);

  const { firstSeq, changeCount, latest } = thread;
  if (latest !== old?.latest || changeCount !== old.changeCount) {
    cacheLazily(FOLDER + id, () => {
      return { firstSeq, changeCount, latest: thatFit([...latest].reverse()).reverse() };
    });
  }
  const idle = Object.keys(others).filter((other) => !others[other].viewers);
  if (idle.length >= MOST_THREADS) dropThread(idle[0]);
}

export function updateThread(id, change) {
  if (getThread(id)) putThread(id, change(getThread(id)));
}

whileSignedIn(() => {
  const endOf = ([, { latest }]) => latest.at(-1)?.sentAt ?? '';
  const threads = readCacheUnder(FOLDER)
    .sort((a, b) => (endOf(a) < endOf(b) ? -1 : 1))
    .map(([id, saved]) => [id, threadOf(saved)]);
  useThreads.setState(Object.fromEntries(threads), true);
  return () => useThreads.setState({}, true);
});
