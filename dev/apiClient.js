import { Problem } from '@lukluk/domain/api/problem';
import { createSession } from '@lukluk/server/features/accounts/sessions';
import { insertion } from '@lukluk/server/plumbing/db/fragments';
import sql from 'sql-template-tag';

/** Calls the API as a guest or with a token. A refusal is thrown as a Problem. */
export function apiClient(serverUrl, token) {
  function send(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${serverUrl}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  const call = (method) => async (path, body, headers) => {
    const response = await send(method, path, body, headers);
    if (response.status === 204) return undefined;
    const reply = await response.json();
    if (response.ok) return reply;
    const { code, message, ...details } = reply.error;
    throw new Problem(response.status, code, message, details);
  };

  return {
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** Creates an account without the e-mailed code, and returns a client that is signed in to it. */
export async function createAccount({ url, services: { db, clock } }, fields) {
  const user = await db.row(
    sql`insert into users ${insertion(fields)} returning id, email, name, phone, language`,
  );
  const token = await createSession(db, user.id, clock.now());
  return { user, token, ...apiClient(url, token) };
}
