import { expect, test } from 'vitest';
import { PRODUCT, dueByMonth } from '../../../test/loans.js';
import { startCompany } from '../../../test/startCompany.js';
import { refused, startLending } from '../../../test/startLending.js';
import { deactivateAll } from '../leavers/deactivate.js';

test('a request is checked against pay, and only one may wait', async () => {
  const { ana, cho, ask, offerTo } = await startLending();
  expect(await offerTo(ana)).toMatchObject({ eligible: true, maxAmount: 1_200_000 });

  await refused(ask(cho, 1000, 1), { message: 'Finance has not added your details yet' });
  await refused(ask(ana, 1_000_000, 8), { status: 422, code: 'over_monthly_limit' });
  await refused(ask(ana, 1_200_001, 24), { message: 'Ask for between $1.00 and $12,000.00' });
  await refused(ask(ana, 1000, 25), { field: 'months' });
  await refused(ask(ana, 1000.5, 2), { status: 422, field: 'amount' });
  await refused(ask(ana, 1000, 2, { consent: false }), { field: 'consent' });
  const request = await ask(ana, 1_000_000, 9);
  await refused(ask(ana, 1000, 1), { status: 409, code: 'request_pending' });

  expect((await ana.post(`/loan-requests/${request.id}/withdrawal`)).status).toBe('withdrawn');
  expect((await offerTo(ana)).eligible).toBe(true);
});

test('an approved loan counts against the cap before it is paid out', async () => {
  const { ana, ask, approve, act, offerTo } = await startLending();

  const { loanId } = await approve(await ask(ana, 1_000_000, 10));
  expect(await offerTo(ana)).toMatchObject({ monthlyRoom: 20_000, maxAmount: 480_000 });

  await act(loanId, 'cancellation', { reason: 'No longer needed' });
  expect((await offerTo(ana)).monthlyRoom).toBe(120_000);
});

test('approval checks again, against the pay of that day', async () => {
  const { ana, finance, ask, approve, setPay } = await startLending();
  const request = await ask(ana, 1_000_000, 9);

  await setPay(ana, { netPay: 350_000 });

  await refused(approve(request), { status: 409, code: 'no_longer_eligible' });
  const [{ affordability }] = (await finance.get('/finance/loan-requests')).items;
  expect(affordability).toMatchObject({ cap: 105_000, instalment: 111_112, committed: 0 });
  expect(affordability.problem).toContain('above the limit');
});

test('the terms agreed to outlive an edit of the product', async () => {
  const { ana, ben, finance, product, ask, approve, payOut } = await startLending();
  const request = await ask(ana, 30_000, 3, { productVersion: product.version });

  await finance.put(`/finance/loan-products/${product.id}`, { ...PRODUCT, annualRatePercent: 20 });

  const loan = await payOut((await approve(request)).loanId);
  expect(dueByMonth(loan)).toEqual({ '2027-03': 10_000, '2027-04': 10_000, '2027-05': 10_000 });
  expect(request.consentText).toContain('deducted from my pay');
  await refused(ask(ben, 30_000, 3, { productVersion: 1 }), { code: 'terms_changed' });
});

test('the queue is oldest first, and the first decision wins', async () => {
  const { ana, ben, finance, finance2, ask, approve } = await startLending();
  const request = await ask(ben, 30_000, 3);
  await ask(ana, 30_000, 3);
  const queue = await finance.get('/finance/loan-requests?limit=1');
  const rest = await finance.get(`/finance/loan-requests?cursor=${queue.nextCursor}`);
  expect([...queue.items, ...rest.items].map((item) => item.employeeId)).toEqual([ben.id, ana.id]);

  const outcomes = await Promise.allSettled([
    approve(request, finance),
    approve(request, finance2),
    finance2.post(`/finance/loan-requests/${request.id}/rejection`, { reason: 'No' }),
    ben.post(`/loan-requests/${request.id}/withdrawal`),
  ]);

  const [winner, ...others] = outcomes.toSorted((a, b) => a.status.localeCompare(b.status));
  expect(others.map(({ reason }) => reason.status)).toEqual([409, 409, 409]);
  expect((await ben.get(`/loan-requests/${request.id}`)).status).toBe(winner.value.status);
  expect((await ben.get('/loans')).items).toHaveLength(winner.value.loanId ? 1 : 0);
});

test('above its threshold a request needs two different people', async () => {
  const { ana, ben, finance, finance2, ask, approve } = await startLending({
    secondApprovalAbove: 5000,
  });
  expect((await approve(await ask(ben, 5000, 1))).status).toBe('approved');
  const request = await ask(ana, 5001, 1);

  expect(await approve(request, finance)).toMatchObject({ status: 'submitted', loanId: null });
  await refused(approve(request, finance), { code: 'needs_colleague' });
  expect((await finance.get('/finance/waiting')).requests).toBe(0);
  expect((await finance2.get('/home')).counts.finance).toBe(2);
  expect((await approve(request, finance2)).status).toBe('approved');
});

test('a rejection may suggest only what can really be asked', async () => {
  const { ana, finance, ask } = await startLending();
  const { id } = await ask(ana, 1_000_000, 9);
  const reject = (suggestedAmount, suggestedMonths) =>
    finance.post(`/finance/loan-requests/${id}/rejection`, {
      reason: 'Too much at once',
      suggestedAmount,
      suggestedMonths,
    });

  await refused(reject(500_000, 2), { field: 'suggestedMonths' });
  await refused(reject(500_000, null), { message: 'Suggest the months too' });
  await reject(500_000, 10);

  expect(await ana.get(`/loan-requests/${id}`)).toMatchObject({
    status: 'rejected',
    comment: 'Too much at once',
    suggestion: { amount: 500_000, months: 10 },
  });
});

test('a payout starts deductions by the cut-off day, and within the contract', async () => {
  const { ana, ben, ask, approve, payOut, moveTo, setPay } = await startLending();
  await setPay(ana, { contractEnd: '2027-05-31' });
  const anas = (await approve(await ask(ana, 30_000, 3))).loanId;
  const bens = (await approve(await ask(ben, 30_000, 3))).loanId;

  await refused(payOut(anas, '2027-03-09'), { code: 'date_too_early' });
  await refused(payOut(anas, '2027-03-11'), { code: 'date_in_future' });
  await moveTo('2027-03-21');
  await refused(payOut(anas), { code: 'contract_ending' });

  expect((await payOut(anas, '2027-03-20')).next.month).toBe('2027-03');
  expect((await payOut(bens)).next.month).toBe('2027-04');
  await refused(payOut(bens), { message: 'This loan has already been paid out' });
});

test('leaving ends what was not paid out, and keeps the debt', async () => {
  const { ana, finance, transact, ask, approve, lend } = await startLending();
  const running = await lend(ana, 30_000, 3);
  await ana.post(`/loans/${running.id}/skips`, { month: '2027-04', reason: 'Moving house' });
  await approve(await ask(ana, 1000, 1));
  const pending = await ask(ana, 1000, 1);

  await transact((tx) => deactivateAll(tx, [ana.id]));

  expect((await finance.get(`/finance/loan-requests/${pending.id}`)).status).toBe('withdrawn');
  const waiting = await finance.get('/finance/waiting');
  expect(waiting).toEqual({ requests: 0, skips: 0, payouts: 0, leavers: 1 });
});

test('a fresh install refuses products until the currency is chosen, and previews regardless', async () => {
  const { finance } = await startCompany({ timeZone: null });
  const preview = (amount) =>
    finance.post('/finance/schedule-previews', {
      amount,
      months: 2,
      annualRatePercent: 12,
      method: 'flat',
      instalmentUnit: 100,
    });

  await refused(finance.post('/finance/loan-products', PRODUCT), { code: 'office_not_set_up' });
  await refused(preview(40), { status: 422, code: 'amount_too_small' });
  expect((await preview(12_000)).instalments).toEqual([
    { amount: 6100, principal: 5980, interest: 120 },
    { amount: 6140, principal: 6020, interest: 120 },
  ]);
});

test.each([
  ['JPY', ',33333,JPY'],
  ['KWD', ',33.333,KWD'],
])('amounts in %s keep their own decimals', async (currency, cells) => {
  const { ana, lend, payroll } = await startLending({}, { currency });
  await lend(ana, 100_000, 3);

  expect(await payroll('2027-03', 'export')).toContain(cells);
});
