// A stranger can use up an address's codes, or its guesses at them. A device with a key then signs
// in with the address's long code, which is too long to guess and is sent once for all who ask.
// A caller with no key is pointed to the six-digit code that was sent last.
import { randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  LONG_CODE_DIGITS,
  LONG_CODE_MINUTES,
} from '@lukluk/domain/accounts/schemas';
import { invalidField, Problem } from '@lukluk/domain/api/problem';
import * as argon2 from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { AddressRefused } from '../../plumbing/mail/refusals.js';
import {
  CODES,
  CODES_PER_IP,
  GUESSES_PER_IP,
  LONG_CODE_REQUESTS,
  SHORT_CODE_GUESSES,
} from './limits.js';

/**
 * @typedef {object} Claim someone's claim to an address, which a code proves
 * @property {string} address an e-mail address or a number
 * @property {string} [userId] of the account that is adding it. Without one, the code signs in.
 * @property {string} [deviceKey]
 * @property {string} ip
 * @property {Date} now
 */

/**
 * @typedef {object} Channel how a code reaches an address
 * @property {Function} send `({ code, minutes })`, directly: the job queue would keep it in clear
 * @property {Function} [pay] counts the cost of one message, or throws
 * @property {Array} [limits] its own on the address, each `[limit, subject]`
 */

const TRIES_PER_CODE = 5;
const SHORT_CODE = { digits: CODE_DIGITS, minutes: CODE_MINUTES };
const LONG_CODE = { digits: LONG_CODE_DIGITS, minutes: LONG_CODE_MINUTES };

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

function isLiveFor(claim) {
  const { subject, deviceKey } = keyOf(claim);
  return sql`subject = ${subject} and device_key = ${deviceKey} and expires_at > ${claim.now}`;
}

// In this order, one IP address cannot use up what all of them share.
const counts = ({ fromOne, fromAll }, { address, ip }) => [
  [fromOne, `${address} ${ip}`],
  [fromAll, address],
];

async function drawCode({ digits, minutes }, now) {
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  // A fast hash would hide nothing: there are only a million codes to try.
  const codeHash = await argon2.hash(code);
  const expiresAt = new Date(now.getTime() + minutes * 60_000);
  return { facts: { code, minutes }, stored: { codeHash, expiresAt } };
}

const giveToClaim = (db, claim, stored) =>
  db.rows(sql`
    insert into one_time_codes ${insertion({ ...keyOf(claim), ...stored, triesLeft: TRIES_PER_CODE })}
    on conflict (subject, device_key) do update set (code_hash, tries_left, expires_at)
      = (excluded.code_hash, excluded.tries_left, excluded.expires_at)`);

// No claim has this subject, so nobody can replace the row or use up its tries.
const longCodeSubject = ({ address }) => `long code of ${address}`;

/** Ends a code for every device that holds it, and gives a row for each. */
const withdraw = (db, claim, codeHash) =>
  db.rows(sql`
    delete from one_time_codes
    where subject in (${keyOf(claim).subject}, ${longCodeSubject(claim)}) and code_hash = ${codeHash}
    returning subject`);

async function deliver({ logger }, { send }, facts) {
  try {
    await send(facts);
  } catch (err) {
    if (err instanceof AddressRefused)
      throw invalidField('email', 'undeliverable', 'cannot receive mail');
    logger.error({ err }, 'code not sent');
    throw new Problem(503, 'code_not_sent', 'The code could not be sent. Try again shortly.');
  }
}

const whatIsLeft = ({ expiresAt }, { digits }, { now }) => ({
  expiresInSeconds: Math.ceil((new Date(expiresAt) - now) / 1000),
  digits,
});

async function sendShortCode(services, claim, channel) {
  await channel.pay?.();
  const { facts, stored } = await drawCode(SHORT_CODE, claim.now);
  await giveToClaim(services.db, claim, stored);
  await deliver(services, channel, facts);
  return whatIsLeft(stored, SHORT_CODE, claim);
}

/** Gives the claim tries of its own at the address's long code, which is sent only if none is live. */
async function shareLongCode(services, claim, channel) {
  const { db, rateLimits } = services;
  const subject = longCodeSubject(claim);
  await rateLimits.spend(LONG_CODE_REQUESTS, claim.address);
  const { facts, stored } = await drawCode(LONG_CODE, claim.now);
  await db.rows(
    sql`delete from one_time_codes where subject = ${subject} and expires_at <= ${claim.now}`,
  );
  // The update changes nothing: it has the live row returned.
  const live = await db.row(sql`
    insert into one_time_codes ${insertion({ subject, ...stored, triesLeft: 0 })}
    on conflict (subject, device_key) do update set tries_left = 0 returning code_hash, expires_at`);
  await giveToClaim(db, claim, live);
  if (live.codeHash === stored.codeHash) {
    try {
      await channel.pay?.();
      await deliver(services, channel, facts);
    } catch (error) {
      await withdraw(db, claim, live.codeHash);
      throw error;
    }
  }
  return whatIsLeft(live, LONG_CODE, claim);
}

/** Gives the claim's live code its tries again. Another is sent only once that one has run out. */
async function repeatShortCode(services, claim, channel) {
  const live = await services.db.row(sql`
    update one_time_codes set tries_left = ${TRIES_PER_CODE}
    where ${isLiveFor(claim)} returning expires_at`);
  return live ? whatIsLeft(live, SHORT_CODE, claim) : sendShortCode(services, claim, channel);
}

/** Replaces the claim's code. */
export async function issueCode(services, claim, { limits = [], ...channel }) {
  const { rateLimits } = services;
  const [fromOne, fromAll] = counts(CODES, claim);
  const sendings = [fromOne, fromAll, ...limits];
  await rateLimits.spend(CODES_PER_IP, claim.ip);
  if (claim.deviceKey && !claim.userId) {
    for (const count of [...sendings, ...counts(SHORT_CODE_GUESSES, claim)]) {
      if (await rateLimits.isSpent(...count)) return shareLongCode(services, claim, channel);
    }
  }
  for (const count of [fromOne, ...limits]) await rateLimits.spend(...count);
  if (!claim.userId && (await rateLimits.isSpent(...fromAll)))
    return repeatShortCode(services, claim, channel);
  await rateLimits.spend(...fromAll);
  return sendShortCode(services, claim, channel);
}

/** Uses up the claim's code, or throws. Call it outside transactions: a wrong try must count. */
export async function redeemCode({ db, rateLimits }, claim, code) {
  const guesses = counts(SHORT_CODE_GUESSES, claim);
  await rateLimits.spend(GUESSES_PER_IP, claim.ip);
  const live = await db.row(sql`
    update one_time_codes set tries_left = tries_left - 1
    where ${isLiveFor(claim)} and tries_left > 0
    returning code_hash`);
  // With no code to hit, a guess has no chance, and so does not count against the address.
  if (!live) throw wrongCode();
  if (code.length === CODE_DIGITS) for (const count of guesses) await rateLimits.spend(...count);
  if (!(await argon2.verify(live.codeHash, code))) throw wrongCode();

  // Of two calls with the right code, only one finds it still there.
  const holders = await withdraw(db, claim, live.codeHash);
  if (holders.length === 0) throw wrongCode();
  for (const count of [...counts(CODES, claim), ...guesses]) await rateLimits.reset(...count);
}

export const deleteExpiredCodes = (db, now) =>
  db.rows(sql`delete from one_time_codes where expires_at < ${now}`);
