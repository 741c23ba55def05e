import { z } from 'zod';
import { optionalText, requiredText } from '../common/fields.js';
import { isEmail } from './email.js';
import { GRANTABLE_ROLES } from './roles.js';

const details = {
  name: requiredText('Name', 120),
  email: requiredText('Email', 254).toLowerCase().refine(isEmail, 'Enter an email address'),
  department: requiredText('Department', 120),
  title: optionalText('Title', 120).optional(),
  deskLocation: optionalText('Desk', 120).optional(),
  phoneExt: optionalText('Extension', 20).optional(),
  roles: z.array(z.enum(GRANTABLE_ROLES)).max(GRANTABLE_ROLES.length).optional(),
};

// Strict, so that a subject or a new number is refused and not quietly dropped.
export const personInput = z.strictObject({
  employeeNo: requiredText('Employee number', 64),
  ...details,
});

export const personChanges = z.strictObject(details).partial();

export const departmentInput = z.object({ name: requiredText('Name', 120) });
