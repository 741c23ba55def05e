import { useTranslation } from 'react-i18next';
import { useOffice } from '../../hooks/useOffice';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';

/** A booking as an admin sees it: who, where and when, and no title. */
export function HeldBookingRow({ booking, ...row }) {
  const { t } = useTranslation();
  const { timeRange } = useOffice();
  const { holder, roomName, inviteeCount: count } = booking;
  return (
    <Row
      leading={<Avatar of={holder} size={40} />}
      title={count > 0 ? t('rooms.admin.withInvitees', { name: holder.name, count }) : holder.name}
      detail={`${roomName}, ${timeRange(booking)}`}
      {...row}
    />
  );
}
