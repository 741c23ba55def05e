import { holdsAny } from '@companion/rules/people/roles';
import { coveredAmong } from './cover.js';
import { coverImport } from './coverImport.js';
import { closeLeaversClaims } from './decide.js';
import { countWaitingClaims } from './queries.js';

export const imports = [coverImport];
export const withPrivateData = coveredAmong;
export const releaseLeaver = closeLeaversClaims;
export const homeCounts = countWaitingClaims;

// The claimant uploaded the receipts, and so may read them already.
export const mediaReaders = [
  { holder: 'claim', canRead: ({ actor }) => holdsAny(actor, ['benefits']) },
];
