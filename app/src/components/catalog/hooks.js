import { priceAt } from '@lukluk/domain/deals/prices';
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

/** What `priceAt` gives, kept current as the product's deals end. */
export function usePrice(product) {
  const asOf = useContext(AsOfContext);
  const now = useServerNow(product.deals.map(({ endsAt }) => endsAt));
  return priceAt(product, product.shop, asOf ?? now);
}

/** What `openingStatus` gives, kept current. */
export function useOpeningStatus({ hours, timezone }) {
  const minute = useDeviceMinute();
  const now = useContext(AsOfContext)?.getTime() ?? minute;
  return useMemo(() => openingStatus({ hours, timezone }, now), [hours, timezone, now]);
}
