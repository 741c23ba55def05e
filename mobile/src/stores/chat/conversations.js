import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { fetchConversation, fetchConversations } from '../../api/chat';
import { onLive, useConnection } from '../../live/connection';
import { createEmitter } from '../../utils/emitter';
import { useAccount, whileSignedIn } from '../account';
import { readCache } from '../cache';
import { createRetry } from './retry';
import { cacheLazily, thatFit } from './saved';
import { inListOrder, withMarker, withUnsentRead } from './summary';

const CACHE_NAME = 'chat/conversations';
const EVERY = '*';
const MOST_FETCHED_SINGLY = 3;
const SOCKET_WAIT_MS = 1500;
const NOTHING = { byId: new Map(), isLoaded: false, error: undefined, errorsById: {} };

export const useConversations = create(() => NOTHING);

/**
 * Emits `fetched` with `{ isWholeList }`, and `lost` with the id of a chat whose history the caller
 * no longer has.
 */
export const conversationEvents = createEmitter();

// The open account's `{ wanted, running, heard }`. One fetch at a time, so none overtakes another.
let fetcher = null;
const retry = createRetry(() => refreshConversations());

export function myId() {
  return useAccount.getState().me.id;
}

export function getConversation(id) {
  return useConversations.getState().byId.get(id);
}

function store(byId, rest) {
  useConversations.setState({ byId, ...rest });
  if (useConversations.getState().isLoaded) {
    cacheLazily(CACHE_NAME, () => thatFit(inListOrder([...byId.values()])));
  }
}

/** Shows a change that only this phone knows of. */
export function updateConversation(id, change) {
  const held = getConversation(id);
  const changed = held && change(held);
  if (changed !== held) store(new Map(useConversations.getState().byId).set(id, changed));
}

/** Applies what the server said. An answer on its way may predate it, so that gets it too. */
export function followEvent(id, apply) {
  fetcher?.heard?.push({ id, apply });
  updateConversation(id, apply);
  const conversation = getConversation(id);
  if (conversation ? conversation.isStale : !fetcher?.isFetchingAll) refreshConversations(id);
}

function reconcile(fresh, held, heard) {
  const isUnsent = held?.unsentReadSeq !== undefined;
  const merged = heard
    .filter(({ id }) => id === fresh.id)
    .reduce(
      (conversation, { apply }) => apply(conversation),
      isUnsent ? withUnsentRead(fresh, Math.min(held.unsentReadSeq, fresh.lastSeq)) : fresh,
    );
  return JSON.stringify(merged) === JSON.stringify(held) ? held : merged;
}

function accept(target, items, before, { heard, wanted }) {
  const held = useConversations.getState().byId;
  const byId = new Map(target === EVERY ? [] : held);
  byId.delete(target);
  const lost = [];
  for (const fresh of items) {
    const old = before.get(fresh.id);
    // The person was removed and added again, or the server was restored from a backup.
    if (old && (old.firstSeq !== fresh.firstSeq || old.changeCount > fresh.changeCount)) {
      lost.push(fresh.id);
    }
    byId.set(fresh.id, reconcile(fresh, held.get(fresh.id), heard));
    if (byId.get(fresh.id).isStale) wanted.add(fresh.id);
  }
  if (target === EVERY) for (const { id } of heard) if (!byId.has(id)) wanted.add(id);
  lost.push(...[...held.keys()].filter((id) => !byId.has(id)));

  store(byId, target === EVERY && { isLoaded: true, error: undefined });
  for (const id of lost) conversationEvents.emit('lost', id);
  conversationEvents.emit('fetched', { isWholeList: target === EVERY });
}

async function fetchNext(mine) {
  const { wanted } = mine;
  const isFetchingAll = wanted.has(EVERY) || wanted.size > MOST_FETCHED_SINGLY;
  const [target] = isFetchingAll ? [EVERY] : wanted;
  if (isFetchingAll) wanted.clear();
  wanted.delete(target);
  Object.assign(mine, { heard: [], isFetchingAll });

  const before = useConversations.getState().byId;
  const answer = isFetchingAll
    ? fetchConversations()
    : fetchConversation(target).then((conversation) => ({ items: [conversation] }));
  const { items = [], error } = await answer.catch((failure) => ({ error: failure }));
  if (fetcher !== mine) return;

  useConversations.setState(({ errorsById }) =>
    isFetchingAll ? { error } : { errorsById: { ...errorsById, [target]: error } },
  );
  if (error && (isFetchingAll || !error.isRefusal)) return retry.schedule();
  if (isFetchingAll) retry.reset();
  accept(target, items, before, mine);
}

async function fetchWanted(mine) {
  while (fetcher === mine && mine.wanted.size > 0) await fetchNext(mine);
  Object.assign(mine, { running: null, heard: null, isFetchingAll: false });
}

/** Fetches one conversation, or all. Never rejects. */
export async function refreshConversations(id = EVERY) {
  const mine = fetcher;
  if (!mine) return;
  mine.wanted.add(id);
  await (mine.running ??= Promise.resolve(mine).then(fetchWanted));
}

export function useConversation(id) {
  const conversation = useConversations(({ byId }) => byId.get(id));
  const error = useConversations(({ errorsById }) => errorsById[id]);
  const isKnown = Boolean(conversation);
  useEffect(() => {
    if (!isKnown) refreshConversations(id);
  }, [id, isKnown]);
  return { conversation, error: isKnown ? undefined : error };
}

/** Every conversation, in the shape of a query's result. */
export function useConversationList() {
  const { byId, isLoaded, error } = useConversations();
  return useMemo(() => {
    const data = isLoaded ? { items: inListOrder([...byId.values()]) } : undefined;
    return { data, error, refetch: () => refreshConversations() };
  }, [byId, isLoaded, error]);
}

export function followMarker(marker) {
  followEvent(marker.conversationId, (conversation) => withMarker(conversation, marker, myId()));
}

onLive('resync', () => refreshConversations());
onLive('read.marker', followMarker);
onLive('conversation.changed', ({ conversationId }) => refreshConversations(conversationId));
onLive('catalog.changed', ({ catalog }) => catalog === 'directory' && refreshConversations());

whileSignedIn((me) => {
  if (!me.roles.includes('employee')) return undefined;
  const cached = readCache(CACHE_NAME);
  const byId = new Map(cached?.map((conversation) => [conversation.id, conversation]));
  useConversations.setState({ ...NOTHING, byId, isLoaded: Boolean(cached) });
  fetcher = { wanted: new Set() };

  // The socket's first `resync` fetches the list, unless it has passed or is slow to come.
  const isConnecting = useConnection.getState().status === 'connecting';
  const timer = setTimeout(refreshConversations, isConnecting ? SOCKET_WAIT_MS : 0);
  const stopWaiting = onLive('resync', () => clearTimeout(timer));
  return () => {
    fetcher = null;
    stopWaiting();
    clearTimeout(timer);
    retry.reset();
    useConversations.setState(NOTHING);
  };
});
