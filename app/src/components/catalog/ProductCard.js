import { memo } from 'react';
import { View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { makeStyles, Text } from '../kit';
import { DealTag } from './DealTag';
import { useItemPrice } from './hooks';
import { PRODUCT_CARD } from './measures';
import { Price } from './Price';
import { ProductNotes } from './ProductNotes';
import { ProductPicture } from './ProductPicture';
import { ProductTile } from './ProductTile';

const { inset, textInset } = PRODUCT_CARD;

/** A product in a photo grid. Where its words take another line, the picture gives way. */
export const ProductCard = memo(function ProductCard({ product, label, size }) {
  const styles = useStyles();
  const price = useItemPrice(product);
  return (
    <ProductTile
      product={product}
      width={size.width}
      isRinged={Boolean(price.deal)}
      style={styles.card}
      actionStyle={[styles.action, { top: size.pictureHeight - TOUCH_SIZE }]}
    >
      <ProductPicture
        product={product}
        isSoldOut={label.stock === 0}
        style={[styles.picture, { height: size.pictureHeight }]}
      />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={size.nameLines}>
          {label.name}
        </Text>
        <ProductNotes label={label} price={price} />
        <Price price={price} unit={product.unit} isFrom={label.isFromPrice} style={styles.price} />
      </View>
      <DealTag price={price} style={styles.tag} />
    </ProductTile>
  );
});

const useStyles = makeStyles(({ radius, space }) => ({
  card: { padding: inset },
  picture: { flexShrink: 1, borderRadius: radius.lg - inset },
  words: { flexGrow: 1, padding: textInset, paddingRight: 0, paddingBottom: space.xs },
  price: { marginTop: 'auto' },
  tag: { position: 'absolute', top: 2 * inset, left: 2 * inset },
  action: { right: 2 * inset },
}));
