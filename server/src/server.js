import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@companion/rules/common/durations';
import { buildApp } from './api/app.js';
import { createSockets } from './api/sockets.js';
import { createDiskWatch } from './domain/operations/disk.js';
import { wrongSetting } from './infra/config.js';
import { runDueJobs } from './infra/jobs.js';
import { repeat } from './infra/repeat.js';
import { openServices } from './services.js';

const JOB_TICK = 15 * SECOND;

/** Lets requests finish, but waits neither for kept-alive connections nor for a paused video. */
async function drain(app, limitMs) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), limitMs);
  await app.close().finally(() => {
    clearInterval(sweep);
    clearTimeout(cutOff);
  });
}

/** The whole server, built but not yet listening. */
export async function createServer(config, options) {
  const services = await openServices(config, { ...options, hasSockets: true });
  const app = await buildApp(services, services.link?.redis);
  const runJobs = () => runDueJobs(services, services.hooks('jobs'));
  const loops = [await services.relay.follow()];

  async function listen() {
    await app.listen({ port: config.port, host: config.host }).catch((error) => {
      if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
      const setting = ['EADDRINUSE', 'EACCES'].includes(error.code) ? 'PORT' : 'HOST';
      throw wrongSetting(setting, `cannot be used: ${error.message}`);
    });
  }

  function startJobs() {
    const watchDisk = createDiskWatch(services);
    loops.push(
      repeat(JOB_TICK, services.log, runJobs),
      repeat(JOB_TICK, services.log, watchDisk, { firstPauseMs: 0 }),
    );
  }

  async function close({ delayMs = 0 } = {}) {
    services.isStopping = true;
    // Time for a load balancer to see that this server is no longer ready.
    await sleep(delayMs);
    await services.part(createSockets).dismiss();
    await drain(app, config.drainMs);
    await Promise.all(loops.map((stop) => stop()));
    await services.close();
  }

  return { app, services, listen, startJobs, runJobs, close };
}
