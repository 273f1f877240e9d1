import { keyOfPart } from '@lukluk/domain/api/idempotency';
import { conflict, Problem } from '@lukluk/domain/api/problem';
import { MIN_OFFERS } from '@lukluk/domain/comparisons/limits';
import { addMatchedLines } from '@lukluk/domain/comparisons/rowEdits';
import { isOpenRequest, repeatsRequest } from '@lukluk/domain/lists/askedSoFar';
import sql from 'sql-template-tag';
import { idsOnce } from '../../plumbing/db/once.js';
import { lockUser } from '../accounts/users.js';
import { createRequest } from '../quotes/sending.js';
import { lockComparison } from './comparisons.js';
import { insertComparison, requireOwnRequests, saveComparison } from './editing.js';

// Each request has a key of its own, by which a cart can confirm its request alone.
const attemptAt = (part, attempt) => ({ ...attempt, key: keyOfPart(attempt.key, part) });

const openAt = (requests, { businessId }, now) =>
  requests.filter((request) => request.businessId === businessId && isOpenRequest(request, now));

/**
 * The comparison that the new requests join, if there is one. A stale screen names only the requests
 * that it started from, though it has been used since to ask the same shops.
 */
async function lockJoined(tx, { shopperId, comparisonId, requestIds, asks }, now) {
  if (comparisonId) return lockComparison(tx, { shopperId, comparisonId }, now);
  const made = await tx.row(sql`
    select c.id from comparisons c join comparison_requests cr on cr.comparison_id = c.id
    where c.shopper_id = ${shopperId} and cr.request_id = any(${requestIds})
    group by c.id having count(*) = ${requestIds.length} order by c.id desc limit 1`);
  if (!made) return null;
  const comparison = await lockComparison(tx, { shopperId, comparisonId: made.id }, now);
  return asks.some(({ request }) => openAt(comparison.requests, request, now).length > 0)
    ? comparison
    : null;
}

/** A shop whose open request is this very one is not asked again: that request stands for it. */
function sendUnlessAsked(tx, asked, { earlier, attempt, onlyNewShops }, context) {
  const open = openAt(earlier, asked, context.now);
  const same = open.find((request) => repeatsRequest(asked, request));
  if (!same && open.length > 0 && onlyNewShops) {
    throw conflict('already_asked', 'That shop has an open request for this list.', {
      requestId: open[0].id,
    });
  }
  return (
    same ?? createRequest(tx, { asked, attempt: attemptAt(asked.businessId, attempt) }, context)
  );
}

/** Sends an ordinary request to each shop. A refusal says which shop it is about. */
async function sendEach(tx, { asks, ...asking }, context) {
  const sent = [];
  for (const { request: asked, matches } of asks) {
    try {
      sent.push({ request: await sendUnlessAsked(tx, asked, asking, context), matches });
    } catch (error) {
      if (error instanceof Problem) error.details.businessId = asked.businessId;
      throw error;
    }
  }
  return sent;
}

const newTo = (comparison, sent) =>
  sent.filter(({ request }) => !comparison.requests.some(({ id }) => id === request.id));

/** A comparison's requests and rows, once those that were `added` have taken their places. */
function withAdded(comparison, added, input) {
  const staying = comparison.requests.filter(({ id }) => !input.replacesRequestIds.includes(id));
  return {
    neededBy: input.neededBy,
    requests: [...staying, ...added.map(({ request }) => request)],
    rows: addMatchedLines(comparison, added, input),
  };
}

/** A new comparison, or the one that an earlier try made, whichever shops it asked. */
async function startComparison(tx, input, { shopper, start, sent }, now) {
  const comparison = { name: input.name, ...withAdded(start, newTo(start, sent), input) };
  if (comparison.requests.length < MIN_OFFERS) return null;
  const attempt = { ...attemptAt('comparison', input.attempt), input: null };
  const { comparisonId } = await idsOnce(tx, attempt, async () => ({
    comparisonId: await insertComparison(tx, shopper, comparison, now),
  }));
  return lockComparison(tx, { shopperId: shopper.id, comparisonId }, now);
}

/** Asks several shops at once and sets their requests side by side: all of it, or none. */
export async function askShops(tx, input, context) {
  const { now } = context;
  const shopper = await lockUser(tx, input.shopperId);
  const joined = await lockJoined(tx, input, now);
  const start = joined ?? { rows: [], requests: await requireOwnRequests(tx, input, now) };
  const sent = await sendEach(tx, { ...input, earlier: start.requests }, context);

  const comparison = joined ?? (await startComparison(tx, input, { shopper, start, sent }, now));
  const added = comparison ? newTo(comparison, sent) : [];
  if (added.length > 0) await saveComparison(tx, comparison, withAdded(comparison, added, input));
  return { comparisonId: comparison?.id ?? null, requests: sent.map(({ request }) => request) };
}
