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
  move,
  ownWeek,
  saveTemplate,
  slotNow,
  slotsSeenBy,
  wait,
} from '../../../test/salon.js';
import { startCompany } from '../../../test/startCompany.js';

test('of a crowd that confirms the last seat at once, one is booked and the rest are told it is full', async () => {
  const company = await startCompany();
  const slot = await addSlot(company, at('15:00'));
  const crowd = await company.addCrowd(20);

  const answers = await Promise.allSettled(crowd.map((person) => book(person, slot)));

  const refusals = answers.flatMap(({ reason }) => reason ?? []);
  expect(refusals).toHaveLength(19);
  for (const { status, message } of refusals) {
    expect([status, message]).toEqual([409, 'This slot is full. You can join its waitlist.']);
  }
  const winner = answers.findIndex(({ value }) => value);
  await cancel(crowd[winner], answers[winner].value);
  expect(await answerTo(book(company.ana, slot))).toBe('accepted');
});

test('a retry that stands in line behind a crowd still gets its first answer', async () => {
  const company = await startCompany();
  const slot = await addSlot(company, at('15:00'));
  const crowd = await company.addCrowd(20);
  const send = () =>
    company.ana.post('/service-bookings', { slotId: slot.id }, { 'idempotency-key': 'once' });
  const first = await send();

  const answers = await Promise.all([...crowd.map((one) => answerTo(book(one, slot))), send()]);

  expect(answers).toEqual([...crowd.map(() => '409 slot_full'), first]);
});

test('requests that are decided together still count against each other', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  const staffIds = [(await addStaff(company, 'Marco')).id, (await addStaff(company, 'Lena')).id];
  const morning = await addSlot(company, at('11:00'), { capacity: 50 });
  const noon = await addSlot(company, at('12:00'), { capacity: 50 });
  const staffed = await addSlot(company, at('15:00', 11), { capacity: 2, staffIds });
  const crowd = await company.addCrowd(10);
  const send = (slot) =>
    ben.post('/service-bookings', { slotId: slot.id }, { 'idempotency-key': 'once' });
  const all = (answers) => Promise.all(answers.map(answerTo)).then((list) => list.sort());

  const [, sameDay, sameStaff, [first, repeat]] = await Promise.all([
    all(crowd.map((person) => book(person, morning))),
    all([book(ana, morning), book(ana, noon)]),
    all([ana, crowd[0]].map((one) => book(one, staffed, { preferredStaffId: staffIds[0] }))),
    Promise.all([send(morning), send(morning)]),
  ]);

  expect(sameDay).toEqual(['409 one_a_day', 'accepted']);
  expect(sameStaff).toEqual(['409 staff_taken', 'accepted']);
  expect(repeat).toEqual(first);
  expect(await answerTo(send(staffed))).toBe('409 idempotency_key_reused');
});

test('cancelling the only booking of a six-seat slot twice leaves six free', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  const slot = await addSlot(company, at('15:00'), { capacity: 6 });
  const booking = await book(ana, slot);
  expect(await answerTo(cancel(ben, booking))).toBe('404 not_found');

  const answers = await Promise.all([1, 2].map(() => answerTo(cancel(ana, booking))));

  expect(answers.sort()).toEqual(['409 already_cancelled', 'accepted']);
  expect(await slotNow(ana, slot)).toMatchObject({ capacity: 6, bookedCount: 0 });
});

test('in an office off UTC, a 10:00 slot can be cancelled at 09:00 and not at 09:01', async () => {
  const company = await startCompany({ timeZone: 'Asia/Kolkata' });
  const { ana, ben, clock } = company;
  const slot = await addSlot(company, '2027-03-11T10:00:00+05:30', { capacity: 2 });
  const other = await addSlot(company, '2027-03-11T15:00:00+05:30');
  const [hers, his] = [await book(ana, slot), await book(ben, slot)];

  clock.set('2027-03-11T09:00:00+05:30');
  expect(await cancel(ana, hers)).toMatchObject({ status: 'cancelled', cancelledBy: 'self' });

  clock.set('2027-03-11T09:01:00+05:30');
  await expect(cancel(ben, his)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('until 1 hour before it starts (Thu 11 Mar at 09:00)'),
  });
  expect(await answerTo(move(ben, his, other))).toBe('422 too_late_to_cancel');
});

test('a week that spans two months is one week, and the next stays hidden until Monday', async () => {
  const company = await startCompany({ now: '2027-03-28T22:00:00Z' });
  const { ana, clock } = company;
  await saveTemplate(company, dailyTemplate('10:00', '11:00'));
  const nextMonday = await addSlot(company, '2027-04-05T00:30:00+02:00');

  const week = await ana.get('/service-slots?service=salon');

  const dates = week.items.map(({ start }) => start.slice(5, 10));
  expect(dates).toEqual(['03-29', '03-30', '03-31', '04-01', '04-02', '04-03', '04-04']);
  expect(week.nextWeekOpensAt).toBe('2027-04-04T22:00:00.000Z');
  await expect(book(ana, nextMonday)).rejects.toMatchObject({
    status: 422,
    message: 'Only this week can be booked. Next week opens on Mon 5 Apr at 00:00.',
  });
  expect(await answerTo(wait(ana, nextMonday))).toBe('422 not_this_week');

  clock.set(week.nextWeekOpensAt);
  expect(await slotsSeenBy(ana)).toHaveLength(8);
  expect(await answerTo(book(ana, nextMonday))).toBe('accepted');
});

test('one active booking a day for each service, by office days', async () => {
  const company = await startCompany();
  const { ana, salon } = company;
  const booking = await book(ana, await addSlot(company, at('15:00')));
  const late = await addSlot(company, at('23:30'));
  const massage = await addSlot(company, at('15:15'), { service: 'relaxation' });

  await expect(book(ana, late)).rejects.toThrow('You already have a salon booking that day');
  expect(await answerTo(book(ana, await addSlot(company, at('00:30', 11))))).toBe('accepted');
  expect(await answerTo(book(ana, massage))).toBe('accepted');

  await mark(salon, booking, 'attended');
  expect(await answerTo(book(ana, late))).toBe('409 one_a_day');
});

test('each broken rule has its own answer', async () => {
  const company = await startCompany();
  const { admin, ana, ben, guard } = company;
  const [marco, jade] = [await addStaff(company, 'Marco'), await addStaff(company, 'Jade')];
  const idris = await addStaff(company, 'Idris');
  const massage = await addTreatment(company, 'Back', 'relaxation');
  const slot = await addSlot(company, at('15:00'), { capacity: 2, staffIds: [marco.id, jade.id] });
  await book(ben, slot, { preferredStaffId: marco.id });
  await admin.put('/admin/services/salon/weekly-cap', { weeklyCap: 1 });
  const over = await addSlot(company, at('08:00'));
  const started = await addSlot(company, at('10:00'));
  const tomorrow = await addSlot(company, at('15:00', 11));

  const answers = [
    book(ana, { id: 'nothing' }),
    book(ana, over),
    book(ana, started),
    book(ana, slot, { treatmentId: massage.id }),
    book(ana, slot, { preferredStaffId: idris.id }),
    book(ana, slot, { preferredStaffId: marco.id }),
    book(ana, slot, { note: 'x'.repeat(201) }),
    book(ben, tomorrow),
    book(guard, slot),
  ];

  expect(await Promise.all(answers.map(answerTo))).toEqual([
    '404 not_found',
    '422 slot_ended',
    '422 slot_started',
    '422 unknown_treatment',
    '422 staff_not_working',
    '409 staff_taken',
    '422 bad_input',
    '409 weekly_cap',
    '403 missing_role',
  ]);
});

test('a move keeps the booking and its details, and a failed one changes nothing', async () => {
  const company = await startCompany();
  const { ana, ben } = company;
  const haircut = await addTreatment(company, 'Haircut');
  const marco = await addStaff(company, 'Marco');
  const staffed = { staffIds: [marco.id] };
  const first = await addSlot(company, at('15:00'), staffed);
  const [full, later] = [
    await addSlot(company, at('16:00')),
    await addSlot(company, at('17:00'), staffed),
  ];
  const massage = await addSlot(company, at('17:00'), { service: 'relaxation' });
  const wishes = { treatmentId: haircut.id, preferredStaffId: marco.id, note: 'Short' };
  const booking = await book(ana, first, wishes);
  await book(ben, full);

  await expect(move(ana, booking, full)).rejects.toThrow('your booking stays as it was');
  expect(await answerTo(move(ana, booking, massage))).toBe('422 other_service');
  expect((await ownWeek(ana)).bookings).toEqual([booking]);

  expect(await move(ana, booking, later)).toMatchObject({
    ...wishes,
    id: booking.id,
    start: later.start,
  });
  expect(await move(ana, booking, later, { note: 'Long' })).toMatchObject({
    staff: 'Marco',
    note: 'Long',
  });
  expect((await slotsSeenBy(ana)).map(({ bookedCount }) => bookedCount)).toEqual([0, 1, 1]);
});

test('a booking shows on Home and as a calendar file, and is reminded of once, 2 hours before', async () => {
  const company = await startCompany();
  const { admin, ana, ben, clock } = company;
  const haircut = await addTreatment(company, 'Haircut');
  const booking = await book(ana, await addSlot(company, at('15:00')), { treatmentId: haircut.id });
  await book(ben, await addSlot(company, at('17:00')));
  const file = `/service-bookings/${booking.id}/calendar-file`;

  expect((await ana.get('/home')).appointments).toMatchObject([
    { module: 'salon', title: 'Haircut' },
  ]);
  expect(await ana.get(file)).toMatch(/DTSTART:20270310T140000Z.*SUMMARY:Haircut/s);
  expect(await answerTo(ben.get(file))).toBe('404 not_found');
  expect(await answerTo(admin.patch('/admin/settings', { timeZone: 'UTC' }))).toBe(
    '409 time_zone_locked',
  );

  const counts = [];
  for (const time of ['12:59', '13:00', '13:05', '16:01']) {
    clock.set(at(time));
    await company.runJobs();
    counts.push((await alertsOf(ana)).length);
  }
  expect(counts).toEqual([0, 1, 1, 1]);
  expect(await alertsOf(ana)).toMatchObject([
    {
      title: 'Coming up: Haircut',
      body: 'Salon, Wed 10 Mar at 15:00. You can cancel until 14:00.',
    },
  ]);
  expect(await alertsOf(ben)).toEqual([]);
});

test('past visits come by time and in pages, with outcome and staff, cancelled ones included', async () => {
  const company = await startCompany();
  const { ana, salon, clock } = company;
  const marco = await addStaff(company, 'Marco');
  const on = async (day) =>
    book(ana, await addSlot(company, at('15:00', day), { staffIds: [marco.id] }));
  const [thursday, sunday, wednesday, friday] = [
    await on(11),
    await on(14),
    await on(10),
    await on(12),
  ];
  await cancel(ana, friday);
  clock.set(at('16:00', 11));
  await mark(salon, wednesday, 'attended');
  await mark(salon, thursday, 'no_show');

  const first = await ana.get('/service-bookings?when=past&limit=2');
  const second = await ana.get(`/service-bookings?when=past&cursor=${first.nextCursor}`);

  expect([...first.items, ...second.items]).toMatchObject([
    { id: friday.id, status: 'cancelled' },
    { id: thursday.id, status: 'no_show' },
    { id: wednesday.id, status: 'attended', staff: 'Marco' },
  ]);
  expect((await ana.get('/service-bookings?when=upcoming')).items).toEqual([sunday]);
  expect((await ownWeek(ana)).lastVisit.id).toBe(wednesday.id);
});

test('colleagues hear seat counts in few events, and nothing of who booked', async () => {
  const company = await startCompany();
  const { ben, guard, salon } = company;
  const slot = await addSlot(company, at('15:00'), { capacity: 30 });
  const crowd = await company.addCrowd(30);
  const [colleague, desk, gate] = await Promise.all([ben, salon, guard].map((one) => one.listen()));

  const [booking] = await Promise.all(crowd.map((person) => book(person, slot)));

  const heard = [];
  while (heard.at(-1)?.slots[0].bookedCount !== 30)
    heard.push(await colleague.next('booking.changed'));
  expect(heard.length).toBeLessThan(30);
  expect(Object.keys(heard.at(-1))).toEqual(['module', 'slots']);
  expect(JSON.stringify(heard)).not.toContain(crowd[0].id);
  expect((await desk.drain()).map(({ data }) => data.id)).toContain(booking.id);
  expect(await gate.drain()).toEqual([]);
});
