import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CatalogLead } from '../../../components/catalog/CatalogLead';
import { PinnedSearch } from '../../../components/catalog/CatalogSearch';
import { ShopHeader } from '../../../components/catalog/ShopHeader';
import { TileRows } from '../../../components/catalog/TileRow';
import { useTileRows } from '../../../components/catalog/useTileRows';
import { DealStrip } from '../../../components/deals/DealStrip';
import { Content, makeStyles, ShopTheme, useLayout } from '../../../components/kit';
import { WindowContext } from '../../../components/kit/layout';
import { AsOfContext } from '../../../context/AsOfContext';
import { usePicks, useShopCategories, useShopProducts } from '../../../services/catalog';
import { useServerNow } from '../../../services/clock';
import { useLiveDeals } from '../../../services/deals';

export const PREVIEW_HEIGHT = 580;

const PRODUCTS_SHOWN = 20;
const BLANKS_SHOWN = 6;

/** The shop's first products or, until it has some, blank ones. */
function useShownProducts(shop) {
  const { t } = useTranslation('appearance');
  const { data: products } = useShopProducts(shop.id, {});
  if (products?.length > 0) return products.slice(0, PRODUCTS_SHOWN);
  const blank = {
    shop,
    nameEn: t('preview.sample'),
    priceVt: 1000,
    stock: 100,
    imageUrls: [],
    deals: [],
  };
  return Array.from({ length: BLANKS_SHOWN }, (_, index) => ({ ...blank, id: `blank ${index}` }));
}

function Front({ shop }) {
  const { t } = useTranslation('appearance');
  const styles = useStyles();
  const { width, contentWidth } = useLayout();
  const { data: categories = [], productCount } = useShopCategories(shop.id);
  const arrange = useTileRows({ layout: shop.layout, width: contentWidth });
  const front = { shop, filters: {} };
  return (
    <ScrollView
      accessible
      role="img"
      aria-label={t('preview.title')}
      tabIndex={0}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      style={[styles.page, { width }]}
    >
      <View inert aria-hidden style={styles.untouchable}>
        <ShopHeader shop={shop} />
        <PinnedSearch {...front} productCount={productCount} />
        <Content>
          <CatalogLead
            {...front}
            top={(room) => <DealStrip shopId={shop.id} width={room} />}
            categories={categories}
            picks={usePicks(shop.id).data}
            offersDeals={useLiveDeals({ shop: shop.id }).deals.length > 0}
            width={contentWidth}
          />
          <TileRows rows={arrange(useShownProducts(shop))} />
        </Content>
      </View>
    </ScrollView>
  );
}

/** A shop's front on a phone, drawn by the catalog's own parts. It scrolls, and takes no input. */
export function ShopPreview({ shop, scheme, width, style }) {
  const now = useServerNow();
  return (
    <View style={style}>
      <WindowContext value={{ width, height: PREVIEW_HEIGHT }}>
        <ShopTheme shop={shop} scheme={scheme}>
          <AsOfContext value={now}>
            <Front shop={shop} />
          </AsOfContext>
        </ShopTheme>
      </WindowContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  page: {
    height: PREVIEW_HEIGHT,
    backgroundColor: colors.ground,
    borderRadius: radius.xl,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  untouchable: { pointerEvents: 'none' },
}));
