import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../kit';

export const LEFT_TO_RIGHT = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

/** A ground in the shop's colour. It shades sideways only, so that bands stack without a seam. */
export function BrandBand({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.brandGradient}
      {...LEFT_TO_RIGHT}
      style={[{ backgroundColor: colors.brand }, style]}
      {...props}
    />
  );
}

/** Carries the shop's colour up behind a phone's status bar. */
export function BrandStatusBar() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (top === 0) return null;
  return (
    <BrandBand style={{ height: top }}>
      {isFocused && <StatusBar style={colors.onBrand === colors.white ? 'light' : 'dark'} />}
    </BrandBand>
  );
}
