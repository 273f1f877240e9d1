import { formatShopTime, fromShopTime } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote, makeStyles, Row, Stack, Text } from '../kit';

const HEIGHT = 72;
// Up to this many days, each bar has room for its figure and its day of the month.
const MOST_LABELLED = 10;

/** A bar for each of `days`, which are `{ date, visits }`. */
export function VisitsChart({ days }) {
  const { t, i18n } = useTranslation('figures');
  const styles = useStyles();
  const dayOf = ({ date }) => fromShopTime(date, 'UTC');
  const written = (day) => formatShopTime(dayOf(day), 'weekdayAndDay', i18n.language);
  const best = days.reduce((most, day) => (day.visits >= most.visits ? day : most));
  const isLabelled = days.length <= MOST_LABELLED;
  const spoken = days.map((day) => `${written(day)}: ${day.visits}`).join(', ');
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between" gap="xs">
        <Text variant="strong">{t('chart')}</Text>
        <Footnote>{t('bestDay', { day: written(best), visits: best.visits })}</Footnote>
      </Row>
      <Row
        role="img"
        accessible
        aria-label={spoken}
        align="flex-end"
        gap={isLabelled ? 'xs' : 'xxs'}
      >
        {days.map((day) => (
          <View key={day.date} style={styles.day}>
            {isLabelled && <Text variant="caption">{day.visits}</Text>}
            <View
              style={[
                styles.bar,
                day.visits === 0 && styles.none,
                { height: (HEIGHT * day.visits) / best.visits },
              ]}
            />
            {isLabelled && <Footnote>{dayOf(day).day}</Footnote>}
          </View>
        ))}
      </Row>
      {!isLabelled && (
        <Row justify="space-between">
          <Footnote>{written(days[0])}</Footnote>
          <Footnote>{written(days.at(-1))}</Footnote>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  day: { flex: 1, alignItems: 'center', gap: space.xxs },
  bar: {
    width: '100%',
    maxWidth: 40,
    minHeight: 3,
    backgroundColor: colors.brandText,
    borderRadius: 4,
  },
  none: { backgroundColor: colors.line },
}));
