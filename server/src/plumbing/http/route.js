import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { pathOf, SERVER_TIME_HEADER } from '@lukluk/domain/api/endpoint';
import { IDEMPOTENCY_HEADER, idempotencyHeaders } from '@lukluk/domain/api/idempotency';
import { accessDenied, invalidFields, notFound, signInRequired } from '@lukluk/domain/api/problem';
import { PERMISSIONS } from '@lukluk/domain/businesses/roles';
import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { isId, isStorable } from '@lukluk/domain/validation/fields';
import express from 'express';
import { replyOnce } from '../db/once.js';
import { asCaller } from './callers.js';
import { requireCaller } from './leaving.js';
import { replySchemaOf } from './replies.js';

const MAX_BODY_BYTES = 1024 * 1024;

// Whatever its declared type, a body is read as JSON: ignoring it would drop an edit in silence.
const readJson = promisify(express.json({ limit: MAX_BODY_BYTES, type: () => true }));

/**
 * Pairs an endpoint with its handler. The handler gets one checked call,
 * `{ params, query, body, now, token, user, membership, request, response }`, and returns the reply.
 * To send anything but JSON, it writes to `response` itself.
 *
 * Where the endpoint `creates`, the handler runs once for each Idempotency-Key. The call then has
 * `tx`, the transaction that stores the key, and the handler uses no other connection.
 *
 * @param {object} [options]
 * @param {Function} [options.businessOf] `(call)`: the shop in which the permission is checked
 * @param {Function} [options.prepare] `(call)`: what goes before that transaction, such as a rate
 *   limit or an upload. Its result is `call.prepared`.
 * @param {boolean} [options.ownTransaction] the call has an `attempt` in place of `tx`, for a handler
 *   that takes it to db/once.js itself
 */
export const route = (endpoint, handle, options) => ({
  endpoint,
  handle,
  businessOf: ({ params }) => params.businessId,
  ...options,
});

export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalidFields(fieldFaults(error));
  return data;
}

export function checkParams(params) {
  for (const [name, value] of Object.entries(params)) {
    if (!(name.endsWith('Id') ? isId(value) : isStorable(value))) throw notFound();
  }
  return params;
}

async function authenticate(guards, { request, now }) {
  const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  const user = token && (await guards.findUser(token, now));
  if (!user) throw signInRequired();
  return { token, user };
}

const attemptOf = (endpoint, { request, user, params, query, body, now }) => ({
  userId: user.id,
  key: parseInput(idempotencyHeaders, request.headers)[IDEMPOTENCY_HEADER],
  path: pathOf(endpoint, params),
  input: [query, body, request.file && hash('sha256', request.file.buffer)],
  now,
});

async function authorize({ endpoint, businessOf }, call, guards) {
  if (!(endpoint.access in PERMISSIONS)) return;
  const businessId = await businessOf(call);
  const asked = { userId: call.user.id, businessId, permission: endpoint.access };
  call.membership = await guards.requirePermission(asked);
}

async function readInput({ endpoint }, call) {
  const { request, response } = call;
  if (endpoint.query) call.query = parseInput(endpoint.query, request.query);
  if (!endpoint.body) return;
  requireCaller(request);
  await readJson(request, response);
  call.body = parseInput(endpoint.body, request.body ?? {});
}

/** What the route's handler makes of a checked call, as its endpoint declares it. */
export async function runHandler({ endpoint, handle }, call) {
  const result = await handle(call);
  return replySchemaOf(endpoint)?.parse(result);
}

async function replyTo(served, call, db) {
  const { endpoint, prepare, ownTransaction } = served;
  if (prepare) call.prepared = await prepare(call);
  if (!endpoint.creates) return runHandler(served, call);
  const attempt = attemptOf(endpoint, call);
  if (ownTransaction) return runHandler(served, { ...call, attempt });
  const reply = await db.transaction((tx) =>
    replyOnce(tx, attempt, () => runHandler(served, { ...call, tx })),
  );
  // A reply that an earlier release kept gains today's defaults. One that cannot goes as it was.
  return endpoint.reply?.safeParse(reply).data ?? reply;
}

/** The Express handler of a route: who is calling, what they sent, whether they may, the reply. */
export function serve(served, guards, { clock, db }) {
  const { endpoint } = served;
  const isPublic = endpoint.access === 'public';
  // A stranger is refused before their input is judged, unless only the input names the shop.
  const checks = endpoint.path.includes(':') ? [authorize, readInput] : [readInput, authorize];

  return async (request, response) => {
    const call = { request, response, now: clock.now() };
    response.setHeader(SERVER_TIME_HEADER, call.now.toISOString());
    // Public replies are revalidated by ETag, which saves data and never serves a stale price.
    response.setHeader('cache-control', isPublic ? 'no-cache' : 'no-store');

    if (!isPublic) Object.assign(call, await authenticate(guards, call));
    if (endpoint.access === 'operator' && !guards.isOperator(call.user)) throw accessDenied();
    call.params = checkParams(request.params);
    for (const check of checks) await check(served, call, guards);

    const reply = await asCaller(db, endpoint, call, () => replyTo(served, call, db));
    if (endpoint.reply) response.status(endpoint.status).json(reply);
    else if (!response.headersSent) response.status(204).end();
  };
}
