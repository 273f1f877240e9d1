import { needsAddress } from '../businesses/delivery.js';
import { i18n, stringsIn } from '../text/i18n.js';

export const shopNames = (offers) => offers.map(({ shop }) => shop.name).join(', ');

/**
 * The verdict's sentence, on screen and on paper, in parts: every second one is stressed.
 * `onCard` leaves out the shop and total, which its card shows.
 */
export function verdictParts(language, { verdict, offers }, { onCard } = {}) {
  const t = stringsIn(language, 'comparisons');
  const offerOf = (id) => offers.find(({ requestId }) => requestId === id);
  const best = verdict.requestIds.map(offerOf);
  const named = best[0] ?? offerOf(verdict.closestRequestId);
  const facts = {
    ...verdict,
    shop: named?.shop.name,
    otherShops: shopNames(best.slice(1)),
    handover: named && t(needsAddress(named.deliveryMethod) ? 'delivered' : 'collected'),
  };
  // Split before it is filled in, since a shop's name may hold asterisks too.
  return t(`${onCard ? 'verdictOnCard' : 'verdict'}.${verdict.code}`, { skipInterpolation: true })
    .split('**')
    .map((part) => i18n.services.interpolator.interpolate(part, facts, language));
}
