import { randomBytes } from 'node:crypto';
import { CODE_BYTES } from '@companion/rules/passes/codes';
import { statusAt } from '@companion/rules/passes/status';
import { newId } from '../../infra/ids.js';
import { invalid, notFound } from '../../infra/refusal.js';
import { findEntries } from '../people/directory.js';

export const TABLES = { gate: 'gatePasses', guest: 'guestPasses' };

export function refuseProblem(problem) {
  if (problem) throw invalid(problem.code, problem.message, { field: problem.field });
}

/** One of the passes that `query` lets the caller see. */
export async function requirePass(query, id) {
  const pass = await query.where('id', '=', id).executeTakeFirst();
  if (!pass) throw notFound('Pass');
  return pass;
}

export function insertPass({ db, now }, kind, values) {
  const code = randomBytes(CODE_BYTES).toString('hex').toUpperCase();
  return db
    .insertInto(TABLES[kind])
    .values({ ...values, id: newId(), code, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** For a pass whose row the transaction has locked. */
export async function updatePass({ db }, kind, pass, changes) {
  await db.updateTable(TABLES[kind]).set(changes).where('id', '=', pass.id).execute();
  return { ...pass, ...changes };
}

/** Passes as people see them: with their status as of now, and the colleagues that they name. */
async function describePasses(context, passes) {
  const ids = passes.flatMap((pass) => [pass.employeeId, pass.approverId, pass.hostId]);
  const people = await findEntries(context, ids.filter(Boolean));
  return passes.map((pass) => ({
    ...pass,
    status: statusAt(pass, context.now),
    employee: people.get(pass.employeeId),
    approver: people.get(pass.approverId) ?? null,
    host: people.get(pass.hostId),
  }));
}

export async function describePass(context, pass) {
  const [described] = await describePasses(context, [pass]);
  return described;
}

export async function describePage(context, { items, nextCursor }) {
  return { items: await describePasses(context, items), nextCursor };
}
