import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { onTestFinished } from 'vitest';
import { freePort } from '../freePort.js';

/** A throwaway Redis that a test may stop or freeze, and bring back. */
export async function startRedis() {
  const port = await freePort();
  let child;

  async function start() {
    child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], {
      cwd: tmpdir(),
    });
    let output = '';
    child.stdout.on('data', (text) => (output += text));
    while (!output.includes('Ready to accept')) await once(child.stdout, 'data');
  }

  async function stop() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  await start();
  onTestFinished(stop);
  const [freeze, thaw] = ['SIGSTOP', 'SIGCONT'].map((signal) => () => child.kill(signal));
  return { url: `redis://127.0.0.1:${port}`, start, stop, freeze, thaw };
}
