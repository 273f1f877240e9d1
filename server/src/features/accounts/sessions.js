import { hash, randomBytes } from 'node:crypto';
import { Problem, signInRequired } from '@lukluk/domain/api/problem';
import { daysAfter, daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { USER_COLUMNS } from './users.js';

const SESSION_DAYS = 90;

export const sessionKey = (token) => hash('sha256', token, 'buffer');

const noteUse = (db, userId, now) =>
  db.rows(sql`update users set last_used_at = ${now} where id = ${userId}`);

export async function createSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = daysAfter(now, SESSION_DAYS);
  const session = await db.row(sql`
    insert into sessions select ${sessionKey(token)}, id, ${expiresAt}
    from users where id = ${userId} and not suspended returning user_id`);
  if (!session) throw new Problem(403, 'account_suspended', 'This account is suspended.');
  await noteUse(db, userId, now);
  return token;
}

/** The session of a deleted account is refused as such, so that its device erases what it holds. */
export async function findSessionUser(db, token, now) {
  const key = sessionKey(token);
  const user = await db.row(
    sql`
      select ${USER_COLUMNS}, u.last_used_at
      from sessions s join users u on u.id = s.user_id
      where s.token_hash = ${key} and s.expires_at > ${now}`,
    { prepared: true },
  );
  const erased = sql`select from erased_sessions where token_hash = ${key}`;
  if (!user && (await db.row(erased))) throw signInRequired({ accountDeleted: true });
  // Once a day, so that reading writes next to nothing.
  if (user && new Date(user.lastUsedAt) < daysBefore(now, 1)) await noteUse(db, user.id, now);
  return user;
}

/** Call before the account is deleted, which takes its sessions with it. */
export const markSessionsErased = (tx, userId) =>
  tx.rows(sql`
    insert into erased_sessions
    select token_hash, expires_at from sessions where user_id = ${userId}`);

export const endSession = (db, token) =>
  db.rows(sql`delete from sessions where token_hash = ${sessionKey(token)}`);

export const endOtherSessions = (db, userId, token) =>
  db.rows(
    sql`delete from sessions where user_id = ${userId} and token_hash <> ${sessionKey(token)}`,
  );

export async function deleteExpiredSessions(db, now) {
  await db.rows(sql`delete from sessions where expires_at < ${now}`);
  await db.rows(sql`delete from erased_sessions where expires_at < ${now}`);
}
