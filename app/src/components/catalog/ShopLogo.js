import { initialsOf } from '@lukluk/domain/catalog/wording';
import { makeStyles, Picture, ShopTheme, Text } from '../kit';

function Tile({ shop, size, onBrand }) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 4 };
  const isFilled = !shop.logoUrl && !onBrand;
  const initials = (
    <Text
      variant="price"
      color={isFilled ? 'onBrand' : 'brandText'}
      allowFontScaling={false}
      style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
    >
      {initialsOf(shop.name)}
    </Text>
  );
  return (
    <Picture
      url={shop.logoUrl}
      size="thumb"
      fit="contain"
      fallback={initials}
      style={[isFilled ? styles.filled : styles.white, shape]}
    />
  );
}

/** A shop's logo, or its initials in its colour. Logos are drawn for white, in the dark too. */
export function ShopLogo({ shop, size = 52, onBrand }) {
  return (
    <ShopTheme shop={shop} scheme={shop.logoUrl || onBrand ? 'light' : undefined}>
      <Tile shop={shop} size={size} onBrand={onBrand} />
    </ShopTheme>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  white: { backgroundColor: colors.white },
  filled: { backgroundColor: colors.brand },
}));
