import { format } from 'date-fns/format';

/** Why nothing more can be done with a pass of each status. */
export const STATUS_SENTENCES = {
  pending: 'This pass has not been approved yet',
  approved: 'This pass has already been approved',
  rejected: 'This pass was rejected',
  cancelled: 'This pass was withdrawn',
  revoked: 'This pass was revoked',
  expired: 'This pass has expired',
  used: 'This pass has already been used',
};

/** "Wed 10 Mar, 14:00" in office time. Alerts are kept, so they never say "today". */
export function dayAndTime(calendar, instant) {
  const day = format(new Date(`${calendar.dateOf(instant)}T12:00:00`), 'EEE d MMM');
  return `${day}, ${calendar.timeOf(instant)}`;
}
