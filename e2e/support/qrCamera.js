import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import QRCode from 'qrcode';
import { LAUNCH_OPTIONS } from './browser.js';
import { test as base } from './fixtures.js';

const SIDE = 480;
const MARGIN_CELLS = 8;
const LUMA = { dark: 16, light: 235 };
const NO_COLOUR = 128;

/** A one-frame film of a QR code, in the raw format that Chromium loops as its camera. */
function filmOf(text) {
  const { modules } = QRCode.create(text);
  const cell = Math.floor(SIDE / (modules.size + 2 * MARGIN_CELLS));
  const cellAt = (pixel) => Math.floor((pixel - (SIDE - cell * modules.size) / 2) / cell);
  const isInside = (index) => index >= 0 && index < modules.size;
  const luma = Uint8Array.from({ length: SIDE * SIDE }, (_, pixel) => {
    const position = [Math.floor(pixel / SIDE), pixel % SIDE].map(cellAt);
    return position.every(isInside) && modules.get(...position) ? LUMA.dark : LUMA.light;
  });
  const header = `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NO_COLOUR)]);
}

export const test = base.extend({
  /**
   * `cameraShowing(text)` launches a browser, for `open`, whose camera sees that QR code.
   * After `browser.show(text)`, it sees another from the next time that the camera starts.
   */
  cameraShowing: [
    async ({ playwright }, use, testInfo) => {
      const browsers = [];
      await use(async (text) => {
        const film = testInfo.outputPath(`camera-${browsers.length}.y4m`);
        const show = (shown) => writeFile(film, filmOf(shown));
        await mkdir(dirname(film), { recursive: true });
        await show(text);
        const args = [...LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${film}`];
        browsers.push(await playwright.chromium.launch({ ...LAUNCH_OPTIONS, args }));
        return Object.assign(browsers.at(-1), { show });
      });
      for (const browser of browsers) await browser.close();
    },
    // Set up before `open`, so that the browsers outlive its pages.
    { auto: true },
  ],
});
