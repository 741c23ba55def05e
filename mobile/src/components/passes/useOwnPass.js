import { useLocalSearchParams } from 'expo-router';
import { useQuery } from '../../hooks/useQuery';
import { passQueries } from '../../stores/passes';

/** The pass that the page's path names. The list comes first, as that is what is saved offline. */
export function useOwnPass(kind) {
  const { id } = useLocalSearchParams();
  const listed = useQuery(passQueries[kind].list).data?.items.find((pass) => pass.id === id);
  const alone = useQuery(passQueries[kind].one, { id }, { enabled: !listed });
  return listed ? { data: listed } : alone;
}
