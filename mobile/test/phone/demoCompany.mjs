// Jest cannot load the server's ES modules, so the demo runs in this process of its own.
import { GRANTABLE_ROLES } from '@companion/rules/people/roles';
import { grantRole } from '../../../server/src/domain/people/accounts.js';
import { openCompany } from '../../../server/test/company.js';

const company = await openCompany({ demo: true, ticking: true });
await company.transact(async (tx) => {
  for (const role of GRANTABLE_ROLES) await grantRole(tx, company.daniel.id, role);
});
await company.priya.put('/admin/flags/medical', { enabled: true });

const people = Object.entries(company).filter(([, value]) => value.token);
process.send({
  url: company.url,
  tokens: Object.fromEntries(people.map(([key, { token }]) => [key, token])),
});
process.on('disconnect', company.close);
