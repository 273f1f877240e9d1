import { useTranslation } from 'react-i18next';
import { Button } from '../kit';

/** Opens a closed request as a list, ready to go to its shop again. Other props go to the button. */
export function AskAgainButton({ request, comparisonId, ...props }) {
  const { t } = useTranslation('quotes');
  const { id, businessId, shopSuspended } = request;
  if (!businessId || shopSuspended) return null;
  const params = { ...(comparisonId ? { comparisonId } : { requestId: id }), again: businessId };
  return <Button icon="repeat" label={t('askAgain')} to={{ screen: 'List', params }} {...props} />;
}
