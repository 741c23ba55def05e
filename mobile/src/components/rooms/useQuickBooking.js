import { useTranslation } from 'react-i18next';
import { bookRoom } from '../../api/rooms';
import { useAction } from '../../hooks/useAction';
import { confirm, showToast } from '../../stores/overlays';
import { timelineQuery } from '../../stores/rooms';
import { useMyBookings } from './useMyBookings';

/** Books a slot at one tap, under a plain title. `onTaken(slot)` runs when someone was quicker. */
export function useQuickBooking({ onBooked, onTaken }) {
  const { t } = useTranslation();
  const { twoRoomsWarning } = useMyBookings();

  return useAction(async (slot, options) => {
    const message = twoRoomsWarning(slot);
    const question = { title: t('rooms.secondRoom'), confirmLabel: t('rooms.bookAnyway'), message };
    if (message && !(await confirm(question))) return;
    try {
      onBooked(await bookRoom({ ...slot, title: t('rooms.plainTitle') }, options));
      showToast(t('rooms.booked'));
    } catch (error) {
      if (error.code !== 'slot_taken') throw error;
      timelineQuery.invalidate();
      onTaken(slot);
    }
  });
}
