import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line, or ends this script. Output goes to stderr: `npm pack` owns stdout. */
export function run(commandLine, { cwd = ROOT, env } = {}) {
  const { status } = spawnSync(commandLine, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status === 0) return;
  console.error(`Failed: ${commandLine}`);
  process.exit(status ?? 1);
}
