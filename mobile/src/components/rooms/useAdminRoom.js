import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { allRoomsQuery } from '../../stores/roomsAdmin';

/** The room that the page's path names, as a `useQuery` result. */
export function useAdminRoom() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { data, error, refetch } = useQuery(allRoomsQuery);
  const room = data?.items.find((item) => item.id === id);
  const missing = { isRefusal: true, message: t('rooms.admin.notFound') };
  return { data: room, error: data ? missing : error, refetch };
}
