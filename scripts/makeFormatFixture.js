// Packs the demo company's data folder, with what its people see, for `formats.test.js`.
// Once a format has been released, its fixture is never made again: add the next number.
import { execFileSync } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, after } from '@companion/rules/common/durations';
import Database from 'better-sqlite3';
import sharp from 'sharp';
import { openCompany } from '../server/test/company.js';
import { ROOT } from './run.js';

const QUESTIONS = {
  maya: ['/conversations', '/messages?q=the', '/room-bookings', '/loans', '/policies', '/surveys'],
  helen: ['/finance/loans', '/finance/portfolio'],
};

// Weeks of room bookings and full-size pictures would triple the fixture, and prove nothing more.
async function dropOldRoomBookings({ db, now }) {
  const old = db
    .selectFrom('roomBookings')
    .select('id')
    .where('end', '<', after(now, -2 * DAY));
  for (const table of ['roomQuarters', 'roomAttendees'])
    await db.deleteFrom(table).where('bookingId', 'in', old).execute();
  await db.deleteFrom('roomBookings').where('id', 'in', old).execute();
}

async function shrinkPictures(media) {
  for (const name of await readdir(media, { recursive: true })) {
    const path = join(media, name);
    const small = await sharp(path)
      .resize(16)
      .toBuffer()
      .catch(() => undefined);
    if (small) await writeFile(path, small);
  }
}

const [format] = process.argv.slice(2);
if (!/^\d+$/.test(format)) throw new Error('Usage: npm run fixture -- FORMAT');

const company = await openCompany({ demo: true });
const folder = company.env.DATA_DIR;
await company.transact(dropOldRoomBookings);
const answers = [];
for (const [key, paths] of Object.entries(QUESTIONS)) {
  const { token, get } = company[key];
  for (const path of paths) answers.push({ token, path, body: await get(path) });
}
await company.stop();

await shrinkPictures(join(folder, 'media'));
new Database(join(folder, 'companion.sqlite')).exec('vacuum').close();
await writeFile(join(folder, 'seen.json'), JSON.stringify({ now: company.clock.now(), answers }));
const archive = join(ROOT, `server/test/fixtures/format-${format}.tar.gz`);
execFileSync('tar', ['-czf', archive, '-C', folder, 'companion.sqlite', 'media', 'seen.json']);
await company.close();
console.log(`Wrote ${archive}`);
