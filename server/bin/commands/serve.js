import { readConfig } from '../../src/infra/config.js';
import { runServer } from '../lifecycle.js';

async function serve() {
  const config = readConfig(process.env);
  const { createServer } = await import('../../src/server.js');
  const server = await createServer(config);
  await runServer(server);
  if (!config.login) server.services.log.warn('OIDC_ISSUER is not set, so nobody can sign in');
}

export function define(program) {
  program
    .command('serve')
    .description('migrate the database, then serve the API and the app')
    .action(serve);
}
