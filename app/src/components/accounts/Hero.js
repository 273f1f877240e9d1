import { LinearGradient } from 'expo-linear-gradient';
import { makeStyles, useTheme } from '../kit';

/** A card in the brand's gradient, for the one thing on a screen that asks to be acted on. */
export function Hero({ children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={colors.brandGradient} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  hero: { padding: 20, borderRadius: radius.lg },
}));
