import { BrandBand, BrandStatusBar } from './BrandBand';
import { PRODUCT_PAGE } from './measures';
import { LanguageSwitch, ShareButton } from './ShopActions';
import { ShopLogo } from './ShopLogo';
import { BackButton, Content, makeStyles, Text, Touchable, useLayout } from '../kit';
import { BAR_HEIGHT, TOUCH_SIZE } from '../../theme/tokens';

/** Keeps a product or a deal inside its shop. `shared` is the page's own `{ title, path }`. */
export function ShopBar({ shop, shared }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <>
      <BrandStatusBar />
      <BrandBand>
        <Content style={styles.bar}>
          <BackButton variant="onBrand" />
          <Touchable to={{ screen: 'Shop', params: { slug: shop.slug } }} style={styles.shop}>
            {isWide && <ShopLogo shop={shop} size={PRODUCT_PAGE.barLogo} onBrand />}
            <Text variant="strong" color="onBrand" numberOfLines={2} grow>
              {shop.name}
            </Text>
          </Touchable>
          {shop.bilingual && <LanguageSwitch variant="onBrand" />}
          <ShareButton {...shared} />
        </Content>
      </BrandBand>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { minHeight: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shop: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
}));
