import { compareOffers } from '@lukluk/domain/comparisons/compare';
import * as api from '@lukluk/domain/comparisons/endpoints';
import { addMatchedLines, editRows } from '@lukluk/domain/comparisons/rowEdits';
import { findStockists } from '@lukluk/domain/matching/endpoints';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import { closingAction } from '@lukluk/domain/quotes/states';
import { addRequest, decide } from './quotes';
import { byId, nextId, onePage } from './replies';

export function addComparison(data, requests, { name, rows = [] } = {}) {
  const comparison = {
    id: nextId(data.comparisons),
    name: name || requests[0].lines[0].name,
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

  function accept(call) {
    const { requestId, revision, closeOthers } = call.body;
    decide(byId(data.requests, requestId), { action: 'accept', revision });
    for (const request of named(call).requests) {
      const action = closeOthers && closingAction(request, new Date());
      if (action) decide(request, { action });
    }
    return judged(named(call));
  }

  function ask({ body }) {
    const start = { requests: requestsOf(body), rows: [] };
    const sent = body.asks.map((asked) => ({ ...asked, request: addRequest(data, asked.request) }));
    const requests = sent.map(({ request }) => request);
    const rows = addMatchedLines(start, sent, body.itemLineIds);
    const { id } = addComparison(data, [...start.requests, ...requests], { ...body, rows });
    return { comparisonId: id, requests };
  }

  const matchesAt = (shop, item) =>
    data.products
      .filter(({ businessId, stock }) => businessId === shop.id && stock > 0)
      .map((product) => ({
        ...product,
        ...compareNames(readNames(item), readNames(product)),
        productId: product.id,
        unitPriceVt: product.priceVt,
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
    [api.askShops, ask],
    [findStockists, stockists],
  ];
}
