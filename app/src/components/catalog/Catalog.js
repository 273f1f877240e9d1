import { categoryLevel } from '@lukluk/domain/catalog/browsing';
import { pathTo } from '@lukluk/domain/catalog/categoryTree';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AsOfContext } from '../../context/AsOfContext';
import { Button, EmptyState, makeStyles, useLayout } from '../kit';
import { Breadcrumb } from './Breadcrumb';
import { PinnedSearch, Sidebar } from './CatalogSearch';
import { CategoryChips } from './CategoryChips';
import { FilterBar } from './FilterBar';
import { SIDEBAR_WIDTH } from './measures';
import { isNarrowed, NoMatches } from './NoMatches';
import { ProductList } from './ProductList';
import { ShopHeader } from './ShopHeader';

const NO_CATEGORIES = [];

function Controls({ top, categories, filters, offersDeals, onFilter }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  // On a phone, a last step that has nothing inside it shows as the chosen chip instead.
  const trail = isWide
    ? pathTo(categories, filters.category)
    : categoryLevel(categories, filters.category).trail;
  const choose = (category) => onFilter({ category });
  return (
    <View style={isWide && styles.besideSidebar}>
      {top ? <View style={styles.top}>{top}</View> : null}
      {trail.length > 0 && (
        <Breadcrumb trail={trail} currentId={filters.category} onChoose={choose} />
      )}
      {!isWide && (
        <CategoryChips categories={categories} categoryId={filters.category} onChoose={choose} />
      )}
      <FilterBar
        filters={filters}
        usualOrder={filters.q ? 'relevance' : 'name'}
        offersDeals={offersDeals}
        onFilter={onFilter}
      />
    </View>
  );
}

function NoProducts({ filters, onFilter }) {
  const { t } = useTranslation('storefront');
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
 * `products` is a paged query, and `onFilter` gets changes to `filters`. `top(width)` is drawn above
 * the categories. With `asOf`, a Date, it is a preview of that moment: see AsOfContext.
 */
export function Catalog({
  shop,
  categories = NO_CATEGORIES,
  products,
  filters,
  onFilter,
  top,
  offersDeals = shop.activeDeals > 0 || Boolean(filters.deal),
  asOf = null,
  onRefresh,
}) {
  const { isWide, gutter, contentWidth } = useLayout();
  const indent = isWide ? SIDEBAR_WIDTH + gutter : 0;
  const filtering = { filters, onFilter };
  return (
    <AsOfContext value={asOf}>
      <ProductList
        query={products}
        shop={shop}
        subject={JSON.stringify(filters)}
        indent={indent}
        banner={<ShopHeader shop={shop} hasButtons={!asOf} />}
        renderPinned={(isPinned) =>
          isWide ? (
            <Sidebar categories={categories} {...filtering} />
          ) : (
            <PinnedSearch shop={shop} isPinned={isPinned} hasBack={!asOf} {...filtering} />
          )
        }
        header={
          <Controls
            top={top?.(contentWidth - indent)}
            categories={categories}
            offersDeals={offersDeals}
            {...filtering}
          />
        }
        empty={<NoProducts {...filtering} />}
        onRefresh={onRefresh}
      />
    </AsOfContext>
  );
}

const useStyles = makeStyles(({ space }) => ({
  besideSidebar: { paddingTop: space.lg },
  top: { paddingBottom: space.md },
}));
