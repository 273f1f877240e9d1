import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestToday } from '../../services/askAgain';
import { Button, Notice, QueryState, Sheet } from '../kit';
import { AskAgainForm } from './AskAgainForm';

function AskAgainSheet({ request, onClose }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const today = useRequestToday(request);

  function open(requestId) {
    onClose();
    navigation.navigate('Quote', { requestId });
  }

  return (
    <Sheet title={t('again.title', { shop: request.shop.name })} onClose={onClose}>
      <QueryState query={today} notFound={<Notice tone="neutral" message={t('quote.shopGone')} />}>
        {({ shop, lines }) => (
          <AskAgainForm request={request} shop={shop} lines={lines} onSent={open} />
        )}
      </QueryState>
    </Sheet>
  );
}

/** Sends a closed request to its shop afresh, at today's prices. Other props go to the button. */
export function AskAgainButton({ request, ...props }) {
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
      {isOpen && <AskAgainSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
