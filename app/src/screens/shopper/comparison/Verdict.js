import { shopNames, verdictParts } from '@lukluk/domain/comparisons/wording';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { useShownComparison } from './ComparisonContext';

export function Verdict({ onCard }) {
  const parts = verdictParts(useLanguage(), useShownComparison(), { onCard });
  return (
    <Text>
      {parts.map((part, index) => (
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
