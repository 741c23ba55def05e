import { officeCalendar } from '@companion/rules/office/calendar';
import { conflict } from '../../infra/refusal.js';
import { zoneOffsets } from '../../infra/zoneOffsets.js';
import { readSettings, writeSettings } from './settings.js';

const DEFAULTS = {
  companyName: '',
  switchboard: '',
  timeZone: null,
  currency: null,
  currencyLocked: false,
};

function minorDigits(currency) {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits;
}

function notChosen(what) {
  return conflict('office_not_set_up', `An admin must first choose the ${what} in Office settings`);
}

export function readOfficeSettings(context) {
  return readSettings(context, 'office', DEFAULTS);
}

export async function readOffice(context) {
  const settings = await readOfficeSettings(context);
  const { timeZone, currency } = settings;
  return {
    ...settings,
    currencyDigits: currency && minorDigits(currency),
    offsets: timeZone && zoneOffsets(timeZone, context.now),
  };
}

/** The office calendar, or null while no zone is chosen. For jobs and summaries. */
export async function findCalendar(context) {
  const { timeZone } = await readOfficeSettings(context);
  return timeZone && officeCalendar(zoneOffsets(timeZone, context.now));
}

export async function requireCalendar(context) {
  const calendar = await findCalendar(context);
  if (!calendar) throw notChosen('time zone');
  return calendar;
}

export async function requireCurrency(context) {
  const { currency } = await readOfficeSettings(context);
  if (!currency) throw notChosen('currency');
  return { currency, currencyDigits: minorDigits(currency) };
}

/** Call before storing an amount: from then on, minor units must keep their meaning. */
export async function lockCurrency(tx) {
  if (!(await readOfficeSettings(tx)).currencyLocked) {
    await writeSettings(tx, 'office', { currencyLocked: true });
  }
  return requireCurrency(tx);
}
