import { test as base, expect } from '@playwright/test';
import { openCompany } from '../../server/test/company.js';
import { openDevice } from './browser.js';

const LOCAL_URL = /^(blob:|data:|(http|ws):\/\/127\.0\.0\.1[:/])/;
// Chromium itself logs each refusal and lost connection, which tests cause on purpose.
const BROWSER_NOISE =
  /^Failed to load resource: (.* status of 4\d\d|net::)|^WebSocket connection to /;

function watch(device, problems) {
  device.on(
    'request',
    (request) => LOCAL_URL.test(request.url()) || problems.push(`left loopback: ${request.url()}`),
  );
  device.on('weberror', (failure) => problems.push(failure.error().stack));
  device.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NOISE.test(message.text()))
      problems.push(message.text());
  });
  device.on('response', (response) => {
    if (response.status() === 404 && response.url().includes('/app/'))
      problems.push(`missing: ${response.url()}`);
  });
}

/** Fails a test on any console error, server error, or request that leaves loopback. */
export const test = base.extend({
  /** `start(options)` is `openCompany` with a running clock. */
  async start({ browserName: _ }, use) {
    const companies = [];
    await use(async (options) => {
      companies.push(await openCompany({ ticking: true, ...options }));
      return companies.at(-1);
    });
    for (const company of companies) await company.close();
    expect(companies.flatMap((company) => company.errors())).toEqual([]);
  },

  /** `open(company, person, 'directory', contextOptions)` gives a page in a browser of its own. */
  async open({ browser, start: _ }, use, testInfo) {
    const devices = [];
    const problems = [];
    await use(async (company, person, path = '', { browser: own = browser, ...options } = {}) => {
      const device = await openDevice(own, company, person, options);
      devices.push(device);
      watch(device, problems);
      const page = await device.newPage();
      await page.goto(`./${path}`);
      return page;
    });

    const pages = testInfo.status === 'passed' ? [] : devices.flatMap((device) => device.pages());
    for (const [index, page] of pages.entries())
      await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
    for (const device of devices) await device.close();
    expect(problems).toEqual([]);
  },
});

/** Text that is on show: pages beneath the current one stay in the document, hidden. */
export function shown(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function button(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Signs in through the demo's real company login. */
export async function signInAs(page, name) {
  const opening = page.waitForEvent('popup');
  await button(page, 'Sign in').click();
  await (await opening).getByRole('link', { name }).click();
}

export { expect };
