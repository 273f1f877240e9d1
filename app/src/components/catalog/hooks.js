import { dealEndsOf, itemPriceAt, priceAt } from '@lukluk/domain/deals/prices';
import { nameIn } from '@lukluk/domain/text/languages';
import { openingStatus } from '@lukluk/domain/time/openingHours';
import { useContext, useMemo } from 'react';
import { AsOfContext } from '../../context/AsOfContext';
import { useServerNow } from '../../services/clock';
import { useDeviceMinute } from '../../services/deviceClock';
import { useLanguage } from '../../stores/preferences';

/** Returns a function that names a product or category in the reader's language. */
export function useNameOf() {
  const language = useLanguage();
  return (named) => nameIn(language, named);
}

function useCurrentPrice(product, priceOf) {
  const asOf = useContext(AsOfContext);
  const now = useServerNow(dealEndsOf(product));
  return priceOf(product, product.shop, asOf ?? now);
}

/** What `priceAt` and `itemPriceAt` give, kept current as deals end. */
export const usePrice = (product) => useCurrentPrice(product, priceAt);
export const useItemPrice = (item) => useCurrentPrice(item, itemPriceAt);

/** What `openingStatus` gives, kept current. */
export function useOpeningStatus({ hours, timezone }) {
  const minute = useDeviceMinute();
  const now = useContext(AsOfContext)?.getTime() ?? minute;
  return useMemo(() => openingStatus({ hours, timezone }, now), [hours, timezone, now]);
}
