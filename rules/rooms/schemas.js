import { z } from 'zod';
import {
  calendarDate,
  id,
  instant,
  optionalText,
  requiredText,
  timeOfDay,
  wholeNumber,
} from '../common/fields.js';
import { EQUIPMENT, MAX_CAPACITY, MAX_INVITEES, MAX_TITLE_LENGTH } from './limits.js';

const reason = requiredText('Reason', 200);

export const slotInput = z.object({ roomId: id, start: instant, end: instant });

const booking = slotInput.extend({
  title: requiredText('Title', MAX_TITLE_LENGTH),
  inviteeIds: z.array(id).max(MAX_INVITEES, `Invite up to ${MAX_INVITEES} people`).optional(),
});

export const bookingInput = booking.extend({
  atDoor: z.boolean().optional().describe('Also checks in, if it starts at the next quarter hour'),
});

export const bookingChanges = booking.partial();

/** The app gives an untitled booking a plain title, so that booking needs no typing. */
export const bookingForm = z.looseObject({ title: optionalText('Title', MAX_TITLE_LENGTH) });

export const roomInput = z.object({
  name: requiredText('Name', 60),
  floor: requiredText('Floor', 30),
  capacity: wholeNumber('Capacity', 1, MAX_CAPACITY),
  equipment: z
    .array(z.enum(EQUIPMENT))
    .overwrite((chosen) => EQUIPMENT.filter((item) => chosen.includes(item)))
    .optional(),
  photoKey: id.nullish(),
  releasesNoShows: z.boolean().optional(),
});

export const reasonInput = z.object({ reason });

export const blockInput = slotInput.extend({ reason });

export const blockForm = z.object({
  startDate: calendarDate,
  startTime: timeOfDay,
  endDate: calendarDate,
  endTime: timeOfDay,
  reason,
});
