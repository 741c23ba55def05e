// Runs the server's tests on a throwaway PostgreSQL. The multi-server tests start their own Redis.
import { execFileSync, spawnSync } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import which from 'which';
import { freePort } from '../server/test/freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const candidates = [
    which.sync('initdb', { nothrow: true }),
    ...debian.map((version) => `${DEBIAN_VERSIONS}/${version}/bin/initdb`),
  ];
  const initdb = candidates.find((path) => path && existsSync(path));
  if (initdb && which.sync('redis-server', { nothrow: true })) return dirname(initdb);
  console.error('These tests need PostgreSQL’s initdb and redis-server installed.');
  process.exit(1);
}

const bin = findPostgres();
const folder = mkdtempSync(join(tmpdir(), 'companion-postgres-'));
const data = join(folder, 'data');
const port = await freePort();

function postgres(program, ...args) {
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const [command, ...rest] = [...asUser, join(bin, program), '-D', data, ...args];
  execFileSync(command, rest, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
}

chmodSync(folder, 0o777);
postgres('initdb', '--auth=trust', '--username=test', '--encoding=UTF8', '--no-sync');
postgres(
  'pg_ctl',
  'start',
  '-l',
  join(folder, 'log'),
  '-o',
  `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`,
);
// Ctrl-C ends the tests; this script lives on to clean up.
process.on('SIGINT', () => {});

const { status } = spawnSync(
  'npx',
  ['vitest', 'run', '--project', 'server', '--project', 'cluster', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: `postgres://test@127.0.0.1:${port}/postgres` },
  },
);
postgres('pg_ctl', 'stop', '-m', 'immediate');
rmSync(folder, { recursive: true });
process.exitCode = status ?? 1;
