import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';

export function ProgressBar({ label, value, max = 1 }) {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(1, value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 8, backgroundColor: colors.line, borderRadius: radius.pill },
  done: { height: '100%', backgroundColor: colors.brandText, borderRadius: radius.pill },
}));
