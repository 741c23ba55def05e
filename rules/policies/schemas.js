import { z } from 'zod';
import { requiredText } from '../common/fields.js';

export const policyInput = z.object({
  title: requiredText('Title', 120),
  category: requiredText('Category', 60),
  fileKey: z.string('Add the policy as a PDF').min(1, 'Add the policy as a PDF').max(64),
});
