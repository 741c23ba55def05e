import { existsSync } from 'node:fs';
import { systemClock } from '../../src/infra/clock.js';
import { readConfig } from '../../src/infra/config.js';
import { SERVER_LOCK } from '../../src/infra/db/processLocks.js';
import { conflict, invalid } from '../../src/infra/refusal.js';
import { showProgress } from '../progress.js';

const DISK_FAULTS = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL'];
const OVERWRITE = ['--overwrite', 'replace the company that is already there'];

function explainDiskFault(error) {
  if (DISK_FAULTS.includes(error.code)) throw conflict('disk_full', 'The disk is full.');
  throw error.syscall ? invalid('unusable_path', error.message) : error;
}

/** Unlike `withCompany` it does not migrate, so it also opens an older or a newer database. */
async function withDatabase(settings, work) {
  const config = readConfig({ ...process.env, ...settings });
  const { openDatabase } = await import('../../src/infra/db/database.js');
  const { createLog } = await import('../../src/infra/log.js');
  const database = await openDatabase(config, createLog(config.logLevel, process.stderr));
  return work({ config, database, clock: systemClock })
    .catch(explainDiskFault)
    .finally(database.close);
}

function describeRecords({ tables, skipped }) {
  for (const { name } of skipped) console.error(`Left out ${name}, which is not a table of ours.`);
  const rowCount = tables.reduce((total, table) => total + table.rowCount, 0);
  return `${rowCount} records in ${tables.length} tables`;
}

async function backup(path) {
  const { backUp } = await import('../../src/domain/backup/backUp.js');
  const { rowCount, fileCount, missing } = await withDatabase({}, (company) =>
    backUp(company, path, { progress: showProgress() }),
  );
  console.log(`Saved ${rowCount} records and ${fileCount} files to ${path}.`);
  if (missing.length === 0) return;
  throw conflict(
    'files_missing',
    `The backup lacks files that were not in DATA_DIR/media: ${missing.length}, such as ${missing[0]}.`,
  );
}

async function restoreFrom(path, options) {
  const { restore } = await import('../../src/domain/backup/restore.js');
  const { fileCount, createdAt, ...written } = await withDatabase({}, (company) =>
    restore(company, path, { ...options, progress: showProgress() }),
  );
  console.log(`Restored ${describeRecords(written)} and ${fileCount} files, as of ${createdAt}.`);
}

async function moveToPostgres(url, options) {
  const { sqliteFileOf } = await import('../../src/infra/db/database.js');
  const { copyCompany } = await import('../../src/domain/backup/restore.js');
  const file = sqliteFileOf(readConfig(process.env));
  if (!existsSync(file)) throw invalid('no_company', `There is no ${file}. Check DATA_DIR.`);
  if (!url) throw invalid('no_address', 'Give the address of the PostgreSQL database.');

  await withDatabase({ DATABASE_URL: '' }, async ({ database: source }) => {
    const isServed = await source.processLock(SERVER_LOCK).isTaken();
    const written = await withDatabase({ DATABASE_URL: url }, ({ database: target }) =>
      copyCompany(source, target, { ...options, progress: showProgress() }),
    );
    console.log(`Copied ${describeRecords(written)}. Every table's count matches.`);
    if (!isServed) return console.log('Now set DATABASE_URL, keep DATA_DIR, and start the server.');
    console.error(
      'A server is still running on SQLite, and what it saves from now on is not in PostgreSQL.\n' +
        'Before you switch, stop it and run this again with --overwrite.',
    );
  });
}

export function define(program) {
  program
    .command('backup')
    .description('save the whole company, files included, to one archive')
    .argument('<file>')
    .action(backup);
  program
    .command('restore')
    .description('load a backup, all or nothing')
    .argument('<file>')
    .option(...OVERWRITE)
    .option('--sign-out-everyone', 'end every session, which also clears the apps’ caches')
    .action(restoreFrom);
  program
    .command('move-to-postgres')
    .description('copy the SQLite company in DATA_DIR to PostgreSQL, and verify the counts')
    .argument('<url>')
    .option(...OVERWRITE)
    .action(moveToPostgres);
}
