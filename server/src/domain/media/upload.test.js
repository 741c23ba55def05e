import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { MAX_BYTES } from '@companion/rules/media/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fetchMedia, formWith, samplePath, storedFiles, upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';

const sample = (name) => readFile(samplePath(name));

function plainPicture(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function silentMp3(seconds) {
  // MPEG-2 layer III at 8 kbit/s and 16 kHz: 36 bytes and 36 ms a frame.
  const frame = Buffer.concat([Buffer.from([0xff, 0xf3, 0x18, 0xc0]), Buffer.alloc(32)]);
  return Buffer.concat(Array(Math.round(seconds / 0.036)).fill(frame));
}

function padded(bytes, size) {
  return Buffer.concat([bytes], size);
}

function compoundFile(streamName) {
  const header = padded(Buffer.from('d0cf11e0a1b11ae1', 'hex'), 512);
  return Buffer.concat([header, padded(Buffer.from(streamName, 'utf16le'), 512)]);
}

async function pictureAt(person, path) {
  return sharp(Buffer.from(await (await fetchMedia(person, path)).arrayBuffer())).metadata();
}

test('a photo is stored upright, within 2,048 px and without its location', async () => {
  const { ana } = await startCompany();
  const sideways = await plainPicture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.anything(),
  });

  const media = await ana.post('/media', formWith(sideways, 'IMG_1.JPEG'));

  expect(media).toMatchObject({ kind: 'image', name: 'IMG_1.jpg', width: 1536, height: 2048 });
  const stored = await pictureAt(ana, media.mediaKey);
  expect(stored).toMatchObject({ width: 1536, height: 2048, size: media.size });
  expect(stored.exif).toBeUndefined();
  expect(await pictureAt(ana, `${media.mediaKey}?size=thumbnail`)).toMatchObject({ height: 800 });
  expect(await pictureAt(ana, `${media.mediaKey}?size=icon`)).toMatchObject({ height: 192 });
});

test('videos, voice notes and documents are measured from their bytes', async () => {
  const { ana } = await startCompany();
  const video = formWith(await sample('video'), 'clip.pdf');
  video.set('poster', new Blob([await sample('photo')]));
  const voice = formWith(await sample('voice'));
  voice.set('waveform', '0,40,100');

  const clip = await ana.post('/media', video);
  expect(clip).toMatchObject({
    kind: 'video',
    name: 'clip.mp4',
    durationSec: 3,
    width: 160,
    height: 90,
  });
  expect(await pictureAt(ana, `${clip.mediaKey}?size=thumbnail`)).toMatchObject({ format: 'jpeg' });
  expect(await upload(ana, 'video.webm')).toMatchObject({
    type: 'video/webm',
    hasThumbnail: false,
  });
  expect(await ana.post('/media', voice)).toMatchObject({
    kind: 'voice',
    type: 'audio/mp4',
    durationSec: 2,
    waveform: [0, 40, 100],
  });
  expect(await ana.post('/media', formWith(compoundFile('Workbook'), 'Q1.exe'))).toMatchObject({
    kind: 'document',
    name: 'Q1.xls',
  });
  expect(
    await ana.post('/media', formWith(await sample('document'), 'Отчёт\u202e v1.2')),
  ).toMatchObject({
    type: 'application/pdf',
    name: 'Отчёт v1.2.pdf',
  });
});

test('a file exactly at its limit is accepted', async () => {
  const { ana } = await startCompany();
  const document = padded(await sample('document'), MAX_BYTES.document);
  expect(await ana.post('/media', formWith(document))).toMatchObject({ size: MAX_BYTES.document });
  expect(await ana.post('/media', formWith(silentMp3(300)))).toMatchObject({ durationSec: 300 });
});

test('an oversize, disguised or damaged file gets a clear refusal and leaves nothing', async () => {
  const company = await startCompany();
  const wrongType = [422, /cannot be sent/];
  const cases = [
    [padded(await sample('document'), MAX_BYTES.document + 1), 413, /document can be up to 25 MB/],
    [padded(await sample('video'), MAX_BYTES.video + 1), 413, /up to 100 MB/],
    [await sample('long-video.mp4'), 422, /video can be up to 2 minutes/],
    [silentMp3(301), 422, /voice note can be up to 5 minutes/],
    [await sample('opus.webm'), 422, /AAC or MP3/],
    [await plainPicture(8001, 8000).png({ compressionLevel: 1 }).toBuffer(), 422, /64 megapixels/],
    [(await sample('photo')).subarray(0, 2000), 422, /damaged/],
    [(await sample('video')).subarray(0, 200), 422, /damaged/],
    ['<html><script>alert(1)</script></html>', ...wrongType],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', ...wrongType],
    [padded(Buffer.from('MZ'), 4096), ...wrongType],
    [compoundFile('Installer'), ...wrongType],
    ['', 422, /not empty/],
  ];
  for (const [bytes, status, message] of cases) {
    const answer = await company.ana.request('POST', '/media', formWith(bytes, 'holiday.jpg'));
    expect(answer).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
  }

  const badPoster = formWith(await sample('video'));
  badPoster.set('poster', new Blob(['<svg xmlns="http://www.w3.org/2000/svg"/>']));
  const badWaveform = formWith(await sample('voice'));
  badWaveform.set('waveform', 'loud');
  for (const body of [badPoster, badWaveform, new FormData(), { file: 'text' }]) {
    await expect(company.ana.post('/media', body)).rejects.toMatchObject({ status: 422 });
  }
  expect(await storedFiles(company)).toEqual([]);
});

test('a cancelled upload leaves nothing', async () => {
  const company = await startCompany();
  const sending = request(`${company.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${company.ana.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sending.write(padded(await sample('document'), 100_000));
  await expect.poll(() => storedFiles(company)).toHaveLength(1);

  sending.destroy();

  await expect.poll(() => storedFiles(company)).toEqual([]);
});

test('a repeated upload is stored once, and its key cannot be used for another file', async () => {
  const company = await startCompany();
  const send = async (name) =>
    company.ana.post('/media', formWith(await sample(name)), { 'idempotency-key': 'once' });

  const first = await send('document');

  expect(await send('document')).toEqual(first);
  await expect(send('voice')).rejects.toMatchObject({ status: 409 });
  expect(await storedFiles(company)).toEqual([first.mediaKey]);
});

test('only employees upload', async () => {
  const { guard, nobody } = await startCompany();
  await expect(upload(guard, 'photo')).rejects.toMatchObject({ status: 403 });
  await expect(upload(nobody, 'photo')).rejects.toMatchObject({ status: 401 });
});
