import { categoryLevel, isFront } from '@lukluk/domain/catalog/browsing';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote, Row, Stack, Text } from '../kit';
import { Breadcrumb } from './categories/Breadcrumb';
import { CategoryTiles } from './categories/CategoryTiles';
import { FilterBar } from './FilterBar';
import { useNameOf } from './hooks';
import { Picks } from './Picks';

function ListHeading({ title, shop, filters, ...bar }) {
  const { t } = useTranslation('storefront');
  return (
    <Row wrap gap="none" style={styles.heading}>
      <Row wrap gap="none" align="baseline" style={styles.title}>
        <Text variant="heading" style={styles.words}>
          {title}
        </Text>
        {shop.vatRegistered && <Footnote>{t('shop.withVat')}</Footnote>}
      </Row>
      <FilterBar filters={filters} usualOrder={filters.q ? 'relevance' : 'name'} {...bar} />
    </Row>
  );
}

function titleKeyOf({ q, featured, deal }) {
  if (q) return 'shop.results';
  if (featured) return 'shop.picks';
  return deal && deal !== 'any' ? 'shop.inDeal' : 'categories.allProducts';
}

/** What stands between a catalog's search and its products. `top(width)`, its deals, never waits. */
export const CatalogLead = memo(function CatalogLead({
  top,
  isWaiting,
  categories,
  picks = [],
  width,
  ...list
}) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const { shop, filters, onFilter } = list;
  const category = categories.find(({ id }) => id === filters.category);
  const title = category ? nameOf(category) : t(titleKeyOf(filters));
  const level = categoryLevel(categories, filters.category);
  const trail = category
    ? level.trail.map((step) => ({ id: step.id, name: nameOf(step) }))
    : [{ name: title }];
  // A cached row may hold a product that has since been taken out of it.
  const featured = picks.filter((product) => product.featured);
  const isLost = Boolean(filters.category) && !category;
  const choose = (id) => onFilter({ category: id, featured: undefined });
  return (
    <View>
      {(category || filters.featured) && (
        <Breadcrumb trail={trail} isListed={trail.at(-1)?.id === category?.id} onChoose={choose} />
      )}
      <Stack>
        {top(width)}
        {!isWaiting && (isFront(filters) || filters.category) && (
          <CategoryTiles
            level={level}
            categoryId={filters.category}
            width={width}
            isCrowded={Boolean(shop.coverUrl) && shop.activeDeals > 0}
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
});

const styles = StyleSheet.create({
  heading: { columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1, columnGap: 8 },
  words: { maxWidth: '100%' },
});
