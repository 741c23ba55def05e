import { FLAGS } from '@companion/rules/office/flags';
import { officeSettingsInput } from '@companion/rules/office/schemas';
import { z } from 'zod';
import { listAuditEntries } from '../../domain/audit/queries.js';
import { readChecklist } from '../../domain/office/checklist.js';
import { configureOffice, listOfficeChoices } from '../../domain/office/configure.js';
import { setFlag } from '../../domain/office/flags.js';
import { route } from '../route.js';
import { dateTime, listOf, office, pageQuery, toggle } from '../shapes/common.js';

const roles = ['admin'];

const auditEntry = z.object({
  id: z.string(),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  action: z.string(),
  subjectId: z.string().nullable(),
  subjectName: z.string().nullable(),
  details: z.looseObject({}),
  at: dateTime,
});

export const routes = [
  route(
    'GET /admin/checklist',
    {
      summary: 'What a new company has to set up',
      roles,
      returns: listOf(z.object({ key: z.string(), isDone: z.boolean() })),
    },
    ({ context }) => readChecklist(context),
  ),
  route(
    'PATCH /admin/settings',
    { summary: 'Change office settings', roles, body: officeSettingsInput, returns: office },
    ({ context, body }) => configureOffice(context, body),
  ),
  route(
    'GET /admin/settings/choices',
    {
      summary: 'The time zones and currencies to choose from',
      roles,
      returns: z.object({
        timeZones: z.array(z.string()),
        currencies: z.array(z.object({ code: z.string(), name: z.string() })),
      }),
    },
    listOfficeChoices,
  ),
  route(
    'PUT /admin/flags/:key',
    {
      summary: 'Turn a feature on or off',
      roles,
      params: { key: z.enum(FLAGS) },
      body: toggle,
      returns: toggle.extend({ key: z.enum(FLAGS) }),
    },
    ({ context, params, body }) => setFlag(context, params.key, body.enabled),
  ),
  route(
    'GET /admin/audit-entries',
    {
      summary: 'The audit log, newest first',
      roles,
      query: pageQuery,
      returns: listOf(auditEntry),
    },
    ({ context, query }) => listAuditEntries(context, query),
  ),
];
