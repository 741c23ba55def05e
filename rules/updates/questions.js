import { millis } from '../common/durations.js';

export const QUESTION_KINDS = ['single', 'multiple', 'text', 'rating'];
export const RATINGS = [1, 2, 3, 4, 5];
export const MAX_QUESTIONS = 50;

export function hasOptions(kind) {
  return kind === 'single' || kind === 'multiple';
}

export function surveyState({ opensAt, closesAt, withdrawnAt }, now) {
  if (withdrawnAt) return 'withdrawn';
  if (millis(now) < millis(opensAt)) return 'scheduled';
  return closesAt && millis(now) >= millis(closesAt) ? 'closed' : 'open';
}
