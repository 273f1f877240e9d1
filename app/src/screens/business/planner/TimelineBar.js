import { View } from 'react-native';
import { useTitleOf } from '../../../components/deals/hooks';
import { makeStyles, Text, useLayout, useTheme } from '../../../components/kit';
import { TONES } from '../../../theme/tones';

const PHASE_TONES = { live: TONES.deal, scheduled: TONES.dealSoft, ended: TONES.neutral };

// Roughly what a letter of a caption takes.
const LETTER_WIDTH = 8.5;

export const percent = (share) => `${100 * share}%`;

/** A deal's title goes in its bar or, if that is too short, on whichever side has the most room. */
export function TimelineBar({ deal, from, to }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { contentWidth } = useLayout();
  const title = useTitleOf()(deal);
  const { ground, text } = PHASE_TONES[deal.phase];

  const length = to - from;
  const [before, after] = [from, 1 - to];
  const fits = length * contentWidth > title.length * LETTER_WIDTH;
  const isInside = fits || length >= Math.max(before, after);
  const label = (
    <Text
      variant="caption"
      color={isInside ? text : 'ink'}
      numberOfLines={1}
      style={isInside ? styles.inside : styles.beside}
    >
      {title}
    </Text>
  );

  return (
    <View style={[styles.lane, before > after && styles.fromTheRight]}>
      <View style={{ width: percent(Math.min(before, after)) }} />
      <View
        style={[
          styles.bar,
          deal.phase === 'scheduled' && styles.scheduled,
          { width: percent(length), backgroundColor: colors[ground] },
        ]}
      >
        {isInside && label}
      </View>
      {!isInside && label}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  lane: { flexDirection: 'row', alignItems: 'center' },
  fromTheRight: { flexDirection: 'row-reverse' },
  bar: { minWidth: 6, minHeight: 24, justifyContent: 'center', borderRadius: radius.pill },
  scheduled: { borderWidth: 1, borderColor: colors.dealText },
  inside: { paddingHorizontal: space.sm },
  beside: { flexShrink: 1, paddingHorizontal: 6, backgroundColor: colors.card },
}));
