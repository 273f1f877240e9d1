// The part of a catalog that stays in view while its products scroll.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_HEIGHT } from '../../theme/tokens';
import { BackButton, Content, makeStyles, Row, SearchBar, Stack, useLayout } from '../kit';
import { BrandBand } from './BrandBand';
import { CategoryTree } from './categories/CategoryTree';
import { SIDEBAR_WIDTH, wideHeaderHeight } from './measures';
import { LanguageSwitch } from './ShopActions';
import { ShopLogo } from './ShopLogo';

const FEWEST_WORTH_COUNTING = 20;

function ShopSearchBar({ filters, onFilter, count, style }) {
  const { t } = useTranslation('storefront');
  return (
    <SearchBar
      value={filters.q}
      aria-label={t('shop.search')}
      placeholder={
        count >= FEWEST_WORTH_COUNTING ? t('shop.searchAll', { count }) : t('shop.search')
      }
      onSearch={(q) => onFilter({ q, category: undefined, featured: undefined })}
      style={style}
    />
  );
}

/** Once the header has scrolled away, this takes over its colour, its logo and its Back button. */
export const PinnedSearch = memo(function PinnedSearch({
  shop,
  isPinned,
  hasBack,
  productCount,
  ...search
}) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      {isPinned && <BrandBand style={StyleSheet.absoluteFill} />}
      <Row style={styles.bar}>
        {isPinned && hasBack && <BackButton color="onBrand" style={styles.back} />}
        <ShopSearchBar
          {...search}
          count={isPinned || shop.bilingual ? undefined : productCount}
          style={styles.search}
        />
        {!isPinned && shop.bilingual && <LanguageSwitch />}
        {isPinned && <ShopLogo shop={shop} size={44} onBrand />}
      </Row>
    </View>
  );
});

/** It takes no height of its own, and hangs beside the products. */
export const Sidebar = memo(function Sidebar({
  shop,
  categories,
  productCount,
  isPinned,
  ...search
}) {
  const styles = useStyles();
  const { height, gutter } = useLayout();
  const { filters, onFilter } = search;
  const maxHeight = height - BAR_HEIGHT - (isPinned ? 0 : wideHeaderHeight(shop));
  return (
    <Content>
      <Stack style={[styles.sidebar, { left: gutter, maxHeight }]}>
        <ShopSearchBar {...search} />
        <CategoryTree
          categories={categories}
          categoryId={filters.category}
          productCount={productCount}
          onChoose={(category) => onFilter({ category, featured: undefined })}
        />
      </Stack>
    </Content>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  ground: { backgroundColor: colors.ground },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md },
  back: { marginLeft: -space.lg, marginRight: -space.sm },
  search: { flex: 1 },
  sidebar: { position: 'absolute', top: 0, width: SIDEBAR_WIDTH, paddingVertical: space.lg },
}));
