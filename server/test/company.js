import { createDemoServer } from '../src/demo/demoServer.js';
import { startSession } from '../src/domain/auth/sessions.js';
import { configureOffice } from '../src/domain/office/configure.js';
import { enrolPeople } from '../src/domain/people/enrol.js';
import { clockStartingAt } from '../src/infra/clock.js';
import { readConfig } from '../src/infra/config.js';
import { createContext } from '../src/infra/context.js';
import { createServer } from '../src/server.js';
import { createCaller } from './caller.js';
import { CAST, toPersonRow } from './cast.js';
import { freePort } from './freePort.js';
import { createStorage } from './storage.js';

/** A Wednesday, 10:00 in the default office, Berlin. */
const WEDNESDAY = '2027-03-10T09:00:00.000Z';

function settableClock(start, ticking) {
  const at = (instant) => (ticking ? clockStartingAt(instant) : { now: () => new Date(instant) });
  let current = at(start);
  return {
    now: () => current.now(),
    set: (instant) => (current = at(instant)),
    advance: (ms) => (current = at(current.now().getTime() + ms)),
  };
}

/**
 * A real server on loopback with its own database, a clock that the test moves, and a signed-in
 * caller for each of the cast (`company.ana`) or, with `demo`, for each of the demo's people.
 * `timeZone: null` leaves the office as on a fresh install.
 */
export async function openCompany(options = {}) {
  const {
    now = WEDNESDAY,
    ticking = false,
    timeZone = 'Europe/Berlin',
    currency = 'USD',
  } = options;
  const storage = await createStorage();
  const env = {
    ...storage.env,
    PORT: String(await freePort()),
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...options.env,
  };
  const config = readConfig(env);
  const clock = settableClock(now, ticking);
  const logs = [];
  const logTo = { write: (line) => logs.push(JSON.parse(line)) };
  let server;

  async function start() {
    server = await (options.demo ? createDemoServer : createServer)(config, {
      clock,
      logTo,
      timeZone,
    });
    await server.listen();
  }

  async function stop() {
    const stopping = server;
    server = undefined;
    await stopping?.close();
  }

  function transact(work) {
    return createContext(server.services).transact(work);
  }

  async function signIn(tx, { id, name, email }) {
    return { id, name, email, ...createCaller(config.publicUrl, await startSession(tx, id)) };
  }

  /** Adds people, given as `{ key: details }`, and returns their callers by key. */
  function addPeople(people) {
    return transact(async (tx) => {
      const keys = Object.keys(people);
      const rows = keys.map((key) => toPersonRow(key, people[key]));
      const callers = {};
      for (const [index, id] of (await enrolPeople(tx, rows)).entries()) {
        callers[keys[index]] = await signIn(tx, { ...rows[index], id });
      }
      return callers;
    });
  }

  async function addCrowd(count, prefix = 'person') {
    const keys = Array.from({ length: count }, (_, index) => [`${prefix}${index}`, {}]);
    return Object.values(await addPeople(Object.fromEntries(keys)));
  }

  async function signInDemoPeople(tx) {
    const callers = {};
    for (const person of await tx.db.selectFrom('employees').selectAll().execute()) {
      callers[person.email.split('@')[0]] = await signIn(tx, person);
    }
    return callers;
  }

  await start();
  const people = await (options.demo ? transact(signInDemoPeople) : addPeople(CAST));
  if (timeZone && !options.demo)
    await transact((tx) => configureOffice(tx, { timeZone, currency }));

  return {
    ...people,
    url: config.publicUrl,
    nobody: createCaller(config.publicUrl),
    env,
    clock,
    logs,
    errors: () => logs.filter(({ level }) => level >= 50),
    addPeople,
    addCrowd,
    transact,
    runJobs: () => server.runJobs(),
    stop,
    start,
    close: () => stop().then(storage.remove),
  };
}
