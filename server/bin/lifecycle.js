import { readConfig } from '../src/infra/config.js';
import { createContext } from '../src/infra/context.js';

/** Runs `work` on the company's data, whether or not a server is running on it. */
export async function withCompany(work) {
  const { openServices } = await import('../src/services.js');
  const services = await openServices(readConfig(process.env), { logTo: process.stderr });
  try {
    await work(createContext(services));
  } finally {
    await services.close();
  }
}

/** Listens until told to stop, then finishes the requests under way. A second signal ends it. */
export async function runServer(server) {
  await server.listen().catch(async (error) => {
    await server.close();
    throw error;
  });
  server.startJobs();

  const { config, claim, log } = server.services;
  let closing;
  const stop = (delayMs) => (closing ??= server.close({ delayMs }));
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => stop(config.shutdownDelayMs));
  claim.lost.then(({ message }) => {
    log.error(message);
    process.exitCode = 1;
    stop();
  });
}
