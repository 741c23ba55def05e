import { expect, test } from 'vitest';
import { createCaller } from '../../../test/caller.js';
import { logIn, startCompanyWithLogin } from '../../../test/companyLogin.js';
import { PAY } from '../../../test/loans.js';
import { COVER } from '../../../test/medical.js';
import { startCompany } from '../../../test/startCompany.js';
import { importAs } from '../../../test/tables.js';
import { runImport } from '../imports/files.js';
import { grantRole } from './accounts.js';

// A second company login that the admin controls.
const SPARE = { subject: 'spare', email: 'spare@test.example' };
const NOT_ENABLED = { status: 403, code: 'not_enabled' };

const refused = (attempt, refusal) => expect(attempt).rejects.toMatchObject(refusal);
const edit = (admin, { id }, changes) => admin.patch(`/admin/employees/${id}`, changes);
const payFile = (number, email) => [
  'employeeNo,netPay,hireDate,email',
  `${number},4000,2020-01-06,${email}`,
];

async function signInAs(company, subject) {
  const { token } = await company.nobody.post('/auth/session', await logIn(company.url, subject));
  return createCaller(company.url, token);
}

test('an admin sets no subject and changes no employee number', async () => {
  const { admin, ana } = await startCompany();
  const newcomer = { employeeNo: '9', name: 'New', email: 'new@test.example', department: 'Sales' };

  await refused(edit(admin, ana, { authSubject: 'spare' }), { status: 422 });
  await refused(edit(admin, admin, { employeeNo: '10' }), { status: 422 });
  await refused(admin.post('/admin/employees', { ...newcomer, authSubject: 'spare' }), {
    status: 422,
  });
  await refused(admin.post('/admin/employees', { ...newcomer, roles: ['finance'] }), {
    status: 403,
  });
});

test('only an admin who holds finance gives it, and a leaver returns without it', async () => {
  const company = await startCompany();
  const { admin, ana, ben } = company;
  const { chief } = await company.addPeople({ chief: { roles: ['admin', 'finance'] } });

  await refused(edit(admin, admin, { roles: ['admin', 'finance'] }), { status: 403 });
  await refused(edit(chief, ana, { roles: ['benefits'] }), { status: 403 });
  await edit(chief, ana, { roles: ['finance'] });
  expect((await edit(admin, ana, { roles: ['finance', 'salon'] })).roles).toContain('finance');

  await edit(admin, ben, { email: SPARE.email });
  await refused(edit(chief, ben, { roles: ['finance'] }), { status: 422, field: 'roles' });

  await admin.put(`/admin/employees/${ana.id}/deactivation`);
  await admin.delete(`/admin/employees/${ana.id}/deactivation`);
  expect((await admin.get(`/admin/employees/${ana.id}`)).roles).toEqual(['employee', 'salon']);
});

test('the email of someone with pay, cover or finance stays, also after they have left', async () => {
  const { admin, ana, ben, finance, finance2, benefits } = await startCompany();
  await finance.put(`/finance/pay-profiles/${ben.id}`, PAY);
  await importAs(benefits, 'cover', COVER);
  await admin.put(`/admin/employees/${ben.id}/deactivation`);

  for (const person of [ana, ben, finance2]) {
    await refused(edit(admin, person, { email: SPARE.email, roles: [] }), { field: 'email' });
  }
});

test('after an admin changes an email, pay and cover wait for a file that confirms it', async () => {
  const { admin, ana, finance, benefits } = await startCompany();
  await edit(admin, ana, { email: SPARE.email });

  await refused(finance.put(`/finance/pay-profiles/${ana.id}`, PAY), { code: 'email_unconfirmed' });
  await expect(importAs(benefits, 'cover', COVER)).rejects.toThrow(SPARE.email);
  for (const email of ['', ana.email]) {
    await expect(importAs(finance, 'pay', payFile('ana', email))).rejects.toThrow(SPARE.email);
  }

  expect((await importAs(finance, 'pay', payFile('ana', SPARE.email))).status).toBe('applied');
  await finance.put(`/finance/pay-profiles/${ana.id}`, PAY);
});

test('a pay file’s email column exposes a newcomer’s number that an admin took first', async () => {
  const { admin, finance } = await startCompany();
  const details = { employeeNo: '9', name: 'New', email: SPARE.email, department: 'Sales' };
  await admin.post('/admin/employees', details);

  await expect(importAs(finance, 'pay', payFile('9', 'new@test.example'))).rejects.toThrow(
    SPARE.email,
  );
});

test.each([
  ['the admin', (company) => edit(company.admin, company.ana, { email: company.ana.email })],
  [
    'a command',
    (company) => {
      const bytes = Buffer.from('employeeNo,name,email,department\nana,Ana,ana@test.example,Sales');
      return company.transact((tx) => runImport(tx, 'people', { bytes }, {}));
    },
  ],
])('whoever came in by a swapped email is shut out when %s puts it back', async (_, putBack) => {
  const company = await startCompanyWithLogin([SPARE]);
  await edit(company.admin, company.ana, { email: SPARE.email });
  const impostor = await signInAs(company, 'spare');

  await putBack(company);

  await refused(impostor.get('/me'), { status: 401 });
  await refused(signInAs(company, 'spare'), NOT_ENABLED);
});

test('a changed email gets no finance role until its holder has signed in with it', async () => {
  const account = { subject: 'ana-1', email: 'ana@test.example' };
  const company = await startCompanyWithLogin([account]);
  const grant = () => company.transact((tx) => grantRole(tx, company.ana.id, 'finance'));
  await signInAs(company, 'ana-1');

  await edit(company.admin, company.ana, { email: 'ana.stone@test.example' });
  await refused(grant(), { code: 'email_unconfirmed' });
  await refused(signInAs(company, 'ana-1'), NOT_ENABLED);

  account.email = 'ana.stone@test.example';
  const ana = await signInAs(company, 'ana-1');
  await grant();
  expect((await ana.get('/me')).roles).toContain('finance');
});
