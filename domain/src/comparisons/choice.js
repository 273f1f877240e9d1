import { stateAt } from '../quotes/states.js';
import { byAge } from './arrangement.js';

/**
 * The accepted request that settled a comparison. One accepted before another was even sent, such
 * as last month's order, settles nothing.
 */
export const chosenAmong = (requests) =>
  requests
    .filter(({ state }) => state === 'accepted')
    .filter(({ closedAt }) => requests.every(({ createdAt }) => createdAt <= closedAt))
    .sort((a, b) => new Date(a.closedAt) - new Date(b.closedAt) || byAge(a.id, b.id))[0];

/** A request just before `chosen` was accepted. `earlierQuotations` have been corrected since. */
export function asItStood(request, chosen, earlierQuotations) {
  if (request === chosen) return { ...request, state: 'quoted' };
  if (request.closedAt && request.closedAt < chosen.closedAt) return request;

  const quotation = [request.quotation, ...earlierQuotations].find(
    (sent) => sent?.requestId === request.id && sent.sentAt <= chosen.closedAt,
  );
  if (!quotation) return { ...request, state: 'submitted', quotation: null };
  // Only a quotation that had not expired can have been corrected, so the later expiry serves.
  const state = stateAt({ ...request, state: 'quoted' }, new Date(chosen.closedAt));
  return { ...request, state, quotation };
}
