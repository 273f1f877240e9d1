import { memo } from 'react';
import { TOUCH_SIZE } from '../../theme/tokens';
import { makeStyles, Row, Stack, Text } from '../kit';
import { DealTag } from './DealTag';
import { useNameOf, usePrice } from './hooks';
import { PRODUCT_LINE } from './measures';
import { Price } from './Price';
import { ProductPicture } from './ProductPicture';
import { ProductTile } from './ProductTile';
import { StockBadge } from './StockBadge';

/** A product in a compact list. A photo comes last, so that names line up with or without one. */
export const ProductLine = memo(function ProductLine({ product }) {
  const styles = useStyles();
  const nameOf = useNameOf();
  const price = usePrice(product);
  return (
    <ProductTile
      product={product}
      isOnDeal={Boolean(price.deal)}
      style={styles.line}
      addStyle={styles.add}
    >
      <Stack gap="none" grow>
        <Text variant="label" numberOfLines={2}>
          {nameOf(product)}
        </Text>
        <Price price={price} shop={product.shop} inline />
      </Stack>
      {product.imageUrls.length > 0 && (
        <ProductPicture product={product} size="thumb" style={styles.picture} />
      )}
      <Row gap="xs" style={styles.tags}>
        <DealTag price={price} />
        {product.stock === 0 && <StockBadge stock={0} />}
      </Row>
    </ProductTile>
  );
});

const useStyles = makeStyles(({ radius, space }) => ({
  line: {
    minHeight: PRODUCT_LINE.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: PRODUCT_LINE.roomForAdd,
    overflow: 'visible',
    borderRadius: radius.md,
  },
  // They straddle the top edge, which leaves the whole line to the name and the price.
  tags: { position: 'absolute', top: -10, right: PRODUCT_LINE.roomForAdd },
  picture: { width: PRODUCT_LINE.picture, height: PRODUCT_LINE.picture, borderRadius: radius.sm },
  add: { top: '50%', right: space.md, marginTop: -TOUCH_SIZE / 2 },
}));
