import { after } from '@companion/rules/common/durations';
import { createContext } from './context.js';

/** True for the one caller, among all servers, that gets to run `name` in this period. */
export async function claimRun({ db, now }, name, everyMs) {
  const claimed = await db
    .insertInto('jobRuns')
    .values({ id: name, ranAt: now })
    .onConflict((clash) =>
      clash
        .column('id')
        .doUpdateSet({ ranAt: now })
        .where((eb) =>
          eb.not(eb.between('jobRuns.ranAt', after(now, 1 - everyMs), after(now, everyMs))),
        ),
    )
    .returning('id')
    .executeTakeFirst();
  return Boolean(claimed);
}

/** A job is `{ name, everyMs, run(context) }`. It must be safe to run twice, and to run late. */
export async function runDueJobs(services, jobs) {
  const due = await createContext(services).transact(async (tx) => {
    const claimed = [];
    for (const job of jobs) if (await claimRun(tx, job.name, job.everyMs)) claimed.push(job);
    return claimed;
  });

  for (const job of due) {
    try {
      await job.run(createContext(services));
    } catch (error) {
      services.log.error({ err: error, job: job.name }, 'a job failed');
    }
  }
}
