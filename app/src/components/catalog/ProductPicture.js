import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { initialsOf } from '@lukluk/domain/catalog/wording';
import { makeStyles, Picture, Text } from '../kit';
import { useNameOf } from './hooks';

/** A product's first photo, or its initials in the shop's colour. Faded when it is sold out. */
export function ProductPicture({ product, size = 'card', isSoldOut = product.stock === 0, style }) {
  const styles = useStyles();
  const nameOf = useNameOf();
  const url = photoOf(product);
  const initials = (
    <Text
      variant={size === 'thumb' ? 'price' : 'display'}
      color="accentText"
      allowFontScaling={false}
    >
      {initialsOf(nameOf(product))}
    </Text>
  );
  const look = url ? isSoldOut && styles.soldOut : styles.lettered;
  return <Picture url={url} size={size} fallback={initials} style={[look, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  lettered: { backgroundColor: colors.accentSoft },
  soldOut: { opacity: 0.5 },
}));
