import { expect, test } from 'vitest';
import {
  addSlot,
  addStaff,
  addTreatment,
  alertsOf,
  answerTo,
  at,
  book,
  cancel,
  dailyTemplate,
  mark,
  ownWeek,
  saveTemplate,
  slotNow,
  slotsSeenBy,
  wait,
} from '../../../test/salon.js';
import { startCompany } from '../../../test/startCompany.js';

async function slotsOn(person, day) {
  const slots = await slotsSeenBy(person);
  return slots.filter(({ start }) => start > at('00:00', day) && start < at('23:59', day));
}

test('each new week is laid out once, by whoever looks first, with its closures', async () => {
  const company = await startCompany();
  const { admin, ana, ben, cho, clock } = company;
  const marco = await addStaff(company, 'Marco', { weekdays: [1] });
  await saveTemplate(company, dailyTemplate('09:00', '11:00'));
  const holiday = { services: ['salon'], firstDate: '2027-03-16', lastDate: '2027-03-17' };
  await admin.post('/service-closures', { ...holiday, reason: 'Holiday' });
  clock.set(at('00:00', 15));

  const [seen] = await Promise.all([ana, ben, cho].map((person) => slotsSeenBy(person)));
  await company.runJobs();

  expect(await slotsSeenBy(ana)).toEqual(seen);
  expect(seen).toHaveLength(14);
  expect(seen.filter(({ closedReason }) => closedReason)).toEqual(seen.slice(2, 6));
  expect(seen.filter(({ staffIds }) => staffIds.includes(marco.id))).toEqual(seen.slice(0, 2));
});

test('new hours drop no booking: booked slots stay, are named, and are not overlapped', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  await saveTemplate(company, dailyTemplate('09:00', '12:00'));
  const [nine, ten] = await slotsOn(ana, 11);
  const booking = await book(ana, ten);
  await cancel(ben, await book(ben, nine));

  const { keptSlots } = await saveTemplate(company, dailyTemplate('09:30', '12:30'));

  expect(keptSlots).toMatchObject([{ id: ten.id }]);
  expect((await slotsOn(ana, 11)).map(({ start }) => start)).toEqual([ten.start, at('11:30', 11)]);
  expect(await slotsOn(ana, 12)).toHaveLength(3);
  expect((await ownWeek(ana)).bookings).toEqual([booking]);
  expect((await ben.get('/service-bookings')).items).toMatchObject([{ start: nine.start }]);
  expect(await answerTo(book(ben, nine))).toBe('404 not_found');
});

test('capacity never goes below what is booked, by template or by hand', async () => {
  const company = await startCompany();
  const { admin, ana, ben } = company;
  await saveTemplate(company, dailyTemplate('09:00', '12:00', { capacity: 3 }));
  const [busy, edited] = await slotsOn(ana, 11);
  for (const person of [ana, ben]) await book(person, busy);
  const resize = ({ id }, capacity) => admin.patch(`/admin/service-slots/${id}`, { capacity });

  await expect(resize(busy, 1)).rejects.toMatchObject({ code: 'below_booked', field: 'capacity' });
  await resize(edited, 5);
  const { keptSlots } = await saveTemplate(company, dailyTemplate('09:00', '12:00'));

  expect(keptSlots).toMatchObject([{ id: busy.id }]);
  expect((await slotsOn(ana, 11)).map(({ capacity }) => capacity)).toEqual([2, 5, 1]);
});

test('retiring a treatment or a staff member keeps the booking, and says so', async () => {
  const company = await startCompany();
  const { admin, ana, ben } = company;
  const [haircut, marco] = [
    await addTreatment(company, 'Haircut'),
    await addStaff(company, 'Marco'),
  ];
  const slot = await addSlot(company, at('15:00'), { capacity: 2, staffIds: [marco.id] });
  await book(ana, slot, { treatmentId: haircut.id, preferredStaffId: marco.id });
  expect(await answerTo(addTreatment(company, 'HAIRCUT'))).toBe('409 name_taken');

  await admin.put(`/admin/services/salon/treatments/${haircut.id}`, { ...haircut, active: false });
  await admin.put(`/admin/services/salon/staff/${marco.id}`, { ...marco, active: false });

  expect((await ownWeek(ana)).bookings).toMatchObject([{ treatment: 'Haircut', staff: null }]);
  expect(await alertsOf(ana)).toMatchObject([{ title: 'Marco is no longer available' }]);
  expect(await ben.get('/service-slots?service=salon')).toMatchObject({
    items: [{ staffIds: [] }],
    treatments: [],
    staff: [],
  });
});

test('a single slot needs sound input and a time zone, and goes only while it has no bookings', async () => {
  const company = await startCompany({ timeZone: null });
  const { admin, ana } = company;
  expect(await answerTo(addSlot(company, at('15:00')))).toBe('409 office_not_set_up');
  await company.runJobs();
  await admin.patch('/admin/settings', { timeZone: 'Europe/Berlin' });
  await expect(addSlot(company, at('15:00'), { end: at('15:00') })).rejects.toThrow(
    'must end after',
  );
  await expect(addSlot(company, at('15:00'), { capacity: 0 })).rejects.toThrow('Seats must be');
  await expect(saveTemplate(company, dailyTemplate('12:00', '09:00'))).rejects.toThrow(
    'Closing must',
  );

  const slot = await addSlot(company, at('15:00'));
  const booking = await book(ana, slot);
  const remove = () => admin.delete(`/admin/service-slots/${slot.id}`);

  expect(await answerTo(remove())).toBe('409 slot_booked');
  await cancel(ana, booking);
  await remove();
  expect(await slotNow(ana, slot)).toBeUndefined();
});

test('usage counts fill, waitlist demand and no-shows, and its CSV names nobody', async () => {
  const company = await startCompany();
  const { admin, ana, ben, cho, salon, clock } = company;
  const full = await addSlot(company, at('15:00'), { capacity: 2 });
  await addSlot(company, at('09:00', 15), { capacity: 3 });
  await addSlot(company, at('09:00', 22));
  const [hers, his] = [await book(ana, full), await book(ben, full)];
  await wait(cho, full);
  clock.set(at('08:00', 15));
  await mark(salon, hers, 'attended');
  await mark(salon, his, 'no_show');

  expect(await admin.get('/admin/services/salon/usage?weeks=2')).toMatchObject({
    total: { seats: 5, filled: 2, waitlisted: 1, attended: 1, noShows: 1, cancelled: 0 },
    byWeek: [
      { key: '2027-03-08', filled: 2 },
      { key: '2027-03-15', filled: 0 },
    ],
    byWeekday: [{ key: '1' }, { key: '3', noShows: 1 }],
    byHour: [{ key: '09:00' }, { key: '15:00', waitlisted: 1 }],
  });
  expect((await admin.get('/admin/services/salon/usage?weeks=1')).total.seats).toBe(3);
  expect((await admin.get('/admin/services/salon/usage-file')).trim().split('\r\n')).toEqual([
    'Date,Time,Seats,Seats filled,Joined the waitlist,Attended,No-shows,Cancelled',
    '2027-03-10,15:00,2,2,1,1,1,0',
    '2027-03-15,09:00,3,0,0,0,0,0',
  ]);
});

test.each([
  ['Monday just after midnight', at('00:05', 8)],
  ['Sunday night', at('22:10', 14)],
])('the demo has seats to book and past visits on %s', async (_, now) => {
  const { maya, sam } = await startCompany({ demo: true, now });

  const free = (await slotsSeenBy(sam)).filter((one) => one.start > now && one.bookedCount === 0);

  expect((await sam.get('/service-bookings')).items).toEqual([]);
  expect((await ownWeek(maya)).lastVisit).toMatchObject({ status: 'attended' });
  expect(await answerTo(book(sam, free[0]))).toBe('accepted');
});
