import { MailRefused } from './refusals.js';

// Nobody waits for it, and giving up on a slow server could send it twice.
const WITHIN_MS = 60_000;

/** Sends a queued e-mail. It throws only where the queue should try again. */
export async function deliver({ mailer, logger }, message) {
  try {
    await mailer.send(message, { withinMs: WITHIN_MS });
  } catch (err) {
    if (!(err instanceof MailRefused)) throw err;
    logger.warn({ err }, 'e-mail refused for good');
  }
}
