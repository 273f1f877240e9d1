import { readCatalogFilters } from '@lukluk/domain/catalog/addresses';
import { isFront } from '@lukluk/domain/catalog/browsing';
import { memo, useCallback } from 'react';
import { BrandStatusBar } from '../../../components/catalog/BrandBand';
import { Catalog } from '../../../components/catalog/Catalog';
import { useAddressFilters } from '../../../components/catalog/useAddressFilters';
import { DealStrip } from '../../../components/deals/DealStrip';
import { hasContent, PlaceholderScreen, Screen, ShopTheme } from '../../../components/kit';
import { useCountedSearch, useCountedVisit } from '../../../services/activity';
import {
  usePicks,
  useRefreshCatalog,
  useShop,
  useShopCategories,
  useShopProducts,
} from '../../../services/catalog';

const LiveCatalog = memo(function LiveCatalog({ shop, filters, onFilter }) {
  const showsDeals = shop.activeDeals > 0 && isFront(filters);
  const products = useShopProducts(shop.id, filters);
  const deals = useCallback(
    (width) => showsDeals && <DealStrip shopId={shop.id} width={width} isExpected />,
    [showsDeals, shop.id],
  );
  useCountedVisit(shop.id);
  useCountedSearch(shop.id, filters, products);
  return (
    <Catalog
      shop={shop}
      categories={useShopCategories(shop.id)}
      picks={usePicks(shop.id, { enabled: isFront(filters) })}
      products={products}
      filters={filters}
      onFilter={onFilter}
      top={deals}
      onRefresh={useRefreshCatalog()}
    />
  );
});

export function ShopScreen({ route }) {
  const query = useShop(route.params.slug);
  const [filters, onFilter] = useAddressFilters(readCatalogFilters);
  if (!hasContent(query)) return <PlaceholderScreen query={query} />;
  return (
    <ShopTheme shop={query.data}>
      <Screen title={query.data.name} header={<BrandStatusBar />} width="wide" scroll={false}>
        <LiveCatalog shop={query.data} filters={filters} onFilter={onFilter} />
      </Screen>
    </ShopTheme>
  );
}
