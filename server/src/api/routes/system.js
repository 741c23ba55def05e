import { z } from 'zod';
import { checkHealth, checkReadiness } from '../../domain/operations/health.js';
import { PUBLIC, route } from '../route.js';

const healthy = z.object({ status: z.literal('ok') });
const probe = { roles: PUBLIC, returns: healthy, config: { rateLimit: false } };

export const routes = [
  route(
    'GET /health',
    { ...probe, summary: 'Whether the server and its database answer' },
    ({ context }) => checkHealth(context.services),
  ),
  route('GET /health/live', { ...probe, summary: 'Whether the process answers' }, () => ({
    status: 'ok',
  })),
  route(
    'GET /health/ready',
    {
      ...probe,
      summary: 'Whether to send this server traffic',
      returns: healthy.extend({ warnings: z.array(z.enum(['redis_down', 'low_disk'])) }),
    },
    ({ context }) => checkReadiness(context.services),
  ),
  route(
    'GET /openapi.json',
    { summary: 'This document', roles: PUBLIC, returns: z.looseObject({}) },
    ({ request }) => request.server.swagger(),
  ),
];
