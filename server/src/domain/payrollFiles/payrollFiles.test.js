import { DAY } from '@companion/rules/common/durations';
import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';
import { importAs, previewAs } from '../../../test/tables.js';

const PAY = 'employeeNo,netPay,hireDate';
const LOANS = 'employeeNo,reference,product,amount,balance,monthsLeft,instalment,rate,nextMonth';

async function payOf({ finance }, person) {
  return (await finance.get(`/finance/pay-profiles/${person.id}`)).profile;
}

async function heldFor(person, kind = 'pay') {
  return (await person.get(`/imports/${kind}`)).held;
}

test('pay comes in as payroll saves it, once, and nobody else hears or reads of it', async () => {
  const company = await startCompany({ currency: 'EUR' });
  const { finance, admin, ana, ben, cho } = company;
  const [anaHears, choHears] = await Promise.all([ana.listen(), cho.listen()]);
  const file = [
    'Payroll March;;;;',
    'Employee No;Name;Net pay;Hire date;Contract end;Hold',
    'ana;Ana Reyes;4.000,50 €;25.03.2021;;ja',
    'ben;Ben Okoro;3.250;01.02.2020;31 Dec 2028;',
  ];
  expect((await importAs(finance, 'pay', file)).counts.added).toBe(2);
  expect(await payOf(company, ana)).toMatchObject({
    netPay: 400050,
    hireDate: '2021-03-25',
    onHold: true,
  });
  expect(await payOf(company, ben)).toMatchObject({
    netPay: 325000,
    hireDate: '2020-02-01',
    contractEnd: '2028-12-31',
  });
  expect(await anaHears.next('loan.changed')).toEqual({});
  expect(await choHears.drain()).toEqual([]);
  expect((await importAs(finance, 'pay', file)).status).toBe('unchanged');

  const raise = await previewAs(finance, 'pay', [
    PAY,
    'ana,4100,2021-03-25',
    'ben,3250,2020-02-01',
  ]);
  expect(raise.changes).toMatchObject([
    { fields: [{ column: 'netPay', from: '€4,000.50', to: '€4,100.00' }] },
  ]);
  const log = await finance.get('/finance/audit-entries');
  expect(log.items[0]).toMatchObject({ action: 'import.previewed', details: { kind: 'pay' } });
  expect(JSON.stringify(log.items.map(({ details }) => details))).not.toMatch(/4000|4100|3250/);

  await expect(previewAs(admin, 'pay', file)).rejects.toMatchObject({ status: 403 });
  await expect(admin.patch('/admin/settings', { currency: 'USD' })).rejects.toMatchObject({
    status: 409,
  });
  await expect(
    importAs(admin, 'people', [
      'employeeNo,name,email,department',
      'ana,Ana,adam2@test.example,Sales',
    ]),
  ).rejects.toThrow('Row 2, email: Only “companion import people”');
});

test('a pay file with a lost zero or an impossible contract saves nothing', async () => {
  const company = await startCompany();
  await company.addPeople({ '007': {} });
  const file = [
    `${PAY},contractEnd`,
    'ana,4000,2021-03-25,',
    '7,1,2021-03-25,',
    'ben,1,2021-03-25,2020-01-01',
  ];

  await expect(importAs(company.finance, 'pay', file)).rejects.toMatchObject({
    problems: [
      { row: 3, column: 'employeeNo', message: expect.stringContaining('There is a 007') },
      { row: 4, column: 'contractEnd', message: 'The contract cannot end before the hire date' },
    ],
  });
  expect(await payOf(company, company.ana)).toBeNull();
});

test('a file that changes its sender’s own row waits, whole, for one colleague', async () => {
  const company = await startCompany();
  const { finance, finance2, admin, ana } = company;
  const { third } = await company.addPeople({ third: { roles: ['finance'] } });
  const file = [PAY, 'ana,4000,2021-03-25', 'finance,9000,2019-01-01'];

  expect((await previewAs(finance, 'pay', file)).needsColleague).toBe(true);
  expect((await importAs(finance, 'pay', file)).status).toBe('held');
  expect(await payOf(company, ana)).toBeNull();
  expect((await finance2.get('/notifications')).items).toMatchObject([
    { link: '/finance/imports/pay' },
  ]);

  const [{ id }] = await heldFor(finance2);
  const path = `/imports/pay/held/${id}`;
  await expect(admin.get(path)).rejects.toMatchObject({ status: 403 });
  await expect(admin.get(`/imports/people/held/${id}`)).rejects.toMatchObject({ status: 404 });
  await expect(finance.put(`${path}/confirmation`, {})).rejects.toMatchObject({
    code: 'own_import',
  });
  const { changes, fingerprint } = await finance2.get(path);
  expect(changes[0].label).toBe('Fin Ash (finance)');

  const answers = await Promise.all(
    [finance2, third].map((person) =>
      person.request('PUT', `${path}/confirmation`, { fingerprint }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(await payOf(company, finance)).toMatchObject({ netPay: 900000 });
  expect((await finance2.get('/notifications')).items).toEqual([]);

  const othersOnly = file.map((line) => line.replace('4000', '4200'));
  expect((await importAs(finance, 'pay', othersOnly)).status).toBe('applied');
});

test('a waiting file goes when discarded, after a week, or with its sender', async () => {
  const { finance, finance2, admin, clock, runJobs } = await startCompany();
  const hold = (person, number) => importAs(person, 'pay', [PAY, `${number},9000,2019-01-01`]);

  await hold(finance, 'finance');
  await hold(finance, 'finance');
  const [only, ...others] = await heldFor(finance);
  expect(others).toEqual([]);
  await finance2.delete(`/imports/pay/held/${only.id}`);
  expect(await heldFor(finance)).toEqual([]);

  await hold(finance, 'finance');
  clock.advance(7 * DAY);
  expect(await heldFor(finance)).toEqual([]);
  await runJobs();
  expect((await finance2.get('/notifications')).items).toEqual([]);

  await hold(finance, 'finance');
  await admin.put(`/admin/employees/${finance.id}/deactivation`);
  expect(await heldFor(finance2)).toEqual([]);
  await expect(hold(finance2, 'finance2')).rejects.toMatchObject({ code: 'no_colleague' });
});

test('existing loans open once, and a later file cannot rewrite them', async () => {
  const { finance, admin, ana } = await startCompany();
  await admin.put('/admin/flags/loans', { enabled: true });
  const file = [
    LOANS,
    'ana,L-01,Car loan,"$6,000.00",1000,3,,,Apr 2027',
    'ben,L-02,Advance,500,500,5,,9.5%,',
  ];

  expect((await importAs(finance, 'loans', file)).counts.added).toBe(2);
  expect((await importAs(finance, 'loans', file)).status).toBe('unchanged');
  const { items } = await ana.get('/loans');
  expect(items).toMatchObject([{ name: 'Car loan', amount: 600000, balance: 100000 }]);
  expect((await ana.get(`/loans/${items[0].id}`)).schedule).toMatchObject([
    { month: '2027-04', amount: 33333 },
    { month: '2027-05', amount: 33333 },
    { month: '2027-06', amount: 33334 },
  ]);

  const { problems } = await previewAs(finance, 'loans', [
    LOANS,
    file[1].replace(',1000,', ',900,'),
    'cho,L-03,Advance,500,600,5,,,',
    'cho,L-04,Advance,500,500,5,10,,',
    'cho,L-05,Advance,500,500,5,,,2026-12',
    'cho,L-06,Advance,500,500,0,,,',
  ]);
  expect(problems.map(({ column }) => column)).toEqual([
    'balance',
    'balance',
    'instalment',
    'nextMonth',
    'monthsLeft',
  ]);
  expect(problems[0].message).toContain('never changes a loan');
  expect(
    (await importAs(finance, 'loans', [LOANS, 'finance,L-07,Advance,500,500,5,,,'])).status,
  ).toBe('held');
});

test('after the cut-off, a loan with no next month starts a month later, as the preview says', async () => {
  const { ana, finance } = await startCompany({ now: '2027-03-28T09:00:00Z' });
  const file = [LOANS, 'ana,L-1,Car loan,900,600,6,,,'];

  const { changes } = await previewAs(finance, 'loans', file);
  await importAs(finance, 'loans', file);

  expect(changes[0].fields).toContainEqual({ column: 'nextMonth', from: '', to: '2027-04' });
  expect((await finance.get('/finance/loans')).items).toMatchObject([
    { employeeId: ana.id, next: { month: '2027-04' } },
  ]);
  expect((await importAs(finance, 'loans', file)).status).toBe('unchanged');
});
