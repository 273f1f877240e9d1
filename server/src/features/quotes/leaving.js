// Before a shop or an account is deleted: its open requests are closed, and nobody is left waiting.
import { closingAction, isRefused } from '@lukluk/domain/quotes/states';
import { otherSide } from '@lukluk/domain/quotes/timeline';
import sql from 'sql-template-tag';
import { storeDecision } from './decisions.js';
import { isUnfinished } from './filters.js';
import { tell } from './notices.js';
import { shopperOf } from './participants.js';
import { findRequests, updateRequest } from './requests.js';
import { recordEvent } from './timeline.js';

const NOTICES = {
  shop: { open: 'shopLeft', ordered: 'shopLeftOrder' },
  shopper: { open: 'shopperLeft', ordered: 'shopperLeftOrder' },
};

async function lockUnfinished(tx, belongs, now) {
  const rows = await tx.rows(sql`
    select id from quote_requests r where ${belongs} and ${isUnfinished(now)}
    order by id for no key update`);
  const ids = rows.map(({ id }) => id);
  return findRequests(tx, ids, now);
}

async function takeLeave(tx, request, author, context) {
  await recordEvent(tx, request, { kind: 'left', author }, context.now);
  if (isRefused(request)) return;
  const notice = NOTICES[author.side][request.order ? 'ordered' : 'open'];
  await tell(tx, request, { side: otherSide(author.side), notice }, context);
}

/** Cancels the shopper's submitted requests, and declines the quoted ones. */
export async function closeRequestsOfShopper(tx, shopperId, context) {
  const { now } = context;
  await tx.rows(sql`select from users where id = ${shopperId} for update`);
  for (const request of await lockUnfinished(tx, sql`shopper_id = ${shopperId}`, now)) {
    const action = closingAction(request, now);
    if (action) await storeDecision(tx, request, { action }, now);
    await takeLeave(tx, request, shopperOf(request), context);
  }
}

/** Cancels the shop's submitted requests, and expires the quoted ones. `author` is deleting it. */
export async function closeRequestsOfShop(tx, { businessId, author }, context) {
  const { now } = context;
  const closings = {
    submitted: { state: 'cancelled', closedAt: now },
    quoted: { state: 'expired', expiresAt: now },
  };
  // Waits for requests that are being sent, and keeps out new ones.
  await tx.rows(sql`select from businesses where id = ${businessId} for update`);
  for (const request of await lockUnfinished(tx, sql`business_id = ${businessId}`, now)) {
    if (!request.order) await updateRequest(tx, request, closings[request.state]);
    await takeLeave(tx, request, author, context);
  }
}
