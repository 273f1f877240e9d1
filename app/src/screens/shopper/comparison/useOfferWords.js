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
  const { shop, quotation, shortfalls, surpluses, extraRowIds } = offer;

  const itemOf = ({ rowId }) => nameOf(rowOf(rowId));
  const counted = (key, count) => count > 0 && t(key, { count, amount: offer.extrasVt });
  const method = t(`delivery.${offer.deliveryMethod}`, { ns: 'quotes' });
  const [first] = shortfalls;

  return {
    method,
    delivery: offer.deliveryVt ? t('offer.delivery', { method, fee: offer.deliveryVt }) : method,
    vat: shop.vatRegistered ? t('offer.vat', { vat: offer.vatVt }) : t('offer.noVat'),
    lastDay: quotation && timeText(quotation.validUntil, 'day'),
    briefLack:
      shortfalls.length === 1
        ? t(`brief.${first.supply}`, { ...first, item: truncate(itemOf(first), BRIEF) })
        : t('brief.several', { count: shortfalls.length }),
    lacks: () => shortfalls.map((gap) => t(`lacks.${gap.supply}`, { ...gap, item: itemOf(gap) })),
    changes: [
      ...surpluses.map((surplus) => t('changed.more', { ...surplus, item: itemOf(surplus) })),
      counted('changed.extras', extraRowIds.length),
      counted('changed.lowered', offer.pricesLowered),
      counted('changed.raised', offer.pricesRaised),
    ].filter(Boolean),
  };
}
