import { dotted } from '@lukluk/domain/catalog/wording';
import { lastDayOf } from '@lukluk/domain/deals/calendar';
import { isSale } from '@lukluk/domain/deals/planner/terms';
import { daysUntil } from '@lukluk/domain/time/days';
import { formatShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import { DealArt } from '../../../components/deals/DealArt';
import { usePeriodOf, useTitleOf } from '../../../components/deals/hooks';
import { useOwnTree } from '../../../components/inventory/hooks';
import {
  Badge,
  Card,
  Footnote,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/kit';
import { DealActions, toEditor } from './DealActions';
import { DealFiguresButton } from './DealFiguresButton';
import { DealWarnings } from './DealWarnings';

const MOST_CATEGORIES_NAMED = 3;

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

function CategoryTerms({ deal: { businessId, percentOff, categoryIds } }) {
  const { t } = useTranslation('planner');
  const nameOf = useNameOf();
  const named = useOwnTree(businessId).filter(({ id }) => categoryIds.includes(id));
  if (named.length === 0 || named.length > MOST_CATEGORIES_NAMED)
    return t('terms.categories', { percentOff, count: categoryIds.length });
  return t('terms.named', { percentOff, names: named.map(nameOf).join(', ') });
}

function Terms({ deal }) {
  const { t } = useTranslation('planner');
  const { percentOff, wholeShop, productCount, setPriceCount, bundleCount } = deal;
  if (wholeShop) return t('terms.wholeShop', { percentOff });
  if (isSale(deal)) return <CategoryTerms deal={deal} />;
  if (percentOff) return t('terms.percent', { percentOff, count: productCount });
  if (productCount === 0) return t('terms.announcement');
  const offers = dotted(
    setPriceCount && t('terms.prices', { count: setPriceCount }),
    bundleCount && t('terms.bundles', { count: bundleCount }),
  );
  return offers || t('terms.featured', { count: productCount });
}

export function PlannedDeal({ deal, timezone, now, width, canManage }) {
  const styles = useStyles();
  const title = useTitleOf()(deal);
  const periodOf = usePeriodOf(timezone);
  const Summary = canManage ? Touchable : View;
  return (
    <Card role="group" aria-label={title} style={{ width }}>
      <Stack style={styles.facts}>
        <Summary {...(canManage && { to: toEditor(deal) })} style={styles.summary}>
          <View style={styles.art}>
            <DealArt deal={deal} size={56} />
          </View>
          <Stack gap="xxs" grow>
            <Row wrap gap="xs" justify="space-between">
              <Text variant="strong" style={styles.title}>
                {title}
              </Text>
              <TimeBadge deal={deal} timezone={timezone} now={now} />
            </Row>
            <Footnote>
              <Terms deal={deal} />
            </Footnote>
            <Footnote>{periodOf(deal)}</Footnote>
          </Stack>
        </Summary>
        {deal.phase !== 'scheduled' && <DealFiguresButton deal={deal} />}
        {deal.phase !== 'ended' && deal.warnings && <DealWarnings warnings={deal.warnings} />}
      </Stack>
      <DealActions deal={deal} timezone={timezone} canManage={canManage} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  facts: { flexGrow: 1 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  art: { backgroundColor: colors.dealSoft, borderRadius: radius.md },
  title: { flexShrink: 1 },
}));
