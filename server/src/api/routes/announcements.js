import { announcementInput } from '@companion/rules/updates/schemas';
import { z } from 'zod';
import {
  listAnnouncementReach,
  listAnnouncements,
  markAnnouncementRead,
  readAnnouncement,
} from '../../domain/updates/announcements.js';
import {
  correctAnnouncement,
  publishAnnouncement,
  withdrawAnnouncement,
} from '../../domain/updates/publishAnnouncement.js';
import { route } from '../route.js';
import { listOf, pageQuery } from '../shapes/common.js';
import { announcementSummary } from '../shapes/updates.js';

const roles = ['admin'];
const announcement = announcementSummary.extend({ body: z.string() });

export const routes = [
  route(
    'GET /announcements',
    {
      summary: 'Announcements, newest first',
      query: pageQuery,
      returns: listOf(announcementSummary),
    },
    ({ context, query }) => listAnnouncements(context, query),
  ),
  route(
    'GET /announcements/:id',
    { summary: 'One announcement, whole', returns: announcement },
    ({ context, params }) => readAnnouncement(context, params.id),
  ),
  route(
    'PUT /announcements/:id/read',
    { summary: 'Mark an announcement read' },
    ({ context, params }) => markAnnouncementRead(context, params.id),
  ),
  route(
    'GET /admin/announcements',
    {
      summary: 'Announcements with their read counts',
      roles,
      query: pageQuery,
      returns: listOf(announcementSummary.extend({ readCount: z.int() })),
    },
    ({ context, query }) => listAnnouncementReach(context, query),
  ),
  route(
    'POST /admin/announcements',
    {
      summary: 'Publish an announcement',
      roles,
      body: announcementInput,
      returns: announcement,
      status: 201,
    },
    ({ context, body }) => publishAnnouncement(context, body),
  ),
  route(
    'PUT /admin/announcements/:id',
    { summary: 'Correct an announcement', roles, body: announcementInput, returns: announcement },
    ({ context, params, body }) => correctAnnouncement(context, params.id, body),
  ),
  route(
    'DELETE /admin/announcements/:id',
    { summary: 'Withdraw an announcement', roles },
    ({ context, params }) => withdrawAnnouncement(context, params.id),
  ),
];
