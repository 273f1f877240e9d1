import { conflict } from '../api/problem.js';
import { allows, stateAt, TRANSITIONS } from './states.js';

/**
 * Refuses an action that the request does not allow, or one based on another revision than the
 * latest. The 409 tells the loser of a race where things now stand.
 */
export function requireAllowed(request, { action, revision }, now) {
  const current = { state: stateAt(request, now), revision: request.quotation?.revision ?? 0 };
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
