import { useEffect, useState } from 'react';
import { useQuery } from './useQuery';

const TYPING_PAUSE_MS = 150;

/** `useQuery` for typed text, sent as `q`. The last results stay up while the next ones load. */
export function useSearch(query, text, params, options) {
  const [q, setQ] = useState(text.trim());
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const result = useQuery(query, { ...params, q: q || undefined }, options);
  const [shown, setShown] = useState(result.data);
  if (result.data && result.data !== shown) setShown(result.data);
  return { ...result, q, data: result.data ?? (result.error ? undefined : shown) };
}
