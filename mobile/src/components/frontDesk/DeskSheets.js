import { hasEnded } from '@companion/rules/salon/booking';
import { useTranslation } from 'react-i18next';
import { closeDays, closeSlot } from '../../api/frontDesk';
import { useOffice } from '../../hooks/useOffice';
import { formatDate } from '../../utils/dates';
import { serviceName } from '../salon/words';
import { CapacitySheet } from './CapacitySheet';
import { ClosingSheet } from './ClosingSheet';
import { GuestSheet } from './GuestSheet';
import { WalkInSheet } from './WalkInSheet';

/** Whichever sheet is `opened`, drawn from the live day so that it follows changes. */
export function DeskSheets({ opened: { sheet, slotId, bookingId }, service, day, now, onClose }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const { date, items, staff, treatments } = day;

  if (sheet === 'closeDay') {
    const closure = { services: [service], firstDate: date, lastDate: date };
    return (
      <ClosingSheet
        title={t('salon.desk.closeDayTitle', {
          service: serviceName(service),
          day: formatDate(date),
        })}
        slots={items.filter((slot) => !hasEnded(slot, now))}
        send={({ reason }, options) => closeDays({ ...closure, reason }, options)}
        onClose={onClose}
      />
    );
  }

  const slot = items.find(({ id }) => id === slotId);
  if (!slot) return null;
  if (sheet === 'resize') return <CapacitySheet slot={slot} onClose={onClose} />;
  if (sheet === 'walkIn') {
    return <WalkInSheet slot={slot} staff={staff} treatments={treatments} onClose={onClose} />;
  }
  if (sheet === 'closeSlot') {
    return (
      <ClosingSheet
        title={t('salon.desk.closeSlot', { time: calendar.timeOf(slot.start) })}
        slots={[slot]}
        send={(closure, options) => closeSlot(slot.id, closure, options)}
        onClose={onClose}
      />
    );
  }
  const booking = slot.bookings.find(({ id }) => id === bookingId);
  return booking ? (
    <GuestSheet booking={booking} staff={staff} now={now} onClose={onClose} />
  ) : null;
}
