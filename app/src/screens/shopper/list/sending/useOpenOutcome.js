import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../../components/kit';

/** Returns a function that takes the reply to asking shops, and opens what it made. */
export function useOpenOutcome() {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  return ({ comparisonId, requests }) => {
    const opener = navigation.getState().routes.at(-2);
    toast(t('cart.sentTitle', { count: requests.length }));
    if (!comparisonId) navigation.replace('Quote', { requestId: requests[0].id });
    else if (opener?.params?.comparisonId === comparisonId) navigation.pop();
    else navigation.replace('Comparison', { comparisonId });
  };
}
