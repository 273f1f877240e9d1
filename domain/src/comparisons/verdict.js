import { needsAddress } from '../businesses/delivery.js';

function codeOf({ best, complete, incomplete, waiting }) {
  if (best.length > 1) return 'tie';
  if (best.length === 1) return complete.length > 1 ? 'best' : 'only_complete';
  if (incomplete.length > 0) return 'none_complete';
  return waiting.length > 0 ? 'waiting' : 'none_open';
}

/** What `offers`, already in order, come to. `verdictShape` explains the fields. */
export function verdictOn(offers) {
  const standing = (name) => offers.filter((offer) => offer.standing === name);
  const [complete, incomplete, waiting] = ['complete', 'incomplete', 'waiting'].map(standing);
  const best = complete.filter(({ totalVt }) => totalVt === complete[0].totalVt);
  const next = complete[best.length];
  const [closest] = [...incomplete].sort((a, b) => b.rowsInFull - a.rowsInFull);
  const delivered = [...complete, ...incomplete].map((offer) => needsAddress(offer.deliveryMethod));
  const named = best.length > 0 ? best : incomplete.filter((offer) => offer === closest);
  const mostOf = (field) => Math.max(0, ...named.map((offer) => offer[field]));

  return {
    code: codeOf({ best, complete, incomplete, waiting }),
    requestIds: best.map(({ requestId }) => requestId),
    totalVt: best[0]?.totalVt ?? null,
    savingVt: next ? next.totalVt - best[0].totalVt : null,
    closestRequestId: best.length === 0 && closest ? closest.requestId : null,
    substituteCount: mostOf('substituteCount'),
    longestWaitDays: mostOf('longestWaitDays'),
    waitingCount: waiting.length,
    mixesDelivery: new Set(delivered).size > 1,
  };
}
