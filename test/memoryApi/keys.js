import { IDEMPOTENCY_HEADER, keyReused } from '@lukluk/domain/api/idempotency';

/** Returns a function that runs a handler once for each key. */
export function createKeyLedger() {
  const firstTries = new Map();
  return async (endpoint, headers, input, handle) => {
    const key = headers?.[IDEMPOTENCY_HEADER];
    if (!endpoint.creates || !key) return handle(input);

    const fingerprint = JSON.stringify(input);
    if (!firstTries.has(key))
      firstTries.set(key, { fingerprint, reply: { ...(await handle(input)) } });
    const first = firstTries.get(key);
    if (first.fingerprint !== fingerprint) throw keyReused({ firstReply: first.reply });
    return first.reply;
  };
}
