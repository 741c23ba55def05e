import { departmentInput, personChanges, personInput } from '@companion/rules/people/schemas';
import { ROLES } from '@companion/rules/people/roles';
import { z } from 'zod';
import { listSessions, revokeSessions } from '../../domain/auth/sessions.js';
import { addPerson, editPerson, setApprover } from '../../domain/staffList/byHand.js';
import { readPerson, searchStaffList } from '../../domain/staffList/current.js';
import {
  addDepartment,
  listDepartments,
  renameDepartment,
} from '../../domain/staffList/departments.js';
import { route } from '../route.js';
import { dateTime, directoryEntry, listOf, pageQuery } from '../shapes/common.js';

const roles = ['admin'];

const record = directoryEntry.omit({ departmentId: true }).extend({
  employeeNo: z.string(),
  email: z.string(),
  authSubject: z.string().nullable(),
  deskLocation: z.string(),
  roles: z.array(z.enum(ROLES)),
  approves: z.array(z.string()),
});

const session = z.object({
  id: z.string(),
  platform: z.string().nullable(),
  createdAt: dateTime,
  lastUsedAt: dateTime,
  isCurrent: z.boolean(),
});

const named = z.object({ id: z.string(), name: z.string() });

const department = named.extend({
  headcount: z.int(),
  approverIds: z.array(z.string()),
  approvers: z.array(directoryEntry),
});

export const routes = [
  route(
    'GET /admin/employees',
    {
      summary: 'Search everyone on record, also by email or employee number',
      roles,
      query: pageQuery.extend({
        q: z.string().max(200).optional(),
        view: z.enum(['all', 'roles', 'devices', 'leavers']).default('all'),
      }),
      returns: listOf(record),
    },
    ({ context, query }) => searchStaffList(context, query),
  ),
  route(
    'POST /admin/employees',
    { summary: 'Add a person or a shared device', roles, body: personInput, returns: record },
    ({ context, body }) => addPerson(context, body),
  ),
  route(
    'GET /admin/employees/:id',
    { summary: 'One person’s record', roles, returns: record },
    ({ context, params }) => readPerson(context, params.id),
  ),
  route(
    'PATCH /admin/employees/:id',
    { summary: 'Change someone’s details or roles', roles, body: personChanges, returns: record },
    ({ context, params, body }) => editPerson(context, params.id, body),
  ),
  route(
    'PUT /admin/employees/:id/deactivation',
    { summary: 'Shut a leaver out and release what they held', roles },
    ({ context, params }) => editPerson(context, params.id, { active: false }),
  ),
  route(
    'DELETE /admin/employees/:id/deactivation',
    { summary: 'Take a leaver back, without the finance and benefits roles', roles },
    ({ context, params }) => editPerson(context, params.id, { active: true }),
  ),
  route(
    'GET /admin/employees/:id/sessions',
    { summary: 'Where someone is signed in', roles, returns: listOf(session) },
    ({ context, params }) => listSessions(context, params.id),
  ),
  route(
    'DELETE /admin/employees/:id/sessions',
    { summary: 'Sign someone out everywhere', roles },
    ({ context, params }) => revokeSessions(context, { employeeId: params.id }),
  ),
  route(
    'DELETE /admin/employees/:employeeId/sessions/:id',
    { summary: 'Sign out one phone or browser', roles },
    ({ context, params }) => revokeSessions(context, params),
  ),
  route(
    'GET /admin/departments',
    { summary: 'Every department, with its approvers', roles, returns: listOf(department) },
    ({ context }) => listDepartments(context),
  ),
  route(
    'POST /admin/departments',
    { summary: 'Add a department', roles, body: departmentInput, returns: named },
    ({ context, body }) => addDepartment(context, body),
  ),
  route(
    'PATCH /admin/departments/:id',
    { summary: 'Rename a department', roles, body: departmentInput, returns: named },
    ({ context, params, body }) => renameDepartment(context, params.id, body),
  ),
  route(
    'PUT /admin/departments/:departmentId/approvers/:employeeId',
    { summary: 'Let someone decide a department’s gate passes', roles },
    ({ context, params }) => setApprover(context, params, true),
  ),
  route(
    'DELETE /admin/departments/:departmentId/approvers/:employeeId',
    { summary: 'Remove an approver', roles },
    ({ context, params }) => setApprover(context, params, false),
  ),
];
