import { spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../freePort.js';

const SCHEMA = '/usr/share/dbconfig-common/data/glewlwyd/install/sqlite3';
const MODULES = '/usr/lib/glewlwyd';
// The password of the admin that the schema creates, and of everyone whom a test adds.
const PASSWORD = 'password';

async function writeConfiguration(folder, port) {
  const path = join(folder, 'glewlwyd.db');
  new Database(path).exec(`begin; ${await readFile(SCHEMA, 'utf8')}; commit`).close();
  const file = join(folder, 'glewlwyd.conf');
  await writeFile(
    file,
    `port=${port}
    bind_address="127.0.0.1"
    external_url="http://127.0.0.1:${port}"
    login_url="login.html"
    api_prefix="api"
    log_mode="console"
    log_level="ERROR"
    cookie_secure=0
    admin_scope="g_admin"
    profile_scope="g_profile"
    user_module_path="${MODULES}/user"
    client_module_path="${MODULES}/client"
    user_auth_scheme_module_path="${MODULES}/scheme"
    plugin_module_path="${MODULES}/plugin"
    hash_algorithm="SHA512"
    database={ type="sqlite3"; path="${path}"; }`,
  );
  return file;
}

function openIdPlugin(issuer) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const parameters = {
    iss: issuer,
    'jwt-type': 'rsa',
    'jwt-key-size': '256',
    key: privateKey.export({ format: 'pem', type: 'pkcs8' }),
    cert: publicKey.export({ format: 'pem', type: 'spki' }),
    'jwks-show': true,
    'access-token-duration': 600,
    'refresh-token-duration': 600,
    'code-duration': 600,
    'auth-type-code-enabled': true,
    'auth-type-refresh-enabled': true,
    'pkce-allowed': true,
    'pkce-required': true,
    'subject-type': 'public',
    'email-claim': 'mandatory',
    'allowed-scope': ['openid'],
  };
  return { module: 'oidc', name: 'oidc', display_name: 'OpenID Connect', parameters };
}

/** Debian's glewlwyd on loopback: an OpenID provider that shares no code with ours. */
export async function startGlewlwyd() {
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'glewlwyd-')), await freePort()];
  const url = `http://127.0.0.1:${port}`;
  const issuer = `${url}/api/oidc`;
  const child = spawn('glewlwyd', ['--config-file', await writeConfiguration(folder, port)], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(child, 'spawn');
  onTestFinished(async () => {
    if (child.kill('SIGKILL')) await once(child, 'exit');
    await rm(folder, { recursive: true });
  });
  await expect.poll(async () => (await fetch(`${url}/config`)).ok).toBe(true);

  async function call(method, path, body, cookie = '') {
    const headers = { 'content-type': 'application/json', cookie };
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
    return response;
  }

  async function cookieOf(username) {
    const { headers } = await call('POST', '/auth', { username, password: PASSWORD });
    return headers.getSetCookie()[0].split(';')[0];
  }

  const admin = await cookieOf('admin');
  await call('POST', '/mod/plugin/', openIdPlugin(issuer), admin);

  return {
    issuer,
    addUser: (username, email) =>
      call(
        'POST',
        '/user/',
        { username, email, password: PASSWORD, scope: ['openid', 'g_profile'] },
        admin,
      ),
    addClient: ({ id, secret, redirectUri }) =>
      call(
        'POST',
        '/client/',
        {
          client_id: id,
          password: secret,
          confidential: true,
          redirect_uri: [redirectUri],
          authorization_type: ['code'],
          token_endpoint_auth_method: ['client_secret_post'],
          scope: [],
        },
        admin,
      ),
    async rotateKey() {
      await call('PUT', '/mod/plugin/oidc', openIdPlugin(issuer), admin);
      await call('PUT', '/mod/plugin/oidc/reset', {}, admin);
    },
    /** Does what its login page does, and returns the address that it sends the browser to. */
    async authorize(authorizationUrl, username) {
      const cookie = await cookieOf(username);
      const clientId = new URL(authorizationUrl).searchParams.get('client_id');
      await call('PUT', `/auth/grant/${clientId}`, { scope: 'openid' }, cookie);
      const { headers } = await fetch(`${authorizationUrl}&g_continue`, {
        redirect: 'manual',
        headers: { cookie },
      });
      return headers.get('location');
    },
  };
}
