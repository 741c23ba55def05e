import which from 'which';

/** The Chromium on PATH; undefined makes Playwright use its own. */
export function chromiumOnPath() {
  return ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
}
