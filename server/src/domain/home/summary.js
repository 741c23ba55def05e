import { listAnnouncements } from '../updates/announcements.js';

/** What Home shows from every area, in one request. */
export async function summariseHome(context) {
  const gather = (name) => Promise.all(context.services.hooks(name).map((hook) => hook(context)));
  const [counts, appointments, latest] = await Promise.all([
    gather('homeCounts'),
    gather('appointments'),
    listAnnouncements(context, { limit: 3 }),
  ]);
  return {
    announcements: latest.items,
    counts: Object.assign({}, ...counts),
    appointments: appointments.flat().sort((a, b) => a.start.localeCompare(b.start)),
  };
}
