import { alertAbout, attendeeIds } from './announce.js';
import { describeBookings } from './records.js';

/** A reminder that is so late that the meeting has begun is dropped. */
export async function sendReminders(tx) {
  const due = await tx.db
    .updateTable('roomBookings')
    .set({ remindAt: null })
    .where('remindAt', '<=', tx.now)
    .returningAll()
    .execute();

  for (const booking of await describeBookings(tx, due)) {
    if (booking.stage !== 'upcoming') continue;
    const { title, start, releaseAt } = booking;
    await alertAbout(
      tx,
      booking,
      attendeeIds(booking),
      `Starts at ${tx.calendar.timeOf(start)}: ${title}`,
      releaseAt && `Check in by ${tx.calendar.timeOf(releaseAt)} to keep the room`,
    );
  }
}
