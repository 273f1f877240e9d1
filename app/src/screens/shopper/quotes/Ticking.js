// Ticking requests in My Quotes, to set them side by side.
import { MAX_OFFERS, MIN_OFFERS } from '@lukluk/domain/comparisons/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, OfflineReason, Text, TickBox } from '../../../components/kit';
import { RequestCard } from '../../../components/quotes/RequestCard';
import { useCreateComparison } from '../../../services/comparisons';
import { toggled } from '../../../utils/lists';

export function TickableRequest({ request, tickedIds, onChange }) {
  const isTicked = tickedIds.includes(request.id);
  return (
    <RequestCard
      request={request}
      role="checkbox"
      aria-checked={isTicked}
      highlighted={isTicked}
      disabled={!isTicked && tickedIds.length === MAX_OFFERS}
      onPress={() => onChange(toggled(tickedIds, request.id))}
      trailing={<TickBox isTicked={isTicked} />}
    />
  );
}

export function CompareTicked({ tickedIds, onDone }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { mutate: create, isPending, error } = useCreateComparison();

  function open({ id: comparisonId }) {
    navigation.navigate('Comparison', { comparisonId });
    onDone();
  }

  if (tickedIds.length < MIN_OFFERS) {
    return (
      <Text role="status" variant="label" align="center">
        {t('myQuotes.tickHint', { min: MIN_OFFERS, max: MAX_OFFERS })}
      </Text>
    );
  }
  return (
    <>
      <ErrorNotice error={error} namespace="comparisons" />
      <OfflineReason />
      <Button
        needsNetwork
        label={t('myQuotes.compareTicked', { count: tickedIds.length })}
        busy={isPending}
        onPress={() => create({ requestIds: tickedIds }, { onSuccess: open })}
      />
    </>
  );
}
