import {
  decisionInput,
  gatePassInput,
  guestPassInput,
  lookupInput,
  scanInput,
} from '@companion/rules/passes/schemas';
import { z } from 'zod';
import { decideGatePass, listApprovals } from '../../domain/passes/approvals.js';
import {
  listGatePasses,
  readGatePass,
  requestGatePass,
  withdrawGatePass,
} from '../../domain/passes/gatePasses.js';
import { lookUpPass, recordStep } from '../../domain/passes/guardDesk.js';
import {
  createGuestPass,
  listGuestPasses,
  listVisits,
  readGuestPass,
  revokeGuestPass,
} from '../../domain/passes/guestPasses.js';
import { route } from '../route.js';
import { listOf, pageQuery } from '../shapes/common.js';
import {
  gatePassForApprover,
  ownGatePass,
  ownGuestPass,
  passSummary,
  visit,
} from '../shapes/passes.js';

const viewQuery = pageQuery.extend({ view: z.enum(['current', 'earlier']).default('current') });

export const routes = [
  route(
    'GET /gate-passes',
    { summary: 'One’s gate passes, newest first', query: pageQuery, returns: listOf(ownGatePass) },
    ({ context, query }) => listGatePasses(context, query),
  ),
  route(
    'POST /gate-passes',
    { summary: 'Request a gate pass', body: gatePassInput, returns: ownGatePass, status: 201 },
    ({ context, body }) => requestGatePass(context, body),
  ),
  route(
    'GET /gate-passes/:id',
    { summary: 'One of one’s gate passes', returns: ownGatePass },
    ({ context, params }) => readGatePass(context, params.id),
  ),
  route(
    'DELETE /gate-passes/:id',
    { summary: 'Withdraw a gate pass before its exit', returns: ownGatePass },
    ({ context, params }) => withdrawGatePass(context, params.id),
  ),
  route(
    'GET /gate-approvals',
    {
      summary: 'Colleagues’ passes that wait for one’s decision, or a page of earlier ones',
      roles: ['approver'],
      query: viewQuery,
      returns: listOf(gatePassForApprover),
    },
    ({ context, query }) => listApprovals(context, query),
  ),
  route(
    'POST /gate-passes/:id/decision',
    {
      summary: 'Approve or reject a pending pass',
      roles: ['approver'],
      body: decisionInput,
      returns: gatePassForApprover,
    },
    ({ context, params, body }) => decideGatePass(context, params.id, body),
  ),

  route(
    'GET /guest-passes',
    {
      summary: 'One’s guest passes, newest first',
      query: pageQuery,
      returns: listOf(ownGuestPass),
    },
    ({ context, query }) => listGuestPasses(context, query),
  ),
  route(
    'POST /guest-passes',
    { summary: 'Create a guest pass', body: guestPassInput, returns: ownGuestPass, status: 201 },
    ({ context, body }) => createGuestPass(context, body),
  ),
  route(
    'GET /guest-passes/:id',
    { summary: 'One of one’s guest passes', returns: ownGuestPass },
    ({ context, params }) => readGuestPass(context, params.id),
  ),
  route(
    'DELETE /guest-passes/:id',
    { summary: 'Revoke a guest pass', returns: ownGuestPass },
    ({ context, params }) => revokeGuestPass(context, params.id),
  ),
  route(
    'GET /admin/guest-passes',
    {
      summary: 'Guests who are expected or here, or a page of earlier ones',
      roles: ['admin'],
      query: viewQuery,
      returns: listOf(visit),
    },
    ({ context, query }) => listVisits(context, query),
  ),

  // A POST, so that no code lands in the logs of a proxy.
  route(
    'POST /pass-lookups',
    {
      summary: 'Look a gate or guest pass up by its code, changing nothing',
      roles: ['guard'],
      body: lookupInput,
      returns: passSummary,
    },
    ({ context, body }) => lookUpPass(context, body.code),
  ),
  route(
    'POST /pass-scans',
    {
      summary: 'Record the named step of a pass',
      roles: ['guard'],
      body: scanInput,
      returns: passSummary,
      status: 201,
    },
    ({ context, body }) => recordStep(context, body),
  ),
];
