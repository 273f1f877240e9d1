import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryChips } from '../../../components/catalog/CategoryChips';
import { ShopHeader } from '../../../components/catalog/ShopHeader';
import { TileRows } from '../../../components/catalog/TileRow';
import { useTiles } from '../../../components/catalog/useTiles';
import { makeStyles, ShopTheme, Stack } from '../../../components/kit';
import { AsOfContext } from '../../../context/AsOfContext';
import { useShopCategories, useShopProducts } from '../../../services/catalog';
import { useServerNow } from '../../../services/clock';
import { space, TOUCH_SIZE } from '../../../theme/tokens';

export const PREVIEW_HEIGHT = 580;

const PRODUCTS_SHOWN = 6;

/** The shop's first products or, until it has some, blank ones that show the layout. */
function useShownProducts(shop) {
  const { t } = useTranslation('appearance');
  const { data: products } = useShopProducts(shop.id, {});
  if (products?.length > 0) return products.slice(0, PRODUCTS_SHOWN);
  const blank = {
    shop,
    nameEn: t('preview.sample'),
    priceVt: 1000,
    stock: 1,
    imageUrls: [],
    deals: [],
  };
  return Array.from({ length: PRODUCTS_SHOWN }, (_, index) => ({ ...blank, id: `blank ${index}` }));
}

function CatalogTop({ shop, width }) {
  const styles = useStyles();
  const { data: categories } = useShopCategories(shop.id);
  const products = useShownProducts(shop);
  const tiles = useTiles(shop, width - 2 * space.lg);
  return (
    <View inert aria-hidden style={[styles.page, { width }]}>
      <ShopHeader shop={shop} compact hasButtons={false} />
      <Stack style={styles.body}>
        {categories?.length > 0 && (
          <View style={styles.oneLine}>
            <CategoryChips categories={categories} />
          </View>
        )}
        <TileRows products={products} tiles={tiles} />
      </Stack>
    </View>
  );
}

/** The top of a shop's catalog on a phone, drawn by the catalog's own parts. It takes no input. */
export function ShopPreview({ shop, scheme, width, style }) {
  const { t } = useTranslation('appearance');
  const now = useServerNow();
  return (
    <View accessible role="img" aria-label={t('preview.title')} style={style}>
      <ShopTheme shop={shop} scheme={scheme}>
        <AsOfContext value={now}>
          <CatalogTop shop={shop} width={width} />
        </AsOfContext>
      </ShopTheme>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  page: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.ground,
    borderRadius: radius.xl,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  body: { padding: space.lg },
  // A wide window wraps the chips, which a phone would not.
  oneLine: { height: TOUCH_SIZE, overflow: 'hidden', marginRight: -space.lg },
}));
