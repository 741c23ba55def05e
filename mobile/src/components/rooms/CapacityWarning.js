import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

export function CapacityWarning({ room, invitees }) {
  const { t } = useTranslation();
  const people = invitees.length + 1;
  if (people <= room.capacity) return null;
  const message = t('rooms.overCapacity', { people, room: room.name, count: room.capacity });
  return <Notice tone="warning" message={message} />;
}
