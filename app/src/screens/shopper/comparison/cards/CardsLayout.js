import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PagedList, Section } from '../../../../components/kit';
import { AskAnotherButton } from '../actions';
import { Choice } from '../Choice';
import { useShownComparison } from '../ComparisonContext';
import { useMix } from '../mix/MixContext';
import { MixHeadline, MixNotes, UndoMoves } from '../mix/mixParts';
import { WaySwitch } from '../mix/WaySwitch';
import { OrderCard } from '../purchaseParts';
import { useShownRows } from '../rowParts';
import { SameItemPrompt } from '../SameItemPrompt';
import { Caveats, NeededBy } from '../Verdict';
import { BestOffers } from './BestOffers';
import { ItemCard, SameGoodsCard } from './ItemCard';
import { OtherOffers } from './OtherOffers';

/** The list's props for the whole offers, and under them a card for each item. */
function useOfferCards({ rows, search, filter, isLong, emptyText }) {
  const { t } = useTranslation('comparisons');
  const { amountsNote } = useShownComparison().view;
  const afterword = (
    <>
      <SameGoodsCard />
      <AskAnotherButton />
    </>
  );
  return {
    items: rows,
    renderItem: ({ item }) => <ItemCard row={item} />,
    header: (
      <>
        <BestOffers />
        <Caveats />
        <OtherOffers />
        <NeededBy />
        {isLong && afterword}
        <Section title={t('rows.title')} hint={amountsNote} gap="none">
          {filter}
        </Section>
        {search}
      </>
    ),
    footer: !isLong && afterword,
    empty: <Notice tone="neutral" message={emptyText} />,
  };
}

/** The list's props for buying from several shops, with a card for each order. */
function useOrderCards({ search, foundIds }) {
  const { open } = useShownComparison();
  const { view } = useMix();
  const openMove = useCallback((lineId) => open('move', { lineId }), [open]);
  return {
    items: view?.orders,
    keyExtractor: ({ requestId }) => `order-${requestId}`,
    renderItem: ({ item }) => <OrderCard order={item} rowIds={foundIds} onMove={openMove} />,
    header: (
      <>
        <MixHeadline />
        <UndoMoves />
        <Caveats />
        {search}
      </>
    ),
    footer: (
      <>
        <MixNotes />
        <NeededBy />
      </>
    ),
  };
}

/** The comparison as one column of cards, which needs no sideways scrolling however many shops. */
export function CardsLayout({ query }) {
  const { choice } = useShownComparison();
  const shown = useShownRows();
  const [offerCards, orderCards] = [useOfferCards(shown), useOrderCards(shown)];
  const cards = useMix().isMixing ? orderCards : offerCards;
  return (
    <PagedList
      query={query}
      initialNumToRender={4}
      {...cards}
      header={
        <>
          {choice && <Choice />}
          <SameItemPrompt />
          <WaySwitch />
          {cards.header}
        </>
      }
    />
  );
}
