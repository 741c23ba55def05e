import { MEDIA_KINDS } from '@companion/rules/media/limits';
import { z } from 'zod';

export const media = z.object({
  mediaKey: z.string(),
  kind: z.enum(MEDIA_KINDS),
  type: z.string(),
  name: z.string(),
  size: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationSec: z.int().nullable(),
  waveform: z.array(z.int()).nullable(),
  hasThumbnail: z.boolean(),
});
