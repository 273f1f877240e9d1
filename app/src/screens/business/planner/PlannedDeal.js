import { dotted } from '@lukluk/domain/catalog/wording';
import { daysUntil, lastDayOf } from '@lukluk/domain/deals/calendar';
import { isSale } from '@lukluk/domain/deals/planner/terms';
import { formatShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DealArt } from '../../../components/deals/DealArt';
import { DealWarnings } from '../../../components/deals/DealWarnings';
import { usePeriodOf, useTitleOf } from '../../../components/deals/hooks';
import {
  Badge,
  Card,
  Icon,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/kit';
import { DealActions } from './DealActions';

function TimeBadge({ deal, timezone, now }) {
  const { t, i18n } = useTranslation('planner');
  if (deal.phase === 'ended') return null;
  if (deal.phase === 'live') {
    const count = daysUntil(lastDayOf(deal, timezone), now);
    return <Badge tone="deal" label={t('daysLeft', { count })} />;
  }
  const start = inShopTime(deal.startsAt, timezone);
  const time = formatShopTime(start, 'time', i18n.language);
  const startsIn = t('startsIn', { count: daysUntil(start, now), time });
  return <Badge label={dotted(startsIn, deal.announced && t('announced'))} />;
}

function termsText(t, deal) {
  const { percentOff, wholeShop, categoryIds, productCount, setPriceCount, bundleCount } = deal;
  if (wholeShop) return t('terms.wholeShop', { percentOff });
  if (isSale(deal)) return t('terms.categories', { percentOff, count: categoryIds.length });
  if (percentOff) return t('terms.percent', { percentOff, count: productCount });
  if (productCount === 0) return t('terms.announcement');
  const offers = dotted(
    setPriceCount && t('terms.prices', { count: setPriceCount }),
    bundleCount && t('terms.bundles', { count: bundleCount }),
  );
  return offers || t('terms.featured', { count: productCount });
}

export function PlannedDeal({ deal, timezone, now, width, canManage }) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const title = useTitleOf()(deal);
  const periodOf = usePeriodOf(timezone);
  const editor = { screen: 'DealEditor', params: { businessId: deal.businessId, dealId: deal.id } };
  const Summary = canManage ? Touchable : View;
  return (
    <Card role="group" aria-label={title} style={{ width }}>
      <Summary {...(canManage && { to: editor })} style={styles.summary}>
        <View style={styles.art}>
          <DealArt deal={deal} size={48} />
        </View>
        <Stack gap="xxs" grow>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            <TimeBadge deal={deal} timezone={timezone} now={now} />
          </Row>
          <Text variant="small" color="muted">
            {termsText(t, deal)}
          </Text>
          <Text variant="small" color="muted">
            {periodOf(deal)}
          </Text>
          {deal.phase !== 'scheduled' && deal.productCount > 0 && (
            <Row gap="xs">
              <Icon name="receipt-outline" size={14} color="brandText" />
              <Text variant="small" color="brandText" grow>
                {t('requests', { count: deal.requestCount })}
              </Text>
            </Row>
          )}
        </Stack>
      </Summary>
      {deal.phase !== 'ended' && deal.warnings && <DealWarnings warnings={deal.warnings} />}
      <DealActions deal={deal} timezone={timezone} editor={editor} canManage={canManage} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  art: { padding: space.xs, backgroundColor: colors.dealSoft, borderRadius: radius.md },
  title: { flexShrink: 1 },
}));
