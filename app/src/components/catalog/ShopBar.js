import { BAR_HEIGHT, TOUCH_SIZE } from '../../theme/tokens';
import { BackButton, Content, makeStyles, Touchable, useLayout } from '../kit';
import { BrandBand, BrandStatusBar } from './BrandBand';
import { MarkedName } from './MarkedName';
import { PRODUCT_PAGE } from './measures';
import { LanguageSwitch, ShareButton } from './ShopActions';
import { ShopLogo } from './ShopLogo';

const ROOM_FOR_LOGO_AND_SWITCH = 360;

/** Keeps a product or a deal inside its shop. `shared` is the page's own `{ title, path }`. */
export function ShopBar({ shop, shared }) {
  const styles = useStyles();
  const hasLogo = useLayout().width >= ROOM_FOR_LOGO_AND_SWITCH || !shop.bilingual;
  return (
    <>
      <BrandStatusBar />
      <BrandBand>
        <Content style={styles.bar}>
          <BackButton color="onBrand" style={styles.back} />
          <Touchable to={{ screen: 'Shop', params: { slug: shop.slug } }} style={styles.shop}>
            {hasLogo && <ShopLogo shop={shop} size={PRODUCT_PAGE.barLogo} onBrand />}
            <MarkedName shop={shop} variant="strong" color="onBrand" numberOfLines={2} grow />
          </Touchable>
          {shop.bilingual && <LanguageSwitch variant="onBrand" />}
          <ShareButton {...shared} style={styles.share} />
        </Content>
      </BrandBand>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { minHeight: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  back: { marginLeft: -space.lg, marginRight: -space.xs },
  share: { marginRight: -space.md },
  shop: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
}));
