import { createCaller } from '../caller.js';
import { startDirect } from '../chat.js';
import { startCompanion } from '../scratch.js';
import { startCompany } from '../startCompany.js';
import { startRedis } from './redis.js';

/** On the real clock, which a server in another process has to use, and at about noon there. */
export function startCompanyNow(env, options) {
  const now = new Date();
  const hoursBehindUtc = now.getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  return startCompany({ now, ticking: true, timeZone, env, ...options });
}

/** The company's own server, and a second one in another process on the same database. */
export async function startCluster(settings, options) {
  const redis = await startRedis();
  const company = await startCompanyNow({ REDIS_URL: redis.url, ...settings }, options);
  const { PORT: _taken, ...env } = company.env;
  const second = await startCompanion(['serve'], env);
  const chat = await startDirect(company.ana, company.ben);
  const messages = `/conversations/${chat.id}/messages`;

  async function history(after = 0) {
    const { items } = await company.ana.get(`${messages}?after=${after}&limit=200`);
    return items.length < 200 ? items : [...items, ...(await history(items.at(-1).seq))];
  }

  return {
    ...company,
    redis,
    second,
    chat,
    onSecond: ({ token }) => createCaller(second.url, token),
    send: (person, text) => person.post(messages, { clientId: text, kind: 'text', text }),
    history,
  };
}
