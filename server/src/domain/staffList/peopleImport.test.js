import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';
import { fileForm, importAs, previewAs } from '../../../test/tables.js';
import { runImport } from '../imports/files.js';

const HEADER = 'employeeNo,name,email,department';
const ANA = 'ana,Ana Reyes,ana@test.example,Engineering';
const ADMIN = 'admin,Adam Min,admin@test.example,Workplace';
const FIN = 'finance,Fin Ash,finance@test.example,Finance';

function byCommand(company, lines) {
  const file = { bytes: Buffer.from(lines.join('\n')) };
  return company.transact((tx) => runImport(tx, 'people', file, {}));
}

async function problemsIn(admin, lines, query) {
  const { problems } = await previewAs(admin, 'people', lines, query);
  return problems.map(({ row, column, message }) => `${row} ${column}: ${message}`);
}

test('a preview saves nothing, the import saves all, and a repeat changes nothing', async () => {
  const { admin, ana, ben } = await startCompany({ timeZone: null });
  const file = [
    'Employee No;Name;E-mail;Department;Job title;Roles;Approves;Shoe size',
    '007;Zoë Bond;Zoe@Test.example;Field work, North;Agent;Pantry, salon;field work, north;39',
    '7;Sven Seven;sven@test.example;ENGINEERING;;;;44',
    'ana;Ana Reyes;ana@test.example;Sales;Lead;;Sales|Legal;38',
  ];
  const counts = { added: 2, updated: 1, deactivated: 0, unchanged: 0 };

  const preview = await previewAs(admin, 'people', file);
  expect(preview).toMatchObject({ counts, problems: [], ignoredColumns: ['Shoe size'] });
  expect(preview.changes[0].fields).toEqual([
    { column: 'department', from: 'Engineering', to: 'Sales' },
    { column: 'title', from: 'Engineer', to: 'Lead' },
    { column: 'approves', from: '', to: 'Legal, Sales' },
  ]);
  expect(preview.changes[1].fields).toContainEqual({
    column: 'approves',
    from: '',
    to: 'Field work, North',
  });
  expect((await ben.get('/employees?q=zoe')).items).toEqual([]);

  const heard = await ana.listen();
  const { fingerprint } = preview;
  expect(await importAs(admin, 'people', file, { fingerprint })).toEqual({
    status: 'applied',
    counts,
  });
  await heard.next('me.changed');
  expect(await ana.get('/me')).toMatchObject({
    department: 'Sales',
    roles: ['employee', 'approver'],
    phoneExt: '101',
    deskLocation: 'Desk ana',
  });
  expect((await ben.get('/employees?q=sven')).items).toMatchObject([{ department: 'Engineering' }]);
  expect((await ben.get('/employees?q=lead sales')).items).toMatchObject([{ id: ana.id }]);

  const audited = await admin.get('/admin/audit-entries');
  expect(audited.items.map(({ action }) => action)).toEqual([
    'import.applied',
    'employee.added',
    'employee.revised',
  ]);
  expect(await importAs(admin, 'people', file)).toMatchObject({ status: 'unchanged' });
  expect(await admin.get('/admin/audit-entries')).toEqual(audited);
});

test('one bad row stops the whole file, and every problem is named at once', async () => {
  const { admin } = await startCompany();
  const file = [
    `${HEADER},roles,active`,
    '1,Good Row,good@test.example,Sales,,',
    '2,Bad Mail,not-an-address,Sales,,',
    '1,Same Number,other@test.example,Sales,,',
    '3,Same Mail,GOOD@test.example,Sales,,',
    '4,Taken Mail,BEN@test.example,Sales,,',
    '5,Wizard,five@test.example,Sales,wizard,',
    '6,No Department,six@test.example,Sales,approver,',
    '8,Unsure,eight@test.example,Sales,,maybe',
  ];
  expect(await problemsIn(admin, file)).toEqual([
    '3 email: “not-an-address” is not an email address',
    '4 employeeNo: “1” is also in row 2',
    '5 email: “good@test.example” is also in row 2',
    '6 email: “ben@test.example” already belongs to Ben Okoro (ben)',
    expect.stringMatching(/^7 roles: “wizard” is not one of employee/),
    '8 roles: An approver needs a department in the approves column',
    '9 active: “maybe” is not yes or no',
  ]);
  await expect(importAs(admin, 'people', file)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('Nothing was imported. Row 3, email'),
    problemCount: 7,
  });
  expect((await admin.get('/employees?q=good')).items).toEqual([]);
});

test('two people can swap emails', async () => {
  const { admin, ana, ben } = await startCompany();
  await importAs(admin, 'people', [
    HEADER,
    'ana,Ana Reyes,ben@test.example,Engineering',
    'ben,Ben Okoro,ana@test.example,Engineering',
  ]);
  expect((await ana.get('/me')).email).toBe('ben@test.example');
  expect((await ben.get('/me')).email).toBe('ana@test.example');
});

test('only a command sets a subject, and changing one signs its holder out', async () => {
  const company = await startCompany();
  const { admin, ana } = company;
  const file = (subject) => [`${HEADER},authSubject`, `${ANA},${subject}`];
  expect(await problemsIn(admin, file('one'))).toEqual([
    expect.stringMatching(/^2 authSubject: Only/),
  ]);

  await byCommand(company, file('one'));
  await importAs(admin, 'people', file(''));
  expect((await ana.get('/me')).authSubject).toBe('one');
  await expect(byCommand(company, [...file(''), `${ADMIN},one`])).rejects.toThrow(
    'already belongs to Ana',
  );

  await byCommand(company, file('two'));
  await expect(ana.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('only a command changes the email of someone in finance', async () => {
  const company = await startCompany();
  const file = [HEADER, FIN.replace('finance@', 'adam.again@')];
  expect(await problemsIn(company.admin, file)).toEqual([expect.stringMatching(/^2 email: Only/)]);
  await byCommand(company, file);
  expect((await company.finance.get('/me')).email).toBe('adam.again@test.example');
});

test('an import neither gives nor takes finance, and a leaver returns without it', async () => {
  const company = await startCompany();
  const { admin, finance } = company;
  await expect(byCommand(company, [`${HEADER},roles`, `${ANA},finance`])).rejects.toThrow(
    'cannot give the finance role',
  );

  await importAs(admin, 'people', [`${HEADER},roles`, `${FIN},pantry`]);
  expect((await finance.get('/me')).roles).toEqual(['employee', 'pantry', 'finance']);

  await importAs(admin, 'people', [`${HEADER},active`, `${FIN},no`]);
  const { changes } = await previewAs(admin, 'people', [`${HEADER},active`, `${FIN},yes`]);
  expect(changes[0].fields).toContainEqual({
    column: 'roles',
    from: 'employee, pantry, finance',
    to: 'employee, pantry',
  });
});

test('the last admin stays, unless the same file names the next', async () => {
  const { admin, ana } = await startCompany();
  const header = `${HEADER},roles,active`;
  const refusal = 'The last admin, Adam Min (admin), cannot be removed';
  expect(await problemsIn(admin, [header, `${ADMIN},employee,`])).toEqual([`2 roles: ${refusal}`]);
  expect(await problemsIn(admin, [header, `${ADMIN},,no`])).toEqual([`2 active: ${refusal}`]);
  await expect(
    importAs(admin, 'people', [HEADER, ANA], { deactivateMissing: true }),
  ).rejects.toThrow(refusal);
  expect((await importAs(admin, 'people', [header, `${ADMIN},,`])).status).toBe('unchanged');

  await importAs(admin, 'people', [header, `${ADMIN},,no`, `${ANA},admin,`]);
  expect((await ana.get('/me')).roles).toContain('admin');
  await expect(admin.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a missing row deactivates nobody unless asked, and never a shared device', async () => {
  const { admin, ana, dee, guard } = await startCompany();
  const file = [HEADER, ANA, ADMIN];
  const socket = await dee.listen();
  expect((await importAs(admin, 'people', file)).status).toBe('unchanged');

  const { counts } = await importAs(admin, 'people', file, { deactivateMissing: true });
  expect(counts).toEqual({ added: 0, updated: 0, deactivated: 9, unchanged: 2 });
  await socket.closed;
  await expect(dee.get('/me')).rejects.toMatchObject({ status: 401 });
  expect([(await ana.get('/me')).active, (await guard.get('/me')).active]).toEqual([true, true]);
  expect((await importAs(admin, 'people', file, { deactivateMissing: true })).status).toBe(
    'unchanged',
  );
});

test('what is imported is what was previewed', async () => {
  const { admin } = await startCompany();
  const file = [HEADER, ADMIN];
  const query = { deactivateMissing: true };
  const { fingerprint } = await previewAs(admin, 'people', file, query);
  await importAs(admin, 'people', [HEADER, '9,New Joiner,new@test.example,Sales']);
  await expect(importAs(admin, 'people', file, { ...query, fingerprint })).rejects.toMatchObject({
    status: 409,
    code: 'preview_outdated',
  });
});

test('the same file sent twice at once is imported once, and a key is tied to its file', async () => {
  const { admin } = await startCompany();
  const file = [HEADER, '9,New Joiner,new@test.example,Sales'];
  const outcomes = await Promise.all([1, 2].map(() => importAs(admin, 'people', file)));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['applied', 'unchanged']);

  const send = (lines) =>
    admin.request('POST', '/imports/people', fileForm(lines), { 'idempotency-key': 'k' });
  expect((await send(file)).status).toBe(200);
  expect((await send([HEADER, ANA])).status).toBe(409);
});

test('only an admin imports people, and only from a file', async () => {
  const { admin, ana, finance } = await startCompany();
  for (const person of [ana, finance]) {
    await expect(previewAs(person, 'people', [HEADER, ANA])).rejects.toMatchObject({ status: 403 });
  }
  await expect(admin.post('/imports/people', {})).rejects.toMatchObject({ status: 422 });
  await expect(admin.get('/imports/pets')).rejects.toMatchObject({ status: 404 });
  await expect(importAs(admin, 'people', Buffer.alloc(21 * 2 ** 20))).rejects.toMatchObject({
    status: 413,
  });
  expect(await admin.get('/imports/people/template')).toContain(
    `${HEADER},title,deskLocation,phoneExt,roles`,
  );
});
