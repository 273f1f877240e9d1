import { dealOutline } from '@lukluk/domain/deals/planner/inputs';
import { isSale } from '@lukluk/domain/deals/planner/terms';
import { createContext, useContext, useDeferredValue, useMemo, useState } from 'react';
import { useAfterPause } from '../../../components/kit';
import { useDealCheck } from '../../../services/planner';
import { serverNow } from '../../../stores/serverClock';
import { hasDates } from './dealValues';

/**
 * @typedef {object} TypedDeal the deal in the editor, as it stands
 * @property {object} business
 * @property {object} [stored] the deal that is being edited
 * @property {object} input what would be saved, as it is typed
 * @property {string} seenAt when shoppers would first see it
 * @property {object} [check] the server's warnings and count, once it covers something
 */

const PAUSE_MS = 400;

const TypedDealContext = createContext(null);

/** @returns {TypedDeal} */
export const useTypedDeal = () => useContext(TypedDealContext);

/** The outline as it was when the typing last paused, or null if it was not valid. */
function useSettledOutline(typed) {
  const written = useAfterPause(JSON.stringify(typed), PAUSE_MS);
  return useMemo(() => dealOutline.safeParse(JSON.parse(written)).data ?? null, [written]);
}

export function TypedDeal({ business, stored, input, children }) {
  const [openedAt] = useState(() => serverNow().toISOString());
  const seenAt = hasDates(input) && input.startsAt > openedAt ? input.startsAt : openedAt;
  const coversSomething = input.productIds.length > 0 || isSale(input);
  const outline = useSettledOutline(coversSomething ? { ...input, dealId: stored?.id } : null);
  // A check comes between two keys, so it is drawn in the background, and only if it differs.
  const reply = useDeferredValue(useDealCheck(business.id, outline).data);
  const check = coversSomething && outline ? reply : undefined;
  const typed = useMemo(
    () => ({ business, stored, input, seenAt, check }),
    [business, stored, input, seenAt, check],
  );
  return <TypedDealContext value={typed}>{children}</TypedDealContext>;
}
