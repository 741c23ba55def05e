import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runCompanion } from '../../../test/command.js';
import { startCompany } from '../../../test/startCompany.js';

test('booleans, JSON, dates and large integers come back as they went in', async () => {
  const company = await startCompany();

  await company.transact(async ({ db, now }) => {
    const setting = await db
      .insertInto('settings')
      .values({ id: 'x', value: '17' })
      .returningAll()
      .execute();
    const ana = await db
      .updateTable('employees')
      .set({ active: false })
      .where('id', '=', company.ana.id)
      .returning('active')
      .execute();
    const run = await db
      .insertInto('jobRuns')
      .values({ id: 'x', ranAt: now })
      .returning('ranAt')
      .execute();
    await db
      .updateTable('relayedEnvelopes')
      .set({ position: Number.MAX_SAFE_INTEGER })
      .where('position', '=', 0)
      .execute();
    const sum = await db
      .selectFrom('relayedEnvelopes')
      .select((eb) => eb.fn.sum('position').as('total'))
      .where('origin', '=', '')
      .execute();

    expect(setting).toEqual([{ id: 'x', value: 17 }]);
    expect(ana).toEqual([{ active: false }]);
    expect(run).toEqual([{ ranAt: '2027-03-10T09:00:00.000Z' }]);
    expect(sum).toEqual([{ total: Number.MAX_SAFE_INTEGER }]);
  });
});

test('a commit waits for the disk', async () => {
  const company = await startCompany();
  const [question, answer] = company.env.DATABASE_URL
    ? [sql`show synchronous_commit`, { synchronous_commit: 'on' }]
    : [sql`pragma synchronous`, { synchronous: 2 }];

  const { rows } = await company.transact(({ db }) => question.execute(db));

  expect(rows).toEqual([answer]);
});

test('a failed transaction writes nothing and tells nobody', async () => {
  const company = await startCompany();
  const live = await company.ana.listen();

  const failed = company.transact(async (tx) => {
    await tx.db.updateTable('employees').set({ name: 'Changed' }).execute();
    tx.publish({ roles: ['employee'] }, 'me.changed', {});
    throw new Error('on purpose');
  });

  await expect(failed).rejects.toThrow('on purpose');
  expect((await company.ana.get('/me')).name).toBe('Ana Reyes');
  expect(await live.drain()).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const company = await startCompany();
  await company.transact(({ db }) =>
    db.insertInto('migrations').values({ name: '999-future' }).execute(),
  );

  const { exitCode, stderr } = await runCompanion(['token', company.ana.email], company.env);

  expect([exitCode, stderr]).toEqual([
    1,
    'This database is from a newer release. Upgrade first.\n',
  ]);
});
