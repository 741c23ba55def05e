import { expect, test } from 'vitest';
import { fetchMedia, upload } from '../../../test/media.js';
import { COVER, COVER_HEADER, claim, decide, openMedical } from '../../../test/medical.js';
import { startCompany } from '../../../test/startCompany.js';
import { importAs, previewAs } from '../../../test/tables.js';

async function startMedical() {
  const company = await startCompany();
  await openMedical(company);
  return { ...company, ...(await company.addPeople({ benefits2: { roles: ['benefits'] } })) };
}

async function usedBy(person) {
  return (await person.get('/medical/cover')).members.map(({ used }) => used);
}

test('while the flag is off, staff are refused and benefits can prepare', async () => {
  const { ana, benefits } = await startCompany();
  for (const path of ['/medical/cover', '/medical/claims']) {
    await expect(ana.get(path)).rejects.toMatchObject({ status: 403, message: 'Coming soon' });
  }
  expect((await importAs(benefits, 'cover', COVER)).status).toBe('applied');
  expect((await benefits.get('/benefits/claims')).items).toEqual([]);
});

test('an approved claim adds to what is used, and only its owner and benefits know', async () => {
  const { ana, ben, admin, finance, benefits } = await startMedical();
  expect(await ana.get('/medical/cover')).toMatchObject({
    cardNumber: '0042',
    planName: 'Gold',
    members: [
      { name: 'Ana Reyes', relation: 'Self', limit: 100000, used: 10000 },
      { name: 'Léo Reyes', relation: 'Child', limit: 50000, used: 0 },
    ],
  });
  const [anaHears, adminHears] = await Promise.all([ana.listen(), admin.listen()]);

  const made = await claim(ana, { memberName: 'Léo Reyes', amount: 12345 });
  expect(await anaHears.next('claim.changed')).toEqual({ id: made.id, status: 'submitted' });
  expect((await benefits.get('/home')).counts.benefits).toBe(1);
  expect((await benefits.get('/benefits/claims')).items).toMatchObject([
    { id: made.id, employee: { name: 'Ana Reyes' }, member: { limit: 50000, used: 0 } },
  ]);
  expect(await usedBy(ana)).toEqual([10000, 0]);

  await decide(benefits, made, 'approved');
  expect(await usedBy(ana)).toEqual([10000, 12345]);
  expect(await anaHears.next('notification.new')).toMatchObject({
    title: 'Your claim was updated',
    body: '',
  });
  expect((await benefits.get('/notifications')).items).toEqual([]);
  expect((await benefits.get('/benefits/claims?view=decided')).items).toMatchObject([
    { status: 'approved' },
  ]);

  expect(await adminHears.drain()).toEqual([]);
  expect((await ben.get('/medical/claims')).items).toEqual([]);
  await expect(ben.get('/medical/cover')).rejects.toMatchObject({ code: 'no_cover' });
  for (const [person, status] of [
    [ana, 200],
    [benefits, 200],
    [ben, 404],
    [admin, 404],
    [finance, 404],
  ]) {
    expect((await fetchMedia(person, made.receiptKeys[0])).status).toBe(status);
  }
  await expect(admin.get('/benefits/claims')).rejects.toMatchObject({ status: 403 });
  await expect(decide(admin, made, 'approved')).rejects.toMatchObject({ status: 403 });
  await expect(
    importAs(admin, 'people', [
      'employeeNo,name,email,department',
      'ana,Ana,adam2@test.example,Sales',
    ]),
  ).rejects.toThrow('Row 2, email');
});

test('a claim needs a covered member, a past date and a photo of one’s own', async () => {
  const { ana, ben } = await startMedical();
  const keyOf = async (person, sample) => [(await upload(person, sample)).mediaKey];
  for (const [field, value] of [
    ['memberName', 'Bea Fitz'],
    ['amount', 0],
    ['amount', 10.5],
    ['serviceDate', '2027-03-11'],
    ['receiptKeys', []],
    ['receiptKeys', await keyOf(ben, 'photo')],
    ['receiptKeys', await keyOf(ana, 'document')],
  ]) {
    await expect(claim(ana, { [field]: value })).rejects.toMatchObject({ status: 422, field });
  }
  expect((await ana.get('/medical/claims')).items).toEqual([]);
});

test('approval may reach the limit but not pass it, and a rejection needs a reason', async () => {
  const { ana, benefits } = await startMedical();
  const over = await claim(ana, { amount: 90001 });
  await expect(decide(benefits, over, 'approved')).rejects.toMatchObject({
    status: 409,
    code: 'over_limit',
  });
  await expect(decide(benefits, over, 'rejected')).rejects.toMatchObject({ field: 'comment' });
  await decide(benefits, over, 'rejected', 'Above the limit');
  await decide(benefits, await claim(ana, { amount: 90000 }), 'approved');

  expect(await usedBy(ana)).toEqual([100000, 0]);
  expect((await ana.get('/medical/claims')).items).toMatchObject([
    { status: 'approved' },
    { status: 'rejected', comment: 'Above the limit' },
  ]);
});

test('nobody decides their own claim, or sees it in their queue', async () => {
  const { benefits, benefits2 } = await startMedical();
  const own = await claim(benefits);
  expect((await benefits.get('/benefits/claims')).items).toEqual([]);
  expect((await benefits.get('/home')).counts.benefits).toBe(0);
  await expect(decide(benefits, own, 'approved')).rejects.toMatchObject({ code: 'own_claim' });
  expect((await decide(benefits2, own, 'approved')).status).toBe('approved');
});

test('of two approvals at once, for one claim or for the last of a limit, one wins', async () => {
  const { ana, benefits, benefits2 } = await startMedical();
  async function race(first, second) {
    const outcomes = await Promise.allSettled([
      decide(benefits, first, 'approved'),
      decide(benefits2, second, 'approved'),
    ]);
    return outcomes.map(({ value, reason }) => value?.status ?? reason.code).sort();
  }

  const one = await claim(ana);
  expect(await race(one, one)).toEqual(['already_decided', 'approved']);
  const rivals = [await claim(ana, { amount: 50000 }), await claim(ana, { amount: 50000 })];
  expect(await race(...rivals)).toEqual(['approved', 'over_limit']);
  expect(await usedBy(ana)).toEqual([70000, 0]);
  expect((await benefits.get('/benefits/claims')).items).toHaveLength(1);
});

test('a later cover file keeps approved claims, until it names a new plan year', async () => {
  const { ana, benefits } = await startMedical();
  const year = (limit, used, planYear) => [
    `${COVER_HEADER},planYear`,
    `ana,0042,Gold,Ana Reyes,Self,${limit},${used},${planYear}`,
  ];
  await decide(benefits, await claim(ana, { amount: 30000 }), 'approved');
  expect((await importAs(benefits, 'cover', COVER)).status).toBe('unchanged');

  const pending = await claim(ana, { amount: 5000 });
  await Promise.all([
    importAs(benefits, 'cover', year(1000, 150, 2026)),
    decide(benefits, pending, 'approved'),
  ]);
  expect(await usedBy(ana)).toEqual([50000, 0]);
  await expect(importAs(benefits, 'cover', year(499, 150, 2026))).rejects.toThrow('Row 2, limit');

  await importAs(benefits, 'cover', year(1000, '', 2027), { deactivateMissing: true });
  expect(await usedBy(ana)).toEqual([0]);
  await expect(importAs(benefits, 'cover', year(1000, '', 2026))).rejects.toThrow('already begun');
  await expect(claim(ana, { memberName: 'Léo Reyes' })).rejects.toMatchObject({
    code: 'not_covered',
  });
});

test('a family has one card, and each member one row', async () => {
  const { benefits } = await startMedical();
  const { problems } = await previewAs(benefits, 'cover', [
    ...COVER,
    'ana,0099,GOLD,LEO REYES,Child,500,',
  ]);
  expect(problems).toEqual([
    { row: 5, column: 'cardNumber', message: 'A family shares one card, and row 2 has “0042”' },
    { row: 5, column: 'memberName', message: '“LEO REYES” is also in row 3' },
  ]);
});

test('a leaver’s waiting claims are closed', async () => {
  const { ana, admin, benefits } = await startMedical();
  await claim(ana);
  await admin.put(`/admin/employees/${ana.id}/deactivation`);
  expect((await benefits.get('/benefits/claims')).items).toEqual([]);
  expect((await benefits.get('/benefits/claims?view=decided')).items).toMatchObject([
    { status: 'rejected' },
  ]);
});
