import { z } from 'zod';
import { summariseHome } from '../../domain/home/summary.js';
import { route } from '../route.js';
import { dateTime } from '../shapes/common.js';
import { announcementSummary } from '../shapes/updates.js';

const appointment = z.object({
  id: z.string(),
  module: z.string(),
  title: z.string(),
  detail: z.string(),
  start: dateTime,
  end: dateTime,
  link: z.string(),
});

export const routes = [
  route(
    'GET /home',
    {
      summary: 'Counts for tiles, one’s bookings that have not ended, and the latest announcements',
      returns: z.object({
        counts: z.record(z.string(), z.number()),
        appointments: z.array(appointment),
        announcements: z.array(announcementSummary),
      }),
    },
    ({ context }) => summariseHome(context),
  ),
];
