import { TOO_SMALL } from '@companion/rules/loans/eligibility';
import { buildSchedule } from '@companion/rules/loans/schedule';
import { invalid } from '../../infra/refusal.js';

export function previewSchedule(terms) {
  const instalments = buildSchedule(terms);
  if (!instalments) throw invalid(TOO_SMALL.code, TOO_SMALL.message, { field: TOO_SMALL.field });
  return { instalments };
}
