import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { runCompanion, spawnCompanion } from './command.js';
import { createStorage } from './storage.js';

// Each of these lasts for one test.

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'companion-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** The settings for a company that does not exist yet. */
export async function emptyStorage() {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  return env;
}

export async function startCompanion(args, env) {
  const server = await spawnCompanion(args, env);
  onTestFinished(() => server.kill('SIGKILL'));
  return server;
}

export async function succeed(args, env) {
  const result = await runCompanion(args, env);
  expect(result.exitCode, result.stderr).toBe(0);
  return result;
}

export async function expectRefusal(args, env, message) {
  const { exitCode, stderr } = await runCompanion(args, env);
  expect({ exitCode, stderr }).toEqual({ exitCode: 1, stderr: expect.stringMatching(message) });
  expect(stderr).not.toMatch(/^\s+at /m);
}
