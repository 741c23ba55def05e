import { doorCodeOf } from '../rules/rooms/doorCodes.js';
import { samplePath } from '../server/test/media.js';
import { addRoom, alertsOf, at, book, span } from '../server/test/rooms.js';
import { download, expectAccessible } from './support/checks.js';
import { button, expect, shown } from './support/fixtures.js';
import { test } from './support/qrCamera.js';

const tab = (page, name) => page.getByRole('tab', { name });
const sheetOf = (page) => page.getByRole('dialog');
const bookingsOf = async (person) => (await person.get('/room-bookings')).items;
const answer = (page, name) => button(page.getByRole('alertdialog'), name).click();

async function office(start, time = '09:01') {
  const company = await start({ now: at(time) });
  return {
    ...company,
    roomA: await addRoom(company, 'Room A', { capacity: 4 }),
    roomB: await addRoom(company, 'Room B', { capacity: 2 }),
    roomC: await addRoom(company, 'Room C', { capacity: 8, floor: '2', equipment: ['video'] }),
  };
}

test('check 4: With Room A booked 10:00–11:00, try to book 10:30–11:30: the app says the slot is taken', async ({
  start,
  open,
}) => {
  const company = await office(start);
  const { ana, ben, roomA } = company;
  const held = await book(ben, roomA, '10:00–11:00', { title: 'Secret plans' });
  const page = await open(company, ana, 'rooms');
  const sheet = sheetOf(page);

  await tab(page, 'Timeline').click();
  await expectAccessible(page);
  await button(page, 'Room A, 10:30, Taken by Ben Okoro').click();
  await sheet.getByRole('radio', { name: '1 h', exact: true }).click();

  await expect(sheet.getByRole('alert')).toContainText('This slot is taken (10:30–11:30)');
  await expect(button(sheet, 'Message')).toBeVisible();
  await expect(page.getByText('Secret plans')).toHaveCount(0);
  await expect(book(ana, roomA, '10:30–11:30')).rejects.toThrow('This slot is taken');
  expect(await bookingsOf(ana)).toEqual([]);

  await button(sheet, 'Tell me when it frees').click();
  await expect(button(sheet, 'Stop waiting')).toBeVisible();
  await button(sheet, 'Close').click();
  await ben.delete(`/room-bookings/${held.id}`);
  await shown(page, 'Room A is free').click();
  await button(sheet, 'Book 10:30–11:30').click();
  await expect(button(page, 'Room A, 10:30–11:30, Your booking')).toBeVisible();
});

test('a room is found and booked at one tap, then shared, moved, extended and cancelled', async ({
  start,
  open,
}) => {
  const company = await office(start);
  const { ana, ben } = company;
  const page = await open(company, ana, 'rooms');
  const offers = button(page, /^Book /);
  const sheet = sheetOf(page);

  await expect(offers.first()).toHaveAccessibleName('Book 09:15–09:45 in Room B');
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Video calls' }).click();
  await expect(offers).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Video calls' }).click();
  await button(page, 'Increase People').click();
  await expect(offers).toHaveCount(2);
  await button(page, 'Book 09:15–09:45 in Room A').click();
  await expect(shown(page, 'Today, 09:15–09:45')).toBeVisible();

  await button(page, 'Invite').click();
  await sheet.getByRole('checkbox', { name: 'Ben Okoro' }).click();
  await sheet.getByRole('checkbox', { name: 'Cho Müller' }).click();
  await button(sheet, 'Done').click();
  await sheet.getByRole('textbox', { name: 'Title' }).fill('Design review');
  await button(sheet, 'Increase Start').click();
  await button(sheet, 'Room: Room A').click();
  await button(sheet, /Room B/).click();
  await expect(sheet).toContainText('3 people, but Room B has 2 seats.');
  await button(sheet, 'Save 09:30–10:00').click();
  await expect(shown(page, 'Today, 09:30–10:00')).toBeVisible();
  await button(page, 'Extend by 30 minutes').click();
  await expect(shown(page, 'Today, 09:30–10:30')).toBeVisible();
  expect(await bookingsOf(ben)).toMatchObject([{ title: 'Design review', ...span('09:30–10:30') }]);
  expect(await download(page, button(page, 'Share as a calendar file'))).toContain(
    'SUMMARY:Design review',
  );

  await button(page, 'Back').click();
  await button(page, 'Book 09:15–09:45 in Room C').click();
  await expect(page.getByRole('alertdialog')).toContainText('You also hold Room B, 09:30–10:30.');
  await answer(page, 'Cancel');
  await tab(page, 'My bookings').click();
  await button(page, 'Cancel booking').click();
  await answer(page, 'Cancel booking');
  await expect(shown(page, 'Nothing booked for today')).toBeVisible();
  expect(await bookingsOf(ana)).toMatchObject([{ status: 'cancelled' }]);
});

test('losing a race keeps the title and offers three others; offline, only reading works', async ({
  start,
  open,
}) => {
  const company = await office(start);
  const { ana, ben, roomA } = company;
  const page = await open(company, ana, 'rooms?tab=timeline');
  const sheet = sheetOf(page);
  await button(page, 'Room A, 10:00, Free').click();
  await sheet.getByRole('textbox', { name: 'Title' }).fill('Budget');
  // Ben's booking lands while Ana's request is on its way.
  await page.route('**/room-bookings', async (route) => {
    if (route.request().method() === 'POST') await book(ben, roomA, '10:00–11:00').catch(() => {});
    await route.continue();
  });

  await button(sheet, 'Book 10:00–10:30').click();

  await expect(sheet.getByRole('alert')).toContainText('This slot is taken');
  const alternatives = sheet.getByRole('group', { name: 'Free instead' }).getByRole('button');
  await expect(alternatives).toContainText(['Room C, 10:00', 'Room B, 10:00', 'Room A, 11:00']);
  await alternatives.first().click();
  await button(sheet, 'Book 10:00–10:30').click();
  await expect(button(page, 'Room C, 10:00, Your booking')).toBeVisible();
  expect(await bookingsOf(ana)).toMatchObject([{ title: 'Budget', room: { name: 'Room C' } }]);

  await button(page, 'Show as a list').click();
  await company.stop();
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
  await expect(shown(page, 'Free until 10:00').first()).toBeVisible();
  await expect(button(page, 'Room A, 10:00–11:00, Taken by Ben Okoro')).toBeVisible();
  await button(page, 'Room A, 09:15–10:00, Free').click();
  await expect(sheet.getByRole('radio')).toHaveText(['15 min', '30 min', '45 min']);
  await button(sheet, 'Book 09:15–09:45').click();
  await expect(sheet.getByRole('alert')).toContainText('You’re offline');
  await button(sheet, 'Other lengths').click();
  await expect(sheet.getByRole('radio')).toHaveCount(16);
});

test('the timeline rolls over at midnight', async ({ start, open }) => {
  const company = await office(start, '23:20');
  await book(company.ben, company.roomA, '23:30–24:00');
  const page = await open(company, company.ana, 'rooms?tab=timeline');
  await expect(button(page, 'Room A, 23:30, Taken by Ben Okoro')).toBeVisible();

  await page.clock.install();
  await page.reload();
  await expect(button(page, 'Room B, 23:30, Free')).toBeVisible();
  company.clock.advance(41 * 60_000);
  await page.clock.fastForward('41:00');

  await expect(button(page, 'Room A, 00:15, Free')).toBeInViewport();
  await expect(button(page, /Taken by/)).toHaveCount(0);
});

test('a door code checks in those who are expected, and books a free room on the spot', async ({
  start,
  open,
  cameraShowing,
}) => {
  const company = await office(start, '08:00');
  const { ana, ben, cho, roomA, roomB } = company;
  await book(ana, roomA, '09:00–11:00', { inviteeIds: [ben.id, cho.id] });
  company.clock.set(at('09:02'));
  const browser = await cameraShowing(doorCodeOf(company.url, roomA.id));
  const page = await open(company, ana, 'rooms', { browser });

  await button(page, 'Scan a door code').click();
  await expect(shown(page, /^Checked in at 09:0\d/)).toBeVisible();
  await button(page, 'End now').click();
  await answer(page, 'End now');
  await expect(shown(page, 'Busy, free at 09:15')).toBeVisible();

  await button(page, 'Back').click();
  await browser.show(doorCodeOf(company.url, roomB.id));
  await button(page, 'Scan a door code').click();
  await expect(shown(page, 'Take this room')).toBeVisible();
  await button(page, 'Book 09:15–09:45').click();
  await expect(shown(page, 'Today, 09:15–09:45')).toBeVisible();
  await expect(shown(page, /^Checked in at/)).toBeVisible();

  await page.goto('./');
  await button(page, /Sync/).click();
  await button(page, 'Message everyone').click();
  await expect
    .poll(async () => (await ben.get('/conversations')).items)
    .toMatchObject([{ type: 'group', name: 'Sync' }]);
});

test('an admin adds, blocks and deactivates rooms, cancels a booking and exports usage', async ({
  start,
  open,
}) => {
  const company = await office(start);
  const { admin, ana, ben, cho, roomA, roomB } = company;
  await book(ana, roomA, '10:00–11:00', { inviteeIds: [cho.id], title: 'Secret plans' });
  await book(ben, roomB, '10:00–11:00');
  await book(cho, roomB, '12:00–12:30');
  const page = await open(company, admin, 'admin/rooms');
  const field = (name) => page.getByRole('textbox', { name, exact: true });

  await button(page, 'Add a room').click();
  await field('Name').fill('Studio');
  await field('Floor').fill('3');
  await field('Capacity').fill('5');
  await page.getByRole('checkbox', { name: 'Whiteboard' }).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await button(page, 'Photo from gallery').click();
  await (await choosing).setFiles(samplePath('photo'));
  await button(page, 'Save').click();
  await expect(button(page, /Studio/)).toContainText('5 seats · Floor 3');
  expect((await ana.get('/rooms')).items.at(-1)).toMatchObject({
    equipment: ['whiteboard'],
    photoKey: expect.any(String),
  });
  await button(page, 'Print all door codes').click();
  await expect(page.frameLocator('iframe').locator('h1')).toHaveCount(4);

  await tab(page, 'Usage').click();
  await expect(page.getByRole('row', { name: /Room B/ }).getByRole('cell')).toHaveText([
    '100',
    '0',
    '50',
  ]);
  await expectAccessible(page);
  expect(await download(page, button(page, 'Export CSV'))).toContain('Room B,1,1.5,');

  await tab(page, 'Bookings').click();
  await button(page, /Ben Okoro/).click();
  await field('Reason').fill('Board visit');
  await button(sheetOf(page), 'Cancel booking').click();
  await expect(button(page, /Ben Okoro/)).toHaveCount(0);
  expect(await alertsOf(ben)).toEqual([expect.stringContaining('Board visit')]);

  await tab(page, 'Rooms').click();
  await button(page, /Room B/).click();
  await button(page, 'Block for repairs').click();
  await expect(shown(page, 'Room B, 12:00–12:30')).toBeVisible();
  await field('Reason').fill('New carpet');
  await button(page, 'Block the room').click();
  await button(page, 'Lift').click();
  await expect(shown(page, 'New carpet')).toHaveCount(0);
  expect((await alertsOf(cho)).at(-1)).toContain('closed for repairs: New carpet');

  await button(page, 'Back').click();
  await button(page, /Room A/).click();
  await button(page, 'Deactivate').click();
  await expect(sheetOf(page)).toContainText('Ana Reyes and 1 invitee');
  await expect(page.getByText('Secret plans')).toHaveCount(0);
  await button(sheetOf(page), 'Deactivate').click();
  await expect(button(page, 'Put back in use')).toBeVisible();
  expect(await alertsOf(ana)).toEqual([expect.stringContaining('no longer in use')]);
});

test('a lone quarter hour is wide enough to tap, and a change does not undo a decline', async ({
  start,
  open,
}) => {
  const company = await office(start);
  const { ana, ben, roomA } = company;
  const { id } = await book(ana, roomA, '09:30–10:00', { inviteeIds: [ben.id] });
  await book(ben, roomA, '10:15–11:00');
  const page = await open(company, ana, 'rooms?tab=timeline');
  expect((await button(page, 'Room A, 10:00, Free').boundingBox()).width).toBe(44);

  await button(page, 'Room A, 09:30, Your booking').click();
  await button(page, 'Change time, room or title').click();
  await sheetOf(page).getByRole('textbox', { name: 'Title' }).fill('Budget');
  await ben.delete(`/room-bookings/${id}/invitation`);
  await button(sheetOf(page), /^Save/).click();

  await expect.poll(() => bookingsOf(ana)).toMatchObject([{ title: 'Budget', invitees: [] }]);
});
