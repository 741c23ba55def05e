import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../../scripts/run.js';
import { createCaller } from '../caller.js';
import { spawnCompanion } from '../command.js';
import { logIn } from '../companyLogin.js';

// As in a user's shell: nothing from the npm script or test runner that started this.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV|VITEST)/.test(name)),
);

async function npm(args, cwd) {
  return (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: 1e8 })).stdout;
}

async function packTarball(folder) {
  const name = await npm(['pack', '--silent', '--pack-destination', folder], ROOT);
  return join(folder, name.trim());
}

test.each([
  ['the tarball', packTarball],
  ['a git URL', () => `git+${pathToFileURL(ROOT)}`],
])('%s installs outside the checkout and serves the app', async (_name, source) => {
  const folder = await mkdtemp(join(tmpdir(), 'companion-install-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'package.json'), '{ "private": true }');

  await npm(['install', '--prefer-offline', await source(folder)], folder);
  const bin = join(folder, 'node_modules/.bin/companion');
  const server = await spawnCompanion(['demo'], { DATA_DIR: join(folder, 'data') }, bin);
  onTestFinished(() => server.kill());

  const page = await (await fetch(server.url)).text();
  const script = await fetch(new URL(/src="(\/app\/[^"]+entry[^"]+)"/.exec(page)[1], server.url));
  expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'gzip']);
  await script.arrayBuffer();

  const { token } = await createCaller(server.url).post(
    '/auth/session',
    await logIn(server.url, 'maya'),
  );
  expect((await createCaller(server.url, token).get('/conversations')).items).not.toEqual([]);
  expect(server.output()).not.toContain('"level":50');
  for (const name of ['expo', 'react-native'])
    expect(existsSync(join(folder, 'node_modules', name))).toBe(false);
});
