// Every way of accepting a quotation. It becomes the choice of each comparison that holds it.
import { notFound } from '@lukluk/domain/api/problem';
import {
  allowsBuyingTwice,
  requireBoughtOnce,
  rivalsOf,
} from '@lukluk/domain/comparisons/buyingOnce';
import { partsOf } from '@lukluk/domain/comparisons/parts';
import sql from 'sql-template-tag';
import { lockUser } from '../accounts/users.js';
import { closeRequests, decide } from '../quotes/decisions.js';
import { findRequests, lockRequests } from '../quotes/requests.js';
import { findComparisonsWith, withRequests } from './comparisons.js';

/** The shopper's `requestIds` with the comparisons that hold them. `find` reads or locks requests. */
async function findWithRivals(db, find, { shopperId, requestIds }, now) {
  const stored = await findComparisonsWith(db, shopperId, requestIds);
  const all = await find(db, [...requestIds, ...stored.flatMap((each) => each.requestIds)], now);
  const requests = requestIds.map((requestId) => all.find(({ id }) => id === requestId));
  if (requests.some((request) => request?.shopperId !== shopperId)) throw notFound('request');
  return { requests, comparisons: stored.map((comparison) => withRequests(comparison, all)) };
}

async function lockWithRivals(tx, which, now) {
  await lockUser(tx, which.shopperId);
  return findWithRivals(tx, lockRequests, which, now);
}

/** Makes an order of each of the locked `requests`, from the part at the same position. */
async function placeOrders(tx, { requests, comparisons }, { parts, buyTwice, ...buyer }, context) {
  const accepted = [];
  for (const [index, request] of requests.entries()) {
    const decision = { ...buyer, ...parts[index], action: 'accept' };
    accepted.push(await decide(tx, request, decision, context));
  }
  if (!buyTwice) requireBoughtOnce(comparisons, accepted, context.now);
  await tx.rows(sql`
    update comparison_requests set chosen = true
    where request_id = any(${accepted.map(({ id }) => id)})`);
  return accepted;
}

function closeRivals(tx, { requests, comparisons }, context) {
  const rivals = new Set(comparisons.flatMap((comparison) => comparison.requests));
  for (const request of requests) rivals.delete(request);
  return closeRequests(tx, rivals, context);
}

/** Accepts one offer or several parts and, with `closeOthers`, closes the rest: all of it, or none. */
export async function acceptOffer(
  tx,
  { shopperId, comparisonId, closeOthers, ...choice },
  context,
) {
  const requestIds = (choice.parts ?? [choice]).map(({ requestId }) => requestId);
  const locked = await lockWithRivals(tx, { shopperId, requestIds }, context.now);
  const comparison = locked.comparisons.find(({ id }) => id === comparisonId);
  if (!comparison) throw notFound('comparison');

  const parts = partsOf(comparison, choice, context.now);
  await placeOrders(tx, locked, { ...choice, parts, buyTwice: allowsBuyingTwice(choice) }, context);
  if (closeOthers) await closeRivals(tx, { ...locked, comparisons: [comparison] }, context);
}

export async function acceptQuotation(tx, { shopperId, requestId, closeOthers, ...body }, context) {
  const locked = await lockWithRivals(tx, { shopperId, requestIds: [requestId] }, context.now);
  const choice = { ...body, parts: [body], buyTwice: allowsBuyingTwice(body) };
  const [accepted] = await placeOrders(tx, locked, choice, context);
  if (closeOthers) await closeRivals(tx, locked, context);
  return accepted;
}

export async function readRivals(db, { shopperId, requestId }, now) {
  const found = await findWithRivals(db, findRequests, { shopperId, requestIds: [requestId] }, now);
  return rivalsOf(found.requests[0], found.comparisons, now);
}
