import { IDEMPOTENCY_HEADER, requestHeaders } from '@lukluk/domain/quotes/inputs';
import { parseInput } from './route.js';

export const idempotencyKeyOf = (request) =>
  parseInput(requestHeaders, request.headers)[IDEMPOTENCY_HEADER];
