import { toStaff } from '../../infra/live/audience.js';
import { readSettings, writeSettings } from '../office/settings.js';
import { changeLoans } from './changes.js';
import { auditFinance } from './trail.js';

export function readLoanSettings(context) {
  return readSettings(context, 'loans', { capPercent: 30, cutOffDay: 20 });
}

/** For a change that may alter what anyone is offered. */
export function announceOffers(tx) {
  tx.publish(toStaff, 'catalog.changed', { catalog: 'loanProducts' });
}

export function saveLoanSettings(context, settings) {
  return changeLoans(context, async (tx) => {
    await writeSettings(tx, 'loans', settings);
    await auditFinance(tx, 'loanSettings.changed');
    announceOffers(tx);
    return settings;
  });
}
