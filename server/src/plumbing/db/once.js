// Creating once for each Idempotency-Key. The key is stored in the transaction that creates, so
// after a crash there are both or neither.
import { hash } from 'node:crypto';
import { keyReused } from '@lukluk/domain/api/idempotency';
import { daysAfter } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { lockByName } from './locks.js';

// A reply may hold names and addresses, so it is not kept for ever.
const REPLY_DAYS = 30;

/**
 * @typedef {object} Attempt one try at creating something
 * @property {string} userId
 * @property {string} [key] without one, every try creates
 * @property {string} path of the route, with its parameters filled in
 * @property {*} input JSON that is the same in a retry
 * @property {Date} now
 */

async function once(tx, { userId, key, path, input }, create, expiresAt) {
  if (!key) return create();
  const fingerprint = hash('sha256', JSON.stringify(input));

  // Two tries with one key take turns here, so the second finds what the first created.
  await lockByName(tx, `key ${key}`, userId);
  const first = await tx.row(
    sql`select * from idempotency_keys where user_id = ${userId} and key = ${key}`,
  );
  if (first && first.path !== path) throw keyReused();
  if (first && first.fingerprint !== fingerprint) throw keyReused(first.result);
  if (first) return first.result;

  const result = await create();
  // The account may have been deleted since the call began.
  await tx.rows(sql`
    insert into idempotency_keys (user_id, key, path, fingerprint, result, expires_at)
    select id, ${key}, ${path}, ${fingerprint}, ${JSON.stringify(result)}, ${expiresAt}
    from users where id = ${userId} for key share`);
  return result;
}

/** The reply that `create()` gives, or the one that it gave to an earlier try. */
export async function replyOnce(tx, attempt, create) {
  const expiresAt = daysAfter(attempt.now, REPLY_DAYS);
  const result = await once(tx, attempt, async () => ({ firstReply: await create() }), expiresAt);
  return result.firstReply;
}

/** The same for a `create()` that gives only ids, such as `{ requestId }`. Its key never expires. */
export const idsOnce = (tx, attempt, create) => once(tx, attempt, create, null);

export const deleteExpiredReplies = (db, now) =>
  db.rows(sql`delete from idempotency_keys where expires_at <= ${now}`);
