import { memo } from 'react';
import { View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Footnote, makeStyles, Row, ShopTheme, Stack, Text } from '../kit';
import { DealTag } from './DealTag';
import { useItemPrice } from './hooks';
import { PRODUCT_ROW } from './measures';
import { Price } from './Price';
import { ProductPicture } from './ProductPicture';
import { ProductTile } from './ProductTile';
import { StockBadge } from './StockBadge';

/** A product among those of other shops: with its shop's name and its stock. */
export const ProductRow = memo(function ProductRow({ product, label, size }) {
  const styles = useStyles();
  const price = useItemPrice(product);
  return (
    <ProductTile
      product={product}
      width={size.width}
      isRinged={Boolean(price.deal)}
      style={styles.row}
      actionStyle={styles.action}
    >
      <ShopTheme shop={product.shop}>
        <ProductPicture product={product} isSoldOut={label.stock === 0} style={styles.picture} />
      </ShopTheme>
      <Stack gap="xxs" justify="center" grow>
        <Text variant="label" numberOfLines={2}>
          {label.name}
        </Text>
        {label.detail ? <Footnote numberOfLines={1}>{label.detail}</Footnote> : null}
        <Row>
          <Text variant="small" color="brandText" numberOfLines={1} style={styles.shop}>
            {product.shop.name}
          </Text>
          <StockBadge stock={label.stock} price={price} />
        </Row>
        <View style={styles.price}>
          <Price price={price} unit={product.unit} isFrom={label.isFromPrice} />
        </View>
      </Stack>
      <DealTag price={price} style={styles.tag} />
    </ProductTile>
  );
});

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md, paddingRight: space.sm },
  picture: { width: '30%', maxWidth: PRODUCT_ROW.height },
  shop: { flexShrink: 1 },
  price: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginRight: TOUCH_SIZE },
  tag: { position: 'absolute', top: space.sm, left: 6 },
  action: { right: space.sm, bottom: space.sm },
}));
