import { systemClock } from './infra/clock.js';
import { openDatabase } from './infra/db/database.js';
import { migrate } from './infra/db/migrate.js';
import { importFolder } from './infra/importFolder.js';
import { createBus } from './infra/live/bus.js';
import { claimDatabase } from './infra/live/claim.js';
import { createRelay } from './infra/live/relay.js';
import { createLog } from './infra/log.js';
import { connectLoginProvider } from './infra/loginProvider.js';

async function joinServers(services) {
  if (!services.config.redisUrl) return undefined;
  const { linkToRedis } = await import('./infra/live/redisLink.js');
  return linkToRedis(services);
}

/** What the server and the other commands both stand on. Migrates the database. */
export async function openServices(
  config,
  { clock = systemClock, logTo, hasSockets = false } = {},
) {
  const log = createLog(config.logLevel, logTo);
  const [database, areas] = await Promise.all([
    openDatabase(config, log),
    importFolder(new URL('./domain/', import.meta.url), /^\w+\/hooks\.js$/),
  ]);
  const bus = createBus();
  const parts = new Map();

  const services = {
    config,
    clock,
    log,
    database,
    bus,
    relay: createRelay({ database, bus, log, hasSockets }),
    loginProvider: connectLoginProvider(config),
    /** A server's hold on its database, and its link to the others. A command has neither. */
    claim: undefined,
    link: undefined,
    isStopping: false,
    /** Every export of this name from the areas' `hooks.js` files. */
    hooks: (name) => areas.flatMap(({ module }) => module[name] ?? []),
    /** The one instance of what `create(services)` makes, such as an area's queue or cache. */
    part: (create) => parts.get(create) ?? parts.set(create, create(services)).get(create),
    async close() {
      await services.link?.close();
      await services.claim?.release();
      await database.close();
    },
  };

  try {
    // First, so that a server which is refused has changed nothing.
    if (hasSockets) {
      services.claim = await claimDatabase(services);
      services.link = await joinServers(services);
    }
    await migrate(database);
  } catch (error) {
    await services.close();
    throw error;
  }
  return services;
}
