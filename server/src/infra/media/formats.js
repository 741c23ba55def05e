import { readFile } from 'node:fs/promises';

// In this file, `source` is a path or a Buffer, and each library loads on first use.

/** `{ ext, mime }` as the bytes tell it, or undefined. */
export async function sniffType(source) {
  const { fileTypeFromBuffer, fileTypeFromFile } = await import('file-type');
  const sniff = Buffer.isBuffer(source) ? fileTypeFromBuffer : fileTypeFromFile;
  return sniff(source).catch(() => undefined);
}

const OFFICE_STREAMS = { doc: 'WordDocument', ppt: 'PowerPoint Document', xls: 'Workbook' };

/** Old Office files share a container with installers, and differ by the streams inside. */
export async function findOldOfficeFormats(source) {
  const bytes = Buffer.isBuffer(source) ? source : await readFile(source);
  return Object.keys(OFFICE_STREAMS).filter((ext) =>
    bytes.includes(`${OFFICE_STREAMS[ext]}\0`, 0, 'utf16le'),
  );
}

async function openPicture(source) {
  const { default: sharp } = await import('sharp');
  // Its cache would hold files open after they have been erased.
  sharp.cache(false);
  return sharp(source, { limitInputPixels: false, failOn: 'error' });
}

/** Reads only the header, so it is safe on a picture too large to decode. */
export async function countPixels(source) {
  const { width, height } = await (await openPicture(source)).metadata();
  return width * height;
}

/** An upright JPEG within `edge` pixels, and without the original's metadata. */
export async function drawJpeg(source, { edge, fit = 'inside', quality }) {
  const { data, info } = await (
    await openPicture(source)
  )
    .autoOrient()
    .resize(edge, edge, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

/** The length comes from the packets themselves, since a header may claim anything. */
export async function measureRecording(source) {
  const { Input, BufferSource, FilePathSource, ADTS, MP3, MP4, QTFF, WEBM } =
    await import('mediabunny');
  const input = new Input({
    source: Buffer.isBuffer(source) ? new BufferSource(source) : new FilePathSource(source),
    formats: [MP4, QTFF, WEBM, MP3, ADTS],
  });
  try {
    const video = await input.getPrimaryVideoTrack();
    const audio = await input.getPrimaryAudioTrack();
    return {
      seconds: await input.computeDuration(),
      audioCodec: await audio?.getCodec(),
      picture: video && {
        width: await video.getDisplayWidth(),
        height: await video.getDisplayHeight(),
      },
    };
  } finally {
    input.dispose();
  }
}
