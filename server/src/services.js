import { systemClock } from './infra/clock.js';
import { openDatabase } from './infra/db/database.js';
import { importFolder } from './infra/importFolder.js';
import { createBus } from './infra/live/bus.js';
import { createRelay } from './infra/live/relay.js';
import { createLog } from './infra/log.js';
import { connectLoginProvider } from './infra/loginProvider.js';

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
    /** Every export of this name from the areas' `hooks.js` files. */
    hooks: (name) => areas.flatMap(({ module }) => module[name] ?? []),
    /** The one instance of what `create(services)` makes, such as an area's queue or cache. */
    part: (create) => parts.get(create) ?? parts.set(create, create(services)).get(create),
    close: () => database.close(),
  };
  return services;
}
