import { BrandBand, BrandStatusBar } from '../../../components/catalog/BrandBand';
import { useNameOf } from '../../../components/catalog/hooks';
import { PRODUCT_PAGE } from '../../../components/catalog/measures';
import { LanguageSwitch, ShareButton } from '../../../components/catalog/ShopActions';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import {
  BackButton,
  Content,
  makeStyles,
  Text,
  Touchable,
  useLayout,
} from '../../../components/kit';
import { BAR_HEIGHT, TOUCH_SIZE } from '../../../theme/tokens';

/** Keeps a product inside its shop: the shop's colour, and a link to its catalog. */
export function ShopBar({ shop, product }) {
  const styles = useStyles();
  const nameOf = useNameOf();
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
          <ShareButton title={nameOf(product)} path={`/products/${product.id}`} />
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
