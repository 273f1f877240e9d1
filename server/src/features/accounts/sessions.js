import { hash, randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { USER_COLUMNS } from './users.js';

const SESSION_MS = 90 * 24 * 60 * 60 * 1000;

export const sessionKey = (token) => hash('sha256', token, 'buffer');

export async function createSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + SESSION_MS);
  await db.rows(sql`insert into sessions values (${sessionKey(token)}, ${userId}, ${expiresAt})`);
  return token;
}

export const findSessionUser = (db, token, now) =>
  db.row(
    sql`
      select ${USER_COLUMNS}
      from sessions s join users u on u.id = s.user_id
      where s.token_hash = ${sessionKey(token)} and s.expires_at > ${now}`,
    { prepared: true },
  );

export const endSession = (db, token) =>
  db.rows(sql`delete from sessions where token_hash = ${sessionKey(token)}`);

export const endOtherSessions = (db, userId, token) =>
  db.rows(
    sql`delete from sessions where user_id = ${userId} and token_hash <> ${sessionKey(token)}`,
  );

export const deleteExpiredSessions = (db, now) =>
  db.rows(sql`delete from sessions where expires_at < ${now}`);
