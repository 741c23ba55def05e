import { readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { copyPdfjs } from './pdfViewer.js';
import { ROOT, run } from './run.js';

const EXPORTED = join(ROOT, 'mobile/dist');
const SERVED = join(ROOT, 'server/web');
const COMPRESSIBLE = /\.(m?js|css|html|json|ttf|wasm)$/;

async function listForOffline(files) {
  const worker = join(EXPORTED, 'offline.js');
  const paths = files.filter((path) => /^(index\.html|(_expo|assets)\/.*\.\w+)$/.test(path));
  await writeFile(worker, `self.appFiles = ${JSON.stringify(paths)};\n${await readFile(worker)}`);
}

async function compress(path) {
  const file = join(EXPORTED, path);
  await writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)));
}

export async function buildWebApp() {
  console.error('Building the web app. The first time takes a minute or two.');
  run('npx --no -- expo export --platform web', {
    cwd: join(ROOT, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_URL: '/app' },
  });
  await copyPdfjs(EXPORTED);
  const files = (await readdir(EXPORTED, { recursive: true })).map((path) =>
    path.replaceAll(sep, '/'),
  );
  await listForOffline(files);
  await Promise.all(files.filter((path) => COMPRESSIBLE.test(path)).map(compress));

  await rm(SERVED, { recursive: true, force: true });
  await rename(EXPORTED, SERVED);
}
