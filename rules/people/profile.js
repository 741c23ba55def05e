import { z } from 'zod';
import { id, optionalText } from '../common/fields.js';

/** What people may change about themselves. The rest comes from the staff list. */
export const profileInput = z
  .object({ deskLocation: optionalText('Desk', 80), avatarKey: id.nullable() })
  .partial();
