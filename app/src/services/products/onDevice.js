// The products that the device holds, whichever replies they came in.
import { narrowProducts } from '@lukluk/domain/catalog/narrowing';
import { productShape } from '@lukluk/domain/catalog/shapes';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRefusal } from '../../api/failures';
import { useLanguage } from '../../stores/preferences';
import { serverNow } from '../../stores/serverClock';
import { useOnline } from '../connection';
import { copiesIn, holdsRealReply } from './copies';

const LIST_FIELDS = Object.keys(productShape.shape);

const isWhole = (copy) => LIST_FIELDS.every((field) => field in copy);

const asListed = (copy) => Object.fromEntries(LIST_FIELDS.map((field) => [field, copy[field]]));

/** Those that shoppers can get and that pass `isWanted`. Copies agree, so any whole one will do. */
export function productsOnDevice(client, isWanted) {
  const copies = client
    .getQueryCache()
    .findAll({ predicate: (query) => holdsRealReply(query) && !isRefusal(query.state.error) })
    .flatMap(({ state }) => copiesIn(state.data))
    .filter((copy) => !copy.isGone && isWhole(copy) && isWanted(copy));
  return [...new Map(copies.map((copy) => [copy.id, copy])).values()].map(asListed);
}

function narrowOnDevice(client, { shop: idOrSlug, ...filters }) {
  const isOfShop = ({ shop }) => !idOrSlug || [shop.id, shop.slug].includes(idOrSlug);
  const products = productsOnDevice(client, isOfShop);
  if (products.length === 0) return undefined;
  const categories = client
    .getQueriesData({ queryKey: ['catalog', 'categories'] })
    .flatMap(([, list]) => list?.items ?? []);
  return narrowProducts(products, filters, { categories, now: serverNow() });
}

/**
 * A list's query or, offline where that list was never loaded, one that `isPartial`: its data is
 * what the device has that meets `filters`.
 */
export function useOrOnDevice(query, filters) {
  const client = useQueryClient();
  const wanted = JSON.stringify({ ...filters, language: useLanguage() });
  const isRestoring = useIsRestoring();
  const isUnanswered = !useOnline() && !isRestoring && query.data === undefined;
  const data = useMemo(
    () => (isUnanswered ? narrowOnDevice(client, JSON.parse(wanted)) : undefined),
    [client, isUnanswered, wanted],
  );
  return data ? { ...query, data, isPartial: true } : query;
}
