import { setMaxListeners } from 'node:events';
import { badRequest } from '@lukluk/domain/api/problem';

export const callerLeft = () => badRequest('caller_left', 'The caller left before its turn came.');

/**
 * Call before reading a body. Once the socket has closed, Express's parser skips the body, which
 * would then pass for an empty one, and multer waits for it for ever.
 */
export function requireCaller(request) {
  if (!request.socket.readable) throw callerLeft();
}

export function signalOfLeaving(response) {
  const leaving = new AbortController();
  setMaxListeners(0, leaving.signal);
  if (response.destroyed) leaving.abort();
  response.once('close', () => response.writableEnded || leaving.abort());
  return leaving.signal;
}
