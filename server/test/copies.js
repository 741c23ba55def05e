import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { readCompany } from '../src/domain/backup/contents.js';
import { readConfig } from '../src/infra/config.js';
import { openDatabase } from '../src/infra/db/database.js';
import { createLog } from '../src/infra/log.js';
import { createServer } from '../src/server.js';
import { createCaller } from './caller.js';
import { freePort } from './freePort.js';
import { succeed, temporaryFolder } from './scratch.js';

export const NO_PROGRESS = { progress: () => () => {} };

export async function withDatabase(env, work) {
  const config = readConfig(env);
  const database = await openDatabase(config, createLog('silent'));
  return work({ config, database }).finally(database.close);
}

/** Every record, by table, in a form that compares across engines. */
export function recordsOf(env) {
  return withDatabase(env, ({ database }) =>
    database.snapshot(async (db) => {
      const { contents, pages } = await readCompany(database, db);
      const records = Object.fromEntries(contents.tables.map(({ name }) => [name, []]));
      for await (const { table, rows } of pages) records[table].push(...rows.map(String));
      Object.values(records).forEach((rows) => rows.sort());
      return records;
    }),
  );
}

export async function takeBackup(env) {
  const path = join(await temporaryFolder(), 'company.tar.gz');
  return { path, ...(await succeed(['backup', path], env)) };
}

/** Serves existing data for one test. Returns a function that makes a caller from a token's holder. */
export async function serveCopy(env, clock) {
  const config = readConfig({ ...env, PORT: String(await freePort()), LOG_LEVEL: 'error' });
  const server = await createServer(config, { clock });
  onTestFinished(() => server.close());
  await server.listen();
  return ({ id, token }) => ({ id, ...createCaller(config.publicUrl, token) });
}
