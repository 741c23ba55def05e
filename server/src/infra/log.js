import pino from 'pino';

// Database and HTTP errors carry the offending values in their other fields.
function describeError(error) {
  return { type: error.name, code: error.code, stack: error.stack };
}

/** Logs name routes, never URLs or bodies: those hold searches, codes and messages. */
export function createLog(level, destination) {
  const serializers = {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    res: (reply) => ({ status: reply.statusCode }),
  };
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
