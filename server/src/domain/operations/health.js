import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@companion/rules/common/durations';
import { sql } from 'kysely';
import { Refusal } from '../../infra/refusal.js';
import { freeDiskBytes } from './disk.js';

const ANSWER_DEADLINE = 3 * SECOND;

export function databaseAnswers({ database }) {
  const answered = sql`select 1`.execute(database.reader).then(Boolean, () => false);
  return Promise.race([answered, setTimeout(ANSWER_DEADLINE, false, { ref: false })]);
}

export async function checkHealth(services) {
  if (services.claim.isHeld() && (await databaseAnswers(services))) return { status: 'ok' };
  throw new Refusal(503, 'database_down', 'The database does not answer');
}

/** Warnings leave a server ready: they hit every server at once, and each can still do its work. */
export async function checkReadiness(services) {
  if (services.isStopping) throw new Refusal(503, 'stopping', 'This server is shutting down');
  const health = await checkHealth(services);
  const warnings = [
    services.link?.isUp() === false && 'redis_down',
    (await freeDiskBytes(services)) < services.config.lowDiskBytes && 'low_disk',
  ];
  return { ...health, warnings: warnings.filter(Boolean) };
}
