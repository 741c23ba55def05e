import { DOCUMENT_TYPES, PHOTO_EDGE, brokenLimit } from '@companion/rules/media/limits';
import {
  countPixels,
  drawJpeg,
  findOldOfficeFormats,
  measureRecording,
  sniffType,
} from '../../infra/media/formats.js';
import { Refusal, invalid } from '../../infra/refusal.js';

const MAX_MEGAPIXELS = 64;
const PHOTO = { edge: PHOTO_EDGE, quality: 85 };
const THUMBNAIL = { edge: 800, quality: 75 };
const ICON = { edge: 192, fit: 'cover', quality: 80 };

const PICTURE_FORMATS = ['jpg', 'png', 'apng', 'webp', 'gif'];
const RECORDING_FORMATS = ['mp4', 'm4v', 'mov', '3gp', 'webm', 'm4a', 'mp3', 'aac'];
const OTHER_SOUND_FORMATS = ['wav', 'ogg', 'oga', 'opus', 'flac', 'amr'];
const VIDEO_TYPES = { mp4: 'video/mp4', mov: 'video/quicktime', webm: 'video/webm' };
const VOICE_TYPES = { m4a: 'audio/mp4', mp3: 'audio/mpeg', aac: 'audio/aac' };

function unsupported(
  message = 'This kind of file cannot be sent. Use a photo, video, PDF or office document.',
) {
  return invalid('unsupported_type', message);
}

function unplayableSound() {
  return unsupported('A voice note must be AAC or MP3, so that every phone can play it');
}

function refuseAsDamaged() {
  throw invalid('damaged_file', 'This file is damaged and cannot be read');
}

function enforceLimits(measures) {
  const broken = brokenLimit(measures);
  if (broken)
    throw new Refusal(broken.code === 'too_large' ? 413 : 422, broken.code, broken.message);
}

async function drawPicture({ source, size }, shape) {
  enforceLimits({ kind: 'image', size });
  if ((await countPixels(source).catch(refuseAsDamaged)) > MAX_MEGAPIXELS * 1e6) {
    throw invalid('too_many_pixels', `A photo can be up to ${MAX_MEGAPIXELS} megapixels`);
  }
  return drawJpeg(source, shape).catch(refuseAsDamaged);
}

async function examinePhoto(file) {
  const { bytes, width, height } = await drawPicture(file, PHOTO);
  const [thumbnail, icon] = await Promise.all([drawJpeg(bytes, THUMBNAIL), drawJpeg(bytes, ICON)]);
  return {
    kind: 'image',
    ext: 'jpg',
    type: 'image/jpeg',
    size: bytes.length,
    width,
    height,
    drawn: { full: bytes, thumbnail: thumbnail.bytes, icon: icon.bytes },
  };
}

async function drawPoster(poster) {
  if (!PICTURE_FORMATS.includes((await sniffType(poster.source))?.ext)) {
    throw unsupported('A poster must be a photo');
  }
  return { thumbnail: (await drawPicture(poster, THUMBNAIL)).bytes };
}

async function examineRecording({ source, size }, format, { poster, waveform }) {
  const { seconds, picture, audioCodec } = await measureRecording(source).catch(refuseAsDamaged);
  if (!(seconds > 0)) refuseAsDamaged();
  const measures = {
    kind: picture ? 'video' : 'voice',
    size,
    durationSec: Math.max(1, Math.round(seconds)),
  };
  enforceLimits(measures);

  if (picture) {
    const ext = format in VIDEO_TYPES ? format : 'mp4';
    const drawn = poster && (await drawPoster(poster));
    return { ...measures, ...picture, ext, type: VIDEO_TYPES[ext], drawn };
  }
  if (!['aac', 'mp3'].includes(audioCodec)) throw unplayableSound();
  const ext = format in VOICE_TYPES ? format : 'm4a';
  return { ...measures, ext, type: VOICE_TYPES[ext], waveform };
}

async function examineDocument({ source, size, name }, format) {
  enforceLimits({ kind: 'document', size });
  const formats = format === 'cfb' ? await findOldOfficeFormats(source) : [format];
  // One Office file may embed another, and then only its name says which is the outer one.
  const ext = formats.find((each) => name.toLowerCase().endsWith(`.${each}`)) ?? formats[0];
  if (!ext) throw unsupported();
  return { kind: 'document', ext, type: DOCUMENT_TYPES[ext], size };
}

/**
 * What a staged file is, from its bytes alone, or a refusal. `drawn` holds the pictures made from
 * it, by size; a `full` one takes the place of the upload.
 */
export async function examineFile(file, extras) {
  const format = (await sniffType(file.source))?.ext;
  if (PICTURE_FORMATS.includes(format)) return examinePhoto(file);
  if (RECORDING_FORMATS.includes(format)) return examineRecording(file, format, extras);
  if (format === 'cfb' || format in DOCUMENT_TYPES) return examineDocument(file, format);
  throw OTHER_SOUND_FORMATS.includes(format) ? unplayableSound() : unsupported();
}
