import { chromiumOnPath } from '../../scripts/chromium.js';

export const DESKTOP = { width: 1280, height: 800 };

export const LAUNCH_OPTIONS = {
  executablePath: chromiumOnPath(),
  args: ['--disable-quic', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

async function signedInStorage(company, person) {
  const me = await person.get('/me');
  const profile = { me, clockOffset: Date.parse(me.serverTime) - Date.now() };
  const localStorage = [
    { name: 'token', value: person.token },
    { name: `profile/${company.url}`, value: JSON.stringify(profile) },
  ];
  return { cookies: [], origins: [{ origin: company.url, localStorage }] };
}

/** One person's own phone-sized browser, signed in unless `person` is null. */
export async function openDevice(browser, company, person, options) {
  const device = await browser.newContext({
    baseURL: `${company.url}/app/`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    locale: 'en-GB',
    serviceWorkers: 'block',
    storageState: person ? await signedInStorage(company, person) : undefined,
    ...options,
  });
  device.setDefaultTimeout(20_000);
  return device;
}
