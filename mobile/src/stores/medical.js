import { fetchClaims, fetchClaimsToReview, fetchCover } from '../api/medical';
import { createQuery } from './createQuery';

const refetchOn = { 'claim.changed': true, 'cover.changed': true };

export const coverQuery = createQuery({
  name: 'cover',
  fetch: fetchCover,
  refetchOn,
  keep: 'encrypted',
});

export const claimsQuery = createQuery({
  name: 'claims',
  fetch: fetchClaims,
  refetchOn,
  keep: 'encrypted',
});

export const claimsToReviewQuery = createQuery({
  name: 'claimsToReview',
  fetch: fetchClaimsToReview,
  refetchOn,
  keep: 'memory',
});
