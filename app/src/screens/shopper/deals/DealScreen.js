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
import { DealCatalog } from './DealCatalog';

function EndedDeal({ title, shop }) {
  const { t } = useTranslation('deals');
  return (
    <EmptyState icon="hourglass-outline" title={t('ended')} message={t('endedHint', { title })}>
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

  const needed = hasEnded ? [query] : [query, shopQuery];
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
      {hasEnded ? (
        <Screen title={deal.shop.name}>
          <EndedDeal title={titleOf(deal)} shop={deal.shop} />
        </Screen>
      ) : (
        <Screen title={titleOf(deal)} header={<BrandStatusBar />} width="wide" scroll={false}>
          <DealCatalog deal={deal} shop={shopQuery.data} />
        </Screen>
      )}
    </ShopTheme>
  );
}
