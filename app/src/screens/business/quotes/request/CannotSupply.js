import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { MAX_MESSAGE_LENGTH } from '@lukluk/domain/quotes/limits';
import { REFUSAL_REASONS } from '@lukluk/domain/quotes/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Input,
  OfflineReason,
  Sheet,
  Stack,
  Text,
  toast,
} from '../../../../components/kit';
import { useRefuseRequest } from '../../../../services/inbox';

const reasonsFor = ({ deliveryMethod }) =>
  REFUSAL_REASONS.filter((reason) => reason !== 'cannot_deliver' || needsAddress(deliveryMethod));

/** Turns a request down: this button, then a reason. Other props go to the button. */
export function CannotSupply({ request, onRefused, ...props }) {
  const { t } = useTranslation('desk');
  const [isOpen, setOpen] = useState(false);
  const [message, setMessage] = useState('');
  const refuse = useRefuseRequest(request);
  const { name } = request.shopper;

  function onSuccess() {
    setOpen(false);
    toast(t('refusal.sent', { name }));
    onRefused?.();
  }

  const sending = (reason) => ({
    needsNetwork: true,
    disabled: refuse.isPending,
    busy: refuse.isPending && refuse.variables.reason === reason,
    onPress: () =>
      refuse.mutate(
        { reason, message, replacesRevision: request.quotation?.revision ?? 0 },
        { onSuccess },
      ),
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t('refusal.action')}
        onPress={() => setOpen(true)}
        {...props}
      />
      <Sheet
        visible={isOpen}
        title={t('refusal.title')}
        footer={message.trim() !== '' && <Button label={t('refusal.send')} {...sending(null)} />}
        onClose={() => setOpen(false)}
      >
        <Text color="muted">{t('refusal.hint', { name })}</Text>
        <ErrorNotice error={refuse.error} namespace="desk" />
        <Stack gap="sm">
          {reasonsFor(request).map((reason) => (
            <Button
              key={reason}
              variant="secondary"
              label={t(`refusal.reasons.${reason}`)}
              {...sending(reason)}
            />
          ))}
          <OfflineReason />
        </Stack>
        <Input
          label={t('refusal.ownWords')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={message}
          onChangeText={setMessage}
        />
      </Sheet>
    </>
  );
}
