// Whatever is lost on the way, a press creates one thing. Every Idempotency-Key comes from here.
import { pathOf } from '@lukluk/domain/api/endpoint';
import { IDEMPOTENCY_HEADER } from '@lukluk/domain/api/idempotency';
import { hashKey } from '@tanstack/react-query';
import { isRefusal } from '../api/failures';
import { getRandomBytes } from '../platform/randomBytes';
import { dropAttempts, findAttempt, keepAttempt } from '../stores/attempts';
import { currentOwner } from '../stores/session';

// Much later, the same call is meant as a new one: another copy of a deal, say.
const RETRY_WINDOW_MS = 3600 * 1000;

// The server gives these before it looks at the key, so they say nothing of an earlier try.
const TURNED_AWAY = [401, 429];

// Not `randomUUID`, which browsers offer on HTTPS pages only.
export const randomKey = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

/**
 * Runs `send(attempt)`. The attempt is stored first and, until the server has said yes or no, is
 * sent again as it was: a lost reply neither doubles it nor loses it.
 *
 * @param {object} home where the attempt waits
 * @param {object} [home.unconfirmed] the attempt that is there
 * @param {Function} home.keep `(attempt)`
 * @param {Function} home.drop `(key, owner)`
 * @param {object} fields of a new attempt, beside its key
 */
export async function sendUntilAnswered({ unconfirmed, keep, drop }, fields, send) {
  const owner = currentOwner();
  const attempt = unconfirmed ?? { key: randomKey(), ...fields };
  await keep(attempt);
  try {
    const reply = await send(attempt);
    await drop(attempt.key, owner);
    return reply;
  } catch (error) {
    const isInDoubt = !isRefusal(error) || (unconfirmed && TURNED_AWAY.includes(error.status));
    if (!isInDoubt) await drop(attempt.key, owner);
    throw error;
  }
}

/** A home for `sendUntilAnswered`, which `useAttempt(name)` follows. */
export const attemptNamed = (name) => ({
  unconfirmed: findAttempt(name),
  keep: (attempt) => keepAttempt(name, attempt),
  drop: dropAttempts,
});

function amend(api, { amendedBy }, createdId, { params, ...options }) {
  const idName = amendedBy.path.split(':').at(-1);
  return api.call(amendedBy, { ...options, params: { ...params, [idName]: createdId } });
}

function create(api, endpoint, { key: ownKey, subject, ...given }) {
  const { idempotencyKey: formsKey, createdId, ...fields } = given.body ?? {};
  const options = endpoint.body ? { ...given, body: fields } : given;
  const send = ({ key }) =>
    api.call(endpoint, { ...options, headers: { [IDEMPOTENCY_HEADER]: key } });
  if (createdId) return amend(api, endpoint, createdId, options);
  if (ownKey) return send({ key: ownKey });

  const name = hashKey([pathOf(endpoint, options.params), options.query, subject ?? fields]);
  const key = (endpoint.amendedBy && formsKey) ?? randomKey();
  return sendUntilAnswered(
    attemptNamed(name),
    { key, expiresAt: Date.now() + RETRY_WINDOW_MS },
    send,
  );
}

/**
 * `api`, with a key on every call that creates. A call that is repeated after a lost reply has the
 * same key, also after a reload. Such a call takes two more options: `subject`, which tells one
 * upload from another, and the `key` of an attempt that the caller keeps.
 *
 * `useForm` adds `idempotencyKey` or `createdId` to a body. Neither is sent as part of it.
 */
export const creatingOnce = (api) => ({
  ...api,
  call: (endpoint, options = {}) =>
    endpoint.creates ? create(api, endpoint, options) : api.call(endpoint, options),
});
