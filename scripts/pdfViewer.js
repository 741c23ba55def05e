import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { ROOT } from './run.js';

export const PDF_DRAWING = 'mobile/src/components/policies/drawPdf.web.js';
export const PHONE_PDF_PAGE = 'mobile/generated/pdfPage.html';

const PDFJS_FILES = ['pdf.worker.min.mjs', 'pdf.min.mjs'];
const requireInApp = createRequire(join(ROOT, 'mobile/package.json'));
const pdfjsPath = (name) => requireInApp.resolve(`pdfjs-dist/legacy/build/${name}`);

const HEAD = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:">
<main style="position: absolute; inset: 0; overflow-y: auto; padding: 0 8px"></main>`;

// Inline, pdf.js leaves itself in a global and does its worker's job on the page's own thread.
const BRIDGE = `
window.showPdf = (base64) =>
  drawPdf(pdfjsLib, document.querySelector('main'), atob(base64)).catch(() =>
    ReactNativeWebView.postMessage('failed'),
  );
ReactNativeWebView.postMessage(window.pdfjsLib ? 'ready' : 'failed');`;

/** One file with everything in it, because a WebView that is offline can fetch nothing. */
export async function buildPhonePdfPage() {
  const paths = [...PDFJS_FILES.map(pdfjsPath), join(ROOT, PDF_DRAWING)];
  const [worker, library, drawing] = await Promise.all(paths.map((path) => readFile(path, 'utf8')));
  const scripts = [worker, library, drawing + BRIDGE].map(
    (code) => `<script type="module">${code}</script>`,
  );
  await mkdir(dirname(join(ROOT, PHONE_PDF_PAGE)), { recursive: true });
  await writeFile(join(ROOT, PHONE_PDF_PAGE), [HEAD, ...scripts].join('\n'));
}

/** Under its version, because the offline cache takes a file's name for its content. */
export async function copyPdfjs(webRoot) {
  const { version } = requireInApp('pdfjs-dist/package.json');
  const folder = join(webRoot, `assets/pdfjs-${version.replaceAll('.', '-')}`);
  await mkdir(folder, { recursive: true });
  for (const name of PDFJS_FILES) await copyFile(pdfjsPath(name), join(folder, name));
}
