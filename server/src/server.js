import { SECOND } from '@companion/rules/common/durations';
import { buildApp } from './api/app.js';
import { wrongSetting } from './infra/config.js';
import { runDueJobs } from './infra/jobs.js';
import { repeat } from './infra/repeat.js';
import { openServices } from './services.js';

const JOB_TICK = 15 * SECOND;
const DRAIN_LIMIT = 5 * SECOND;

/** Lets requests finish, but waits neither for kept-alive connections nor for a paused video. */
async function drain(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT);
  await app.close().finally(() => {
    clearInterval(sweep);
    clearTimeout(cutOff);
  });
}

async function linkServers(services) {
  if (!services.config.redisUrl) return undefined;
  const { linkToRedis } = await import('./infra/live/redisLink.js');
  return linkToRedis(services.config.redisUrl, services);
}

/** The whole server, built but not yet listening. */
export async function createServer(config, options) {
  const services = await openServices(config, { ...options, hasSockets: true });
  const link = await linkServers(services).catch(async (error) => {
    await services.close();
    throw error;
  });
  const app = await buildApp(services, link?.redis);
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
    loops.push(repeat(JOB_TICK, services.log, runJobs));
  }

  async function close() {
    await drain(app);
    await Promise.all(loops.map((stop) => stop()));
    link?.close();
    await services.close();
  }

  return { app, services, listen, startJobs, runJobs, close };
}
