import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { say, startDirect, writeHistory } from '../server/test/chat.js';
import { samplePath, upload } from '../server/test/media.js';
import { DESKTOP } from './support/browser.js';
import { bubble, menuItem, quoteIn } from './support/conversation.js';
import { chooseFiles, storedCount } from './support/files.js';
import { button, expect, shown, test } from './support/fixtures.js';

async function startChat(start) {
  const company = await start();
  const { id } = await company.ana.post('/conversations', {
    type: 'direct',
    memberIds: [company.ben.id],
  });
  const messages = async () => (await company.ben.get(`/conversations/${id}/messages`)).items;
  return { company, path: `chats/${id}`, messages };
}

async function attach(page, source, files) {
  await button(page, 'Attach').click();
  await chooseFiles(page, source, files);
}

const sendSheet = (page) => page.getByRole('dialog', { name: /^Send/ });
const sendAttached = (page) => button(sendSheet(page), 'Send').click();

async function sidewaysPhoto() {
  const picture = sharp(samplePath('photo')).resize(4000, 3000).withMetadata({ orientation: 6 });
  return { name: 'tall.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
}

async function downloadBy(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('photos, a video and a document go from one person to another', async ({ start, open }) => {
  const { company, path } = await startChat(start);
  const [ana, ben] = [
    await open(company, company.ana, path),
    await open(company, company.ben, path),
  ];
  const small = {
    name: 'small.jpg',
    mimeType: 'image/jpeg',
    buffer: await readFile(samplePath('photo')),
  };

  await attach(ana, 'Photo from gallery', [small, await sidewaysPhoto()]);
  await button(ana, 'Show tall.jpg').click();
  await ana.getByRole('textbox', { name: 'Caption' }).fill('The new lobby');
  await sendAttached(ana);

  await expect(button(ben, 'Open photo')).toHaveCount(2);
  await button(ben.getByRole('article').filter({ hasText: 'The new lobby' }), 'Open photo').click();
  const photo = ben.getByRole('dialog').getByRole('img', { name: 'The new lobby' });
  await expect(photo).toHaveJSProperty('naturalHeight', 2048);
  await expect(photo).toHaveJSProperty('naturalWidth', 1536);
  await button(ben, 'Zoom in').click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(900);
  expect((await downloadBy(ben, button(ben, 'Save'))).name).toBe('tall.jpg');
  await ben.keyboard.press('Escape');

  await attach(ana, 'Video from gallery', samplePath('video.webm'));
  await sendAttached(ana);
  await expect(button(ben, 'Play video, 0:03').locator('img')).toHaveJSProperty(
    'naturalWidth',
    160,
  );
  const ranged = ben.waitForResponse((response) => response.status() === 206);
  await button(ben, 'Play video, 0:03').click();
  await ranged;
  await expect
    .poll(() => ben.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0.5);
  await ben.keyboard.press('Escape');

  await attach(ana, 'Document', samplePath('document'));
  await sendAttached(ana);
  expect(await downloadBy(ben, button(ben, 'Save document.pdf'))).toEqual({
    name: 'document.pdf',
    bytes: await readFile(samplePath('document')),
  });
});

test('a voice note is recorded, sent as MP3 and played; one slid away is not sent', async ({
  start,
  open,
}) => {
  const { company, path, messages } = await startChat(start);
  const [ana, ben] = [
    await open(company, company.ana, path),
    await open(company, company.ben, path),
  ];

  async function holdUntil(time) {
    await button(ana, 'Record a voice note').hover();
    await ana.mouse.down();
    await expect(ana.getByRole('timer')).toHaveText(time);
  }

  await holdUntil(/0:0[1-9]/);
  await ana.mouse.move(100, 820, { steps: 4 });
  await ana.mouse.up();
  await expect(ana.getByRole('timer')).toBeHidden();

  await holdUntil(/0:0[3-9]/);
  await ana.mouse.up();
  await button(ben, 'Speed 1×').click();
  await expect(button(ben, 'Speed 1.5×')).toBeVisible();
  await button(ben, 'Play voice note').click();
  const position = ben.getByRole('slider', { name: 'Position' });
  await expect(position).toHaveAttribute('aria-valuenow', /[1-9]/);
  await expect(button(ben, 'Play voice note')).toBeVisible();
  await position.click({ position: { x: (await position.boundingBox()).width * 0.7, y: 10 } });
  await expect(position).toHaveAttribute('aria-valuenow', /[2-9]/);

  await button(ana, 'Record a voice note').press('Enter');
  await expect(ana.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await button(ana, 'Stop recording').click();
  await button(ana, 'Send voice note').click();

  await expect(ben.getByRole('slider')).toHaveCount(2);
  const notes = (await messages()).map(({ media }) => media);
  expect(notes).toMatchObject([{ type: 'audio/mpeg' }, { type: 'audio/mpeg' }]);
  expect(notes[0].durationSec).toBeGreaterThanOrEqual(3);
  expect(Math.max(...notes[0].waveform)).toBe(100);
});

test('a voice note keeps its place, and its deletion ends a reply, though it is far out of sight', async ({
  start,
  open,
}) => {
  const company = await start();
  const { ana, ben } = company;
  const chat = await startDirect(ana, ben);
  const { mediaKey } = await upload(ben, 'voice');
  const note = await say(ben, chat, null, { kind: 'voice', mediaKey });
  await writeHistory(company, chat, 150, (number) => ({ sender: ana, text: `Note ${number}` }));
  await say(ana, chat, 'Heard it', { replyToId: note.id });
  const page = await open(company, ana, `chats/${chat.id}?seq=1`);
  const toLatest = button(page, /^Jump to latest/);
  const position = page.getByRole('slider', { name: 'Position' });

  await page.route('**/auth/media-cookie', () => {});
  await button(page, 'Play voice note').click();
  await toLatest.click();
  await expect(position).toBeHidden();
  await quoteIn(bubble(page, 'Heard it')).click();
  await expect(button(page, 'Pause voice note')).toBeVisible();

  await button(page, 'Pause voice note').click({ button: 'right' });
  await menuItem(page, 'Reply').click();
  await toLatest.click();
  await expect(bubble(page, 'Heard it')).toBeInViewport();
  await expect(button(page, 'Cancel reply')).toBeVisible();
  await ben.delete(`/messages/${note.id}`);
  await expect(button(page, 'Cancel reply')).toBeHidden();
});

test('an upload holds up no text, can be cancelled, and survives a restart', async ({
  start,
  open,
}) => {
  const { company, path, messages } = await startChat(start);
  const ana = await open(company, company.ana, path);
  await ana.route('**/media', () => {});

  await attach(ana, 'Document', samplePath('document'));
  await sendAttached(ana);
  await button(ana, 'Cancel upload').click();
  await expect(ana.getByRole('article')).toHaveCount(0);

  await attach(ana, 'Photo from gallery', samplePath('photo'));
  await sendAttached(ana);
  await expect(ana.getByRole('article').locator('img')).toHaveJSProperty('naturalWidth', 640);
  await ana.getByRole('textbox', { name: 'Message' }).fill('Photo to follow');
  await button(ana.getByRole('textbox', { name: 'Message' }).locator('..'), 'Send').click();
  await expect.poll(messages).toMatchObject([{ text: 'Photo to follow' }]);

  const reopened = await ana.context().newPage();
  await ana.close();
  await reopened.goto(`./${path}`);

  await expect.poll(messages).toMatchObject([{ kind: 'text' }, { kind: 'image' }]);
  await expect.poll(() => storedCount(reopened, 'queued-files')).toBe(0);
});

test('files are pasted and dropped; refused files and a denied microphone say why', async ({
  start,
  open,
}) => {
  const { company, path, messages } = await startChat(start);
  const ana = await open(company, company.ana, path, { viewport: DESKTOP });
  await expect(button(ana, 'Attach')).toBeVisible();

  async function hand(event, name, type, content) {
    await ana.evaluate(
      ([how, fileName, fileType, bytes]) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], fileName, { type: fileType }));
        document.dispatchEvent(
          how === 'paste'
            ? new ClipboardEvent(how, { clipboardData: data })
            : new DragEvent(how, { dataTransfer: data }),
        );
      },
      [event, name, type, [...content]],
    );
  }

  await hand('drop', 'setup.exe', '', Buffer.from('MZ'));
  await expect(shown(ana, 'setup.exe can’t be sent')).toBeVisible();
  await hand('paste', 'image.jpg', 'image/jpeg', await readFile(samplePath('photo')));
  await expect(sendSheet(ana)).toBeVisible();
  await hand('drop', 'invoice.pdf', 'application/pdf', Buffer.from('<html>'));
  await expect(ana.getByRole('heading', { name: 'Send 2 files' })).toBeVisible();
  await sendAttached(ana);

  await expect(shown(ana, /This kind of file cannot be sent/)).toBeVisible();
  await expect.poll(messages).toMatchObject([{ kind: 'image' }]);

  await ana.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await button(ana, 'Record a voice note').click();
  await expect(shown(ana, 'Companion needs the microphone to record sound.')).toBeVisible();
});
