import { useEffect, useState } from 'react';
import { fetchMore } from '../../../components/kit';
import { useOwnProducts } from '../../../services/inventory';
import { useLanguage } from '../../../stores/preferences';

const KEPT_AHEAD = 3;

/** Goes through the products that have no photo, and none among `photos`. A group counts once. */
export function useProductsWithoutPhoto(businessId, category, photos) {
  const [skippedIds, setSkippedIds] = useState([]);
  const query = useOwnProducts(
    businessId,
    // By category is how they stand on the shelves.
    { category, noPhoto: true, grouped: true, sort: 'category', language: useLanguage() },
  );
  const passedIds = new Set([...skippedIds, ...photos.map(({ product }) => product.id)]);
  const loaded = (!query.isPlaceholderData && query.data) || [];
  const ahead = loaded.filter(({ id }) => !passedIds.has(id));
  useEffect(() => {
    if (ahead.length < KEPT_AHEAD && !query.isFetching) fetchMore(query);
  });

  const [next] = ahead;
  const { nameEn, nameFr } = next?.group ?? {};
  return {
    query,
    product: next?.standsForGroup ? { ...next, nameEn, nameFr, sku: null } : next,
    skippedCount: skippedIds.length,
    skip: () => setSkippedIds([...skippedIds, next.id]),
    unskip: () => setSkippedIds(skippedIds.slice(0, -1)),
    startAgain: () => setSkippedIds([]),
  };
}
