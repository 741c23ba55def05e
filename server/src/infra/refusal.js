/** A request that is turned down on purpose. Its message is written for the person who asked. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** A broken rule or bad input. `details.field` puts the message beside that field in a form. */
export function invalid(code, message, details) {
  return new Refusal(422, code, message, details);
}

export function conflict(code, message, details) {
  return new Refusal(409, code, message, details);
}

/** Also the answer for a record that exists but that the caller may not see. */
export function notFound(what) {
  return new Refusal(404, 'not_found', `${what} not found`);
}

export function forbidden(code, message) {
  return new Refusal(403, code, message);
}

/** What `work` returns, or else its refusal as a value, so that the rest of a batch goes on. */
export function orRefusal(work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
