import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Icon, Picture, Text } from '../kit';

/** What stands in for a picture: a shop-window sticker with the percentage, or a sign. */
function Sticker({ deal: { percentOff, productCount }, size }) {
  const styles = useStyles();
  const { t } = useTranslation('deals');
  const lettering = { fontSize: Math.max(12, size * 0.24), lineHeight: size / 2 };
  return (
    <View style={[styles.sticker, { width: size, height: size }]}>
      {percentOff ? (
        <Text variant="price" color="deal" allowFontScaling={false} style={lettering}>
          {t('percentOff', { percent: percentOff })}
        </Text>
      ) : (
        <Icon name={productCount > 0 ? 'pricetags' : 'megaphone'} size={size / 2} color="deal" />
      )}
    </View>
  );
}

/** A square with no ground of its own, so that a cut-out floats and a photo gets round corners. */
export function DealArt({ deal, size }) {
  const styles = useStyles();
  return (
    <Picture
      url={deal.imageUrl}
      fallback={<Sticker deal={deal} size={size * 0.88} />}
      style={[styles.art, { width: size, height: size, borderRadius: size / 6 }]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  art: { backgroundColor: 'transparent' },
  sticker: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onDeal,
    borderRadius: radius.pill,
    transform: [{ rotate: '-10deg' }],
  },
}));
