import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';

function runUnlessBusy(file, statements, options) {
  const connection = new Database(file, { timeout: 0, ...options });
  try {
    return connection.exec(statements);
  } catch (error) {
    connection.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    return undefined;
  }
}

/** An open transaction on an empty file: a portable way to the system's own file locks. */
export function createSqliteLock(file) {
  let held;
  return {
    async tryTake() {
      held = runUnlessBusy(file, 'pragma journal_mode = memory; begin exclusive');
      return Boolean(held);
    },
    isMine: async () => Boolean(held?.open),
    async isTaken() {
      if (!existsSync(file)) return false;
      return !runUnlessBusy(file, 'select 1 from sqlite_master', { readonly: true })?.close();
    },
    countHolders: async () => 1,
    release: async () => void held?.close(),
  };
}
