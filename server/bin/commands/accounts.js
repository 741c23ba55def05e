import { GRANTABLE_ROLES } from '@companion/rules/people/roles';
import { Argument } from 'commander';
import { issueToken } from '../../src/domain/auth/sessions.js';
import { grantRole, requireByEmail } from '../../src/domain/people/accounts.js';
import { withCompany } from '../lifecycle.js';

function grant(email, role) {
  return withCompany(async (context) => {
    const { id, name } = await requireByEmail(context, email);
    await grantRole(context, id, role);
    console.log(`${name} now has the ${role} role.`);
  });
}

function token(email) {
  return withCompany(async (context) => console.log(await issueToken(context, email)));
}

export function define(program) {
  program
    .command('grant')
    .description('give someone a role')
    .argument('<email>')
    .addArgument(new Argument('<role>').choices(GRANTABLE_ROLES))
    .action(grant);
  program
    .command('token')
    .description('print a bearer token for scripts; this is audited')
    .argument('<email>')
    .action(token);
}
