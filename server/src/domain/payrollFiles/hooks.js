import { forAll } from '../../infra/db/bulk.js';
import { loansImport } from './loansImport.js';
import { payImport } from './payImport.js';

export const imports = [payImport, loansImport];

export async function withPrivateData({ db }, employeeIds) {
  const among = (table) =>
    forAll(employeeIds, (ids) =>
      db.selectFrom(table).select('employeeId').where('employeeId', 'in', ids),
    );
  return [...(await among('payProfiles')), ...(await among('loans'))].map((row) => row.employeeId);
}
