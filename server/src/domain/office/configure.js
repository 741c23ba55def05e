import { toEveryone } from '../../infra/live/audience.js';
import { conflict, invalid } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { readOffice, readOfficeSettings } from './office.js';
import { writeSettings } from './settings.js';

/** What the settings form offers. The app cannot list these itself. */
export function listOfficeChoices() {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone')],
    currencies: Intl.supportedValuesOf('currency').map((code) => ({ code, name: names.of(code) })),
  };
}

// Newer runtimes also take fixed offsets such as +05:30, which would never follow the clocks.
function isNamedZone(timeZone) {
  try {
    return /^[a-z]/i.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

async function checkZoneChange(tx, timeZone) {
  const details = { field: 'timeZone' };
  if (!isNamedZone(timeZone)) {
    throw invalid('unknown_time_zone', 'Choose a time zone such as Europe/London', details);
  }
  for (const hasFutureBookings of tx.services.hooks('hasFutureBookings')) {
    if (await hasFutureBookings(tx)) {
      const message = 'The time zone cannot change while future bookings exist';
      throw conflict('time_zone_locked', message, details);
    }
  }
}

function checkCurrencyChange(current, currency) {
  const details = { field: 'currency' };
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw invalid('unknown_currency', 'Choose a currency such as EUR', details);
  }
  if (current.currencyLocked) {
    throw conflict('currency_locked', 'The currency cannot change once amounts exist', details);
  }
}

export function configureOffice(context, changes) {
  return context.transact(async (tx) => {
    await tx.lock('settings:office');
    const current = await readOfficeSettings(tx);
    const changed = (key) => key in changes && changes[key] !== current[key];
    if (changed('timeZone')) await checkZoneChange(tx, changes.timeZone);
    if (changed('currency')) checkCurrencyChange(current, changes.currency);

    await writeSettings(tx, 'office', changes);
    await audit(tx, 'office.configured', null, changes);
    tx.publish(toEveryone, 'me.changed', {});
    return readOffice(tx);
  });
}
