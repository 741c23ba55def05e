import { MAX_FILE_BYTES } from '@companion/rules/imports/limits';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { requireImport, templateFor } from '../../domain/imports/definitions.js';
import { previewImport, runImport } from '../../domain/imports/files.js';
import {
  confirmHeld,
  describeImport,
  discardHeld,
  previewHeld,
} from '../../domain/imports/held.js';
import { digest } from '../../infra/ids.js';
import { invalid } from '../../infra/refusal.js';
import { tooManyBytes } from '../../infra/tables/faults.js';
import { route } from '../route.js';
import { description, outcome, preview } from '../shapes/imports.js';
import { UPLOAD_LIMITS, uploadParts } from '../uploadParts.js';

// Each kind narrows this to its own role.
const roles = ['admin', 'finance', 'benefits'];

const fingerprint = z.string().max(64).optional();

const choices = z.object({
  decimalMark: z.enum(['point', 'comma']).optional(),
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']).optional(),
  sheet: z.string().max(100).optional(),
  deactivateMissing: z.stringbool().optional(),
});

async function collect(chunks) {
  const received = [];
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > MAX_FILE_BYTES) throw tooManyBytes();
    received.push(chunk);
  }
  return Buffer.concat(received);
}

async function readUpload(request) {
  const parts = {};
  for await (const { field, value, name, chunks } of uploadParts(request)) {
    parts[field] = value ?? { name, bytes: await collect(chunks) };
  }
  return (
    parts.file && {
      ...parts.file,
      name: (parts.name ?? parts.file.name).slice(0, 200).toWellFormed(),
    }
  );
}

async function receiveFile(request) {
  requireImport({ services: request.server.services, actor: request.actor }, request.params.kind);
  const file = await readUpload(request);
  if (!file) throw invalid('bad_input', 'Send the file as the multipart field “file”');
  request.upload = file;
  // An idempotency key is tied to the body, so the body must stand for the file.
  request.body = { name: file.name, digest: digest(file.bytes) };
}

const withFile = {
  roles,
  preValidation: receiveFile,
  schema: { consumes: ['multipart/form-data'] },
};

export async function setUp(area) {
  area.decorateRequest('upload', null);
  await area.register(multipart, { limits: UPLOAD_LIMITS });
}

export const routes = [
  route(
    'GET /imports/:kind',
    {
      summary: 'An import’s columns, and the files that wait for a colleague',
      roles,
      returns: description,
    },
    ({ context, params }) => describeImport(context, params.kind),
  ),
  route(
    'GET /imports/:kind/template',
    { summary: 'A CSV file with only the header', roles, download: true },
    ({ context, params }) => templateFor(context, params.kind),
  ),
  route(
    'POST /imports/:kind/previews',
    {
      ...withFile,
      summary: 'What the multipart `file` would change',
      query: choices,
      returns: preview,
    },
    ({ context, params, query, request }) =>
      previewImport(context, params.kind, request.upload, query),
  ),
  route(
    'POST /imports/:kind',
    {
      ...withFile,
      summary: 'Import the multipart `file` as people, pay, loans or cover, all or nothing',
      query: choices.extend({ fingerprint }),
      returns: outcome,
    },
    ({ context, params, query, request }) => runImport(context, params.kind, request.upload, query),
  ),
  route(
    'GET /imports/:kind/held/:id',
    { summary: 'What a waiting import would change', roles, returns: preview },
    ({ context, params }) => previewHeld(context, params.kind, params.id),
  ),
  route(
    'PUT /imports/:kind/held/:id/confirmation',
    {
      summary: 'Confirm a colleague’s import',
      roles,
      body: z.object({ fingerprint }),
      returns: outcome,
    },
    ({ context, params, body }) => confirmHeld(context, params.kind, params.id, body),
  ),
  route(
    'DELETE /imports/:kind/held/:id',
    { summary: 'Discard a waiting import', roles },
    ({ context, params }) => discardHeld(context, params.kind, params.id),
  ),
];
