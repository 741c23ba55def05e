import { STEPS, opensAt, verdictOn } from '@companion/rules/passes/status';
import { Refusal, conflict } from '../../infra/refusal.js';
import { requireCalendar } from '../office/office.js';
import { alertOwner, announcePass } from './events.js';
import { TABLES, describePass, updatePass } from './records.js';
import { STATUS_SENTENCES, dayAndTime } from './wording.js';

async function findByCode({ db }, code, { lock = false } = {}) {
  for (const [kind, table] of Object.entries(TABLES)) {
    const pass = await db
      .selectFrom(table)
      .selectAll()
      .where('code', '=', code)
      .$if(lock, (query) => query.forUpdate())
      .executeTakeFirst();
    if (pass) return { kind, pass };
  }
  throw new Refusal(404, 'not_found', 'No pass has this code');
}

function judge(kind, pass, { now, calendar }) {
  const { step, problem } = verdictOn(kind, pass, now);
  if (step) return { valid: true, step };
  const message =
    problem === 'early'
      ? `This pass is not valid until ${dayAndTime(calendar, opensAt(kind, pass))}`
      : STATUS_SENTENCES[problem];
  return { valid: false, problem, message };
}

async function summarise(context, kind, pass, calendar) {
  const verdict = judge(kind, pass, { now: context.now, calendar });
  return { ...(await describePass(context, pass)), kind, verdict };
}

/** Reading a code changes nothing. */
export async function lookUpPass(context, code) {
  const { kind, pass } = await findByCode(context, code);
  return summarise(context, kind, pass, await requireCalendar(context));
}

function checkStep(kind, pass, step, { now, calendar }) {
  const recordedAt = pass[STEPS[kind][step]];
  if (recordedAt) {
    const message = `The ${step} was already recorded at ${calendar.timeOf(recordedAt)}`;
    throw conflict('already_recorded', message);
  }
  const verdict = judge(kind, pass, { now, calendar });
  if (!verdict.valid) throw conflict('pass_not_valid', verdict.message);
  if (verdict.step !== step) throw conflict('wrong_step', `The ${verdict.step} comes next`);
}

/** The step is named, so that a double tap or a second guard cannot advance a pass twice. */
export function recordStep(context, { code, step }) {
  return context.transact(async (tx) => {
    const { kind, pass: found } = await findByCode(tx, code, { lock: true });
    const calendar = await requireCalendar(tx);
    checkStep(kind, found, step, { now: tx.now, calendar });

    const isLast = step === Object.keys(STEPS[kind]).at(-1);
    const pass = await updatePass(tx, kind, found, {
      [STEPS[kind][step]]: tx.now.toISOString(),
      status: isLast ? 'used' : found.status,
    });
    await announcePass(tx, kind, pass);
    if (step === 'entry') {
      await alertOwner(tx, kind, pass, {
        title: `${pass.guestName} has arrived`,
        body: `Your guest came in at ${calendar.timeOf(tx.now)}`,
      });
    }
    return summarise(tx, kind, pass, calendar);
  });
}
