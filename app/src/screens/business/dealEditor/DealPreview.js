import { phaseAt } from '@lukluk/domain/deals/phases';
import { useTranslation } from 'react-i18next';
import { columnsIn, PRODUCT_CARD } from '../../../components/catalog/measures';
import { TileRows } from '../../../components/catalog/TileRow';
import { useTileRows } from '../../../components/catalog/useTileRows';
import { SlimDealBanner } from '../../../components/deals/DealBanner';
import { Section, ShopTheme, Text } from '../../../components/kit';
import { AsOfContext } from '../../../context/AsOfContext';
import { serverNow } from '../../../stores/serverClock';
import { hasDates } from './dealValues';
import { percentOffIn, useOfferedProducts } from './offeredProducts';

function ShopWindow({ business, input, width }) {
  const { t } = useTranslation('planner');
  const arrange = useTileRows({ layout: business.layout, width });
  const { products } = useOfferedProducts(business, input);
  const shown = products
    .filter(({ listed }) => listed)
    .slice(0, columnsIn(width, PRODUCT_CARD).count);
  const now = serverNow();
  const deal = {
    ...input,
    title: input.title.trim() || t('wording.example'),
    percentOff: percentOffIn(input),
    productCount: input.productIds.length,
    shop: business,
  };
  return (
    <AsOfContext value={phaseAt(input, now) === 'live' ? now : new Date(input.startsAt)}>
      <SlimDealBanner deal={deal} />
      <TileRows rows={arrange(shown)} />
    </AsOfContext>
  );
}

/** The real banner and cards, as they would be when shoppers first see them. */
export function DealPreview({ business, input, width }) {
  const { t } = useTranslation('planner');
  return (
    <Section title={t('whatShoppersSee')}>
      {hasDates(input) ? (
        <ShopTheme shop={business}>
          <ShopWindow business={business} input={input} width={width} />
        </ShopTheme>
      ) : (
        <Text color="muted">{t('previewNeedsDates')}</Text>
      )}
    </Section>
  );
}
