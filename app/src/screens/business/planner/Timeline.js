import { phaseAt } from '@lukluk/domain/deals/phases';
import { layOutTimeline, mondaysOf } from '@lukluk/domain/deals/planner/timeline';
import { formatShopTime } from '@lukluk/domain/time/shopTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  ErrorNotice,
  Footnote,
  IconButton,
  makeStyles,
  Row,
  Text,
  useLayout,
} from '../../../components/kit';
import { useDealTimeline } from '../../../services/planner';
import { useLanguage } from '../../../stores/preferences';
import { percent, TimelineBar } from './TimelineBar';

const WEEKS_IN_VIEW = { narrow: 4, wide: 8 };

/** A picture of the coming weeks. The cards below it hold the same facts, and the buttons. */
export function Timeline({ businessId, timezone, now }) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const language = useLanguage();
  const weeks = WEEKS_IN_VIEW[useLayout().isWide ? 'wide' : 'narrow'];
  const [weeksAhead, setWeeksAhead] = useState(0);
  const mondays = mondaysOf({ now, timezone, weeks, weeksAhead });
  const { data, error, refetch } = useDealTimeline(businessId, {
    from: mondays[0].toUTC().toISO(),
    until: mondays.at(-1).toUTC().toISO(),
  });
  const deals = data?.items.map((deal) => ({ ...deal, phase: phaseAt(deal, now) })) ?? [];
  const { bars, nowAt } = layOutTimeline(deals, mondays, now);
  const dayOf = (day) => formatShopTime(day, 'day', language);

  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="none" style={styles.heading}>
        <Text variant="strong" aria-live="polite" grow>
          {`${dayOf(mondays[0])} – ${dayOf(mondays.at(-1).minus({ days: 1 }))}`}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('timeline.earlier')}
          onPress={() => setWeeksAhead(weeksAhead - weeks)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('timeline.later')}
          onPress={() => setWeeksAhead(weeksAhead + weeks)}
        />
      </Row>
      <View aria-hidden style={styles.chart}>
        <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
          {mondays.slice(0, -1).map((monday) => (
            <View key={+monday} style={styles.week}>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {dayOf(monday)}
              </Text>
            </View>
          ))}
        </Row>
        {nowAt !== null && <View style={[styles.now, { left: percent(nowAt) }]} />}
        {bars.map((bar) => (
          <TimelineBar key={bar.deal.id} {...bar} />
        ))}
      </View>
      {!data && <ErrorNotice error={error} onRetry={refetch} />}
      {(data?.total === 0 || data?.total > bars.length) && (
        <Footnote align="center">
          {bars.length === 0
            ? t('timeline.empty')
            : t('timeline.more', { count: data.total - bars.length })}
        </Footnote>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { paddingTop: space.xs },
  heading: { marginRight: -space.md },
  chart: { gap: 6, paddingTop: 28, paddingBottom: space.xs },
  week: { flex: 1, paddingLeft: space.xs, borderLeftWidth: 1, borderColor: colors.line },
  now: {
    position: 'absolute',
    top: 20,
    bottom: 0,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.ink,
  },
}));
