import { invalid } from '../../infra/refusal.js';

function entriesOf({ db }, table, service) {
  return db.selectFrom(table).selectAll().where('service', '=', service).orderBy('id').execute();
}

/** Retired ones too, since past visits name them. */
export function listTreatments(context, service) {
  return entriesOf(context, 'treatments', service);
}

export function listStaff(context, service) {
  return entriesOf(context, 'serviceStaff', service);
}

export async function checkStaffBelong(context, service, staffIds) {
  const known = (await listStaff(context, service)).map(({ id }) => id);
  if (staffIds.every((id) => known.includes(id))) return;
  throw invalid('unknown_staff', `Choose from the ${service} staff`);
}
