import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SAMPLES = {
  photo: 'photo.jpg',
  video: 'video.mp4',
  voice: 'voice.m4a',
  document: 'document.pdf',
};

/** One of the four kinds, or the name of another file in `samples/`. */
export function samplePath(sample) {
  return fileURLToPath(new URL(`samples/${SAMPLES[sample] ?? sample}`, import.meta.url));
}

export function formWith(bytes, name = 'upload') {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return form;
}

export async function upload(person, sample) {
  return person.post('/media', formWith(await readFile(samplePath(sample)), SAMPLES[sample]));
}

export function fetchMedia(person, key, headers) {
  return fetch(`${person.url}/media/${key}`, {
    headers: { ...(person.token && { authorization: `Bearer ${person.token}` }), ...headers },
  });
}

/** The name of every file in the company's media folder, staged ones included. */
export async function storedFiles({ env }) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(join(env.DATA_DIR, 'media'), options).catch(() => []);
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
