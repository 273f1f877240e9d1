import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Picture, useTheme } from '../kit';
import { BrandBand, LEFT_TO_RIGHT } from './BrandBand';
import { SHOP_HEADER } from './measures';

/** A wide band in a shop's colour, whose last `coverShare` fades into its cover if it has one. */
export function Signboard({ shop, coverShare, coverSize, children }) {
  const { brand } = useTheme().colors;
  if (!shop.coverUrl) return <BrandBand>{children}</BrandBand>;
  return (
    <View style={{ backgroundColor: brand }}>
      <View style={[styles.cover, { width: `${coverShare * 100}%` }]}>
        <Picture url={shop.coverUrl} size={coverSize} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[brand, `${brand}00`]} {...LEFT_TO_RIGHT} style={styles.fade} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  fade: { width: `${SHOP_HEADER.wide.fadeShare * 100}%`, height: '100%' },
});
