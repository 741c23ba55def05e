import { hasRows } from '../../infra/db/hasRows.js';

export async function setUpSteps({ db }) {
  return { lunch: await hasRows(db.selectFrom('lunchSites')) };
}
