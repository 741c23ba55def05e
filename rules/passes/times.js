import { DAY, HOUR, MINUTE, after, millis } from '../common/durations.js';

const DECISION_TIME = 2 * HOUR;
const EARLY_EXIT = 30 * MINUTE;
const LONGEST_VISIT = DAY;

function problem(code, field, message) {
  return { code, field, message };
}

/** A picker has no seconds, so choosing the current minute means now. */
export function exitTimeFor(exitAt, now) {
  return new Date(Math.max(millis(exitAt), millis(now))).toISOString();
}

/** What is wrong with a gate pass's times, as `{ code, field, message }`, or null. */
export function gateTimesProblem({ exitAt, returnAt }, now) {
  if (millis(exitAt) < millis(now) - (millis(now) % MINUTE)) {
    return problem('time_in_past', 'exitAt', 'Time cannot be in the past');
  }
  if (returnAt && millis(returnAt) <= millis(exitTimeFor(exitAt, now))) {
    return problem('return_before_exit', 'returnAt', 'The return must be after the exit');
  }
  return null;
}

/** The same for a guest pass's window. */
export function guestWindowProblem({ validFrom, validTo }) {
  const length = millis(validTo) - millis(validFrom);
  if (length <= 0) return problem('window_reversed', 'validTo', 'The end must be after the start');
  if (length > LONGEST_VISIT) {
    return problem('window_too_long', 'validTo', 'A guest pass can last up to 24 hours');
  }
  return null;
}

export function decisionDeadline(exitAt) {
  return after(exitAt, DECISION_TIME);
}

export function earliestExit(exitAt) {
  return after(exitAt, -EARLY_EXIT);
}
