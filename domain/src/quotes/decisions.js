import { requireAllowed } from './guards.js';
import { buildOrder } from './orders.js';
import { TRANSITIONS } from './states.js';

/**
 * The request once its shopper has decided. A decision is `{ action, revision }` and, to accept, any
 * of `lineIds`, `organisation` and `orderNumber`.
 */
export function afterDecision(request, decision, now) {
  requireAllowed(request, decision, now);
  return {
    ...request,
    state: TRANSITIONS[decision.action].to,
    closedAt: now.toISOString(),
    unread: false,
    order: decision.action === 'accept' ? buildOrder(request, decision.lineIds, now) : null,
    organisation: decision.organisation ?? request.organisation,
    orderNumber: decision.orderNumber ?? request.orderNumber,
  };
}
