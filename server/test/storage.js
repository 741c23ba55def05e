import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, under `TEST_DATABASE_URL`, an empty PostgreSQL database. */
export async function createStorage() {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'companion-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await onPostgres(`create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, process.env.TEST_DATABASE_URL).href;
  }

  async function remove() {
    await rm(env.DATA_DIR, { recursive: true, force: true });
    if (env.DATABASE_URL) await onPostgres(`drop database ${name} with (force)`);
  }
  return { env, remove };
}
