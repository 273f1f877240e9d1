import { conflict } from '@lukluk/domain/api/problem';
import { hasOffers, MAX_PERCENT_OFF, offersOf } from '@lukluk/domain/deals/planner/terms';
import { offerText } from '@lukluk/domain/deals/wording';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { confirm } from '../../../components/kit';
import { useCheckDealNow } from '../../../services/planner';

const MOST_NAMED = 5;

const isStoredIn = (deal, { productId, qty, priceVt }) =>
  offersOf(deal ?? {}, productId).some((offer) => offer.qty === qty && offer.priceVt === priceVt);

/** Returns `(input)`, which throws unless the manager confirms each new price that looks like a slip. */
export function useSteepCutCheck(businessId, stored) {
  const { t, i18n } = useTranslation('planner');
  const nameOf = useNameOf();
  const check = useCheckDealNow(businessId);
  const inWords = (cut) =>
    t('steep.cut', {
      name: nameOf(cut),
      offer: offerText(i18n.language, cut),
      regular: cut.qty * cut.regularPriceVt,
    });

  return async (input) => {
    if (!hasOffers(input)) return;
    const { steepCuts } = await check.mutateAsync(input);
    const cuts = steepCuts.filter((cut) => !isStoredIn(stored, cut));
    if (cuts.length === 0) return;
    const isMeant = await confirm({
      title: t('steep.question', { count: cuts.length, max: MAX_PERCENT_OFF }),
      message: cuts.slice(0, MOST_NAMED).map(inWords).join('\n'),
      confirmLabel: t('steep.keep'),
      cancelLabel: t('steep.correct'),
    });
    if (!isMeant) throw conflict('steep_cut', 'A price was not confirmed.');
  };
}
