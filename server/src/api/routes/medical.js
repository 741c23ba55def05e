import { claimDecisionInput, claimInput } from '@companion/rules/medical/schemas';
import { z } from 'zod';
import { readCover } from '../../domain/medical/cover.js';
import { decideClaim } from '../../domain/medical/decide.js';
import { listClaimsToReview, listOwnClaims } from '../../domain/medical/queries.js';
import { submitClaim } from '../../domain/medical/submit.js';
import { route } from '../route.js';
import { dateTime, listOf, pageQuery, person } from '../shapes/common.js';
import { media } from '../shapes/media.js';

const flag = 'medical';
const roles = ['benefits'];

const allowance = z.object({ relation: z.string(), limit: z.int(), used: z.int() });

const cover = z.object({
  employeeId: z.string(),
  cardNumber: z.string(),
  planName: z.string(),
  members: z.array(allowance.extend({ name: z.string(), planYear: z.int().nullable() })),
});

const claim = z.object({
  id: z.string(),
  employeeId: z.string(),
  memberName: z.string(),
  amount: z.int(),
  serviceDate: z.string(),
  receiptKeys: z.array(z.string()),
  receipts: z.array(media),
  status: z.enum(['submitted', 'approved', 'rejected']),
  comment: z.string(),
  createdAt: dateTime,
  decidedAt: dateTime.nullable(),
});

const claimToReview = claim.extend({
  employee: person,
  member: allowance.extend({ active: z.boolean() }),
});

export const routes = [
  route(
    'GET /medical/cover',
    { summary: 'One’s own card, and each member’s limit', flag, returns: cover },
    ({ context }) => readCover(context),
  ),
  route(
    'GET /medical/claims',
    { summary: 'One’s own claims, newest first', flag, query: pageQuery, returns: listOf(claim) },
    ({ context, query }) => listOwnClaims(context, query),
  ),
  route(
    'POST /medical/claims',
    { summary: 'Make a claim', flag, status: 201, body: claimInput, returns: claim },
    ({ context, body }) => submitClaim(context, body),
  ),
  route(
    'GET /benefits/claims',
    {
      summary: 'Other people’s claims',
      roles,
      query: pageQuery.extend({ view: z.enum(['waiting', 'decided']).default('waiting') }),
      returns: listOf(claimToReview),
    },
    ({ context, query }) => listClaimsToReview(context, query),
  ),
  route(
    'PUT /benefits/claims/:id/decision',
    {
      summary: 'Approve or reject a claim',
      roles,
      body: claimDecisionInput,
      returns: claimToReview,
    },
    ({ context, params, body }) => decideClaim(context, params.id, body),
  ),
];
