import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../infra/refusal.js';

// Before sign-in a whole office shares one address, and may arrive within one minute.
const PER_ADDRESS_PER_MINUTE = 30_000;

export function limitRates(app, { rateLimitPerMinute }, redis) {
  return app.register(rateLimit, {
    redis,
    skipOnError: true,
    cache: 100_000,
    timeWindow: 60_000,
    keyGenerator: (request) => request.actor?.id ?? request.ip,
    max: (request) =>
      request.actor ? rateLimitPerMinute : Math.max(rateLimitPerMinute, PER_ADDRESS_PER_MINUTE),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${after}.`),
  });
}
