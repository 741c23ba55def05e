import { after } from '@companion/rules/common/durations';
import { CANCEL_NOTICE, REMINDER_NOTICE, cancelDeadline } from '@companion/rules/salon/booking';
import { tell } from './alerts.js';
import { editDiary } from './diary.js';
import { updateBooking } from './seating.js';
import { titleOf, visits } from './visits.js';

function dueReminders(context) {
  const { now } = context;
  return visits(context)
    .where('slot.end', '>', now)
    .where((eb) => eb.between('slot.start', after(now, CANCEL_NOTICE), after(now, REMINDER_NOTICE)))
    .where('status', '=', 'booked')
    .where('remindedAt', 'is', null)
    .execute();
}

/** A reminder exists to let people cancel, so one that would come too late for that is not sent. */
export async function sendReminders(context) {
  if ((await dueReminders(context)).length === 0) return;
  await editDiary(context, async (tx) => {
    for (const visit of await dueReminders(tx)) {
      await updateBooking(tx, visit.id, { remindedAt: tx.now });
      await tell(tx, [visit.employeeId], visit, {
        title: `Coming up: ${titleOf(visit)}`,
        detail: `You can cancel until ${tx.calendar.timeOf(cancelDeadline(visit))}.`,
        subjectId: visit.id,
      });
    }
  });
}
