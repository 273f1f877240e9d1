import { composeMail } from './mail/composeMail.js';
import { queueMail } from './mail/mailQueue.js';

/**
 * Tells a user that something happened, if and only if the transaction commits. Features say what;
 * this chooses how it reaches them.
 *
 * @param {{ email: ?string, phone: string, language: string }} reader
 * @param {string} key of the notice in the `messages` strings
 */
export async function sendNotice(tx, { email, language }, key, facts) {
  if (email) await queueMail(tx, { to: email, ...composeMail(language, key, facts) });
}
