import { keyOfPart } from '@lukluk/domain/api/idempotency';
import { Problem } from '@lukluk/domain/api/problem';
import { MIN_OFFERS } from '@lukluk/domain/comparisons/limits';
import { addMatchedLines } from '@lukluk/domain/comparisons/rowEdits';
import { idsOnce } from '../../plumbing/db/once.js';
import { lockUser } from '../accounts/users.js';
import { createRequest } from '../quotes/sending.js';
import { lockComparison } from './comparisons.js';
import { insertComparison, requireOwnRequests, saveComparison } from './editing.js';

// Each request has a key of its own, by which a cart can confirm its request alone.
const attemptAt = (part, attempt) => ({ ...attempt, key: keyOfPart(attempt.key, part) });

/** Sends an ordinary request to each shop. A refusal says which shop it is about. */
async function sendEach(tx, { asks, attempt }, context) {
  const sent = [];
  for (const { request: asked, matches } of asks) {
    try {
      const toShop = { asked, attempt: attemptAt(asked.businessId, attempt) };
      sent.push({ request: await createRequest(tx, toShop, context), matches });
    } catch (error) {
      if (error instanceof Problem) error.details.businessId = asked.businessId;
      throw error;
    }
  }
  return sent;
}

/** A comparison's requests and rows, once it has all that were `sent`. */
function withSent(comparison, sent, list) {
  const added = sent.filter(
    ({ request }) => !comparison.requests.some(({ id }) => id === request.id),
  );
  return {
    requests: [...comparison.requests, ...added.map(({ request }) => request)],
    rows: addMatchedLines(comparison, added, list),
  };
}

/** The id of a new comparison, or of the one that an earlier try made, whichever shops it asked. */
async function startComparison(tx, input, { shopper, sent }, now) {
  const start = { rows: [], requests: await requireOwnRequests(tx, input, now) };
  const { name, neededBy } = input;
  const comparison = { name, neededBy, ...withSent(start, sent, input) };
  if (comparison.requests.length < MIN_OFFERS) return null;
  const attempt = { ...attemptAt('comparison', input.attempt), input: null };
  const { comparisonId } = await idsOnce(tx, attempt, async () => ({
    comparisonId: await insertComparison(tx, shopper, comparison, now),
  }));
  return comparisonId;
}

async function joinComparison(tx, { shopperId, comparisonId, neededBy, ...list }, sent, now) {
  const current = await lockComparison(tx, { shopperId, comparisonId }, now);
  const joined = { neededBy, ...withSent(current, sent, list) };
  if (joined.requests.length > current.requests.length) await saveComparison(tx, current, joined);
}

/** Asks several shops at once and sets their requests side by side: all of it, or none. */
export async function askShops(tx, input, context) {
  const { now } = context;
  const shopper = await lockUser(tx, input.shopperId);
  const sent = await sendEach(tx, input, context);
  const comparisonId =
    input.comparisonId ?? (await startComparison(tx, input, { shopper, sent }, now));
  if (comparisonId) await joinComparison(tx, { ...input, comparisonId }, sent, now);
  return { comparisonId, requests: sent.map(({ request }) => request) };
}
