import { isSale } from '@lukluk/domain/deals/planner/terms';
import { useTranslation } from 'react-i18next';
import { columnsIn, PRODUCT_CARD } from '../../../components/catalog/measures';
import { TileRows } from '../../../components/catalog/TileRow';
import { useTileRows } from '../../../components/catalog/useTileRows';
import { SlimDealBanner } from '../../../components/deals/DealBanner';
import { Section, ShopTheme, Text } from '../../../components/kit';
import { AsOfContext } from '../../../context/AsOfContext';
import { usePreviewProducts } from '../../../services/planner';
import { DealText } from '../preview/DealText';
import { hasDates } from './dealValues';
import { asOffered, percentOffIn, usePageOf } from './offeredProducts';
import { useTypedDeal } from './TypedDeal';

function FirstTiles({ products, width }) {
  const typed = useTypedDeal();
  const arrange = useTileRows({ layout: typed.business.layout, width });
  const first = products.slice(0, columnsIn(width, PRODUCT_CARD).count);
  return <TileRows rows={arrange(first.map((product) => asOffered(product, typed)))} />;
}

function ChosenTiles({ width }) {
  const { products } = usePageOf(useTypedDeal().input.productIds);
  return <FirstTiles products={products.filter(({ listed }) => listed)} width={width} />;
}

function SaleTiles({ width }) {
  const { business, input, seenAt } = useTypedDeal();
  const { data = [] } = usePreviewProducts(business.id, seenAt, { category: input.categoryIds[0] });
  return <FirstTiles products={data.filter(({ priceVt }) => priceVt !== null)} width={width} />;
}

function ShopWindow({ width }) {
  const { t } = useTranslation('planner');
  const { business, input, seenAt, check } = useTypedDeal();
  const deal = {
    ...input,
    title: input.title.trim() || t('wording.example'),
    percentOff: percentOffIn(input),
    productCount: check ? check.productCount - check.hiddenProducts : input.productIds.length,
    shop: business,
  };
  return (
    <AsOfContext value={new Date(seenAt)}>
      <SlimDealBanner deal={deal} />
      <DealText deal={deal} />
      {isSale(input) ? <SaleTiles width={width} /> : <ChosenTiles width={width} />}
    </AsOfContext>
  );
}

/** The real banner and cards, as they would be when shoppers first see them. */
export function DealPreview({ width }) {
  const { t } = useTranslation('planner');
  const { business, input } = useTypedDeal();
  return (
    <Section title={t('whatShoppersSee')}>
      {hasDates(input) ? (
        <ShopTheme shop={business}>
          <ShopWindow width={width} />
        </ShopTheme>
      ) : (
        <Text color="muted">{t('previewNeedsDates')}</Text>
      )}
    </Section>
  );
}
