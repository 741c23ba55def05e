import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { freeDiskBytes } from '../domain/operations/disk.js';
import { databaseAnswers } from '../domain/operations/health.js';
import { digest } from '../infra/ids.js';
import { Refusal } from '../infra/refusal.js';
import { bearerToken } from './access.js';
import { createSockets } from './sockets.js';

const BUCKETS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

function gaugesOf(services) {
  const { listeners } = services.part(createSockets);
  return [
    ['live_sockets', 'Open /live sockets', () => listeners.size],
    ['database_up', 'Whether the database answers', () => databaseAnswers(services)],
    ['disk_free_bytes', 'Space left for DATA_DIR', () => freeDiskBytes(services)],
    ...(services.link ? [['redis_up', 'Whether Redis answers', services.link.isUp]] : []),
  ];
}

/** `/metrics`, for Prometheus. Labels are route patterns, never ids, addresses or searches. */
export function serveMetrics(app, services) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  for (const [name, help, read] of gaugesOf(services)) {
    async function collect() {
      this.set(Number(await read()));
    }
    new Gauge({ name: `companion_${name}`, help, registers, collect });
  }
  const durations = new Histogram({
    name: 'companion_http_request_duration_seconds',
    help: 'Time taken to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: BUCKETS,
    registers,
  });

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  app.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    // Digests, so that the time a comparison takes says nothing about the token.
    if (digest(bearerToken(request) ?? '') !== digest(services.config.metricsToken)) {
      throw new Refusal(401, 'wrong_token', 'Send METRICS_TOKEN as a bearer token');
    }
    reply.type(registry.contentType).header('cache-control', 'no-store');
    return registry.metrics();
  });
}
