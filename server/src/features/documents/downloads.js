// A drawn document waits here for a browser, which can follow a link but cannot sign it.
import { pathOf } from '@lukluk/domain/api/endpoint';
import { notFound } from '@lukluk/domain/api/problem';
import { getDownload } from '@lukluk/domain/documents/endpoints';
import sql from 'sql-template-tag';
import { sessionKey } from '../accounts/sessions.js';
import { newToken } from './tokens.js';

const KEPT_MS = 15 * 60 * 1000;

export async function keepDownload(db, { name, bytes }, { token: sessionToken, now }) {
  const token = newToken();
  const expiresAt = new Date(now.getTime() + KEPT_MS);
  // The session may have ended during the drawing. Nothing is kept then.
  await db.rows(sql`
    insert into downloads (token, session_key, name, bytes, expires_at)
    select ${token}, token_hash, ${name}, ${bytes}, ${expiresAt}
    from sessions where token_hash = ${sessionKey(sessionToken)} for key share`);
  return { path: `/api${pathOf(getDownload, { token, name })}` };
}

export async function readDownload(db, { token, name }, now) {
  const download = await db.row(sql`
    select name, bytes from downloads
    where token = ${token} and name = ${name} and expires_at > ${now}`);
  if (!download) throw notFound('download');
  return download;
}

export const deleteExpiredDownloads = (db, now) =>
  db.rows(sql`delete from downloads where expires_at < ${now}`);
