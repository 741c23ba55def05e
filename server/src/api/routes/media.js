import { fastifyCookie } from '@fastify/cookie';
import multipart from '@fastify/multipart';
import contentDisposition from 'content-disposition';
import parseRange from 'range-parser';
import { z } from 'zod';
import { openMedia } from '../../domain/media/access.js';
import { issueMediaCookie } from '../../domain/media/cookie.js';
import { SIZES } from '../../domain/media/files.js';
import { storeUpload } from '../../domain/media/upload.js';
import { Refusal } from '../../infra/refusal.js';
import { MEDIA_COOKIE, bearerToken } from '../access.js';
import { ANY_ACCOUNT, route } from '../route.js';
import { media } from '../shapes/media.js';
import { UPLOAD_LIMITS, uploadParts } from '../uploadParts.js';

const UNSATISFIABLE = -1;

export function setUp(area) {
  return area.register(multipart, { limits: UPLOAD_LIMITS });
}

/** One range is honoured; several, or a malformed header, get the whole file. */
function chooseRange(header, size, reply) {
  const ranges = header && parseRange(size, header, { combine: true });
  if (ranges !== UNSATISFIABLE)
    return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  reply.header('content-range', `bytes */${size}`);
  throw new Refusal(416, 'bad_range', 'That range lies outside the file');
}

function sendMedia({ request, reply }, { kind, type, name, size, read }) {
  const range = chooseRange(request.headers.range, size, reply);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-type': type,
      'content-length': range ? range.end - range.start + 1 : size,
      'content-disposition': contentDisposition(name, {
        type: kind === 'document' ? 'attachment' : 'inline',
        fallback: name?.replace(/[^ -~]/g, '_'),
      }),
      'content-security-policy': "default-src 'none'; sandbox",
      'cross-origin-resource-policy': 'same-origin',
    })
    .send(read(range));
}

export const routes = [
  route(
    'POST /media',
    {
      summary:
        'Upload the multipart field `file`, optionally with `name`, `poster` for a video or `waveform` (levels from 0 to 100, with commas) for a voice note',
      status: 201,
      returns: media,
      schema: { consumes: ['multipart/form-data'] },
    },
    ({ context, request }) => storeUpload(context, uploadParts(request)),
  ),
  route(
    'GET /media/:key',
    {
      summary: 'A file, or a smaller picture of it; takes a Range header',
      roles: ANY_ACCOUNT,
      status: 200,
      query: z.object({ size: z.enum(SIZES).default('full') }),
      config: { takesMediaCookie: true },
    },
    async (call) =>
      sendMedia(call, await openMedia(call.context, call.params.key, call.query.size)),
  ),
  route(
    'PUT /auth/media-cookie',
    { summary: 'Let this browser’s players read files', roles: ANY_ACCOUNT },
    async ({ context, request, reply }) => {
      const cookie = await issueMediaCookie(context, bearerToken(request));
      const secure = context.services.config.publicUrl.startsWith('https:');
      const scope = { path: '/media', httpOnly: true, sameSite: 'strict', secure };
      reply.header('set-cookie', fastifyCookie.serialize(MEDIA_COOKIE, cookie, scope));
    },
  ),
];
