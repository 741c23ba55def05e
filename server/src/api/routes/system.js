import { sql } from 'kysely';
import { z } from 'zod';
import { PUBLIC, route } from '../route.js';

export const routes = [
  route(
    'GET /health',
    {
      summary: 'Whether the server and its database answer',
      roles: PUBLIC,
      returns: z.object({ status: z.literal('ok') }),
    },
    ({ context }) => sql`select 1`.execute(context.db).then(() => ({ status: 'ok' })),
  ),
  route(
    'GET /openapi.json',
    { summary: 'This document', roles: PUBLIC, returns: z.looseObject({}) },
    ({ request }) => request.server.swagger(),
  ),
];
