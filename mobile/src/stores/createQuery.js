import { MINUTE } from '@companion/rules/common/durations';
import { create } from 'zustand';
import { onLive, useConnection } from '../live/connection';
import { whileSignedIn } from './account';
import { ENTRY_LIMIT, LARGE_ENTRY_LIMIT, readCache, writeCache } from './cache';

const FRESH_FOR = MINUTE;
const REMEMBERED_PARAMS = 20;
const SOCKET_WAIT_MS = 1500;

export function keyOf(params) {
  return JSON.stringify(params ?? {});
}

const forgetters = [];

/** Drops what no screen is showing, so that a page that crashed on its data fetches it anew. */
export function forgetIdleEntries() {
  for (const forget of forgetters) forget();
}

function isIdle({ watchers, loading }) {
  return watchers === 0 && !loading;
}

async function fetchPages(fetch, params, pageCount) {
  let data = await fetch(params);
  for (let page = 1; page < pageCount && data.nextCursor; page += 1) {
    data = withPage(data, await fetch({ ...params, cursor: data.nextCursor }));
  }
  return data;
}

function withPage(data, { items, nextCursor }) {
  return { ...data, items: [...data.items, ...items], nextCursor };
}

/**
 * The one way in which server data reaches screens: from the cache at once, then fetched, then
 * kept current by events and after every reconnect. Each set of params is its own entry.
 * - `fetch(params)`: the API call. A list that returns `nextCursor` is paged with `cursor`.
 * - `refetchOn`: by event type, `true` or `(event, params) => boolean`.
 * - `patchOn`: by event type, `(data, event, params) => data`.
 * - `keep`: `disk`, `encrypted`, or `memory` for what must never be written to the phone.
 * - `isLarge`: only the entry watched last is cached, and it gets more room.
 * - `pauseMs`: the least time between two refetches, which turns a burst of events into few.
 */
export function createQuery({
  name,
  fetch,
  refetchOn = {},
  patchOn = {},
  keep = 'disk',
  isLarge = false,
  pauseMs = 200,
}) {
  const useEntries = create(() => ({}));
  // By key, least recently watched first.
  const trackers = new Map();
  const entryOf = (key) => useEntries.getState()[key];

  function saveToCache() {
    const limit = isLarge ? LARGE_ENTRY_LIMIT : ENTRY_LIMIT;
    let room = limit;
    const newestFirst = [...trackers.keys()].reverse().map((key) => [key, entryOf(key)?.data]);
    const kept = newestFirst.slice(0, isLarge ? 1 : undefined).filter((entry) => {
      const size = JSON.stringify(entry).length + 1;
      if (entry[1] === undefined || size >= room) return false;
      room -= size;
      return true;
    });
    writeCache(name, kept.reverse(), { encrypted: keep === 'encrypted', limit });
  }

  function update(key, change) {
    useEntries.setState({ [key]: { ...entryOf(key), ...change } });
    if ('data' in change && keep !== 'memory') saveToCache();
  }

  function forget({ key, timer }) {
    clearTimeout(timer);
    trackers.delete(key);
    useEntries.setState(({ [key]: _dropped, ...rest }) => rest, true);
  }

  function track(key) {
    const tracker = trackers.get(key) ?? {
      key,
      params: JSON.parse(key),
      watchers: 0,
      pages: 1,
      freshUntil: 0,
    };
    trackers.delete(key);
    trackers.set(key, tracker);

    const oldest = [...trackers.values()].find(isIdle);
    if (trackers.size > REMEMBERED_PARAMS && oldest && oldest !== tracker) forget(oldest);
    return tracker;
  }

  async function attempt(tracker, fetchData) {
    const change = await fetchData().then(
      (data) => ({ data, error: undefined }),
      // What the server now refuses must not stay on show.
      (error) => (error.isRefusal ? { data: undefined, error } : { error }),
    );
    if (trackers.get(tracker.key) !== tracker) return;
    if (change.error) tracker.freshUntil = 0;
    update(tracker.key, change);
    tracker.loading = null;
    tracker.loadedAt = performance.now();
    if (tracker.outdated) schedule(tracker);
  }

  function load(tracker) {
    if (tracker.loading) return tracker.loading.then(() => tracker.loading ?? load(tracker));
    clearTimeout(tracker.timer);
    Object.assign(tracker, {
      timer: null,
      outdated: false,
      freshUntil: performance.now() + FRESH_FOR,
    });
    return (tracker.loading = attempt(tracker, () =>
      fetchPages(fetch, tracker.params, tracker.pages),
    ));
  }

  function schedule(tracker) {
    if (tracker.watchers === 0 || tracker.loading || tracker.timer) return;
    const pause =
      (tracker.loadedAt ?? -Infinity) + pauseMs * (1 + Math.random()) - performance.now();
    if (pause > 0) tracker.timer = setTimeout(() => load(tracker), pause);
    else load(tracker);
  }

  function invalidate(matches = () => true) {
    for (const tracker of trackers.values()) {
      if (!matches(tracker.params)) continue;
      Object.assign(tracker, { outdated: true, freshUntil: 0 });
      schedule(tracker);
    }
  }

  function patch(change) {
    for (const tracker of [...trackers.values()]) {
      // An answer that is on its way may predate this change.
      if (tracker.loading) Object.assign(tracker, { outdated: true, freshUntil: 0 });
      const { data } = entryOf(tracker.key) ?? {};
      const changed = data && change(data, tracker.params);
      if (changed !== data) update(tracker.key, { data: changed });
    }
  }

  function watch(params) {
    const tracker = track(keyOf(params));
    tracker.watchers += 1;
    // The socket's first `resync` fetches anyway, so an earlier request would be wasted.
    const isConnecting = useConnection.getState().status === 'connecting';
    const fallback =
      isConnecting && setTimeout(() => tracker.freshUntil || schedule(tracker), SOCKET_WAIT_MS);
    if (!isConnecting && tracker.freshUntil < performance.now()) schedule(tracker);
    return () => {
      tracker.watchers -= 1;
      clearTimeout(fallback);
    };
  }

  function loadMore(params) {
    const tracker = track(keyOf(params));
    const cursor = entryOf(tracker.key)?.data?.nextCursor;
    if (!cursor) return undefined;
    if (tracker.loading) return tracker.loading;
    return (tracker.loading = attempt(tracker, async () => {
      const page = await fetch({ ...tracker.params, cursor });
      tracker.pages += 1;
      return withPage(entryOf(tracker.key).data, page);
    }));
  }

  forgetters.push(() => [...trackers.values()].filter(isIdle).forEach(forget));
  onLive('resync', () => invalidate());
  for (const [type, concerns] of Object.entries(refetchOn)) {
    onLive(type, (event) => invalidate((params) => concerns === true || concerns(event, params)));
  }
  for (const [type, apply] of Object.entries(patchOn)) {
    onLive(type, (event) => patch((data, params) => apply(data, event, params)));
  }
  whileSignedIn(() => {
    const cached = readCache(name) ?? [];
    for (const [key] of cached) track(key);
    useEntries.setState(Object.fromEntries(cached.map(([key, data]) => [key, { data }])), true);
    return () => {
      for (const { timer } of trackers.values()) clearTimeout(timer);
      trackers.clear();
      useEntries.setState({}, true);
    };
  });

  return {
    useEntries,
    watch,
    loadMore,
    invalidate,
    patch,
    get: (params) => entryOf(keyOf(params)) ?? {},
    refetch: (params) => load(track(keyOf(params))),
  };
}

/** For `refetchOn['catalog.changed']`. */
export function isCatalog(name) {
  return ({ catalog }) => catalog === name;
}
