import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { View } from 'react-native';
import { DealTag } from '../../../components/catalog/DealTag';
import { useNameOf, usePrice } from '../../../components/catalog/hooks';
import { Price } from '../../../components/catalog/Price';
import { ProductPicture } from '../../../components/catalog/ProductPicture';
import { makeStyles, Text, Touchable } from '../../../components/kit';

export const SHOWN_PRODUCTS = 3;

function BestProduct({ product, isPictured }) {
  const styles = useStyles();
  const price = usePrice(product);
  const nameOf = useNameOf();
  return (
    <Touchable
      to={{ screen: 'Product', params: { productId: product.id } }}
      style={isPictured ? styles.tile : styles.line}
    >
      {isPictured && <ProductPicture product={product} size="thumb" style={styles.picture} />}
      <Text variant={isPictured ? 'small' : 'label'} numberOfLines={2} grow={!isPictured}>
        {nameOf(product)}
      </Text>
      {isPictured && <DealTag price={price} style={styles.tag} />}
      <Price
        price={price}
        unit={product.unit}
        variant="strong"
        rest={isPictured ? 'after' : 'under'}
      />
    </Touchable>
  );
}

/** A deal's best few with their prices: side by side if each has a photo, or else as lines. */
export function BestProducts({ products }) {
  const styles = useStyles();
  const isPictured = products.length === SHOWN_PRODUCTS && products.every(photoOf);
  return (
    <View style={isPictured && styles.tiles}>
      {products.map((product) => (
        <BestProduct key={product.id} product={product} isPictured={isPictured} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tiles: { flexDirection: 'row', gap: space.sm, padding: space.md, paddingTop: 0 },
  tile: { flex: 1, gap: space.xxs },
  picture: { height: 88, borderRadius: radius.md },
  tag: { position: 'absolute', top: space.xxs, left: space.xxs },
  line: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
    outlineOffset: -3,
  },
}));
