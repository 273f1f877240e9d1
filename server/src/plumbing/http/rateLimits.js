import { hash } from 'node:crypto';
import { tooManyRequests } from '@lukluk/domain/api/problem';
import memoize from 'lodash/memoize.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';
import { addressKeysOf } from '../addressKeys.js';
import { DatabaseUnavailable } from '../db/failures.js';

/**
 * Counts in PostgreSQL, so that a limit holds across servers. A limit is a constant of the feature
 * that it guards: `{ name, times, perSeconds }`.
 */
export function createRateLimits({ pool }) {
  const limiterFor = memoize(
    ({ name, times, perSeconds }) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: times,
        duration: perSeconds,
      }),
    JSON.stringify,
  );
  // Hashed, since subjects are addresses and phone numbers.
  const keyOf = (subject) => hash('sha256', String(subject), 'base64url');

  function explain(refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw new DatabaseUnavailable(refusal);
    throw tooManyRequests(Math.ceil(refusal.msBeforeNext / 1000));
  }

  const spend = (limit, subject, tries = 1) =>
    limiterFor(limit).consume(keyOf(subject), tries).catch(explain);

  return {
    /** Counts tries, or throws a 429. It takes a connection: call it outside transactions. */
    spend,
    /** For acts that reach other people. Deleting the account and making it again resets nothing. */
    spendAsSender: (limit, user, tries) =>
      Promise.all([user.id, ...addressKeysOf(user)].map((key) => spend(limit, key, tries))),
    /** Counts a try, and says whether it is within the limit. */
    allows: (limit, subject) =>
      spend(limit, subject).then(
        () => true,
        (error) => (error.status === 429 ? false : Promise.reject(error)),
      ),
    async isSpent(limit, subject) {
      const count = await limiterFor(limit).get(keyOf(subject)).catch(explain);
      return count?.remainingPoints === 0;
    },
    giveBack: (limit, subject) => limiterFor(limit).reward(keyOf(subject)).catch(explain),
    reset: (limit, subject) => limiterFor(limit).delete(keyOf(subject)).catch(explain),
  };
}

// The limiter goes by the system's clock, whichever clock the server was given.
export const deleteExpiredRateLimits = (db) =>
  db.rows(sql`delete from rate_limits where expire < ${Date.now()}`);
