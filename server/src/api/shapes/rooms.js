import { EQUIPMENT } from '@companion/rules/rooms/limits';
import { z } from 'zod';
import { dateTime } from './common.js';

export const room = z.object({
  id: z.string(),
  name: z.string(),
  floor: z.string(),
  capacity: z.int(),
  equipment: z.array(z.enum(EQUIPMENT)),
  photoKey: z.string().nullable(),
  releasesNoShows: z.boolean(),
  active: z.boolean(),
});

export const slot = z.object({
  id: z.string(),
  roomId: z.string(),
  start: dateTime,
  end: dateTime,
});

export const block = slot.extend({ reason: z.string() });
