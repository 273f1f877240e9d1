/**
 * A refusal that the API explains to its caller. The app translates `code`; `message` is English
 * for programs and logs.
 */
export class Problem extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'Problem';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const badRequest = (code, message, details) => new Problem(400, code, message, details);

/** A 400 that forms show beside their fields. `fields` maps a path to `{ code, message }`. */
export function invalidFields(fields) {
  const summary = Object.entries(fields).map(([path, { message }]) => `${path}: ${message}`);
  return badRequest('invalid_input', summary.join('; '), { fields });
}

export const invalidField = (path, code, message, values) =>
  invalidFields({ [path]: { code, message, ...values } });

export const signInRequired = (details) =>
  new Problem(401, 'sign_in_required', 'Sign in to continue.', details);

export const accessDenied = () => new Problem(403, 'access_denied', 'Access denied.');

export const notFound = (what = 'address') => new Problem(404, 'not_found', `No such ${what}.`);

export const conflict = (code, message, details) => new Problem(409, code, message, details);

/** `current` is the stored object, so that a form can go on from its version. */
export const staleVersion = (current) =>
  conflict('stale_version', 'Someone else changed this since you opened it.', { current });

export const tooLarge = (code, message, details) => new Problem(413, code, message, details);

export const tooManyRequests = (retryAfterSeconds) =>
  new Problem(429, 'too_many_requests', 'Too many tries. Wait, then try again.', {
    retryAfterSeconds,
  });

export const unavailable = () =>
  new Problem(503, 'unavailable', 'Lukluk is unavailable for a moment. Try again.');
