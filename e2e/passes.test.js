import { readFile } from 'node:fs/promises';
import { formatCode } from '@companion/rules/passes/codes';
import { upload } from '../server/test/media.js';
import {
  approvedPass,
  inviteGuest,
  lookUp,
  officeTime,
  record,
  requestPass,
} from '../server/test/passes.js';
import { button, expect, shown } from './support/fixtures.js';
import { test } from './support/qrCamera.js';
import { readQr } from './support/readQr.js';

const AT_THE_GATE = { now: officeTime('13:45') };
const field = (page, name) => page.getByLabel(name, { exact: true });
const word = (page, text) => shown(page, text, { exact: true });
const verdict = (page) => page.getByRole('alert');

async function typeCode(page, code) {
  await field(page, 'Pass code').fill(code);
  await button(page, 'Look up').click();
}

test('check 5: at 14:00, choosing exit 13:30 disables submit with "Time cannot be in the past"', async ({
  start,
  open,
}) => {
  const company = await start({ now: officeTime('14:00') });
  const page = await open(company, company.ana, 'gate-passes');
  await expect(shown(page, 'No gate passes yet')).toBeVisible();
  await button(page, 'Request a gate pass').click();

  await field(page, 'Exit time').fill('13:30');

  await expect(page.getByRole('alert')).toContainText('Time cannot be in the past');
  await expect(button(page, 'Submit')).toBeDisabled();

  await field(page, 'Exit time').fill('15:00');
  await field(page, 'Expected return (optional)').fill('15:00');
  await expect(page.getByRole('alert')).toContainText('The return must be after the exit');
  await field(page, 'Expected return (optional)').fill('16:30');
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('Reason is required');
  await field(page, 'Reason').fill('Bank');
  await page.getByRole('radio', { name: 'Personal' }).click();
  await button(page, 'Submit').click();

  await expect(word(page, 'Pending')).toBeVisible();
  expect((await company.ana.get('/gate-passes')).items).toMatchObject([
    {
      type: 'personal',
      reason: 'Bank',
      exitAt: officeTime('15:00'),
      returnAt: officeTime('16:30'),
    },
  ]);
  await button(page, 'Withdraw pass').click();
  await button(page.getByRole('alertdialog'), 'Withdraw').click();
  await expect(word(page, 'Withdrawn')).toBeVisible();
});

test('check 6: the approver taps approve, and the requester’s detail turns approved with a QR code', async ({
  start,
  open,
}) => {
  const company = await start();
  const pass = await requestPass(company.ana);
  const requester = await open(company, company.ana, `gate-passes/${pass.id}`, {
    colorScheme: 'dark',
  });
  const qrCode = requester.getByRole('img', { name: 'Gate pass QR code' });
  await expect(word(requester, 'Pending')).toBeVisible();
  await expect(qrCode).toHaveCount(0);

  const approver = await open(company, company.dee);
  await button(approver, /^Approvals.*1/).click();
  await field(approver, 'Comment (optional)').fill('Take your time');
  await button(approver, 'Approve').click();

  await expect(word(requester, 'Approved')).toBeVisible();
  await expect(word(requester, 'Take your time')).toBeVisible();
  await expect(shown(approver, 'Nothing to approve')).toBeVisible();

  await company.stop();
  await expect(word(requester, 'Offline')).toBeVisible();
  await expect(shown(requester, formatCode(pass.code))).toBeVisible();
  await expect.poll(async () => readQr(await qrCode.screenshot())).toEqual([pass.code]);
});

test('check 7: scanning an approved pass twice records exit, then return, and marks it used', async ({
  start,
  open,
  cameraShowing,
}) => {
  const company = await start(AT_THE_GATE);
  const { id, code } = await approvedPass(company);
  const { mediaKey } = await upload(company.ana, 'photo');
  await company.ana.patch('/me', { avatarKey: mediaKey });
  const stored = () => company.ana.get(`/gate-passes/${id}`);
  const browser = await cameraShowing(code);
  const page = await open(company, company.guard, '', { browser });

  await expect(verdict(page)).toContainText('Valid');
  await expect(word(page, 'Ana Reyes')).toBeVisible();
  const photo = page.getByRole('group', { name: 'Ana Reyes' }).locator('img').first();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  expect((await stored()).scannedOutAt).toBeNull();
  await button(page, 'Record exit').click();
  await expect(verdict(page)).toContainText('Exit recorded');
  expect(await stored()).toMatchObject({
    status: 'approved',
    scannedOutAt: expect.any(String),
    scannedInAt: null,
  });

  await button(page, 'Scan next').click();
  await button(page, 'Record return').click();
  await expect(verdict(page)).toContainText('Return recorded');
  await expect(word(page, 'Used')).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'used', scannedInAt: expect.any(String) });

  await button(page, 'Scan next').click();
  await expect(verdict(page)).toContainText(/Not valid.*already been used/);
  await expect(button(page, /^Record/)).toHaveCount(0);

  await browser.show('https://example.com');
  await button(page, 'Scan next').click();
  await expect(verdict(page)).toContainText('This QR code is not a pass');
});

test('without a camera the guard types the code, and offline nothing is green', async ({
  start,
  open,
}) => {
  const company = await start(AT_THE_GATE);
  const pass = await approvedPass(company);
  const page = await open(company, company.guard, 'settings');
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    navigator.permissions.query = async () => ({ state: 'denied' });
  });
  await page.goto('./guard');
  await expect(shown(page, 'Scanning passes needs the camera')).toBeVisible();

  await typeCode(page, '1234');
  await expect(shown(page, 'A pass code has 32 characters')).toBeVisible();
  await typeCode(page, '0'.repeat(32));
  await expect(verdict(page)).toContainText('No pass has this code');
  await button(page, 'Scan next').click();
  await expect(field(page, 'Pass code')).toHaveValue('0'.repeat(32));

  await typeCode(page, formatCode(pass.code).toLowerCase());
  await expect(verdict(page)).toContainText('Valid');
  await record(company.guard, pass, 'exit');
  await button(page, 'Record exit').click();
  await expect(verdict(page)).toContainText('The exit was already recorded');
  expect((await lookUp(company.guard, pass)).scannedInAt).toBeNull();

  await button(page, 'Scan next').click();
  await typeCode(page, pass.code);
  await expect(verdict(page)).toContainText('Valid');
  await company.stop();
  await expect(verdict(page)).toContainText('Cannot verify');
  await expect(button(page, 'Record return')).toBeDisabled();
  await button(page, 'Scan next').click();
  await typeCode(page, pass.code);
  await expect(verdict(page)).toContainText('Cannot verify');
  await expect(button(page, /^Record/)).toHaveCount(0);
});

test('check 11: creating a guest pass and tapping Share opens the share sheet with its text and image', async ({
  start,
  open,
}) => {
  const company = await start();
  const page = await open(company, company.ana, 'guest-passes', { colorScheme: 'dark' });
  await button(page, 'New guest pass').click();
  // Chromium on Linux has no share sheet, so this stands in for the browser's.
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text, files: [file] }) => {
      window.shared = {
        text,
        type: file.type,
        bytes: [...new Uint8Array(await file.arrayBuffer())],
      };
    };
  });

  await field(page, 'Guest name').fill('Zoë <Guest>');
  await field(page, 'Purpose').fill('Audit');
  await field(page, 'From').fill('11:00');
  await field(page, 'Until').fill('10:30');
  await expect(page.getByRole('alert')).toContainText('The end must be after the start');
  await page.getByRole('switch', { name: 'Ends the next day' }).click();
  await button(page, 'Create pass').click();
  await button(page, 'Share').click();

  const shared = await (await page.waitForFunction(() => window.shared)).jsonValue();
  const [{ code }] = (await company.ana.get('/guest-passes')).items;
  expect(shared.text.split('\n')).toEqual([
    'Guest pass for Zoë <Guest>',
    'Host: Ana Reyes',
    'Purpose: Audit',
    'Wed 10 Mar 2027, 11:00 to Thu 11 Mar 2027, 10:30 (Berlin time)',
    `Show this code at the gate: ${formatCode(code)}`,
  ]);
  expect(shared.type).toBe('image/png');
  expect(await readQr(shared.bytes)).toEqual([code]);
});

test('a browser with no share sheet saves the picture and copies the text; a revoked pass has no code', async ({
  start,
  open,
}) => {
  const company = await start();
  const { id, code } = await inviteGuest(company.ana);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(company, company.ana, `guest-passes/${id}`, { permissions });
  await expect(button(page, 'Share')).toBeVisible();
  await page.evaluate(() => (navigator.canShare = () => false));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);

  await expect(shown(page, 'The picture was saved and the text copied')).toBeVisible();
  expect(await readQr(await readFile(await download.path()))).toEqual([code]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(formatCode(code));

  await button(page, 'Revoke pass').click();
  await button(page.getByRole('alertdialog'), 'Revoke').click();
  await expect(word(page, 'Revoked')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Guest pass QR code' })).toHaveCount(0);
});
