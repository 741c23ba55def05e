import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';
import { lockCurrency, requireCalendar } from './office.js';

test('a fresh install guesses neither zone nor currency, and has both flags off', async () => {
  const company = await startCompany({ timeZone: null });

  expect(await company.ana.get('/me')).toMatchObject({
    office: { timeZone: null, currency: null, offsets: null },
    flags: { loans: false, medical: false },
    serverTime: '2027-03-10T09:00:00.000Z',
  });
  await expect(company.transact(requireCalendar)).rejects.toThrow('time zone in Office settings');
  await expect(company.transact(lockCurrency)).rejects.toThrow('currency in Office settings');
});

test('an admin’s settings and flags reach everyone live', async () => {
  const { admin, ana } = await startCompany({ timeZone: null });
  const live = await ana.listen();

  await admin.patch('/admin/settings', { timeZone: 'Asia/Kolkata', currency: 'kwd' });
  await admin.put('/admin/flags/loans', { enabled: true });

  await live.next('me.changed');
  expect(await live.next('flag.changed')).toEqual({ key: 'loans', enabled: true });
  expect(await ana.get('/me')).toMatchObject({
    office: {
      timeZone: 'Asia/Kolkata',
      offsets: [{ minutes: 330 }],
      currency: 'KWD',
      currencyDigits: 3,
    },
    flags: { loans: true, medical: false },
  });
});

test('wrong values are refused by field, and only admins may try', async () => {
  const { admin, ana } = await startCompany();
  const change = (body) => admin.patch('/admin/settings', body);

  await expect(change({ timeZone: 'Mars/Olympus' })).rejects.toMatchObject({
    status: 422,
    field: 'timeZone',
  });
  await expect(change({ currency: 'ZZZ' })).rejects.toMatchObject({
    status: 422,
    field: 'currency',
  });
  await expect(admin.put('/admin/flags/other', { enabled: true })).rejects.toMatchObject({
    status: 422,
  });
  await expect(ana.patch('/admin/settings', {})).rejects.toMatchObject({ status: 403 });
});

test('the currency locks at the first amount', async () => {
  const company = await startCompany();
  await company.transact(lockCurrency);

  await expect(company.admin.patch('/admin/settings', { currency: 'EUR' })).rejects.toMatchObject({
    status: 409,
    code: 'currency_locked',
  });
  expect((await company.admin.patch('/admin/settings', { currency: 'USD' })).currency).toBe('USD');
});
