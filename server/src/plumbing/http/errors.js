import { badRequest, notFound, Problem, tooLarge, unavailable } from '@lukluk/domain/api/problem';
import { DatabaseUnavailable, WaitEnded } from '../db/failures.js';

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error instanceof DatabaseUnavailable) return unavailable();
  // Express and its parsers give a 4xx status to what the caller got wrong.
  if (error.status === 404) return notFound();
  if (error.status === 413) {
    return tooLarge('body_too_large', `The body is over ${error.limit} bytes.`);
  }
  if (error.status >= 400 && error.status < 500) {
    return badRequest('unreadable_request', `The request cannot be read: ${error.message}`);
  }
  return new Problem(500, 'server_error', 'Something went wrong on our side.');
}

/** Writes every error reply. */
export const replyWithError = (logger) => (error, request, response, next) => {
  const { status, code, message, details } = toProblem(error);
  const isAbandoned = error instanceof WaitEnded && response.destroyed;
  if (status >= 500 && !isAbandoned)
    logger.error({ requestId: request.id, err: error }, 'request failed');
  if (response.headersSent) return next(error);
  if (details.retryAfterSeconds) response.set('retry-after', details.retryAfterSeconds);
  response.set('cache-control', 'no-store');
  response.status(status).json({ error: { code, message, ...details } });
};
