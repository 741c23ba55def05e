import { HOUR } from '@companion/rules/common/durations';
import { dropExpired, dropHeldBy } from './held.js';

export const releaseLeaver = dropHeldBy;

export const jobs = [
  { name: 'imports.dropExpired', everyMs: HOUR, run: (context) => context.transact(dropExpired) },
];
