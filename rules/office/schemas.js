import { z } from 'zod';
import { optionalText, requiredText } from '../common/fields.js';

export const officeSettingsInput = z
  .object({
    companyName: optionalText('Company name', 80),
    timeZone: requiredText('Time zone', 64),
    currency: requiredText('Currency', 3).toUpperCase(),
    switchboard: optionalText('Switchboard number', 32).regex(
      /^(\+?[\d ()-]{3,})?$/,
      'Enter a phone number, such as +44 20 7946 0000',
    ),
  })
  .partial();
