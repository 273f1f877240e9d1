import { DEAL_BANNER } from '@lukluk/domain/deals/banner';
import { useLiveDeals } from '../../services/deals';
import { ErrorNotice, Skeleton } from '../kit';
import { BannerRow } from './BannerRow';

/**
 * The live deals of one shop, or of all in a town. `isExpected` says that there are some, and keeps
 * their room while they load.
 */
export function DealStrip({ shopId, town, width, isExpected }) {
  const { query, deals } = useLiveDeals({ shop: shopId, town });
  if (isExpected && query.isLoading) return <Skeleton height={DEAL_BANNER.height} radius="lg" />;
  if (isExpected && query.isLoadingError) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return <BannerRow query={query} deals={deals} width={width} namesShop={!shopId} />;
}
