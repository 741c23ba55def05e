import { readOfficeSettings } from './office.js';
import { readSettings } from './settings.js';

export async function setUpSteps(context) {
  const { timeZone, currency } = await readOfficeSettings(context);
  const chosenFlags = await readSettings(context, 'flags');
  return { office: Boolean(timeZone && currency), features: Object.keys(chosenFlags).length > 0 };
}
