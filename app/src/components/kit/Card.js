import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { GAPS } from './layout';
import { Touchable } from './Touchable';

/** `flush` drops the padding. With `to` or `onPress` the whole card can be pressed. */
export function Card({ flush, gap = flush ? undefined : 'md', highlighted, style, ...props }) {
  const styles = useStyles();
  const Surface = props.to || props.onPress ? Touchable : View;
  const look = [styles.card, flush && styles.flush, highlighted && styles.highlighted];
  return <Surface style={[look, GAPS[gap], style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    padding: space.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
  },
  flush: { padding: 0, overflow: 'hidden' },
  highlighted: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  divider: { height: 1, backgroundColor: colors.line },
}));
