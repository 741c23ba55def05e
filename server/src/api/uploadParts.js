import { MAX_BYTES } from '@companion/rules/media/limits';
import { z } from 'zod';
import { Refusal, invalid } from '../infra/refusal.js';

const LARGEST = Math.max(...Object.values(MAX_BYTES));
const FILE_FIELDS = ['file', 'poster'];
const levels = z.array(z.int().min(0).max(100)).max(200);

export const UPLOAD_LIMITS = { fileSize: LARGEST, files: 2, fields: 10, fieldSize: 2000 };

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.code !== 'FST_REQ_FILE_TOO_LARGE') {
    return invalid('bad_upload', 'The upload must be a whole multipart form with the field "file"');
  }
  return new Refusal(413, 'too_large', `A file can be up to ${LARGEST / 2 ** 20} MB`);
}

async function* withRefusals(items) {
  try {
    yield* items;
  } catch (error) {
    throw toRefusal(error);
  }
}

function readWaveform(text) {
  const { data } = levels.safeParse(String(text).split(',').map(Number));
  if (data) return data;
  throw invalid('bad_input', 'A waveform is up to 200 levels from 0 to 100', { field: 'waveform' });
}

async function* readParts(request) {
  for await (const { fieldname: field, filename, file, value } of request.parts()) {
    if (file && FILE_FIELDS.includes(field)) {
      yield { field, name: filename ?? '', chunks: withRefusals(file) };
    } else if (file) file.resume();
    else if (field === 'name') yield { field, value: String(value) };
    else if (field === 'waveform') yield { field, value: readWaveform(value) };
  }
}

/** A multipart request as `storeUpload` takes it, with the sender's faults as refusals. */
export async function* uploadParts(request) {
  try {
    yield* withRefusals(readParts(request));
  } finally {
    // A sender that is still writing reads no answer until the rest has been taken.
    request.raw.unpipe().resume();
  }
}
