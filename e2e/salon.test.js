import { toStaff } from '../server/src/infra/live/audience.js';
import {
  addSlot,
  addStaff,
  addTreatment,
  at,
  book,
  dailyTemplate,
  ownWeek,
  saveTemplate,
  slotsSeenBy,
} from '../server/test/salon.js';
import { download, expectAccessible } from './support/checks.js';
import { button, expect, shown, test } from './support/fixtures.js';

const tab = (page, name) => page.getByRole('tab', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const sheet = (page) => page.getByRole('dialog');
const answer = (page, name) => button(page.getByRole('alertdialog'), name).click();

/** Open apps learn the server's time with their profile. */
async function travelTo(company, instant) {
  company.clock.set(instant);
  await company.transact(async (tx) => tx.publish(toStaff, 'me.changed', {}));
}

test('a seat goes from booking through the waitlist to attended, on three screens without a refresh', async ({
  start,
  open,
}) => {
  const company = await start();
  await addTreatment(company, 'Haircut');
  await addTreatment(company, 'Beard trim');
  await addSlot(company, at('15:00'), { staffIds: [(await addStaff(company, 'Marco')).id] });
  const ana = await open(company, company.ana, 'salon');
  const ben = await open(company, company.ben, 'salon');
  const desk = await open(company, company.salon, 'front-desk');
  await expect(shown(desk, '0 of 1 booked')).toBeVisible();
  await button(ben, 'Treatment: Haircut').click();
  await radio(ben, 'Beard trim').click();
  await button(ben, '15:00, 1 seat left').click();
  await ben.getByLabel('Note for the front desk').fill('Keep it short');

  await button(ana, /^First available/).click();
  await expect(sheet(ana)).toContainText('cancel or reschedule until 14:00 on Wed 10 Mar');
  await expectAccessible(ana);
  await button(ana, 'Confirm booking').click();
  await expect(shown(desk, 'Ana Reyes')).toBeVisible();

  await expect(sheet(ben)).toContainText('This slot is full. You would be no. 1 in line.');
  await button(ben, 'Join waitlist').click();
  await expect(shown(ben, 'No. 1 in line')).toBeVisible();
  await expect(shown(desk, '1 waiting: Ben Okoro')).toBeVisible();

  await button(ana, 'Cancel').click();
  await answer(ana, 'Cancel booking');
  await expect(shown(ben, 'A seat came free, and it is yours.')).toBeVisible();
  await expect.poll(async () => (await ownWeek(company.ben)).bookings[0].seenAt).toBeTruthy();
  const row = desk.getByRole('group', { name: 'Ben Okoro' });
  await expect(row).toContainText('Keep it short');
  await expect(shown(desk, 'Ana Reyes')).toBeHidden();

  await travelTo(company, at('15:02'));
  await expect(button(row, 'No-show')).toBeEnabled();
  await expectAccessible(desk);
  await button(row, 'Attended').click();
  await tab(ben, 'Past visits').click();
  await expect(shown(ben, 'Attended')).toBeVisible();
  await expect(shown(ben, 'Beard trim with Marco')).toBeVisible();
  await tab(ana, 'Past visits').click();
  await expect(shown(ana, 'Cancelled', { exact: true })).toBeVisible();
});

test('a booking is warned of clashes, moved, shared, and in its last hour only excused', async ({
  start,
  open,
}) => {
  const company = await start();
  const { ana, admin } = company;
  await book(ana, await addSlot(company, at('10:00', 11)));
  const room = await admin.post('/admin/rooms', { name: 'Oslo', floor: '1', capacity: 4 });
  await ana.post('/room-bookings', {
    roomId: room.id,
    title: 'Retro',
    start: at('16:00'),
    end: at('17:00'),
  });
  const relaxation = { service: 'relaxation' };
  await addSlot(company, at('10:15', 11), relaxation);
  await addSlot(company, at('16:45'), relaxation);
  await book(company.ben, await addSlot(company, at('12:00'), relaxation));
  const page = await open(company, ana, 'salon');

  await radio(page, 'Relaxation').click();
  await radio(page, 'Thursday 11 March, 1 seat left').click();
  await button(page, '10:15, 1 seat left').click();
  await expect(sheet(page)).toContainText('This clashes with Salon, 10:00–10:30.');
  await button(page, 'Confirm booking').click();

  await button(page, 'Reschedule').click();
  await radio(page, /^Wednesday/).click();
  await button(page, '12:00, Full').click();
  await expect(sheet(page)).toContainText('your booking stays as it was');
  await expect(button(page, 'Move booking here')).toBeDisabled();
  await button(sheet(page), 'Close').click();
  await button(page, '16:45, 1 seat left').click();
  await expect(sheet(page)).toContainText('This clashes with Retro, 16:00–17:00.');
  await button(page, 'Move booking here').click();
  await expect(shown(page, 'Moved to Today, 16:45')).toBeVisible();
  expect(await download(page, button(page, 'Share as a calendar file'))).toContain(
    'DTSTART:20270310T154500Z',
  );

  await travelTo(company, at('15:46'));
  await expect(shown(page, 'Cancelling and rescheduling closed at 15:45')).toBeVisible();
  for (const name of ['Reschedule', 'Cancel']) await expect(button(page, name)).toBeDisabled();
  await button(page, 'I can’t make it').click();
  await answer(page, 'Tell them');
  await expect(shown(page, 'The front desk knows')).toBeVisible();

  const desk = await open(company, company.salon, 'front-desk?service=relaxation');
  await button(desk, /Ana Reyes.*Can’t come/).click();
  await button(desk, 'Free the seat').click();
  await answer(desk, 'Cancel booking');
  await button(desk, 'Add a walk-in at 16:45').click();
  await button(desk, /^Cho Müller/).click();
  await button(desk, 'Book walk-in').click();
  await expect(desk.getByRole('group', { name: 'Cho Müller' })).toBeVisible();
  await button(desk, 'Close the 16:45 slot').click();
  await expect(sheet(desk)).toContainText('This cancels 1 booking.');
  await desk.getByLabel('Reason').fill('Anika is ill');
  await button(desk, 'Close and tell everyone').click();

  await button(page, 'Find a time').click();
  await radio(page, 'Wednesday 10 March, closed').click();
  await expect(shown(page, 'Closed: Anika is ill')).toBeVisible();
});

test('next week opens on a waiting screen, which stays readable offline but cannot book', async ({
  start,
  open,
}) => {
  const company = await start({ now: at('23:30', 14) });
  await saveTemplate(company, dailyTemplate('09:00', '11:00'));
  await book(company.ana, await addSlot(company, at('23:45', 14)));
  const page = await open(company, company.ana, 'salon');
  await expect(shown(page, 'Next week opens at 00:00 on Mon 15 Mar')).toBeVisible();

  await travelTo(company, at('00:20', 15));
  await expect(radio(page, 'Monday 15 March, 2 seats left')).toBeChecked();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
  await button(page, '09:00, 1 seat left').click();
  await button(page, 'Confirm booking').click();
  await expect(sheet(page).getByRole('alert')).toContainText('You’re offline');

  await page.context().setOffline(false);
  await expect(shown(page, 'Offline', { exact: true })).toBeHidden();
  await button(page, 'Confirm booking').click();
  await expect(shown(page, 'Booked: Today, 09:00')).toBeVisible();
});

test('an admin sets the salon up from nothing, edits it without losing a booking, and reads its usage', async ({
  start,
  open,
}) => {
  const company = await start();
  const page = await open(company, company.admin, 'admin/salon');
  const fill = (label, text) => sheet(page).getByLabel(label, { exact: true }).fill(text);
  async function save() {
    await button(sheet(page), 'Save').click();
    await expect(sheet(page)).toBeHidden();
  }

  await button(page, 'Add treatment').click();
  await fill('Name', 'Haircut');
  await save();
  await button(page, 'Add staff member').click();
  await fill('Name', 'Marco');
  await save();
  await button(page, /^Weekly cap/).click();
  await radio(page, '2').click();
  await save();
  await button(page, 'Add closure').click();
  await fill('First day', '2027-03-12');
  await fill('Last day', '2027-03-12');
  await fill('Reason', 'Deep clean');
  await save();
  await button(page, 'Add extra slot').click();
  await fill('Starts', '08:00');
  await fill('Ends', '18:30');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toContainText('Time cannot be in the past');
  await fill('Starts', '18:00');
  await save();
  for (const text of [
    'Haircut',
    'Marco',
    '2 bookings a person',
    'Deep clean',
    'Today, 18:00–18:30',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }

  await button(page, /^Weekly hours/).click();
  await button(page, 'Add a break').click();
  await expect(shown(page, 'Each week gets 70 slots and 70 seats.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '5 days · 30 minutes · 1 seat')).toBeVisible();
  const slots = await slotsSeenBy(company.ana);
  expect(slots.at(-1).closedReason).toBe('Deep clean');
  await book(
    company.ana,
    slots.find(({ start }) => start === at('09:00', 11)),
  );

  await button(page, /^Usage/).click();
  const thursday = page.getByRole('list', { name: 'Seats filled' }).getByRole('listitem').last();
  await expect(thursday).toHaveText('Thursday7% · 1 of 14');
  await expectAccessible(page);
  expect(await download(page, button(page, 'Export CSV'))).toContain(
    '2027-03-11,09:00,1,1,0,0,0,0',
  );
  await button(page, 'Back').click();

  await button(page, /^Weekly hours/).click();
  await page.getByLabel('Slot length in minutes').fill('45');
  await button(page, 'Save').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 booked slot stays as it was');
  await answer(page, 'Open front desk');
  await expect(shown(page, 'Ana Reyes')).toBeVisible();
  await button(page, 'Next day').click();
  await button(page, 'Reopen this day').click();
  await answer(page, 'Reopen');
  await expect(button(page, 'Close this day')).toBeVisible();
});
