import { useLiveDeals } from '../../services/deals';
import { ErrorNotice } from '../kit';
import { BannerRow } from './BannerRow';
import { BannerSkeleton } from './DealBanner';

/**
 * The live deals of one shop, or of all in a town. `isExpected` says that there are some, and keeps
 * their room while they load.
 */
export function DealStrip({ shopId, town, width, isExpected }) {
  const { query, deals } = useLiveDeals({ shop: shopId, town });
  if (isExpected && query.isLoading) return <BannerSkeleton namesShop={!shopId} />;
  if (isExpected && query.isLoadingError) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return <BannerRow query={query} deals={deals} width={width} namesShop={!shopId} />;
}
