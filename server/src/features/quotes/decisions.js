import { notFound } from '@lukluk/domain/api/problem';
import { requireAllowed } from '@lukluk/domain/quotes/guards';
import { closingAction, TRANSITIONS } from '@lukluk/domain/quotes/states';
import sql from 'sql-template-tag';
import { tellShop } from './notices.js';
import { lockRequests } from './requests.js';

/** Accepts, declines or cancels a request that the caller has locked, and tells the shop. */
export async function decide(tx, request, decision, { now, publicUrl }) {
  requireAllowed(request, decision, now);
  const state = TRANSITIONS[decision.action].to;
  await tx.rows(
    sql`update quote_requests set state = ${state}, closed_at = ${now} where id = ${request.id}`,
  );
  const decided = { ...request, state, closedAt: now.toISOString(), unread: false };
  await tellShop(tx, decided, publicUrl);
  return decided;
}

export async function decideOwnRequest(tx, { shopperId, requestId, ...decision }, context) {
  const [request] = await lockRequests(tx, [requestId], context.now);
  if (request?.shopperId !== shopperId) throw notFound('request');
  return decide(tx, request, decision, context);
}

/** Of requests that the caller has locked, declines the quoted and cancels those still waiting. */
export async function closeRequests(tx, requests, context) {
  for (const request of requests) {
    const action = closingAction(request, context.now);
    if (action) await decide(tx, request, { action }, context);
  }
}

/** Before an account is deleted: no shop is left waiting for its answer. */
export async function closeRequestsOfShopper(tx, shopperId, context) {
  await tx.rows(sql`select from users where id = ${shopperId} for update`);
  const open = await tx.rows(sql`
    select id from quote_requests
    where shopper_id = ${shopperId} and state in ('submitted', 'quoted')`);
  const ids = open.map(({ id }) => id);
  await closeRequests(tx, await lockRequests(tx, ids, context.now), context);
}

/** Before a shop is deleted: cancels its submitted requests and expires its quoted ones. */
export async function closeRequestsOfShop(tx, businessId, now) {
  // Waits for requests that are being sent, and keeps out new ones.
  await tx.rows(sql`select from businesses where id = ${businessId} for update`);
  await tx.rows(sql`
    update quote_requests set state = 'cancelled', closed_at = ${now}
    where business_id = ${businessId} and state = 'submitted'`);
  await tx.rows(sql`
    update quote_requests set state = 'expired', expires_at = least(expires_at, ${now})
    where business_id = ${businessId} and state = 'quoted'`);
}
