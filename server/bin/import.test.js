import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCompanion } from '../test/command.js';
import { startCompany } from '../test/startCompany.js';
import { createStorage } from '../test/storage.js';

async function runImport(env, kind, lines, ...options) {
  const path = join(env.DATA_DIR, 'import.csv');
  await writeFile(path, lines.join('\n'));
  return runCompanion(['import', kind, path, ...options], env);
}

test('people are imported into an empty install, where money must wait for a currency', async () => {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  const people = ['employeeNo,name,email,department', '007,Zoë Bond,zoe@test.example,Field'];

  expect((await runImport(env, 'people', people, '--dry-run')).stdout).toContain(
    'added Zoë Bond (007): name: Zoë Bond; email: zoe@test.example',
  );
  expect((await runImport(env, 'people', people)).stdout).toBe(
    '1 added, 0 updated, 0 deactivated, 0 unchanged.\n',
  );
  expect((await runCompanion(['grant', 'zoe@test.example', 'admin'], env)).exitCode).toBe(0);
  expect(await runImport(env, 'cover', ['employeeNo'])).toMatchObject({
    exitCode: 1,
    stderr: 'An admin must first choose the currency in Office settings\n',
  });
});

test('a refused file lists its problems, and a question names the option that answers it', async () => {
  const { env } = await startCompany();
  const file = [
    'employeeNo;cardNumber;planName;memberName;relation;limit',
    'ana;1;Gold;Ana;self;4.000',
  ];

  const refused = await runImport(env, 'cover', [...file, 'ben;2;Gold;;self;900']);
  expect(refused.exitCode).toBe(1);
  expect(refused.stderr.trim().split('\n')).toEqual([
    'Row 3, memberName: This cell must be filled in',
    expect.stringMatching(/^Row 2, limit: “4.000” .* --decimal-mark "comma"\.$/),
    'Nothing was imported.',
  ]);
  const answered = await runImport(env, 'cover', file, '--dry-run', '--decimal-mark', 'comma');
  expect(answered.stdout).toContain('limit: $4,000.00');
  expect((await runCompanion(['import', 'people', 'nowhere.csv'], env)).stderr).toBe(
    'nowhere.csv cannot be read (ENOENT).\n',
  );
});

test('a running server hears of what a command imports', async () => {
  const { env, ana, ben } = await startCompany();
  const [anaHears, benHears] = await Promise.all([ana.listen(), ben.listen()]);
  await runImport(env, 'people', [
    'employeeNo,name,email,department,roles,active',
    'ana,Ana Reyes,ana@test.example,Engineering,pantry,yes',
    'ben,Ben Okoro,ben@test.example,Engineering,,no',
  ]);

  await anaHears.next('me.changed');
  expect((await ana.get('/me')).roles).toContain('pantry');
  await benHears.closed;
  await expect(ben.get('/me')).rejects.toMatchObject({ status: 401 });
});
