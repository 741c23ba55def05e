import { millis } from '../common/durations.js';
import { earliestExit } from './times.js';

export const GATE_PASS_TYPES = ['official', 'personal'];

/** The statuses that time alone turns into `expired`. */
export const OPEN_STATUSES = ['pending', 'approved', 'active'];

/** What the guard records, in order, and the field that holds each step's time. */
export const STEPS = {
  gate: { exit: 'scannedOutAt', return: 'scannedInAt' },
  guest: { entry: 'scannedInAt', exit: 'scannedOutAt' },
};

/** A gate or guest pass's status, whether or not its expiry has been written down yet. */
export function statusAt({ status, expiresAt, validTo }, now) {
  const hasLapsed = OPEN_STATUSES.includes(status) && millis(now) >= millis(expiresAt ?? validTo);
  return hasLapsed ? 'expired' : status;
}

export function isOpen(pass, now) {
  return OPEN_STATUSES.includes(statusAt(pass, now));
}

export function canWithdraw(gatePass, now) {
  return isOpen(gatePass, now) && !gatePass.scannedOutAt;
}

export function opensAt(kind, pass) {
  return kind === 'gate' ? earliestExit(pass.exitAt) : pass.validFrom;
}

/** The `step` that a guard may record now, or else the `problem`: a status, or `early`. */
export function verdictOn(kind, pass, now) {
  const status = statusAt(pass, now);
  if (status !== 'approved' && status !== 'active') return { problem: status };
  if (millis(now) < millis(opensAt(kind, pass))) return { problem: 'early' };
  return { step: Object.keys(STEPS[kind]).find((step) => !pass[STEPS[kind][step]]) };
}
