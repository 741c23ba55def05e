import { fold } from '@companion/rules/common/fold';
import { newId } from '../../infra/ids.js';
import { conflict, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { requireCalendar } from '../office/office.js';
import { announceCatalog } from './alerts.js';
import { listStaff, listTreatments } from './catalog.js';
import { closuresFrom } from './closing.js';
import { editDiary } from './diary.js';
import { layOutWeek } from './layout.js';
import { restaff } from './rota.js';
import { readServiceSettings, writeServiceSettings } from './serviceSettings.js';
import { slotsOf } from './slots.js';

const TREATMENTS = { table: 'treatments', list: listTreatments, noun: 'Treatment' };
const STAFF = { table: 'serviceStaff', list: listStaff, noun: 'Staff member' };

export async function readSetUp(context, service) {
  const today = (await requireCalendar(context)).dateOf(context.now);
  const [settings, treatments, staff, closures, extraSlots] = await Promise.all([
    readServiceSettings(context, service),
    listTreatments(context, service),
    listStaff(context, service),
    closuresFrom(context, service, today),
    slotsOf(context, service)
      .where('origin', '=', 'extra')
      .where('end', '>', context.now)
      .execute(),
  ]);
  return { ...settings, treatments, staff, closures, extraSlots };
}

async function saveEntry(tx, { table, list, noun }, { service, id }, values) {
  const entries = await list(tx, service);
  if (id && !entries.some((entry) => entry.id === id)) throw notFound(noun);
  if (entries.some((entry) => entry.id !== id && fold(entry.name) === fold(values.name))) {
    throw conflict('name_taken', `${values.name} is already on the list`, { field: 'name' });
  }
  const saved = await tx.db
    .insertInto(table)
    .values({ ...values, service, id: id ?? newId() })
    .onConflict((clash) => clash.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  await audit(tx, `${table}.saved`, saved.id, { service, name: saved.name });
  announceCatalog(tx);
  return saved;
}

/** Adds a treatment to `service`, or with `id` replaces one. A retired one stays on its bookings. */
export function saveTreatment(context, target, treatment) {
  return editDiary(context, (tx) => saveEntry(tx, TREATMENTS, target, treatment));
}

export function saveStaffMember(context, target, member) {
  return editDiary(context, async (tx) => {
    const weekdays = JSON.stringify([...new Set(member.weekdays)].sort());
    const saved = await saveEntry(tx, STAFF, target, { ...member, weekdays });
    await restaff(tx, target.service);
    return saved;
  });
}

export function saveTemplate(context, service, template) {
  return editDiary(context, async (tx) => {
    const keptSlots = await layOutWeek(tx, service, template);
    await audit(tx, 'serviceTemplate.saved', null, { service, ...template });
    return { keptSlots };
  });
}

export function setWeeklyCap(context, service, { weeklyCap }) {
  return editDiary(context, async (tx) => {
    await writeServiceSettings(tx, service, { weeklyCap });
    await audit(tx, 'serviceCap.saved', null, { service, weeklyCap });
    announceCatalog(tx);
    return { weeklyCap };
  });
}
