import { needsAddress } from '@lukluk/domain/businesses/delivery';
import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { useShopTimeText } from '../../../components/quotes/hooks';
import { useShownComparison } from './ComparisonContext';

const BRIEF = { length: 22, separator: ' ', omission: '…' };

/** An offer in words, the same on its card, in the matrix and in its sheets. */
export function useOfferWords(offer) {
  const { t } = useTranslation('comparisons');
  const nameOf = useNameOf();
  const timeText = useShopTimeText(offer.shop);
  const { rowOf } = useShownComparison();
  const { shop, quotation, shortfalls, surpluses, unwantedCount } = offer;

  const itemOf = ({ rowId }) => nameOf(rowOf(rowId));
  const counted = (key, count) => count > 0 && t(key, { count, amount: offer.extrasVt });
  const [first] = shortfalls;

  return {
    delivery: t(needsAddress(offer.deliveryMethod) ? 'offer.delivery' : 'offer.collection', {
      fee: offer.deliveryVt,
      context: offer.deliveryVt ? undefined : 'free',
    }),
    vat: (context) =>
      t(shop.vatRegistered ? 'offer.vat' : 'offer.noVat', { vat: offer.vatVt, context }),
    lastDay: quotation && timeText(quotation.validUntil, 'day'),
    briefLack:
      shortfalls.length === 1
        ? t(`brief.${first.supply}`, { ...first, item: truncate(itemOf(first), BRIEF) })
        : t('brief.several', { count: shortfalls.length }),
    lacks: () => shortfalls.map((gap) => t(`lacks.${gap.supply}`, { ...gap, item: itemOf(gap) })),
    changes: [
      ...surpluses.map((surplus) => t('changed.more', { ...surplus, item: itemOf(surplus) })),
      counted('changed.extras', unwantedCount),
      counted('changed.lowered', offer.pricesLowered),
      counted('changed.raised', offer.pricesRaised),
    ].filter(Boolean),
  };
}
