import sql from 'sql-template-tag';
import { addressKey } from './addressKeys.js';
import { deleteStaleJobs } from './jobs/queue.js';
import { composeMail } from './mail/composeMail.js';
import { queueMail } from './mail/mailQueue.js';
import { composeText } from './sms/composeText.js';
import { queueText } from './sms/textQueue.js';

/**
 * @typedef {object} NoticeLimit how many notices of one kind a reader gets in a day
 * @property {string} name
 * @property {number} fromOne sender
 * @property {number} [fromAll] senders together
 */

const A_DAY_AGO = sql`now() - interval '1 day'`;

/**
 * Counts a notice, and gives its `priority`, or null if it is past the limit. A sender's hundredth
 * notice of the hour waits behind everyone's ninety-ninth, so a flood delays only itself.
 */
async function takeTurn(tx, address, { sender, limit }) {
  const [from, to] = [sender, address].map(addressKey);
  const { name = null, fromOne = Infinity, fromAll = Infinity } = limit ?? {};
  const sent = await tx.row(
    sql`
      select count(*)::int as from_all, count(*) filter (where sender = ${from})::int as from_one, (
        select count(*)::int from sent_notices
        where sender = ${from} and sent_at > now() - interval '1 hour') as priority
      from sent_notices where reader = ${to} and limit_name = ${name} and sent_at > ${A_DAY_AGO}`,
    { prepared: true },
  );
  if (sent.fromOne >= fromOne || sent.fromAll >= fromAll) return null;
  await tx.rows(sql`insert into sent_notices values (${from}, ${to}, ${name})`, { prepared: true });
  return { priority: sent.priority };
}

/** Texts cost money: they are for readers with no e-mail address, and notices that have an `sms`. */
function chooseChannel({ email, phone, phoneConfirmed, language }, key, facts) {
  if (email) return [queueMail, { to: email, ...composeMail(language, key, facts) }];
  const text = phoneConfirmed && composeText(language, key, facts);
  return text ? [queueText, { to: phone, text }] : [];
}

/**
 * Tells a user that something happened, if and only if the transaction commits. Features say what;
 * this chooses how it reaches them.
 *
 * @param {{ email: ?string, phone: string, phoneConfirmed: boolean, language: string }} reader
 * @param {string} key of the notice in the `messages` strings
 * @param {{ sender: string, limit?: NoticeLimit }} [cause] needed wherever a user could repeat the
 *   act. `sender` is their address, or anything else that they cannot shed.
 */
export async function sendNotice(tx, reader, key, facts, cause) {
  const [queue, message] = chooseChannel(reader, key, facts);
  if (!message) return;
  const turn = cause ? await takeTurn(tx, message.to, cause) : {};
  if (turn) await queue(tx, message, turn);
}

/** A message that could not be delivered holds names and addresses, so it goes too. */
export async function deleteOldNotices(db) {
  await db.rows(sql`delete from sent_notices where sent_at < ${A_DAY_AGO}`);
  await deleteStaleJobs(db, ['sendMail', 'sendText']);
}
