import { titleIn } from '@lukluk/domain/deals/wording';
import { useCatalogLanguage } from '../../stores/preferences';
import { useShareLink } from '../kit';

/** Returns a function that gives a deal's title in the language chosen for catalogs. */
export function useTitleOf() {
  const language = useCatalogLanguage();
  return (deal) => titleIn(language, deal);
}

export function useShareDeal() {
  const share = useShareLink();
  const titleOf = useTitleOf();
  return (deal) => share({ title: titleOf(deal), path: `/deals/${deal.id}` });
}
