import { stateAt } from '../quotes/states.js';
import { arrangeRows, byAge } from './arrangement.js';
import { asItStood, chosenAmong } from './choice.js';
import { inOfferOrder, isOpen, toOffer } from './offers.js';
import { cellOf, priceRows } from './pricedRows.js';
import { priceSameGoods } from './sameGoods.js';
import { verdictOn } from './verdict.js';

/**
 * Sets a comparison's requests side by side as of `now` or, once one is chosen, as they stood then.
 * Offers come in the order in which they are shown, and each row has a cell for each, in that order.
 */
export function compareOffers({ requests, rows: stored, earlierQuotations = [] }, now) {
  const chosen = chosenAmong(requests);
  const judged = requests
    .map((request) =>
      chosen
        ? asItStood(request, chosen, earlierQuotations)
        : { ...request, state: stateAt(request, now) },
    )
    .sort((a, b) => byAge(a.id, b.id));
  const open = judged.filter(isOpen);

  const arranged = arrangeRows({ requests, rows: stored });
  const rows = priceRows(arranged, judged, (requestId) => open.some(({ id }) => id === requestId));
  const wanted = rows.filter(({ dropped }) => !dropped);
  const sameGoods = priceSameGoods(wanted, open);
  const offers = judged
    .map((request) => ({
      ...toOffer(request, rows),
      sameGoodsVt: sameGoods?.totals[request.id] ?? null,
    }))
    .sort(inOfferOrder);
  for (const row of rows) row.cells = offers.map(({ requestId }) => cellOf(row, requestId));
  const verdict = verdictOn(offers);

  return {
    chosenRequestId: chosen?.id ?? null,
    bestRequestIds: verdict.requestIds,
    itemCount: wanted.length,
    verdict,
    offers,
    rows,
    sameGoods,
  };
}
