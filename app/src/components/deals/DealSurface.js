import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../context/ThemeContext';

/** The same warm gradient in every shop, so that shoppers know a deal at a glance. */
export function DealSurface(props) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.dealGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}
