import { randomUUID } from 'node:crypto';

/** Logs each API call by its route's pattern: addresses and bodies can hold what users typed. */
export const logRequests = (logger) => (request, response, next) => {
  const startedAt = performance.now();
  request.id = randomUUID();
  response.setHeader('x-request-id', request.id);
  response.on('finish', () =>
    logger.info({
      requestId: request.id,
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms: Math.round(performance.now() - startedAt),
    }),
  );
  next();
};
