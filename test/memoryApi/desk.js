import { withBundles } from '@lukluk/domain/deals/prices';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import { sideBySide } from '@lukluk/domain/names/unitPacks';
import * as api from '@lukluk/domain/quotes/desk/endpoints';
import { fold } from '@lukluk/domain/text/fold';
import { byId, onePage } from './replies';

export function deskHandlers(data) {
  const productsOf = (id) =>
    data.products.filter(({ businessId }) => businessId === id).map(withBundles);

  function listMatches({ params }) {
    const { businessId, lines } = byId(data.requests, params.requestId);
    const matchesOf = (line) =>
      productsOf(businessId)
        .map((product) => ({
          ...product,
          ...compareNames(...sideBySide(line, product).map(readNames)),
        }))
        .filter(({ fit }) => fit);
    const named = lines.filter(({ productId }) => !productId);
    return onePage(named.map((line) => ({ lineId: line.id, matches: matchesOf(line) })));
  }

  const search = ({ params, query }) =>
    onePage(
      productsOf(params.businessId)
        .filter(({ nameEn, sku }) => fold(`${nameEn} ${sku}`).includes(fold(query.q)))
        .map((product) => ({ ...product, match: 'full' })),
    );

  return [
    [api.listOwnMatches, listMatches],
    [api.findProductsToOffer, search],
  ];
}
