import { notFound } from '@lukluk/domain/api/problem';
import { closeRequests, decide } from '../quotes/decisions.js';
import { lockRequests } from '../quotes/requests.js';
import { lockComparison } from './comparisons.js';

/** Accepts one offer and, with `closeOthers`, declines or cancels the rest: all of it, or none. */
export async function acceptOffer(tx, { requestId, revision, closeOthers, ...which }, context) {
  const { requestIds } = await lockComparison(tx, which, context.now);
  const requests = await lockRequests(tx, requestIds, context.now);
  const chosen = requests.find(({ id }) => id === requestId);
  if (!chosen) throw notFound('request');

  await decide(tx, chosen, { action: 'accept', revision }, context);
  const others = requests.filter((request) => request !== chosen);
  if (closeOthers) await closeRequests(tx, others, context);
}
