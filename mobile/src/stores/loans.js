import {
  fetchOffers,
  fetchOwnLoan,
  fetchOwnLoans,
  fetchOwnRequest,
  fetchOwnRequests,
} from '../api/loans';
import { createQuery, isCatalog } from './createQuery';

// A maximum amount reveals pay, so offers are never written to the phone.
export const offersQuery = createQuery({
  name: 'loanOffers',
  fetch: fetchOffers,
  refetchOn: { 'loan.changed': true, 'catalog.changed': isCatalog('loanProducts') },
  keep: 'memory',
});

function ownQuery(name, fetch) {
  return createQuery({ name, fetch, refetchOn: { 'loan.changed': true }, keep: 'encrypted' });
}

export const ownRequestsQuery = ownQuery('loanRequests', fetchOwnRequests);
export const ownRequestQuery = ownQuery('loanRequest', fetchOwnRequest);
export const ownLoansQuery = ownQuery('loans', fetchOwnLoans);
export const ownLoanQuery = ownQuery('loan', fetchOwnLoan);
