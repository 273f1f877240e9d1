import { startsText } from '@lukluk/domain/deals/wording';
import { useTranslation } from 'react-i18next';
import { BrandStatusBar } from '../../../components/catalog/BrandBand';
import { useTitleOf } from '../../../components/deals/hooks';
import {
  Button,
  EmptyState,
  hasContent,
  QueryPlaceholder,
  Screen,
  ShopTheme,
} from '../../../components/kit';
import { useShop } from '../../../services/catalog';
import { useDeal } from '../../../services/deals';
import { serverNow } from '../../../stores/serverClock';
import { DealCatalog } from './DealCatalog';

/** An ended deal, or one that is announced. */
function IdleDeal({ deal }) {
  const {
    t,
    i18n: { language },
  } = useTranslation('deals');
  const title = useTitleOf()(deal);
  const { shop } = deal;
  const notice =
    deal.phase === 'scheduled'
      ? {
          title,
          message: startsText(deal, { language, timezone: shop.timezone, now: serverNow() }),
        }
      : { title: t('ended'), message: t('endedHint', { title }) };
  return (
    <EmptyState icon="hourglass-outline" {...notice}>
      <Button
        label={t('visit', { name: shop.name })}
        to={{ screen: 'Shop', params: { slug: shop.slug } }}
      />
      <Button label={t('otherDeals')} variant="secondary" to={{ screen: 'Deals' }} />
    </EmptyState>
  );
}

export function DealScreen({ route }) {
  const { query, hasEnded } = useDeal(route.params.dealId);
  const deal = query.data;
  const shopQuery = useShop(deal?.shop.slug);
  const titleOf = useTitleOf();

  const isIdle = hasEnded || deal?.phase === 'scheduled';
  const needed = isIdle ? [query] : [query, shopQuery];
  const awaited = needed.find((each) => !hasContent(each));
  if (awaited) {
    return (
      <Screen>
        <QueryPlaceholder query={awaited} />
      </Screen>
    );
  }
  return (
    <ShopTheme shop={shopQuery.data ?? deal.shop}>
      {isIdle ? (
        <Screen title={deal.shop.name}>
          <IdleDeal deal={deal} />
        </Screen>
      ) : (
        <Screen title={titleOf(deal)} header={<BrandStatusBar />} width="wide" scroll={false}>
          <DealCatalog deal={deal} shop={shopQuery.data} />
        </Screen>
      )}
    </ShopTheme>
  );
}
