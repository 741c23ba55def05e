import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../../scripts/run.js';
import { createCaller } from '../caller.js';
import { say, startDirect } from '../chat.js';
import { spawnCompanion } from '../command.js';
import { logIn, startProvider } from '../companyLogin.js';
import { freePort } from '../freePort.js';
import { fetchMedia, upload } from '../media.js';
import { temporaryFolder } from '../scratch.js';

// As in a user's shell: nothing from the npm script or test runner that started this.
const shell = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV|VITEST)/.test(name)),
);

async function bash(script, cwd, env) {
  const options = { cwd, env: { ...shell, ...env }, maxBuffer: 1e8 };
  return (await promisify(execFile)('bash', ['-ec', script], options)).stdout;
}

/** Offers better-sqlite3's installer the checkout's binary, which saves minutes of compiling. */
async function lendSqliteBinary() {
  const folder = await temporaryFolder();
  const source = join(ROOT, 'node_modules/better-sqlite3');
  const { version } = JSON.parse(await readFile(join(source, 'package.json')));
  const target = `node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  const archive = join(folder, `better-sqlite3-v${version}-${target}.tar.gz`);
  await bash(`tar -czf ${archive} build/Release/better_sqlite3.node`, source);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

/** The shell blocks of the deployment page's walk-through, with this test's own addresses. */
async function documentedSteps(replacements) {
  const page = await readFile(join(ROOT, 'docs/running.md'), 'utf8');
  let section = page.split('\n## ').find((text) => text.startsWith('From an empty server'));
  for (const [example, own] of Object.entries(replacements))
    section = section.replaceAll(example, own);
  return [...section.matchAll(/```sh\n(.+?)```/gs)].map(([, script]) => script);
}

async function signIn(url, subject) {
  const { token } = await createCaller(url).post('/auth/session', await logIn(url, subject));
  const caller = createCaller(url, token);
  return { ...caller, ...(await caller.get('/me')) };
}

async function expectWebApp(url) {
  const page = await (await fetch(url)).text();
  const script = await fetch(new URL(/src="(\/app\/[^"]+entry[^"]+)"/.exec(page)[1], url));
  expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'gzip']);
  await script.arrayBuffer();
}

function expectNoAppTools(packages) {
  expect(existsSync(join(packages, 'fastify'))).toBe(true);
  for (const name of ['expo', 'react-native']) expect(existsSync(join(packages, name))).toBe(false);
}

test('the deployment page leads from an empty folder to a first message', async () => {
  const folder = await temporaryFolder();
  const [port, loginPort] = [await freePort(), await freePort()];
  const [url, issuer] = [port, loginPort].map((each) => `http://127.0.0.1:${each}`);
  await startProvider({
    issuer,
    clientId: 'companion',
    clientSecret: 'the-client-secret',
    redirectUri: `${url}/auth/callback`,
    accounts: ['you', 'colleague'].map((subject) => ({ subject, email: `${subject}@example.com` })),
  });
  const steps = await documentedSteps({
    'https://companion.example.com': url,
    'https://login.example.com': issuer,
    '/var/lib/companion': join(folder, 'data'),
  });
  const env = {
    PORT: String(port),
    METRICS_TOKEN: 'for-prometheus',
    PATH: `${folder}/global/bin:${shell.PATH}`,
    npm_config_prefix: `${folder}/global`,
    npm_config_prefer_offline: 'true',
    ...(await lendSqliteBinary()),
  };
  const loadSettings = `cd ${folder}; set -a; . ./companion.env;`;

  await bash(`npm pack --silent --pack-destination ${folder}`, ROOT);
  const serve = steps.pop();
  await bash(steps.join('\n'), folder, env);
  const server = await spawnCompanion([`${loadSettings} exec ${serve}`], env, ['bash', '-ec']);
  onTestFinished(() => server.kill());

  await expectWebApp(url);
  const [you, colleague] = [await signIn(url, 'you'), await signIn(url, 'colleague')];
  expect(you).toMatchObject({ name: 'Your Name', roles: expect.arrayContaining(['admin']) });
  await you.patch('/admin/settings', { timeZone: 'Europe/Berlin', currency: 'EUR' });
  const live = await colleague.listen();
  const chat = await startDirect(you, colleague);
  await say(you, chat, 'Hello');
  expect(await live.next('message.new')).toMatchObject({ text: 'Hello' });

  // Each of these loads libraries of its own, which the package must have brought along.
  for (const kind of ['voice', 'video', 'document']) await upload(you, kind);
  const { mediaKey } = await upload(you, 'photo');
  await say(you, chat, undefined, { kind: 'image', mediaKey });
  expect((await fetchMedia(colleague, `${mediaKey}?size=thumbnail`)).status).toBe(200);
  expect(await createCaller(url, env.METRICS_TOKEN).get('/metrics')).toContain('live_sockets 1');
  expect(await bash(`${loadSettings} companion backup b.tar.gz`, folder, env)).toMatch(/^Saved/);

  expect(await server.kill()).toBe(0);
  expect(server.output()).not.toContain('"level":50');
  const installed = join(folder, 'global/lib/node_modules/workplace-companion');
  expectNoAppTools(join(installed, 'node_modules'));
  expect(existsSync(join(installed, 'deploy/companion.service'))).toBe(true);
});

test('a git URL installs too, and runs the demo', async () => {
  const folder = await temporaryFolder();
  const manifest = { private: true, allowScripts: { 'better-sqlite3': true } };
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest));

  await bash(
    `npm install --prefer-offline git+${pathToFileURL(ROOT)}`,
    folder,
    await lendSqliteBinary(),
  );
  const server = await spawnCompanion(['demo'], { DATA_DIR: join(folder, 'data') }, [
    process.execPath,
    join(folder, 'node_modules/.bin/companion'),
  ]);
  onTestFinished(() => server.kill());

  await expectWebApp(server.url);
  expect((await (await signIn(server.url, 'maya')).get('/conversations')).items).not.toEqual([]);
  expect(server.output()).not.toContain('"level":50');
  expectNoAppTools(join(folder, 'node_modules'));
});
