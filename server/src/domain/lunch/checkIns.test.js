import { lunchCodeFor, readLunchCode } from '@companion/rules/lunch/codes';
import { expect, test } from 'vitest';
import { officeTime, race } from '../../../test/passes.js';
import { startCompany } from '../../../test/startCompany.js';

async function startCanteen() {
  const company = await startCompany({ now: officeTime('12:05') });
  const addSite = (name, siteCode) => company.admin.post('/admin/lunch-sites', { name, siteCode });
  return {
    ...company,
    addSite,
    main: await addSite('Main', 'main'),
    roof: await addSite('Roof', 'ROOF-2'),
  };
}

function scan(person, { siteCode }, date = '2027-03-10') {
  return person.post('/lunch-check-ins', readLunchCode(lunchCodeFor(siteCode, date)));
}

test('a second scan that day, at any site, gives the time of the first', async () => {
  const { ana, main, roof, clock } = await startCanteen();

  expect(await scan(ana, main)).toEqual({
    employeeId: ana.id,
    date: '2027-03-10',
    siteCode: 'MAIN',
    siteName: 'Main',
    at: officeTime('12:05'),
  });

  clock.set(officeTime('23:59:59.999'));
  for (const site of [main, roof]) {
    await expect(scan(ana, site)).rejects.toMatchObject({
      status: 409,
      message: 'Already checked in at 12:05',
    });
  }
  clock.advance(1);
  expect((await scan(ana, main, '2027-03-11')).date).toBe('2027-03-11');
});

test('the code’s site must be configured and its date today', async () => {
  const { ana, admin, guard, main, roof } = await startCanteen();
  await admin.delete(`/admin/lunch-sites/${roof.id}`);

  for (const site of [{ siteCode: 'ELSEWHERE' }, roof]) {
    await expect(scan(ana, site)).rejects.toMatchObject({ status: 422, code: 'unknown_site' });
  }
  for (const date of ['2027-03-09', '2027-03-11']) {
    await expect(scan(ana, main, date)).rejects.toMatchObject({ status: 422, code: 'not_today' });
  }
  await expect(scan(guard, main)).rejects.toMatchObject({ status: 403 });
  expect((await admin.get('/admin/lunch-sites')).total).toBe(0);
});

test('two scans at once record one lunch', async () => {
  const { admin, main, roof, addCrowd } = await startCanteen();

  for (const person of await addCrowd(10)) {
    const outcomes = await race([scan(person, main), scan(person, roof)]);
    expect(outcomes.toSorted()).toEqual(['already_checked_in', 'ok']);
  }
  expect((await admin.get('/admin/lunch-sites')).total).toBe(10);
});

test('an admin alone follows the count, and it outlives a removed site', async () => {
  const { ana, ben, cho, dee, admin, main, roof } = await startCanteen();
  const [adminLive, deeLive] = await Promise.all([admin.listen(), dee.listen()]);

  await Promise.all([scan(ana, main), scan(ben, main), scan(cho, roof)]);
  await admin.delete(`/admin/lunch-sites/${roof.id}`);

  expect(await adminLive.next('lunch.changed')).toEqual({ date: '2027-03-10' });
  expect(await deeLive.drain()).toEqual([]);
  expect(await admin.get('/admin/lunch-sites')).toEqual({
    date: '2027-03-10',
    total: 3,
    items: [{ ...main, checkIns: 2 }],
  });
  expect((await admin.get('/admin/lunch-sites?date=2027-03-09')).total).toBe(0);
  await expect(dee.get('/admin/lunch-sites')).rejects.toMatchObject({ status: 403 });
});

test('a site’s code is unique whatever its case, and survives a rename', async () => {
  const { ana, admin, main, addSite } = await startCanteen();
  const path = `/admin/lunch-sites/${main.id}`;

  await expect(addSite('Other', 'Main')).rejects.toMatchObject({ status: 409, field: 'siteCode' });
  await expect(addSite('Other', 'A:B')).rejects.toMatchObject({ status: 422, field: 'siteCode' });
  await expect(ana.patch(path, { name: 'Mine' })).rejects.toMatchObject({ status: 403 });
  await expect(admin.delete('/admin/lunch-sites/none')).rejects.toMatchObject({ status: 404 });
  expect(await admin.patch(path, { name: 'Hall', siteCode: 'HALL' })).toEqual({
    ...main,
    name: 'Hall',
  });
});
