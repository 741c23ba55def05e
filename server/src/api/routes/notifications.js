import { id } from '@companion/rules/common/fields';
import { NOTIFYING_MODULES } from '@companion/rules/notifications/modules';
import { z } from 'zod';
import { listNotifications, markNotificationsRead } from '../../domain/notifications/inbox.js';
import {
  registerPushToken,
  setModuleNotifications,
} from '../../domain/notifications/preferences.js';
import { ANY_ACCOUNT, route } from '../route.js';
import { dateTime, listOf, pageQuery, toggle } from '../shapes/common.js';

const moduleName = z.enum(NOTIFYING_MODULES);

const notification = z.object({
  id: z.string(),
  // The server's own warnings cannot be turned off.
  module: z.enum([...NOTIFYING_MODULES, 'server']),
  title: z.string(),
  body: z.string(),
  link: z.string().nullable(),
  createdAt: dateTime,
  readAt: dateTime.nullable(),
});

export const routes = [
  route(
    'GET /notifications',
    { summary: 'One’s inbox, newest first', query: pageQuery, returns: listOf(notification) },
    ({ context, query }) => listNotifications(context, query),
  ),
  route(
    'POST /notification-reads',
    {
      summary: 'Mark these notifications read, or all of them',
      body: z.object({ ids: z.array(id).min(1).max(200).optional() }),
    },
    ({ context, body }) => markNotificationsRead(context, body.ids),
  ),
  route(
    'PUT /me/notification-modules/:module',
    {
      summary: 'Turn a module’s notifications on or off',
      params: { module: moduleName },
      body: toggle,
      returns: z.object({ mutedModules: z.array(moduleName) }),
    },
    ({ context, params, body }) => setModuleNotifications(context, params.module, body.enabled),
  ),
  route(
    'PUT /me/push-token',
    {
      summary: 'Store this session’s push token',
      roles: ANY_ACCOUNT,
      body: z.object({
        token: z.string().min(1).max(512),
        platform: z.enum(['ios', 'android', 'web']),
      }),
    },
    ({ context, body }) => registerPushToken(context, body),
  ),
];
