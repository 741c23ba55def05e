import { z } from 'zod';
import { Refusal, invalid, notFound } from '../infra/refusal.js';

const CODES = { 413: 'too_large', 415: 'unsupported_type' };
const MAX_DEPTH = 16;

// Our own messages name their field already; the library's need it added.
z.config({
  customError(issue) {
    const message = z.config().localeError(issue);
    return issue.path?.length ? `${issue.path.join('.')}: ${message}` : message;
  },
});

// PostgreSQL refuses NUL, and the engines mend a broken surrogate pair differently.
function isStorable(value, depth = 0) {
  if (typeof value === 'string') return !value.includes('\0') && value.isWellFormed();
  if (typeof value !== 'object' || value === null) return true;
  if (depth === MAX_DEPTH) return false;
  return Object.entries(value).every(
    ([key, item]) => isStorable(key) && isStorable(item, depth + 1),
  );
}

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const [{ message, instancePath }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.');
    return invalid('bad_input', message, field ? { field } : undefined);
  }
  const status = error.statusCode;
  if (!(status >= 400 && status < 500)) return undefined;
  return new Refusal(status === 400 ? 422 : status, CODES[status] ?? 'bad_input', error.message);
}

export function sendFailure(error, request, reply) {
  const refusal = toRefusal(error);
  if (refusal) {
    const { status, code, message, details } = refusal;
    return reply.code(status).send({ code, message, ...details });
  }
  request.log.error({ err: error, req: request }, 'a request failed');
  return reply
    .code(500)
    .send({ code: 'server_error', message: 'Something went wrong. Try again.' });
}

/** Gives every failure the one shape, `{ code, message }`. */
export function answerWithRefusals(app) {
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw notFound('Route');
  });
  app.addHook('preValidation', (request, _reply, done) => {
    if (isStorable([request.params, request.query, request.body])) return done();
    done(invalid('bad_input', 'The request holds broken characters or is nested too deeply'));
  });
}
