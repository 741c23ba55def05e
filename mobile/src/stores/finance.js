import {
  fetchLoan,
  fetchLoanSettings,
  fetchLoans,
  fetchPayProfile,
  fetchPayrollMonth,
  fetchPayrollMonths,
  fetchPortfolio,
  fetchProducts,
  fetchRequest,
  fetchRequests,
  fetchSkips,
  fetchTrail,
  fetchWaiting,
} from '../api/finance';
import { createQuery, isCatalog } from './createQuery';

// Nothing that finance sees is ever written to the phone.
function financeQuery(name, fetch) {
  return createQuery({
    name: `finance.${name}`,
    fetch,
    refetchOn: { 'loan.changed': true, 'catalog.changed': isCatalog('loanProducts') },
    keep: 'memory',
  });
}

export const waitingQuery = financeQuery('waiting', fetchWaiting);
export const requestsQuery = financeQuery('requests', fetchRequests);
export const requestQuery = financeQuery('request', fetchRequest);
export const skipsQuery = financeQuery('skips', fetchSkips);
export const loansQuery = financeQuery('loans', fetchLoans);
export const loanQuery = financeQuery('loan', fetchLoan);
export const trailQuery = financeQuery('trail', fetchTrail);
export const portfolioQuery = financeQuery('portfolio', fetchPortfolio);
export const payrollMonthsQuery = financeQuery('payrollMonths', fetchPayrollMonths);
export const payrollMonthQuery = financeQuery('payrollMonth', fetchPayrollMonth);
export const productsQuery = financeQuery('products', fetchProducts);
export const loanSettingsQuery = financeQuery('settings', fetchLoanSettings);
export const payProfileQuery = financeQuery('payProfile', fetchPayProfile);
