import { expect, test } from 'vitest';
import {
  addSlot,
  addStaff,
  alertsOf,
  answerTo,
  at,
  book,
  cancel,
  mark,
  ownWeek,
  slotNow,
  wait,
  walkIn,
} from '../../../test/salon.js';
import { startCompany } from '../../../test/startCompany.js';

const SHEET = '/front-desk/day-sheet?service=salon';

function closeDay(person, date, reason = 'No water') {
  const closure = { services: ['salon'], firstDate: date, lastDate: date, reason };
  return person.post('/service-closures', closure);
}

test('the day sheet shows the desk and admin who is coming, who takes them and who waits', async () => {
  const company = await startCompany();
  const { admin, ana, ben, cho, pantry, salon } = company;
  const [marco, jade] = [await addStaff(company, 'Marco'), await addStaff(company, 'Jade')];
  const slot = await addSlot(company, at('15:00'), { capacity: 2, staffIds: [marco.id, jade.id] });
  const booking = await book(ana, slot, { note: 'Short' });
  await book(ben, slot, { preferredStaffId: marco.id });
  await wait(cho, slot);

  const sheet = await salon.get(SHEET);

  expect(sheet.items).toMatchObject([
    {
      bookings: [
        { employee: { name: 'Ana Reyes' }, staff: 'Jade', note: 'Short' },
        { employee: { name: 'Ben Okoro' }, staff: 'Marco' },
      ],
      nextInLine: [{ name: 'Cho Müller' }],
    },
  ]);
  expect(await admin.get(SHEET)).toEqual(sheet);
  const trespasses = [
    pantry.get(SHEET),
    mark(ana, booking, 'attended'),
    walkIn(ana, cho, slot),
    closeDay(ana, '2027-03-10'),
    salon.get('/admin/services/salon'),
  ];
  expect(new Set(await Promise.all(trespasses.map(answerTo)))).toEqual(
    new Set(['403 missing_role']),
  );
});

test('an outcome is never automatic, and can be corrected for 7 days', async () => {
  const company = await startCompany();
  const { ana, salon, clock } = company;
  const jade = await addStaff(company, 'Jade');
  const booking = await book(ana, await addSlot(company, at('15:00', 11)));
  expect(await answerTo(mark(salon, booking, 'attended'))).toBe('422 too_early_to_mark');
  clock.set(at('14:59', 11));
  expect(await answerTo(mark(salon, booking, 'no_show'))).toBe('422 not_started');

  clock.set(at('15:30', 18));
  await company.runJobs();
  expect((await ana.get('/service-bookings?when=past')).items).toMatchObject([
    { status: 'booked' },
  ]);
  await mark(salon, booking, 'no_show');
  const corrected = await mark(salon, booking, 'attended', { staffId: jade.id });
  expect(corrected).toMatchObject({ status: 'attended', staff: 'Jade' });

  clock.set(at('15:31', 18));
  expect(await answerTo(mark(salon, booking, 'no_show'))).toBe('422 too_late_to_mark');
});

test('a walk-in meets the same capacity and daily limit, and may take a no-show’s seat', async () => {
  const company = await startCompany();
  const { ana, ben, guard, salon, clock } = company;
  const slot = await addSlot(company, at('15:00'));
  const later = await addSlot(company, at('16:00'));
  const booking = await book(ana, slot);
  clock.set(at('15:10'));

  expect(await answerTo(walkIn(salon, ben, slot))).toBe('409 slot_full');
  expect(await answerTo(walkIn(salon, guard, later))).toBe('422 unknown_colleague');
  await expect(walkIn(salon, ana, later)).rejects.toThrow('Ana Reyes already has a salon booking');

  await mark(salon, booking, 'no_show');
  expect(await walkIn(salon, ben, slot)).toMatchObject({ employeeId: ben.id, source: 'desk' });
  await expect(mark(salon, booking, 'attended')).rejects.toThrow('has since gone to someone else');
  expect(await alertsOf(ben)).toMatchObject([{ title: 'You are booked in' }]);
});

test('“I can’t make it” tells the desk once, which may then free the seat', async () => {
  const company = await startCompany();
  const { admin, ana, ben, salon, clock } = company;
  const slot = await addSlot(company, at('15:00'));
  const booking = await book(ana, slot);
  await wait(ben, slot);
  const report = () => ana.put(`/service-bookings/${booking.id}/absence`);
  const release = () => salon.delete(`/front-desk/bookings/${booking.id}`);
  expect(await answerTo(report())).toBe('422 can_still_cancel');
  clock.set(at('14:30'));
  expect(await answerTo(release())).toBe('422 too_late_to_cancel');

  await report();

  expect(await report()).toMatchObject({ status: 'booked', absenceReportedAt: at('14:30') });
  expect(await alertsOf(salon)).toMatchObject([
    { title: 'Ana Reyes can’t make it', link: '/front-desk?service=salon&date=2027-03-10' },
  ]);
  expect(await alertsOf(admin)).toEqual([]);
  await release();
  expect(await alertsOf(ben)).toMatchObject([{ title: 'A seat came free' }]);
});

test('closing a slot tells everyone why and counts against nobody', async () => {
  const company = await startCompany();
  const { admin, ana, ben, cho, salon } = company;
  const slot = await addSlot(company, at('10:30'));
  const booking = await book(ana, slot);
  await wait(ben, slot);
  const closure = `/front-desk/slots/${slot.id}/closure`;
  expect(await answerTo(salon.put(closure, { reason: ' ' }))).toBe('422 bad_input');

  await salon.put(closure, { reason: 'Marco is ill' });

  const body = 'Salon, Wed 10 Mar at 10:30. Closed: Marco is ill';
  for (const person of [ana, ben]) expect(await alertsOf(person)).toMatchObject([{ body }]);
  expect((await ana.get('/service-bookings?when=past')).items).toMatchObject([
    { status: 'cancelled', cancelledBy: 'closure', cancelReason: 'Marco is ill' },
  ]);
  expect(await ownWeek(ben)).toMatchObject({ bookings: [], places: [] });
  await expect(book(cho, slot)).rejects.toThrow('This slot is closed: Marco is ill');
  expect(await answerTo(mark(salon, booking, 'no_show'))).toBe('409 already_cancelled');
  expect((await admin.get('/admin/services/salon/usage')).total.cancelled).toBe(0);

  await salon.delete(closure);
  expect(await answerTo(book(ana, slot))).toBe('accepted');
});

test('closing a day spares what took place and the other service, and can be undone', async () => {
  const company = await startCompany();
  const { ana, ben, salon } = company;
  const [soon, later] = [await addSlot(company, at('10:15')), await addSlot(company, at('15:00'))];
  const massage = await addSlot(company, at('15:00'), { service: 'relaxation' });
  await mark(salon, await book(ana, soon), 'attended');
  const booking = await book(ben, later);
  expect(await answerTo(closeDay(salon, '2027-03-15'))).toBe('403 missing_role');
  expect(await answerTo(closeDay(salon, '2027-03-09'))).toBe('422 date_past');

  const { items } = await closeDay(salon, '2027-03-10');

  expect((await ownWeek(ana)).bookings).toMatchObject([{ status: 'attended' }]);
  expect(await answerTo(cancel(ben, booking))).toBe('409 already_cancelled');
  expect((await slotNow(ben, massage)).closedReason).toBe(null);
  expect((await addSlot(company, at('17:00'))).closedReason).toBe('No water');
  expect(await answerTo(salon.delete(`/front-desk/slots/${later.id}/closure`))).toBe(
    '409 day_closed',
  );

  await salon.delete(`/service-closures/${items[0].id}`);
  expect(await slotNow(ben, later)).toMatchObject({ closedReason: null, bookedCount: 0 });
});
