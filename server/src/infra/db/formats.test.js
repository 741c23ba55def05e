import { execFileSync } from 'node:child_process';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { recordsOf, serveCopy, takeBackup, withDatabase } from '../../../test/copies.js';
import { fetchMedia } from '../../../test/media.js';
import { temporaryFolder } from '../../../test/scratch.js';
import { migrate } from './migrate.js';

const FIXTURES = fileURLToPath(new URL('../../../test/fixtures/', import.meta.url));

function ask({ DATA_DIR }, query) {
  const database = new Database(join(DATA_DIR, 'companion.sqlite'), { readonly: true });
  const rows = database.prepare(query).all();
  database.close();
  return rows;
}

function schemaOf(env) {
  // Vacuuming rewrites the spacing of some statements.
  return ask(env, 'select sql from sqlite_master where sql is not null order by name').map(
    ({ sql }) => sql.replace(/\s+/g, ' ').toLowerCase(),
  );
}

test.each(await readdir(FIXTURES))('the data folder in %s opens whole', async (name) => {
  const env = { DATA_DIR: await temporaryFolder() };
  execFileSync('tar', ['-xzf', join(FIXTURES, name), '-C', env.DATA_DIR]);
  const { now, answers } = JSON.parse(await readFile(join(env.DATA_DIR, 'seen.json')));
  const before = await recordsOf(env);
  const fresh = { DATA_DIR: await temporaryFolder() };
  await withDatabase(fresh, ({ database }) => migrate(database));

  const as = await serveCopy(env, { now: () => new Date(now) });

  expect(schemaOf(env), 'a released migration was edited').toEqual(schemaOf(fresh));
  const after = await recordsOf(env);
  for (const [table, rows] of Object.entries(before)) {
    expect(after[table].length, table).toBeGreaterThanOrEqual(rows.length);
  }
  for (const { token, path, body } of answers) {
    expect(await as({ token }).get(path), path).toMatchObject(body);
  }
  const [policy] = answers.find(({ path }) => path === '/policies').body.items;
  expect(await (await fetchMedia(as(answers[0]), policy.fileKey)).text()).toMatch(/^%PDF/);
  // A backup fails if any record's file is missing.
  await takeBackup(env);
});
