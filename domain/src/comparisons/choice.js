import { stateAt } from '../quotes/states.js';
import { byAge } from './arrangement.js';

/**
 * Whether a request that joins a comparison is its choice already. One accepted before another was
 * even sent, such as last month's order, settles nothing.
 */
export const joinsAsChoice = ({ state, closedAt }, requests) =>
  state === 'accepted' && requests.every(({ createdAt }) => createdAt <= closedAt);

/** A comparison's chosen requests, in the order in which they were accepted. */
export const chosenIn = ({ requests, chosenRequestIds }) =>
  requests
    .filter(({ id }) => chosenRequestIds.includes(id))
    .sort((a, b) => new Date(a.closedAt) - new Date(b.closedAt) || byAge(a.id, b.id));

export const orderedLineIds = (comparison) =>
  new Set(chosenIn(comparison).flatMap(({ order }) => order.lineIds));

/** A request just before the first of `chosen` was accepted. `earlierQuotations` were corrected since. */
export function asItStood(request, chosen, earlierQuotations) {
  if (chosen.includes(request)) return { ...request, state: 'quoted', shopSuspended: false };
  const chosenAt = chosen[0].closedAt;
  if (request.closedAt && request.closedAt < chosenAt) return request;

  const quotation = [request.quotation, ...earlierQuotations].find(
    (sent) => sent?.requestId === request.id && sent.sentAt <= chosenAt,
  );
  if (!quotation) return { ...request, state: 'submitted', quotation: null };
  // Only a quotation that had not expired can have been corrected, so the later expiry serves.
  const state = stateAt({ ...request, state: 'quoted' }, new Date(chosenAt));
  return { ...request, state, quotation };
}
