import { policyInput } from '@companion/rules/policies/schemas';
import { z } from 'zod';
import {
  addPolicy,
  changePolicy,
  listPolicies,
  removePolicy,
} from '../../domain/policies/policies.js';
import { route } from '../route.js';
import { dateTime, listOf } from '../shapes/common.js';
import { media } from '../shapes/media.js';

const roles = ['admin'];

const policy = z.object({
  id: z.string(),
  category: z.string(),
  title: z.string(),
  fileKey: z.string(),
  file: media,
  updatedAt: dateTime,
});

export const routes = [
  route(
    'GET /policies',
    { summary: 'Every policy, by category', returns: listOf(policy) },
    ({ context }) => listPolicies(context),
  ),
  route(
    'POST /admin/policies',
    {
      summary: 'Publish an uploaded PDF as a policy',
      roles,
      status: 201,
      body: policyInput,
      returns: policy,
    },
    ({ context, body }) => addPolicy(context, body),
  ),
  route(
    'PATCH /admin/policies/:id',
    {
      summary: 'Rename a policy or replace its PDF',
      roles,
      body: policyInput.partial(),
      returns: policy,
    },
    ({ context, params, body }) => changePolicy(context, params.id, body),
  ),
  route(
    'DELETE /admin/policies/:id',
    { summary: 'Remove a policy', roles },
    ({ context, params }) => removePolicy(context, params.id),
  ),
];
