import { expect, test } from 'vitest';
import { PAY } from '../../../test/loans.js';
import { fetchMedia, upload } from '../../../test/media.js';
import { refused, startLending } from '../../../test/startLending.js';
import { importAs } from '../../../test/tables.js';

async function callsUnder({ nobody }, prefix) {
  const { paths } = await nobody.get('/openapi.json');
  return Object.entries(paths)
    .filter(([path]) => path.startsWith(prefix))
    .flatMap(([path, methods]) => Object.keys(methods).map((name) => [name.toUpperCase(), path]));
}

test('no finance route answers an admin or an employee', async () => {
  const company = await startLending();
  const calls = await callsUnder(company, '/finance');

  expect(calls.length).toBeGreaterThan(25);
  for (const call of calls) {
    for (const person of [company.admin, company.ana]) {
      expect([call, (await person.request(...call)).status]).toEqual([call, 403]);
    }
  }
});

test('with the flag off employees are refused, and payroll still runs', async () => {
  const company = await startLending();
  const { id } = await company.lend(company.ana, 30_000, 1);
  await company.admin.put('/admin/flags/loans', { enabled: false });

  const calls = await callsUnder(company, '/loan');
  expect(calls).toHaveLength(9);
  for (const call of calls) {
    expect((await company.ana.request(...call)).body.code).toBe('feature_off');
  }
  await company.runMonth('2027-03');
  expect((await company.read(id)).status).toBe('settled');
});

test('a colleague’s request, loan and documents are not found', async () => {
  const { ana, ben, admin, finance, ask, approve, payOut } = await startLending();
  const { mediaKey } = await upload(ana, 'document');
  const request = await ask(ana, 30_000, 3, { documentKeys: [mediaKey] });
  const { id } = await payOut((await approve(request)).loanId);

  for (const stranger of [ben, admin]) {
    for (const attempt of [
      () => stranger.get(`/loan-requests/${request.id}`),
      () => stranger.post(`/loan-requests/${request.id}/withdrawal`),
      () => stranger.get(`/loans/${id}`),
      () => stranger.get(`/loans/${id}/statement`),
      () => stranger.post(`/loans/${id}/skips`, { month: '2027-04', reason: 'Mine' }),
    ]) {
      await refused(attempt(), { status: 404 });
    }
    expect((await stranger.get('/loans')).items).toEqual([]);
    expect((await stranger.get('/loan-requests')).items).toEqual([]);
    expect((await fetchMedia(stranger, mediaKey)).status).toBe(404);
  }
  expect((await fetchMedia(finance, mediaKey)).status).toBe(200);
});

test('nobody in finance acts on their own, yet their line runs as scheduled', async () => {
  const { finance, ask, approve, act, payOut, payroll, alter, read } = await startLending();
  const own = { status: 403, code: 'own_record' };
  const why = { reason: 'Because', date: '2027-03-10', reference: 'x', amount: 1 };
  const request = await ask(finance, 30_000, 3);

  await refused(finance.put(`/finance/pay-profiles/${finance.id}`, PAY), own);
  await refused(approve(request, finance), own);
  await refused(finance.post(`/finance/loan-requests/${request.id}/rejection`, why), own);
  const { id, entries } = await payOut((await approve(request)).loanId);
  const reversal = `entries/${entries[0].id}/reversal`;
  for (const step of ['payout', 'cancellation', 'repayments', 'write-off', reversal]) {
    await refused(act(id, step, why, finance), own);
  }
  const { skips } = await finance.post(`/loans/${id}/skips`, { ...why, month: '2027-04' });
  await refused(finance.post(`/finance/loan-skips/${skips[0].id}/approval`), own);

  await payroll('2027-03', 'export', finance);
  await refused(alter('2027-03', id, 0, finance), own);
  await payroll('2027-03', 'confirmation', finance);
  expect((await read(id)).balance).toBe(20_000);
});

test('events carry an id and a status, to the borrower and finance alone', async () => {
  const { ana, ben, admin, finance, ask, approve, payOut, payroll } = await startLending();
  const sockets = await Promise.all([ana, finance, ben, admin].map((person) => person.listen()));

  const request = await ask(ana, 30_000, 3);
  const loan = await payOut((await approve(request)).loanId);
  await payroll('2027-03', 'export');

  const [anas, finances, ...others] = await Promise.all(sockets.map((live) => live.drain()));
  for (const heard of [anas, finances]) {
    expect(heard.filter(({ type }) => type === 'loan.changed').map(({ data }) => data)).toEqual([
      { id: request.id, status: 'submitted' },
      { id: request.id, status: 'approved' },
      { id: loan.id, status: 'active' },
      {},
    ]);
  }
  expect(others.flat().map(({ type }) => type)).toEqual(['catalog.changed', 'catalog.changed']);
  const alerts = (await ana.get('/notifications')).items.map(({ title, body }) => title + body);
  expect(alerts).toEqual(['Your request was updated', 'Your request was updated']);
});

test('finance’s audit trail has every step, and the admin’s log has no trace of one', async () => {
  const { ana, ben, admin, finance, logs, ask, approve, payOut, repay, runMonth } =
    await startLending();
  const adminsLog = await admin.get('/admin/audit-entries');
  const [before] = (await finance.get('/finance/audit-entries')).items;

  const request = await ask(ana, 31_337, 3);
  await finance.get('/finance/loan-requests');
  await finance.get(`/finance/loan-requests/${request.id}`);
  await finance.get(`/finance/pay-profiles/${ben.id}`);
  const { id } = await payOut((await approve(request)).loanId);
  await repay(id, 1337);
  await importAs(finance, 'loans', [
    'employeeNo,reference,product,amount,balance,monthsLeft',
    `${(await finance.get('/me')).employeeNo},L-1,Car loan,900,600,6`,
  ]);
  await runMonth('2027-03', { [id]: 1337 });

  const { items } = await finance.get('/finance/audit-entries');
  const entries = items.filter((entry) => entry.id > before.id).reverse();
  expect(entries.map(({ action, subjectName }) => [action, subjectName])).toEqual([
    ['pay.viewed', null],
    ['pay.viewed', ana.name],
    ['pay.viewed', ben.name],
    ['loanRequest.approved', ana.name],
    ['loan.paidOut', ana.name],
    ['loan.repaid', ana.name],
    ['import.held', null],
    ['payroll.exported', null],
    ['payroll.lineAltered', ana.name],
    ['payroll.confirmed', null],
  ]);
  expect(await admin.get('/admin/audit-entries')).toEqual(adminsLog);
  expect(JSON.stringify(logs)).not.toMatch(/[":]3?1337\b|boiler|Ana/);
});
