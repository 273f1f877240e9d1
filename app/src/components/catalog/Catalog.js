import { useTranslation } from 'react-i18next';
import { AsOfContext } from '../../context/AsOfContext';
import { Button, EmptyState, ErrorNotice, makeStyles, Stack, useLayout } from '../kit';
import { CatalogLead } from './CatalogLead';
import { PinnedSearch, Sidebar } from './CatalogSearch';
import { SIDEBAR_WIDTH } from './measures';
import { isNarrowed, NoMatches } from './NoMatches';
import { ProductList } from './ProductList';
import { ShopHeader } from './ShopHeader';

const NO_CATEGORIES = [];

function NoProducts({ categories, filters, onFilter }) {
  const { t } = useTranslation('storefront');
  if (filters.category && categories?.every(({ id }) => id !== filters.category)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('categories.gone')}
        message={t('categories.goneHint')}
      >
        <Button
          label={t('categories.seeAllProducts')}
          setsParams={{ category: undefined }}
          onPress={() => onFilter({ category: undefined })}
        />
      </EmptyState>
    );
  }
  if (!isNarrowed(filters)) {
    return <EmptyState icon="cube-outline" title={t('shop.empty')} message={t('shop.emptyHint')} />;
  }
  return (
    <NoMatches filters={filters} onFilter={onFilter}>
      {filters.q && (
        <Button
          label={t('noMatches.everywhere')}
          variant="secondary"
          to={{ screen: 'Search', params: { q: filters.q } }}
        />
      )}
    </NoMatches>
  );
}

/**
 * A shop's whole catalog, for a wide <Screen> that does not scroll, inside a <ShopTheme>.
 *
 * `categories`, `products` and any `picks` are queries, and `onFilter` gets changes to `filters`.
 * `top(width)` is drawn above the categories. With `asOf`, a Date, it is a preview of that moment:
 * see AsOfContext.
 */
export function Catalog({
  shop,
  categories,
  picks,
  products,
  filters,
  onFilter,
  top,
  offersDeals = shop.activeDeals > 0 || Boolean(filters.deal),
  asOf = null,
  onRefresh,
}) {
  const styles = useStyles();
  const { isWide, gutter, contentWidth } = useLayout();
  const indent = isWide ? SIDEBAR_WIDTH + gutter : 0;
  const width = contentWidth - indent;
  const browsing = { shop, categories: categories.data ?? NO_CATEGORIES, filters, onFilter };
  const Search = isWide ? Sidebar : PinnedSearch;
  // Tiles and picks that came later would push the products from under the shopper's thumb.
  const isWaiting = Boolean(categories.isLoading || picks?.isLoading);
  return (
    <AsOfContext value={asOf}>
      <ProductList
        query={products}
        isWaiting={isWaiting}
        layout={shop.layout}
        subject={[filters.q, filters.category, filters.featured].join()}
        indent={indent}
        banner={<ShopHeader shop={shop} hasBack={!asOf} />}
        renderPinned={(isPinned) => (
          <Search
            {...browsing}
            productCount={categories.productCount}
            isPinned={isPinned}
            hasBack={!asOf}
          />
        )}
        header={
          <Stack style={[isWide && styles.besideSidebar, isWaiting && styles.aboveSkeleton]}>
            {categories.isLoadingError && products.isSuccess && (
              <ErrorNotice error={categories.error} onRetry={categories.refetch} />
            )}
            <CatalogLead
              {...browsing}
              top={top}
              isWaiting={isWaiting}
              picks={picks?.data}
              offersDeals={offersDeals}
              width={width}
            />
          </Stack>
        }
        empty={<NoProducts {...browsing} categories={categories.data} />}
        onRefresh={onRefresh}
      />
    </AsOfContext>
  );
}

const useStyles = makeStyles(({ space }) => ({
  besideSidebar: { paddingTop: space.lg },
  aboveSkeleton: { paddingBottom: space.sm },
}));
