import { create } from 'zustand';
import { whileSignedIn } from '../account';
import { readCache, writeCache } from '../cache';
import { cacheLazily, thatFit } from './saved';
import { threadOf } from './window';

const INDEX_NAME = 'chat/threads';
const MOST_THREADS = 20;

/** Threads by conversation id, least recently used first. */
export const useThreads = create(() => ({}));

function cacheNameOf(id) {
  return `chat/thread/${id}`;
}

export function getThread(id) {
  return useThreads.getState()[id];
}

function replaceAll(threads) {
  useThreads.setState(threads, true);
  writeCache(INDEX_NAME, Object.keys(threads));
}

export function dropThread(id) {
  const { [id]: _dropped, ...others } = useThreads.getState();
  writeCache(cacheNameOf(id), undefined);
  replaceAll(others);
}

export function putThread(id, thread) {
  const { [id]: old, ...others } = useThreads.getState();
  if (thread === old) return;
  replaceAll({ ...others, [id]: thread });

  const { firstSeq, changeCount, latest } = thread;
  if (latest !== old?.latest || changeCount !== old.changeCount) {
    cacheLazily(cacheNameOf(id), () => {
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
  const cached = (readCache(INDEX_NAME) ?? []).map((id) => [id, readCache(cacheNameOf(id))]);
  const threads = cached.filter(([, saved]) => saved).map(([id, saved]) => [id, threadOf(saved)]);
  useThreads.setState(Object.fromEntries(threads), true);
  return () => useThreads.setState({}, true);
});
