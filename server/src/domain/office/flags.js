import { FLAGS } from '@companion/rules/office/flags';
import { toEveryone } from '../../infra/live/audience.js';
import { forbidden } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { readSettings, writeSettings } from './settings.js';

const ALL_OFF = Object.fromEntries(FLAGS.map((key) => [key, false]));

export function readFlags(context) {
  return readSettings(context, 'flags', ALL_OFF);
}

export async function requireFlag(context, key) {
  if (!(await readFlags(context))[key]) throw forbidden('feature_off', 'Coming soon');
}

export function setFlag(context, key, enabled) {
  return context.transact(async (tx) => {
    await writeSettings(tx, 'flags', { [key]: enabled });
    await audit(tx, 'flag.set', null, { key, enabled });
    tx.publish(toEveryone, 'flag.changed', { key, enabled });
    return { key, enabled };
  });
}
