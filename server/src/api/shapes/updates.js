import { z } from 'zod';
import { dateTime } from './common.js';

export const announcementSummary = z.object({
  id: z.string(),
  title: z.string(),
  excerpt: z.string(),
  imageKey: z.string().nullable(),
  authorId: z.string(),
  authorName: z.string(),
  publishedAt: dateTime,
  editedAt: dateTime.nullable(),
  readAt: dateTime.nullable(),
});
