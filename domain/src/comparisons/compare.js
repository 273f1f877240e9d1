import { stateAt } from '../quotes/states.js';
import { arrangeRows, byAge } from './arrangement.js';
import { asItStood, chosenIn, orderedLineIds } from './choice.js';
import { canAccept, headingOf, inOfferOrder, isOpen, toOffer } from './offers.js';
import { cellOf, priceRows, wantedRows } from './pricedRows.js';
import { purchaseOf } from './purchases.js';
import { priceSameGoods } from './sameGoods.js';
import { findSplit, NO_SPLIT } from './split.js';
import { suggestPairs } from './suggestions.js';
import { verdictOn } from './verdict.js';

/** Offers come in the order in which they are shown, and each row has a cell for each, in turn. */
function judge(comparison, now) {
  const requests = [...comparison.requests].sort((a, b) => byAge(a.id, b.id));
  const openIds = requests.filter(isOpen).map(({ id }) => id);
  const rows = priceRows({ ...comparison, requests, rows: arrangeRows(comparison) }, openIds, now);
  const wanted = wantedRows(rows);
  const offers = requests
    .map((request) => ({ ...toOffer(request, wanted), heading: headingOf(request, requests) }))
    .sort(inOfferOrder);
  const sameGoods = priceSameGoods(wanted, offers.filter(canAccept));
  for (const offer of offers) offer.sameGoodsVt = sameGoods?.totals[offer.requestId] ?? null;
  for (const row of rows) row.cells = offers.map(({ requestId }) => cellOf(row, requestId));
  return { itemCount: wanted.length, verdict: verdictOn(offers), offers, rows, sameGoods };
}

/** A comparison's offers and rows as they are at `now`, whether or not it has been chosen from. */
export function offersAt(comparison, now) {
  const requests = comparison.requests.map((each) => ({ ...each, state: stateAt(each, now) }));
  return judge({ ...comparison, requests }, now);
}

function offersAsTheyStood(comparison, chosen) {
  const { earlierQuotations } = comparison;
  const requests = comparison.requests.map((each) => asItStood(each, chosen, earlierQuotations));
  return judge({ ...comparison, requests }, new Date(chosen[0].closedAt));
}

/**
 * Sets a comparison's requests side by side as of `now` or, after a choice, as they stood then.
 * `split`, `proposal` and `choice` are Purchases, or null. Nothing is proposed while there are
 * `nearMatches`, since it would buy one item under both of its names.
 */
export function compareOffers(comparison, now) {
  const chosen = chosenIn(comparison);
  const isChosen = chosen.length > 0;
  const judged = isChosen ? offersAsTheyStood(comparison, chosen) : offersAt(comparison, now);
  const nearMatches = suggestPairs(judged.rows);
  return {
    ...judged,
    nearMatches,
    bestRequestIds: judged.verdict.requestIds,
    ...(nearMatches.length === 0 ? findSplit(judged) : NO_SPLIT),
    chosenRequestId: chosen[0]?.id ?? null,
    choice: isChosen ? purchaseOf(judged, orderedLineIds(comparison)) : null,
  };
}
