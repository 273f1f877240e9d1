import { isFront } from '@lukluk/domain/catalog/browsing';
import { pathTo } from '@lukluk/domain/catalog/categoryTree';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../kit';
import { Breadcrumb } from './categories/Breadcrumb';
import { CategoryTiles } from './categories/CategoryTiles';
import { FilterBar } from './FilterBar';
import { useNameOf } from './hooks';
import { Picks } from './Picks';

function ListHeading({ title, shop, filters, ...bar }) {
  const { t } = useTranslation('storefront');
  return (
    <Row wrap gap="none" style={styles.heading}>
      <View style={styles.title}>
        <Text variant="heading">{title}</Text>
        {shop.vatRegistered && (
          <Text variant="small" color="muted">
            {t('shop.withVat')}
          </Text>
        )}
      </View>
      <FilterBar filters={filters} usualOrder={filters.q ? 'relevance' : 'name'} {...bar} />
    </Row>
  );
}

function titleKeyOf({ q, featured, deal }) {
  if (q) return 'shop.results';
  if (featured) return 'shop.picks';
  return deal && deal !== 'any' ? 'shop.inDeal' : 'categories.allProducts';
}

/** All that stands between a catalog's search and its products. `top`, its deals, does not wait. */
export function CatalogLead({ top, isWaiting, categories, picks = [], width, ...list }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const { filters, onFilter } = list;
  const path = pathTo(categories, filters.category).map((it) => ({ id: it.id, name: nameOf(it) }));
  const title = path.at(-1)?.name ?? t(titleKeyOf(filters));
  const trail = filters.featured && path.length === 0 ? [{ name: title }] : path;
  // A cached row may hold a product that has since been taken out of it.
  const featured = picks.filter((product) => product.featured);
  const isLost = Boolean(filters.category) && path.length === 0;
  const choose = (category) => onFilter({ category, featured: undefined });
  return (
    <View>
      {trail.length > 0 && <Breadcrumb trail={trail} onChoose={choose} />}
      <Stack>
        {top}
        {!isWaiting && (isFront(filters) || filters.category) && (
          <CategoryTiles
            categories={categories}
            categoryId={filters.category}
            width={width}
            onChoose={choose}
          />
        )}
        {!isWaiting && isFront(filters) && featured.length > 0 && (
          <Picks picks={featured} width={width} onSeeAll={() => onFilter({ featured: true })} />
        )}
        {!isWaiting && !isLost && <ListHeading title={title} {...list} />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
});
