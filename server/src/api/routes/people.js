import { FLAGS } from '@companion/rules/office/flags';
import { profileInput } from '@companion/rules/people/profile';
import { ROLES } from '@companion/rules/people/roles';
import { z } from 'zod';
import { editProfile } from '../../domain/me/editProfile.js';
import { readMe } from '../../domain/me/profile.js';
import { readEntry, searchDirectory } from '../../domain/people/directory.js';
import { ANY_ACCOUNT, route } from '../route.js';
import { dateTime, directoryEntry, listOf, office, pageQuery } from '../shapes/common.js';

const me = directoryEntry.extend({
  employeeNo: z.string(),
  email: z.string(),
  authSubject: z.string().nullable(),
  deskLocation: z.string(),
  avatarKey: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  flags: z.record(z.enum(FLAGS), z.boolean()),
  office,
  mutedModules: z.array(z.string()),
  serverTime: dateTime,
});

export const routes = [
  route(
    'GET /me',
    { summary: 'One’s own profile, flags and office', roles: ANY_ACCOUNT, returns: me },
    ({ context }) => readMe(context),
  ),
  route(
    'PATCH /me',
    { summary: 'Change one’s own desk or photo', body: profileInput, returns: me },
    ({ context, body }) => editProfile(context, body),
  ),
  route(
    'GET /employees',
    {
      summary: 'Search the directory by name, title, department or extension',
      query: pageQuery.extend({ q: z.string().max(200).optional() }),
      returns: listOf(directoryEntry),
    },
    ({ context, query }) => searchDirectory(context, query),
  ),
  route(
    'GET /employees/:id',
    { summary: 'One directory entry', returns: directoryEntry },
    ({ context, params }) => readEntry(context, params.id),
  ),
];
