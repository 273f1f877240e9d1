import { dotted } from '@lukluk/domain/catalog/wording';
import { estimateAt } from '@lukluk/domain/comparisons/askPlans';
import { countStocked } from '@lukluk/domain/matching/fits';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import { Badge, Card, Row, Stack, Text, TickBox } from '../../../components/kit';

export function StockistCard({ stockist, list, isTicked, ...props }) {
  const { t } = useTranslation('comparisons');
  const { shop } = stockist;
  const [stocked, count] = [countStocked(stockist), list.items.length];
  const { totalVt, unpricedCount } = estimateAt(stockist, list);
  const estimate = dotted(
    unpricedCount < stocked && t('ask.about', { total: totalVt }),
    unpricedCount > 0 && t('ask.toBePriced', { count: unpricedCount }),
  );
  return (
    <Card role="checkbox" aria-checked={isTicked} highlighted={isTicked} {...props}>
      <Row gap="md">
        <ShopLogo shop={shop} />
        <Stack gap="xxs" grow>
          <Text variant="subheading">{shop.name}</Text>
          <Text variant="small" color="muted">
            {dotted(shop.town, estimate)}
          </Text>
          {stocked > 0 ? (
            <Badge
              tone={stocked === count ? 'success' : 'warning'}
              label={t('ask.stocks', { stocked, count })}
            />
          ) : (
            <Badge label={t('ask.stocksNone')} />
          )}
        </Stack>
        <TickBox isTicked={isTicked} />
      </Row>
    </Card>
  );
}
