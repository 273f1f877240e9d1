import { addsVat } from '@lukluk/domain/money/vat';
import { memo } from 'react';
import { View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { makeStyles, Stack, Text, useTheme } from '../kit';
import { DealTag } from './DealTag';
import { useNameOf, usePrice } from './hooks';
import { cardTextHeight, PRODUCT_CARD } from './measures';
import { Price } from './Price';
import { ProductPicture } from './ProductPicture';
import { ProductTile } from './ProductTile';
import { StockBadge } from './StockBadge';

/** A product in a photo grid. Where a long price takes another line, the picture gives way. */
export const ProductCard = memo(function ProductCard({ product, width }) {
  const { space } = useTheme();
  const styles = useStyles();
  const nameOf = useNameOf();
  const price = usePrice(product);
  const pictureHeight = width * PRODUCT_CARD.pictureRatio;
  return (
    <ProductTile
      product={product}
      isOnDeal={Boolean(price.deal)}
      style={{ width }}
      addStyle={{ top: pictureHeight - TOUCH_SIZE - space.sm, left: width - TOUCH_SIZE - space.sm }}
    >
      <ProductPicture product={product} style={[styles.picture, { height: pictureHeight }]} />
      <View style={[styles.words, { minHeight: cardTextHeight(addsVat(product.shop)) }]}>
        <Text variant="label" numberOfLines={2}>
          {nameOf(product)}
        </Text>
        <Price price={price} shop={product.shop} />
      </View>
      <Stack gap="xs" style={styles.tags}>
        <DealTag price={price} />
        {product.stock === 0 && <StockBadge stock={0} tone="plain" />}
      </Stack>
    </ProductTile>
  );
});

const useStyles = makeStyles(({ space }) => ({
  picture: { flexShrink: 1 },
  words: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: 10,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  tags: { position: 'absolute', top: 10, left: 10 },
}));
