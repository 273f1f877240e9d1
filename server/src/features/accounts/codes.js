// Wrong guesses lock nobody out. Once an address has had its share, six-digit codes stop working for
// it, and its new codes are too long to guess.
import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES, LONG_CODE_DIGITS } from '@lukluk/domain/accounts/schemas';
import { invalidField, Problem } from '@lukluk/domain/api/problem';
import * as argon2 from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { AddressRefused } from '../../plumbing/mail/refusals.js';
import { CODES, CODES_PER_IP, GUESSES_PER_IP, SHORT_CODE_GUESSES } from './limits.js';

/**
 * @typedef {object} Claim someone's claim to an address, which a code proves
 * @property {string} address an e-mail address or a number
 * @property {string} [userId] of the account that is adding it. Without one, the code signs in.
 * @property {string} [deviceKey]
 * @property {string} ip
 * @property {Date} now
 */

const TRIES_PER_CODE = 5;
const CODE_SECONDS = CODE_MINUTES * 60;

export const wrongCode = () => invalidField('code', 'wrong_code', 'is wrong, used or out of date');

/** @returns {Claim} */
export const claimTo = (address, { user, body, ip, now }) => ({
  address,
  userId: user?.id,
  deviceKey: body.deviceKey,
  ip,
  now,
});

// A code that confirms an address for one user must neither sign in nor confirm another address.
const keyOf = ({ address, userId, deviceKey = '' }) => ({
  subject: userId ? `confirm ${address} for ${userId}` : address,
  deviceKey,
});

// In this order, one IP address cannot use up what all of them share.
const counts = ({ fromOne, fromAll }, { address, ip }) => [
  [fromOne, `${address} ${ip}`],
  [fromAll, address],
];

async function digitsFor(rateLimits, claim) {
  for (const count of counts(SHORT_CODE_GUESSES, claim)) {
    if (await rateLimits.isSpent(...count)) return LONG_CODE_DIGITS;
  }
  return CODE_DIGITS;
}

export async function allowCode({ rateLimits }, claim) {
  await rateLimits.spend(CODES_PER_IP, claim.ip);
  for (const count of counts(CODES, claim)) await rateLimits.spend(...count);
}

/**
 * Replaces the claim's code, and hands `{ code, minutes }` to `send`. It goes out directly, since
 * the job queue would keep it in clear.
 */
export async function issueCode({ db, rateLimits, logger }, claim, send) {
  const digits = await digitsFor(rateLimits, claim);
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const stored = {
    ...keyOf(claim),
    // A fast hash would hide nothing: there are only a million codes to try.
    codeHash: await argon2.hash(code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: new Date(claim.now.getTime() + CODE_SECONDS * 1000),
  };
  await db.rows(sql`
    insert into one_time_codes ${insertion(stored)}
    on conflict (subject, device_key) do update set (code_hash, tries_left, expires_at)
      = (excluded.code_hash, excluded.tries_left, excluded.expires_at)`);
  try {
    await send({ code, minutes: CODE_MINUTES });
  } catch (err) {
    if (err instanceof AddressRefused)
      throw invalidField('email', 'undeliverable', 'cannot receive mail');
    logger.error({ err }, 'code not sent');
    throw new Problem(503, 'code_not_sent', 'The code could not be sent. Try again shortly.');
  }
  return { expiresInSeconds: CODE_SECONDS, digits };
}

/** Uses up the claim's code, or throws. Call it outside transactions: a wrong try must count. */
export async function redeemCode({ db, rateLimits }, claim, code) {
  const { subject, deviceKey } = keyOf(claim);
  const isOfClaim = sql`subject = ${subject} and device_key = ${deviceKey}`;
  const guesses = counts(SHORT_CODE_GUESSES, claim);
  await rateLimits.spend(GUESSES_PER_IP, claim.ip);
  const live = await db.row(sql`
    update one_time_codes set tries_left = tries_left - 1
    where ${isOfClaim} and tries_left > 0 and expires_at > ${claim.now}
    returning code_hash`);
  // With no code to hit, a guess has no chance, and so does not count against the address.
  if (!live) throw wrongCode();
  if (code.length === CODE_DIGITS) for (const count of guesses) await rateLimits.spend(...count);
  if (!(await argon2.verify(live.codeHash, code))) throw wrongCode();

  // Of two calls with the right code, only one finds it still there.
  const used = await db.row(sql`
    delete from one_time_codes where ${isOfClaim} and code_hash = ${live.codeHash} returning subject`);
  if (!used) throw wrongCode();
  for (const count of [...counts(CODES, claim), ...guesses]) await rateLimits.reset(...count);
}

export const deleteExpiredCodes = (db, now) =>
  db.rows(sql`delete from one_time_codes where expires_at < ${now}`);
