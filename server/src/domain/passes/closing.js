import { OPEN_STATUSES } from '@companion/rules/passes/status';
import { withdrawNotifications } from '../notifications/notify.js';
import { alertOwner, announcePass } from './events.js';
import { TABLES } from './records.js';

const KINDS = [
  { kind: 'gate', owner: 'employeeId', end: 'expiresAt', ended: 'cancelled' },
  { kind: 'guest', owner: 'hostId', end: 'validTo', ended: 'revoked' },
];

async function closePasses(tx, kind, status, condition) {
  const passes = await tx.db
    .updateTable(TABLES[kind])
    .set({ status })
    .where('status', 'in', OPEN_STATUSES)
    .where(condition)
    .returningAll()
    .execute();
  for (const pass of passes) {
    await withdrawNotifications(tx, pass.id);
    await announcePass(tx, kind, pass);
  }
  return passes;
}

/** Writes down, and tells people, what every read and write already works out from the clock. */
export async function expirePasses(tx) {
  for (const { kind, end } of KINDS) {
    const expired = await closePasses(tx, kind, 'expired', (eb) => eb(end, '<=', tx.now));
    for (const pass of expired.filter(({ approverId }) => approverId === null)) {
      await alertOwner(tx, kind, pass, {
        title: 'Your gate pass request has expired',
        body: 'Nobody decided it within 2 hours of its exit time',
      });
    }
  }
}

export async function closePassesOf(tx, employeeId) {
  for (const { kind, owner, end, ended } of KINDS) {
    await closePasses(tx, kind, ended, (eb) => eb(owner, '=', employeeId).and(end, '>', tx.now));
  }
}
