import { Problem } from '@lukluk/domain/api/problem';
import { keyForShop } from '@lukluk/domain/comparisons/askPlans';
import { MIN_OFFERS } from '@lukluk/domain/comparisons/limits';
import { addMatchedLines } from '@lukluk/domain/comparisons/rowEdits';
import sql from 'sql-template-tag';
import { lockUser } from '../accounts/users.js';
import { createRequest } from '../quotes/sending.js';
import { lockComparison } from './comparisons.js';
import { insertComparison, requireOwnRequests, saveComparison } from './editing.js';

/** The comparison that was named or that an earlier try made; otherwise one yet to be stored. */
async function findStart(tx, { shopperId, requestIds, idempotencyKey, ...named }, now) {
  const firstTry = await tx.row(sql`
    select id from comparisons
    where shopper_id = ${shopperId} and idempotency_key = ${idempotencyKey ?? null}`);
  const comparisonId = named.comparisonId ?? firstTry?.id;
  if (comparisonId) return lockComparison(tx, { shopperId, comparisonId }, now);
  return { rows: [], requests: await requireOwnRequests(tx, { shopperId, requestIds }, now) };
}

/** Sends an ordinary request to each shop. A refusal says which shop it is about. */
async function sendEach(tx, { shopperId, asks, idempotencyKey: sharedKey }, context) {
  const sent = [];
  for (const { request: asked, matches } of asks) {
    const idempotencyKey = sharedKey && keyForShop(sharedKey, asked.businessId);
    try {
      const request = await createRequest(tx, { shopperId, asked, idempotencyKey }, context);
      sent.push({ request, matches });
    } catch (error) {
      if (error instanceof Problem) error.details.businessId = asked.businessId;
      throw error;
    }
  }
  return sent;
}

/** Asks several shops at once and sets their requests side by side: all of it, or none. */
export async function askShops(tx, input, context) {
  const { shopperId, name, itemLineIds, idempotencyKey } = input;
  // Two tries with one key take turns here, so the second finds what the first created.
  const shopper = await lockUser(tx, shopperId);
  const start = await findStart(tx, input, context.now);
  const sent = await sendEach(tx, input, context);

  const added = sent.filter(({ request }) => !start.requests.some(({ id }) => id === request.id));
  const rows = addMatchedLines(start, added, itemLineIds);
  const requests = [...start.requests, ...added.map(({ request }) => request)];

  let comparisonId = start.id ?? null;
  if (comparisonId) await saveComparison(tx, start, { requests, rows });
  else if (requests.length >= MIN_OFFERS) {
    const comparison = { name, requests, rows, idempotencyKey };
    comparisonId = await insertComparison(tx, shopper, comparison, context.now);
  }
  return { comparisonId, requests: sent.map(({ request }) => request) };
}
