import { useContext, useEffect } from 'react';
import { OnScreenContext, useQuery } from './useQuery';

/** `useQuery` for data that no event announces: it is fetched anew each time it is shown. */
export function useFreshQuery(query, params) {
  const isOnScreen = useContext(OnScreenContext);
  useEffect(() => {
    if (isOnScreen) query.invalidate();
  }, [query, isOnScreen]);
  return useQuery(query, params);
}
