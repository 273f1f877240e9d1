import { conflict, notFound } from '../api/problem.js';
import { requireAllowed, whereItStands } from '../quotes/guards.js';
import { offersAt } from './compare.js';

/** What a `choice` accepts. Where it names no lines, they are those that the offer's total counts. */
export function partsOf(comparison, choice, now) {
  const { offers } = offersAt(comparison, now);
  return (choice.parts ?? [choice]).map(({ requestId, revision, lineIds: named }) => {
    const request = comparison.requests.find(({ id }) => id === requestId);
    if (!request) throw notFound('request');
    requireAllowed(request, { action: 'accept', revision }, now);
    const lineIds = named ?? offers.find((offer) => offer.requestId === requestId).lineIds;
    if (lineIds.length === 0) {
      const message = 'This offer has none of the wanted items.';
      throw conflict('cannot_supply', message, whereItStands(request, now));
    }
    return { requestId, revision, lineIds };
  });
}
