import { productTemplates } from '@companion/rules/loans/templates';
import { setFlag } from '../src/domain/office/flags.js';

const [, , PERSONAL] = productTemplates(2);

/** Interest-free, up to three months' pay, over 1 to 24 months, three open at once. */
export const PRODUCT = { ...PERSONAL, minAmount: 100, minMonths: 1, maxOpen: 3 };

export const PAY = { netPay: 400_000, hireDate: '2020-01-06', contractEnd: null, onHold: false };

/**
 * Opens loans in a company: one product, and 4,000.00 net for Ana, Ben and the first finance
 * person. Returns the steps of a loan's life, each taken over HTTP.
 */
export async function openLending(company, rules) {
  const { finance, finance2, ana, ben } = company;
  await company.transact((tx) => setFlag(tx, 'loans', true));
  const product = await finance.post('/finance/loan-products', { ...PRODUCT, ...rules });

  const setPay = ({ id }, pay) => finance2.put(`/finance/pay-profiles/${id}`, { ...PAY, ...pay });
  for (const person of [ana, ben, finance]) await setPay(person);

  function ask(person, amount, months, more) {
    const request = { productId: product.id, amount, months, reason: 'A new boiler' };
    return person.post('/loan-requests', { ...request, consent: true, ...more });
  }
  const approve = ({ id }, by = finance2) => by.post(`/finance/loan-requests/${id}/approval`);
  const act = (loanId, step, body, by = finance2) =>
    by.post(`/finance/loans/${loanId}/${step}`, body);
  const today = () => company.clock.now().toISOString().slice(0, 10);
  const payOut = (loanId, date = today()) => act(loanId, 'payout', { date, reference: 'TR-1' });
  const payroll = (month, step, by = finance2) =>
    by.post(`/finance/payroll-months/${month}/${step}`);

  async function lend(person, amount, months) {
    return payOut((await approve(await ask(person, amount, months))).loanId);
  }

  function alter(month, loanId, amount, by = finance2) {
    return by.put(`/finance/payroll-months/${month}/lines/${loanId}`, { amount });
  }

  /** Moves the clock to the month's 25th and runs it. `deducted` holds short lines, by loan id. */
  async function runMonth(month, deducted = {}) {
    await moveTo(`${month}-25`);
    await payroll(month, 'export');
    for (const [loanId, amount] of Object.entries(deducted)) await alter(month, loanId, amount);
    await payroll(month, 'confirmation');
  }

  // Nobody is signed in for months on end, so their sessions are moved along with the clock.
  async function moveTo(date) {
    company.clock.set(`${date}T09:00:00Z`);
    await company.transact(({ db, now }) =>
      db.updateTable('sessions').set({ createdAt: now, lastUsedAt: now }).execute(),
    );
  }

  return {
    product,
    setPay,
    ask,
    approve,
    act,
    payOut,
    lend,
    payroll,
    alter,
    runMonth,
    moveTo,
    offerTo: async (person) => (await person.get('/loan-products')).items[0],
    repay: (loanId, amount) => act(loanId, 'repayments', { amount, date: today() }),
    reverse: (loanId, { id }) => act(loanId, `entries/${id}/reversal`, { reason: 'A mistake' }),
    read: (loanId) => finance2.get(`/finance/loans/${loanId}`),
  };
}

/** A schedule as `{ month: amount }`. */
export function dueByMonth({ schedule }) {
  return Object.fromEntries(schedule.map(({ month, amount }) => [month, amount]));
}
