import { conflict } from '../api/problem.js';
import { allows, stateAt, TRANSITIONS } from './states.js';

/** The details of a 409, which tell the loser of a race where things now stand. */
export const whereItStands = (request, now) => ({
  state: stateAt(request, now),
  revision: request.quotation?.revision ?? 0,
});

export function requireTrading(request, now) {
  if (!request.shopSuspended) return;
  throw conflict('shop_suspended', 'Lukluk has suspended this shop.', whereItStands(request, now));
}

/** Refuses an action that the request does not allow, or one based on an earlier revision. */
export function requireAllowed(request, { action, revision }, now) {
  if (TRANSITIONS[action].isTrade) requireTrading(request, now);
  const current = whereItStands(request, now);
  if (!TRANSITIONS[action].from.includes(current.state)) {
    throw conflict('wrong_state', `Cannot ${action} a request that is ${current.state}.`, current);
  }
  if ((revision ?? current.revision) !== current.revision) {
    throw conflict('stale_revision', 'That is not the latest quotation.', current);
  }
  if (!allows(request, action, now)) {
    throw conflict('cannot_supply', 'The shop can supply none of these items.', current);
  }
}
