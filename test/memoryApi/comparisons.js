import { requireBoughtOnce, rivalsOf } from '@lukluk/domain/comparisons/buyingOnce';
import { joinsAsChoice } from '@lukluk/domain/comparisons/choice';
import { compareOffers } from '@lukluk/domain/comparisons/compare';
import * as api from '@lukluk/domain/comparisons/endpoints';
import { partsOf } from '@lukluk/domain/comparisons/parts';
import { addMatchedLines, editRows } from '@lukluk/domain/comparisons/rowEdits';
import { findStockists } from '@lukluk/domain/matching/endpoints';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import { sideBySide } from '@lukluk/domain/names/unitPacks';
import { afterDecision } from '@lukluk/domain/quotes/decisions';
import { acceptQuotation } from '@lukluk/domain/quotes/endpoints';
import { closingAction } from '@lukluk/domain/quotes/states';
import { addRequest, decide } from './quotes';
import { byId, nextId, onePage } from './replies';

export function addComparison(data, requests, { name, neededBy = null, rows = [] } = {}) {
  const comparison = {
    id: nextId(data.comparisons),
    name: name || requests[0].lines[0].name,
    neededBy,
    chosenRequestIds: requests.filter((each) => joinsAsChoice(each, requests)).map(({ id }) => id),
    version: 1,
    createdAt: new Date().toISOString(),
    earlierQuotations: [],
    requests,
    rows,
  };
  data.comparisons.unshift(comparison);
  return comparison;
}

export function comparisonsHandlers(data) {
  data.comparisons = [];

  const named = ({ params }) => byId(data.comparisons, params.comparisonId);
  const requestsOf = ({ requestIds }) => requestIds.map((id) => byId(data.requests, id));
  const judged = (comparison) => ({ ...comparison, ...compareOffers(comparison, new Date()) });

  function rearrange(call) {
    named(call).rows = editRows(named(call), call.body.edits);
    return judged(named(call));
  }

  const holding = (requestIds) =>
    data.comparisons.filter(({ requests }) => requests.some(({ id }) => requestIds.includes(id)));

  function placeOrders(parts, { closeOthers, buyTwice, ...buyer }) {
    const now = new Date();
    const comparisons = holding(parts.map(({ requestId }) => requestId));
    const each = (apply) =>
      parts.map((part) =>
        apply(byId(data.requests, part.requestId), { ...buyer, ...part, action: 'accept' }, now),
      );
    const accepted = each(afterDecision);
    if (!buyTwice) requireBoughtOnce(comparisons, accepted, now);
    for (const { id } of each(decide)) {
      for (const { chosenRequestIds } of holding([id])) chosenRequestIds.push(id);
    }
    for (const request of comparisons.flatMap(({ requests }) => requests)) {
      const action = closeOthers && closingAction(request, now);
      if (action) decide(request, { action });
    }
    return accepted;
  }

  function accept(call) {
    placeOrders(partsOf(named(call), call.body, new Date()), call.body);
    return judged(named(call));
  }

  const rivals = ({ params: { requestId } }) =>
    rivalsOf(byId(data.requests, requestId), holding([requestId]), new Date());

  function ask({ body }) {
    const start = { requests: requestsOf(body), rows: [] };
    const sent = body.asks.map((asked) => ({ ...asked, request: addRequest(data, asked.request) }));
    const requests = sent.map(({ request }) => request);
    const rows = addMatchedLines(start, sent, body);
    const { id } = addComparison(data, [...start.requests, ...requests], { ...body, rows });
    return { comparisonId: id, requests };
  }

  const matchesAt = (shop, item) =>
    data.products
      .filter(({ businessId, stock }) => businessId === shop.id && stock > 0)
      .map((product) => ({
        ...product,
        ...compareNames(...sideBySide(item, product).map(readNames)),
        productId: product.id,
        unitPriceVt: product.priceVt,
        bundles: [],
      }))
      .filter(({ fit }) => fit);

  const stockists = ({ body: { items, exceptShopIds } }) =>
    onePage(
      data.shops
        .filter(({ id }) => !exceptShopIds.includes(id))
        .map((shop) => ({ shop, matches: items.map((item) => matchesAt(shop, item)) })),
    );

  return [
    [api.listComparisons, () => onePage(data.comparisons)],
    [api.createComparison, ({ body }) => judged(addComparison(data, requestsOf(body), body))],
    [api.getComparison, (call) => judged(named(call))],
    [api.rearrangeComparison, rearrange],
    [api.acceptOffer, accept],
    [acceptQuotation, ({ params, body }) => placeOrders([params], body)[0]],
    [api.getRivals, rivals],
    [api.askShops, ask],
    [findStockists, stockists],
  ];
}
