import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/kit';

/** Returns a function that takes the reply to asking shops, and opens what it made. */
export function useOpenOutcome({ joins }, onSent) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  return ({ comparisonId, requests }) => {
    onSent();
    toast(t('cart.sentTitle', { count: requests.length }));
    if (joins.comparisonId) navigation.popTo('Comparison', { comparisonId });
    else if (comparisonId) navigation.replace('Comparison', { comparisonId });
    else navigation.replace('Quote', { requestId: requests[0].id });
  };
}
