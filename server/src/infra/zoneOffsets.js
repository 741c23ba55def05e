import { DAY, MINUTE } from '@companion/rules/common/durations';
import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

const YEARS_EACH_WAY = 3;
const STEP = 7 * DAY;

// The library's own scan works in whole hours, and some zones change on the half hour.
function scan(timeZone, year) {
  const offsetAt = (time) => tzOffset(timeZone, new Date(time));
  const first = Date.UTC(year - YEARS_EACH_WAY, 0);
  const offsets = [{ from: new Date(first).toISOString(), minutes: offsetAt(first) }];

  for (let time = first; time < Date.UTC(year + YEARS_EACH_WAY + 1, 0); time += STEP) {
    const { minutes } = offsets.at(-1);
    let [before, changed] = [time, time + STEP];
    if (offsetAt(changed) === minutes) continue;
    while (changed - before > MINUTE) {
      const middle = before + Math.floor((changed - before) / MINUTE / 2) * MINUTE;
      if (offsetAt(middle) === minutes) before = middle;
      else changed = middle;
    }
    offsets.push({ from: new Date(changed).toISOString(), minutes: offsetAt(changed) });
  }
  return offsets;
}

const tables = new LRUCache({ max: 16, memoMethod: (_key, _old, { context }) => scan(...context) });

/** The zone's UTC offsets for the years around `now`, as `officeCalendar` takes them. */
export function zoneOffsets(timeZone, now) {
  const context = [timeZone, now.getUTCFullYear()];
  return tables.memo(context.join(' '), { context });
}
