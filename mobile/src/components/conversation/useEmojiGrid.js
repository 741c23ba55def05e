import { useEffect, useState } from 'react';
import { t } from '../../i18n/translate';

/** The grid's module, as a query. The names of every emoji weigh more than the whole screen. */
export function useEmojiGrid() {
  const [query, setQuery] = useState({});

  useEffect(() => {
    async function refetch() {
      try {
        const { EmojiGrid } = await import('./EmojiGrid');
        setQuery({ data: { EmojiGrid } });
      } catch {
        setQuery({ error: new Error(t('errors.unreachable')), refetch });
      }
    }
    refetch();
  }, []);

  return query;
}
