// Who a call's connections count against. Reads have shares of their own, so that a shop can still
// look at its products while its edits wait behind an import.
import { signalOfLeaving } from './leaving.js';
import { takeThreadTurn } from './threadTurns.js';

const OF_A_USER = 3;
const OF_A_SHOP = 4;
const OF_A_PUBLIC_ROUTE = 4;
// Only writes wait for locks. Whatever they wait for, the rest of the pool serves pages.
const OF_ALL_WRITES = 10;

function sharesOf({ method, signature }, { user, membership, body }) {
  const kind = method === 'GET' ? 'reads' : 'writes';
  const shopId = membership?.businessId ?? body?.businessId;
  return [
    user
      ? { name: `${kind} of user ${user.id}`, size: OF_A_USER }
      : { name: signature, size: OF_A_PUBLIC_ROUTE },
    shopId && { name: `${kind} of shop ${shopId}`, size: OF_A_SHOP },
    kind === 'writes' && { name: kind, size: OF_ALL_WRITES },
  ].filter(Boolean);
}

/** Runs a call's `work` within its shares of connections. Public pages have the whole pool. */
export function asCaller(db, endpoint, call, work) {
  if (!call.user && endpoint.method === 'GET') return work();
  const caller = {
    shares: sharesOf(endpoint, call),
    signal: signalOfLeaving(call.response),
    takeTurn: call.user && (() => takeThreadTurn(call.user.id)),
  };
  return db.onBehalfOf(caller, work);
}
