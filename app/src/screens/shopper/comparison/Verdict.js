import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../components/kit';
import { useShownComparison } from './ComparisonContext';

const shopNames = (offers) => offers.map(({ shop }) => shop.name).join(', ');

/** The verdict in one sentence. `onCard` leaves out the shop and total, which its card shows. */
export function Verdict({ onCard }) {
  const { t } = useTranslation('comparisons');
  const { verdict, itemCount, offerOf } = useShownComparison();
  const best = verdict.requestIds.map(offerOf);
  const named = best[0] ?? offerOf(verdict.closestRequestId);
  const sentence = t(`${onCard ? 'verdictOnCard' : 'verdict'}.${verdict.code}`, {
    ...verdict,
    shop: named?.shop.name,
    otherShops: shopNames(best.slice(1)),
    handover: named && t(needsAddress(named.deliveryMethod) ? 'delivered' : 'collected'),
    rowsInFull: named?.rowsInFull,
    itemCount,
  });
  // Split, not parsed as markup: a shop's name may hold anything.
  return (
    <Text>
      {sentence.split('**').map((part, index) => (
        <Text key={index} variant={index % 2 ? 'strong' : 'body'}>
          {part}
        </Text>
      ))}
    </Text>
  );
}

/** What could still overturn the verdict. */
export function Caveats() {
  const { t } = useTranslation('comparisons');
  const { verdict, offers, chosenRequestId } = useShownComparison();
  const waiting = offers.filter(({ standing }) => standing === 'waiting');
  const isAwaited = waiting.length > 0 && verdict.code !== 'waiting' && !chosenRequestId;
  return (
    <>
      {verdict.mixesDelivery && <Notice icon="car-outline" message={t('caveats.delivery')} />}
      {isAwaited && (
        <Notice
          tone="neutral"
          icon="time-outline"
          message={t('caveats.waiting', { count: waiting.length, shops: shopNames(waiting) })}
        />
      )}
    </>
  );
}
