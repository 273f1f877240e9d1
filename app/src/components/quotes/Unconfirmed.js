import { useTranslation } from 'react-i18next';
import { Button, Notice, OfflineReason, Stack } from '../kit';

/** Whether a mutation has an attempt other than a first try that is on its way. */
export const awaitsConfirmation = ({ unconfirmed, isPending, variables: newRequest }) =>
  Boolean(unconfirmed) && !(isPending && newRequest);

/**
 * Stands in for a request's fields while nobody knows whether its `count` shops have it: an edit
 * could only make a second request. Other props go to the button.
 */
export function Unconfirmed({ count = 1, ...props }) {
  const { t } = useTranslation('quotes');
  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        title={t('cart.unconfirmedTitle')}
        message={t('cart.unconfirmed', { count })}
      />
      <OfflineReason />
      <Button needsNetwork icon="refresh" label={t('cart.sendAgain')} {...props} />
    </Stack>
  );
}
