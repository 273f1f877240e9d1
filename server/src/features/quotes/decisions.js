// What a shopper does with a request.
import { notFound } from '@lukluk/domain/api/problem';
import { afterDecision } from '@lukluk/domain/quotes/decisions';
import { isTakenInPart } from '@lukluk/domain/quotes/orders';
import { closingAction, isRefused } from '@lukluk/domain/quotes/states';
import isMatch from 'lodash/isMatch.js';
import { tell } from './notices.js';
import { shopperOf } from './participants.js';
import { lockRequests, updateRequest } from './requests.js';
import { recordEvent } from './timeline.js';

async function lockOwnRequest(tx, { shopperId, requestId }, now) {
  const [request] = await lockRequests(tx, [requestId], now);
  if (request?.shopperId !== shopperId) throw notFound('request');
  return request;
}

/** Accepts, declines or cancels a request that the caller has locked, and tells nobody. */
export async function storeDecision(tx, request, decision, now) {
  const decided = afterDecision(request, decision, now);
  const { state, closedAt, order, organisation, orderNumber } = decided;
  await updateRequest(tx, request, {
    state,
    closedAt,
    organisation,
    orderNumber,
    orderLineIds: order?.lineIds,
    orderTotalVt: order?.totalVt,
  });
  await recordEvent(tx, decided, { kind: state, author: shopperOf(request) }, now);
  return decided;
}

const noticeOf = (request) => (isTakenInPart(request) ? 'acceptedPart' : request.state);

/** The same, and tells the shop, unless it refused the request and so waits for no answer. */
export async function decide(tx, request, decision, context) {
  const decided = await storeDecision(tx, request, decision, context.now);
  if (!isRefused(request)) {
    await tell(tx, decided, { side: 'shop', notice: noticeOf(decided) }, context);
  }
  return decided;
}

export async function decideOwnRequest(tx, { shopperId, requestId, ...decision }, context) {
  const request = await lockOwnRequest(tx, { shopperId, requestId }, context.now);
  return decide(tx, request, decision, context);
}

/** Of requests that the caller has locked, declines the quoted and cancels those still waiting. */
export async function closeRequests(tx, requests, context) {
  for (const request of requests) {
    const action = closingAction(request, context.now);
    if (action) await decide(tx, request, { action }, context);
  }
}

/** In any state, since an order number is often given out only after the purchase is agreed. */
export async function nameBuyer(tx, { shopperId, requestId, ...buyer }, { now }) {
  const request = await lockOwnRequest(tx, { shopperId, requestId }, now);
  if (isMatch(request, buyer)) return request;
  await updateRequest(tx, request, buyer);
  await recordEvent(tx, request, { kind: 'buyer_named', author: shopperOf(request) }, now);
  return { ...request, ...buyer };
}
