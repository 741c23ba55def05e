import { readSettings, writeSettings } from '../office/settings.js';

// `laidOutWeek` is the start of the week whose slots were last made from the template.
const DEFAULTS = { template: null, weeklyCap: null, laidOutWeek: null };

export function readServiceSettings(context, service) {
  return readSettings(context, `service.${service}`, DEFAULTS);
}

export function writeServiceSettings(tx, service, changes) {
  return writeSettings(tx, `service.${service}`, changes);
}
