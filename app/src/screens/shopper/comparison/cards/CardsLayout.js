import { useTranslation } from 'react-i18next';
import { Notice, PagedList, Section } from '../../../../components/kit';
import { AskAnotherButton } from '../actions';
import { Choice } from '../Choice';
import { useShownComparison } from '../ComparisonContext';
import { useShownRows } from '../rowParts';
import { SameItemPrompt } from '../SameItemPrompt';
import { Caveats } from '../Verdict';
import { BestOffers } from './BestOffers';
import { ItemCard, SameGoodsCard } from './ItemCard';
import { OtherOffers } from './OtherOffers';

const renderItem = ({ item }) => <ItemCard row={item} />;

/** The comparison as one column of cards, which needs no sideways scrolling however many shops. */
export function CardsLayout({ query }) {
  const { t } = useTranslation('comparisons');
  const { chosenRequestId } = useShownComparison();
  const { rows, filter, isLong } = useShownRows();
  const afterword = (
    <>
      <SameGoodsCard />
      <AskAnotherButton />
    </>
  );
  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={renderItem}
      header={
        <>
          {chosenRequestId && <Choice />}
          <SameItemPrompt />
          <BestOffers />
          <Caveats />
          <OtherOffers />
          {isLong && afterword}
          <Section title={t('rows.title')} hint={t('rows.withVat')} gap="none">
            {filter}
          </Section>
        </>
      }
      footer={!isLong && afterword}
      empty={<Notice tone="neutral" message={t('rows.noDifferences')} />}
    />
  );
}
