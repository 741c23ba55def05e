import ical from 'ical-generator';

/** A download of one event. Its id is stable, so that importing it again updates the entry. */
export function calendarFile(name, { id, title, location, start, end }, now) {
  const event = {
    id,
    summary: title,
    location,
    start: new Date(start),
    end: new Date(end),
    stamp: now,
  };
  return {
    name: `${name}.ics`,
    type: 'text/calendar; charset=utf-8',
    content: ical({ prodId: '//Workplace Companion//EN', events: [event] }).toString(),
  };
}
