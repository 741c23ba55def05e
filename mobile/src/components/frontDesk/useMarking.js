import { markingObstacle } from '@companion/rules/salon/outcomes';
import { markOutcome } from '../../api/frontDesk';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';
import { t } from '../../i18n/translate';
import { showToast } from '../../stores/overlays';

/** Marks one booking. `obstacleTo(status)` names what stands in the way of that mark. */
export function useMarking(booking, now) {
  const { calendar } = useOffice();
  const { run, isBusy } = useAction((outcome, options) =>
    markOutcome(booking.id, outcome, options),
  );

  async function mark(status, staffId) {
    if (!(await run({ status, staffId }))) return;
    const undo = { label: t('salon.desk.undo'), onPress: () => run({ status: booking.status }) };
    const message = t(`salon.desk.marked.${status}`, { name: booking.employee.name });
    showToast(message, booking.status === 'booked' ? undo : undefined);
  }

  return { mark, isBusy, obstacleTo: (status) => markingObstacle(booking, status, now, calendar) };
}
