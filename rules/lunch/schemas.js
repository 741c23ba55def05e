import { z } from 'zod';
import { calendarDate, requiredText } from '../common/fields.js';

const siteCode = requiredText('Site code', 20).toUpperCase();

export const siteNameInput = z.object({ name: requiredText('Name', 80) });

export const siteInput = siteNameInput.extend({
  siteCode: siteCode.regex(/^[A-Z\d-]*$/, 'Use only the letters A to Z, digits and hyphens'),
});

export const checkInInput = z.object({ siteCode, date: calendarDate });
