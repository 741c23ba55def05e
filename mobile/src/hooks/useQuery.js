import { createContext, useContext, useEffect, useMemo } from 'react';
import { keyOf } from '../stores/createQuery';

/** False under a screen that another one covers. */
export const OnScreenContext = createContext(true);

/** A query's `{ data, error, refetch, loadMore }`, kept current while the screen is on show. */
export function useQuery(query, params, { enabled = true } = {}) {
  const key = keyOf(params);
  const isWatching = useContext(OnScreenContext) && enabled;
  const { useEntries } = query;
  const entry = useEntries((entries) => entries[key]);

  useEffect(
    () => (isWatching ? query.watch(JSON.parse(key)) : undefined),
    [query, key, isWatching],
  );

  return useMemo(
    () => ({
      ...(enabled && entry),
      refetch: () => query.refetch(JSON.parse(key)),
      loadMore: () => query.loadMore(JSON.parse(key)),
    }),
    [query, key, entry, enabled],
  );
}
