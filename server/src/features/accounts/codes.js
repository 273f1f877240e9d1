import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@lukluk/domain/accounts/schemas';
import { invalidFields, Problem } from '@lukluk/domain/api/problem';
import * as argon2 from '@node-rs/argon2';
import sql from 'sql-template-tag';
import {
  CODE_GUESSES_PER_SUBJECT,
  CODES_PER_IP,
  CODES_PER_SUBJECT,
  GUESSES_PER_IP,
} from './limits.js';

const TRIES_PER_CODE = 5;
const CODE_SECONDS = CODE_MINUTES * 60;

export const wrongCode = () =>
  invalidFields({ code: { code: 'wrong_code', message: 'is wrong, used or out of date' } });

/**
 * Replaces the subject's code, and hands the new one to `send`. It goes out directly, since the job
 * queue would keep it in clear.
 */
export async function issueCode({ db, rateLimits, logger }, { subject, ip, now }, send) {
  await rateLimits.spend(CODES_PER_IP, ip);
  await rateLimits.spend(CODES_PER_SUBJECT, subject);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  // A fast hash would hide nothing: there are only a million codes to try.
  const codeHash = await argon2.hash(code);
  const expiresAt = new Date(now.getTime() + CODE_SECONDS * 1000);
  await db.rows(sql`
    insert into one_time_codes values (${subject}, ${codeHash}, ${TRIES_PER_CODE}, ${expiresAt})
    on conflict (subject) do update set (code_hash, tries_left, expires_at)
      = (excluded.code_hash, excluded.tries_left, excluded.expires_at)`);
  try {
    await send(code);
  } catch (err) {
    logger.error({ err }, 'code not sent');
    throw new Problem(503, 'code_not_sent', 'The code could not be sent. Try again shortly.');
  }
  return { expiresInSeconds: CODE_SECONDS };
}

/** Uses up the subject's code, or throws. Call it outside transactions: a wrong try must count. */
export async function redeemCode({ db, rateLimits }, { subject, ip, now }, code) {
  await rateLimits.spend(GUESSES_PER_IP, ip);
  await rateLimits.spend(CODE_GUESSES_PER_SUBJECT, subject);
  const live = await db.row(sql`
    update one_time_codes set tries_left = tries_left - 1
    where subject = ${subject} and tries_left > 0 and expires_at > ${now}
    returning code_hash`);
  if (!live || !(await argon2.verify(live.codeHash, code))) throw wrongCode();

  // Of two calls with the right code, only one finds it still there.
  const used = await db.row(sql`
    delete from one_time_codes where subject = ${subject} and code_hash = ${live.codeHash}
    returning subject`);
  if (!used) throw wrongCode();
  await rateLimits.reset(CODES_PER_SUBJECT, subject);
  await rateLimits.reset(CODE_GUESSES_PER_SUBJECT, subject);
}

export const deleteExpiredCodes = (db, now) =>
  db.rows(sql`delete from one_time_codes where expires_at < ${now}`);
