import { randomUUID } from 'node:crypto';
import { invalidFields } from '@lukluk/domain/api/problem';
import * as argon2 from '@node-rs/argon2';
import once from 'lodash/once.js';
import sql from 'sql-template-tag';
import { GUESSES_PER_IP, PASSWORD_GUESSES_PER_EMAIL } from './limits.js';
import { endOtherSessions } from './sessions.js';
import { lockUser, requireEmail, updateUser } from './users.js';

// Checked in place of a missing password, so that a refusal takes as long with or without an account.
const decoyHash = once(() => argon2.hash(randomUUID()));

/** The account's `{ id, passwordHash }` if this is its password, and otherwise undefined. */
export async function checkPassword({ db, rateLimits }, { email, password, ip }) {
  await rateLimits.spend(GUESSES_PER_IP, ip);
  await rateLimits.spend(PASSWORD_GUESSES_PER_EMAIL, email);
  const account = await db.row(sql`select id, password_hash from users where email = ${email}`);
  const isRight = await argon2.verify(account?.passwordHash ?? (await decoyHash()), password);
  if (!isRight) return undefined;
  await rateLimits.reset(PASSWORD_GUESSES_PER_EMAIL, email);
  return account;
}

/** Stores a password, and signs the user out everywhere but in this session. */
export async function storePassword({ db, rateLimits }, { user, token }, password) {
  const passwordHash = await argon2.hash(password);
  await rateLimits.reset(PASSWORD_GUESSES_PER_EMAIL, user.email);
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    await endOtherSessions(tx, user.id, token);
    return updateUser(tx, user.id, { passwordHash });
  });
}

export async function changePassword(services, { user, token, body, ip }) {
  requireEmail(user);
  const current = { email: user.email, password: body.currentPassword ?? '', ip };
  if (user.hasPassword && !(await checkPassword(services, current))) {
    throw invalidFields({
      currentPassword: { code: 'wrong_password', message: 'is not your password' },
    });
  }
  return storePassword(services, { user, token }, body.password);
}
