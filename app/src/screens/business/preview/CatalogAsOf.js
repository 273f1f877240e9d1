import { readCatalogFilters } from '@lukluk/domain/catalog/addresses';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Catalog } from '../../../components/catalog/Catalog';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { BannerRow } from '../../../components/deals/BannerRow';
import { BannerSkeleton } from '../../../components/deals/DealBanner';
import { useTitleOf } from '../../../components/deals/hooks';
import { ErrorNotice, Notice, Stack } from '../../../components/kit';
import { PICKS_QUERY, useShopCategories } from '../../../services/catalog';
import { usePreviewDeals, usePreviewProducts } from '../../../services/planner';
import { DealText } from './DealText';

function DealsAsOf({ query, chosenId, ...row }) {
  const titleOf = useTitleOf();
  const { t } = useTranslation('planner');
  if (query.isLoading) return <BannerSkeleton />;
  if (!query.data) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) return <Notice tone="neutral" message={t('preview.noDeals')} />;
  const opened = query.data.filter(({ id, productCount }) => id === chosenId || productCount === 0);
  return (
    <Stack>
      <BannerRow query={query} deals={query.data} {...row} />
      {opened.map((deal) => (
        <DealText key={deal.id} deal={deal} title={titleOf(deal)} />
      ))}
    </Stack>
  );
}

export function CatalogAsOf({ business, at }) {
  const [filters, changeFilters] = useAddressFilters(readCatalogFilters);
  const deals = usePreviewDeals(business.id, at);
  const showProductsOf = ({ id, productCount }) =>
    changeFilters({ deal: productCount > 0 ? id : undefined, category: undefined });
  return (
    <Catalog
      shop={business}
      asOf={useMemo(() => new Date(at), [at])}
      categories={useShopCategories(business.id)}
      picks={usePreviewProducts(business.id, at, PICKS_QUERY)}
      products={usePreviewProducts(business.id, at, filters)}
      filters={filters}
      onFilter={changeFilters}
      offersDeals
      top={(width) =>
        !filters.q && (
          <DealsAsOf
            query={deals}
            chosenId={filters.deal}
            width={width}
            onChoose={showProductsOf}
          />
        )
      }
    />
  );
}
