const MEGABYTE = 1024 * 1024;

export const MEDIA_KINDS = ['image', 'video', 'voice', 'document'];

export const MAX_BYTES = {
  image: 25 * MEGABYTE,
  video: 100 * MEGABYTE,
  voice: 25 * MEGABYTE,
  document: 25 * MEGABYTE,
};

export const MAX_SECONDS = { video: 2 * 60, voice: 5 * 60 };

export const PHOTO_EDGE = 2048;

export const WAVEFORM_BARS = 40;

/** Types by file extension. */
export const DOCUMENT_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  odt: 'application/vnd.oasis.opendocument.text',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
  odp: 'application/vnd.oasis.opendocument.presentation',
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  ppt: 'application/vnd.ms-powerpoint',
  rtf: 'application/rtf',
};

export const KIND_NOUNS = {
  image: 'photo',
  video: 'video',
  voice: 'voice note',
  document: 'document',
};

/** The limit that a file breaks, as `{ code, message }`, if any. Unknown measures pass. */
export function brokenLimit({ kind, size, durationSec }) {
  const subject = `A ${KIND_NOUNS[kind]}`;
  if (size > MAX_BYTES[kind]) {
    return {
      code: 'too_large',
      message: `${subject} can be up to ${MAX_BYTES[kind] / MEGABYTE} MB`,
    };
  }
  // Rounded, because a recorder that stops at the limit runs a few frames past it.
  if (Math.round(durationSec) > MAX_SECONDS[kind]) {
    return {
      code: 'too_long',
      message: `${subject} can be up to ${MAX_SECONDS[kind] / 60} minutes long`,
    };
  }
  return undefined;
}
