import { DAY, SECOND } from '@companion/rules/common/durations';
import { hasRows } from '../../infra/db/hasRows.js';
import { isEmployee } from '../media/access.js';
import { findCalendar } from '../office/office.js';
import { callOff } from './callOff.js';
import { roomCommand } from './command.js';
import { alertWatchersOfRest, dropWatches } from './freed.js';
import { dropInvitee } from './invitations.js';
import { attendedBy, heldBookings } from './records.js';
import { sendReminders } from './reminders.js';
import { forgetOldWatches } from './watches.js';

export { listAppointments as appointments } from './myBookings.js';

export const mediaReaders = [{ holder: 'room', canRead: isEmployee }];

export async function hasFutureBookings(tx) {
  await tx.lock('rooms');
  return Boolean(await heldBookings(tx).select('id').limit(1).executeTakeFirst());
}

export async function releaseLeaver(context, employeeId) {
  if (!(await findCalendar(context))) return;
  await roomCommand(context, async (tx) => {
    await dropWatches(tx, { employeeId });
    const attended = heldBookings(tx).$call(attendedBy(employeeId)).selectAll('roomBookings');
    for (const booking of await attended.execute()) {
      if (booking.employeeId === employeeId) await callOff(tx, booking, 'leaver');
      else await dropInvitee(tx, booking, employeeId);
    }
  });
}

export const jobs = [
  {
    name: 'rooms.releaseAndRemind',
    everyMs: 10 * SECOND,
    async run(context) {
      if (!(await findCalendar(context))) return;
      await roomCommand(context, async (tx) => {
        await sendReminders(tx);
        await alertWatchersOfRest(tx);
      });
    },
  },
  {
    name: 'rooms.forgetOldWatches',
    everyMs: DAY,
    run: (context) => context.transact(forgetOldWatches),
  },
];

export async function setUpSteps({ db }) {
  return { rooms: await hasRows(db.selectFrom('rooms').where('active', '=', true)) };
}
