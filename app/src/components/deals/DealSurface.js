import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../context/ThemeContext';

/** The ground by which shoppers know a deal at a glance, whatever the shop's colour. */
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
