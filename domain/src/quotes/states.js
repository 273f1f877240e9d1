// A draft is the cart group on the device, so the server first sees a request as submitted.
export const REQUEST_STATES = [
  'submitted',
  'quoted',
  'accepted',
  'declined',
  'expired',
  'cancelled',
];

// A suspended shop does no trade, but its shoppers can still turn it down.
export const TRANSITIONS = {
  quote: { from: ['submitted', 'quoted'], to: 'quoted', isTrade: true },
  accept: { from: ['quoted'], to: 'accepted', isTrade: true },
  decline: { from: ['quoted'], to: 'declined' },
  cancel: { from: ['submitted'], to: 'cancelled' },
};

/** Expiry follows from the clock, so a request that was read earlier expires on time too. */
export const stateAt = ({ state, expiresAt }, now) =>
  state === 'quoted' && now >= new Date(expiresAt) ? 'expired' : state;

export const cannotSupply = (quotation) => !quotation.lines.some(({ available }) => available);

export const isRefused = ({ quotation }) => quotation !== null && cannotSupply(quotation);

/** Whether the suspension of its shop stops a request or an order that would otherwise go on. */
export const isHalted = ({ shopSuspended, state, handedOverAt }) =>
  Boolean(shopSuspended) && ['submitted', 'quoted', 'accepted'].includes(state) && !handedOverAt;

export const REFUSAL_REASONS = ['out_of_stock', 'not_sold', 'cannot_deliver'];

/** Whether one of TRANSITIONS can be made at `now`. */
export const allows = (request, action, now) =>
  TRANSITIONS[action].from.includes(stateAt(request, now)) &&
  !(TRANSITIONS[action].isTrade && request.shopSuspended) &&
  !(action === 'accept' && cannotSupply(request.quotation));

/** How a shopper turns a request down: 'decline', 'cancel', or undefined once it is closed. */
export const closingAction = (request, now) =>
  ['decline', 'cancel'].find((action) => allows(request, action, now));
