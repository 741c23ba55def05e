import {
  loanSettingsInput,
  payProfileInput,
  productInput,
  schedulePreviewInput,
} from '@companion/rules/loans/schemas';
import { z } from 'zod';
import { editPayProfile, viewPayProfile } from '../../domain/loans/payProfiles.js';
import { previewSchedule } from '../../domain/loans/preview.js';
import { listProducts, saveProduct } from '../../domain/loans/products.js';
import { readLoanSettings, saveLoanSettings } from '../../domain/loans/settings.js';
import { route } from '../route.js';
import { directoryEntry, listOf } from '../shapes/common.js';
import { instalment } from '../shapes/loans.js';

const roles = ['finance'];

const product = z.object({ id: z.string(), version: z.int(), ...productInput.shape });

const payProfile = z.object({
  netPay: z.int(),
  hireDate: z.string(),
  contractEnd: z.string().nullable(),
  onHold: z.boolean(),
});

export const routes = [
  route(
    'POST /finance/schedule-previews',
    {
      summary: 'The instalments for any terms',
      roles,
      body: schedulePreviewInput,
      returns: z.object({ instalments: z.array(instalment) }),
    },
    ({ body }) => previewSchedule(body),
  ),
  route(
    'GET /finance/loan-products',
    { summary: 'Every product, offered or not', roles, returns: listOf(product) },
    async ({ context }) => ({ items: await listProducts(context) }),
  ),
  route(
    'POST /finance/loan-products',
    { summary: 'Add a product', roles, body: productInput, returns: product, status: 201 },
    ({ context, body }) => saveProduct(context, body),
  ),
  route(
    'PUT /finance/loan-products/:id',
    { summary: 'Change a product, for new requests', roles, body: productInput, returns: product },
    ({ context, params, body }) => saveProduct(context, body, params.id),
  ),
  route(
    'GET /finance/settings',
    { summary: 'The cap on deductions and the cut-off day', roles, returns: loanSettingsInput },
    ({ context }) => readLoanSettings(context),
  ),
  route(
    'PUT /finance/settings',
    {
      summary: 'Change the cap and the cut-off day',
      roles,
      body: loanSettingsInput,
      returns: loanSettingsInput,
    },
    ({ context, body }) => saveLoanSettings(context, body),
  ),
  route(
    'GET /finance/pay-profiles/:employeeId',
    {
      summary: 'Someone’s pay profile. The look is audited.',
      roles,
      returns: z.object({ employee: directoryEntry, profile: payProfile.nullable() }),
    },
    ({ context, params }) => viewPayProfile(context, params.employeeId),
  ),
  route(
    'PUT /finance/pay-profiles/:employeeId',
    { summary: 'Set a colleague’s pay profile', roles, body: payProfileInput },
    ({ context, params, body }) => editPayProfile(context, params.employeeId, body),
  ),
];
