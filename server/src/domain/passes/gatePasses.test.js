import { expect, test } from 'vitest';
import { approvedPass, decide, officeTime, record, requestPass } from '../../../test/passes.js';
import { startCompany } from '../../../test/startCompany.js';

const statusOf = async (person, { id }) => (await person.get(`/gate-passes/${id}`)).status;
const alertsOf = async (person) => (await person.get('/notifications')).items;

test('a request is pending, has its own 128-bit code, and is seen by its holder alone', async () => {
  const { ana, ben, dee, admin, guard } = await startCompany();

  const pass = await requestPass(ana, { returnAt: officeTime('16:00') });
  const second = await requestPass(ana, { type: 'official' });

  expect(pass).toMatchObject({ employeeId: ana.id, status: 'pending', approverId: null });
  expect(pass.code).toMatch(/^[0-9A-F]{32}$/);
  expect(second.code).not.toBe(pass.code);
  expect((await ana.get('/gate-passes')).items).toEqual([second, pass]);
  for (const other of [ben, dee, admin]) {
    expect((await other.get('/gate-passes')).items).toEqual([]);
    await expect(statusOf(other, pass)).rejects.toMatchObject({ status: 404 });
    await expect(other.delete(`/gate-passes/${pass.id}`)).rejects.toMatchObject({ status: 404 });
  }
  await expect(requestPass(guard)).rejects.toMatchObject({ status: 403 });
});

test('the current minute means now, and the minute before is the past', async () => {
  const { ana } = await startCompany({ now: officeTime('14:00:40') });

  expect((await requestPass(ana)).exitAt).toBe(officeTime('14:00:40'));
  await expect(requestPass(ana, { exitAt: officeTime('13:59:59.999') })).rejects.toMatchObject({
    status: 422,
    field: 'exitAt',
    message: 'Time cannot be in the past',
  });
});

test('the return must be after the exit', async () => {
  const { ana } = await startCompany();

  await expect(requestPass(ana, { returnAt: officeTime('14:00') })).rejects.toMatchObject({
    status: 422,
    message: 'The return must be after the exit',
  });
  expect((await requestPass(ana, { returnAt: officeTime('14:01') })).status).toBe('pending');
});

test('bad input gets the rule’s own message', async () => {
  const { ana } = await startCompany();
  const refusalOf = (details) => requestPass(ana, details).catch(({ message }) => message);

  expect(await refusalOf({ reason: '  ' })).toBe('Reason is required');
  expect(await refusalOf({ type: 'secret' })).toBe('Choose official or personal');
  expect(await refusalOf({ exitAt: 'soon' })).toBe('Enter a valid date and time');
});

test('a request that nobody could approve is refused at once', async () => {
  const { dee, finance } = await startCompany();

  for (const person of [dee, finance]) {
    await expect(requestPass(person)).rejects.toMatchObject({ status: 409, code: 'no_approver' });
  }
});

test('passes wait for the office’s time zone', async () => {
  const { ana } = await startCompany({ timeZone: null });
  await expect(requestPass(ana)).rejects.toMatchObject({ code: 'office_not_set_up' });
});

test('a pending pass expires two hours after its exit time, with no job having run', async () => {
  const { ana, dee, clock } = await startCompany();
  const pass = await requestPass(ana);

  clock.set(officeTime('15:59:59.999'));
  expect(await statusOf(ana, pass)).toBe('pending');
  expect((await dee.get('/home')).counts.approvals).toBe(1);

  clock.set(officeTime('16:00'));
  expect(await statusOf(ana, pass)).toBe('expired');
  expect((await dee.get('/home')).counts.approvals).toBe(0);
  expect((await dee.get('/gate-approvals')).items).toEqual([]);
  await expect(decide(dee, pass)).rejects.toMatchObject({ message: 'This pass has expired' });
});

test('an approved pass expires at the office’s midnight, also on a day of 23 hours', async () => {
  const company = await startCompany({ now: '2027-03-27T12:00:00Z' });
  const pass = await approvedPass(company, { exitAt: '2027-03-28T00:30:00+01:00' });

  company.clock.set('2027-03-28T23:59:59.999+02:00');
  expect(await statusOf(company.ana, pass)).toBe('approved');
  company.clock.advance(1);
  expect(await statusOf(company.ana, pass)).toBe('expired');
});

test('the expiry job tells the holder once, and clears the approver’s alert', async () => {
  const company = await startCompany();
  const { ana, ben, dee, clock } = company;
  const approved = await approvedPass(company);
  const pass = await requestPass(ben);
  const live = await ben.listen();

  for (const time of ['16:00', '16:05']) {
    clock.set(officeTime(time));
    await company.runJobs();
  }

  expect(await live.next('pass.status')).toEqual({ id: pass.id, kind: 'gate', status: 'expired' });
  expect(await alertsOf(ben)).toMatchObject([{ title: 'Your gate pass request has expired' }]);
  expect(await alertsOf(dee)).toEqual([]);
  expect(await statusOf(ana, approved)).toBe('approved');
});

test('a pass can be withdrawn until its exit is recorded', async () => {
  const company = await startCompany({ now: officeTime('13:45') });
  const { ana, dee, guard } = company;
  const withdraw = ({ id }) => ana.delete(`/gate-passes/${id}`);
  const pending = await requestPass(ana);
  const [approved, left] = [await approvedPass(company), await approvedPass(company)];
  await record(guard, left, 'exit');

  expect((await withdraw(pending)).status).toBe('cancelled');
  expect((await withdraw(approved)).status).toBe('cancelled');
  expect(await alertsOf(dee)).toEqual([]);
  await expect(withdraw(approved)).rejects.toMatchObject({ status: 409, code: 'pass_closed' });
  await expect(withdraw(left)).rejects.toMatchObject({ status: 409, code: 'already_left' });
});
