import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from './freePort.js';

const BIN = fileURLToPath(new URL('../bin/companion.js', import.meta.url));

const COMPANION = [process.execPath, BIN];

/** Runs `companion` to its end, with only the given settings. */
export function runCompanion(args, env) {
  return new Promise((resolve) => {
    execFile(process.execPath, [BIN, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts `companion serve` or `demo` as its own process, and waits until it answers. */
export async function spawnCompanion(args, settings, [program, ...lead] = COMPANION) {
  const env = { PORT: String(await freePort()), LOG_LEVEL: 'warn', ...settings };
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(program, [...lead, ...args], { env });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error(`companion ended early: ${output}`);
    await setTimeout(25);
  }

  async function kill(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, env, pid: child.pid, output: () => output, kill, exited };
}
