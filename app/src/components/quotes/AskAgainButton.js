import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestToday } from '../../services/askAgain';
import { Button, Notice, QueryState, Sheet } from '../kit';
import { AskAgainForm } from './AskAgainForm';

function AskAgainSheet({ request, onSent, onClose }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const today = useRequestToday(request);

  function finish(requestId) {
    onClose();
    if (onSent) onSent(requestId);
    else navigation.navigate('Quote', { requestId });
  }

  return (
    <Sheet title={t('again.title', { shop: request.shop.name })} onClose={onClose}>
      <QueryState query={today} notFound={<Notice tone="neutral" message={t('quote.shopGone')} />}>
        {({ shop, lines }) => (
          <AskAgainForm request={request} shop={shop} lines={lines} onSent={finish} />
        )}
      </QueryState>
    </Sheet>
  );
}

/**
 * Sends a closed request to its shop afresh, at today's prices, and opens the new one unless
 * `onSent(requestId)` takes it. Other props go to the button.
 */
export function AskAgainButton({ request, onSent, ...props }) {
  const { t } = useTranslation('quotes');
  const [isOpen, setOpen] = useState(false);
  if (!request.businessId) return null;
  return (
    <>
      <Button
        needsNetwork
        icon="repeat"
        label={t('again.action')}
        onPress={() => setOpen(true)}
        {...props}
      />
      {isOpen && <AskAgainSheet request={request} onSent={onSent} onClose={() => setOpen(false)} />}
    </>
  );
}
