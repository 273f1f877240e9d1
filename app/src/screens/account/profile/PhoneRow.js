import { formatPhone } from '@lukluk/domain/accounts/contact';
import { codeEntry, NUMBER_LAPSES_DAYS } from '@lukluk/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendCode, useCodeForm } from '../../../components/accounts/CodeForm';
import { CodeField } from '../../../components/accounts/fields';
import { Form, SubmitButton } from '../../../components/form';
import { Button, ErrorNotice, ListRow, OfflineReason, Sheet, Text } from '../../../components/kit';
import { useConfirmPhone, useRequestPhoneCode } from '../../../services/account';

function PhoneConfirmation({ phone, onDone }) {
  const { t } = useTranslation('accounts');
  const [isSent, setSent] = useState(false);
  const requestCode = useRequestPhoneCode();
  const confirmPhone = useConfirmPhone();
  const form = useCodeForm({
    schema: codeEntry,
    onSubmit: (input) => confirmPhone.mutateAsync(input).then(onDone),
  });

  if (!isSent) {
    const send = () => requestCode.mutate(undefined, { onSuccess: () => setSent(true) });
    return (
      <>
        <Text color="muted">{t('profile.willText', { phone })}</Text>
        <ErrorNotice error={requestCode.error?.details?.fields?.phone ?? requestCode.error} />
        <Button
          needsNetwork
          label={t('signIn.sendCode')}
          busy={requestCode.isPending}
          onPress={send}
        />
        <OfflineReason />
      </>
    );
  }
  return (
    <Form form={form}>
      <Text color="muted">{t('profile.codeTexted', { phone })}</Text>
      <CodeField onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('actions.confirm')} />
      <ResendCode request={requestCode} />
    </Form>
  );
}

export function PhoneSheet({ user, visible, onClose }) {
  const { t } = useTranslation('accounts');
  return (
    <Sheet visible={visible} title={t('profile.confirmPhone')} onClose={onClose}>
      <PhoneConfirmation phone={formatPhone(user.pendingPhone ?? user.phone)} onDone={onClose} />
    </Sheet>
  );
}

export function PhoneRow({ user, onConfirm }) {
  const { t } = useTranslation('accounts');
  const phone = formatPhone(user.phone);

  if (user.phoneConfirmed && !user.pendingPhone) {
    return (
      <ListRow
        icon="checkmark-circle-outline"
        title={t('profile.phoneConfirmed')}
        subtitle={t('profile.phoneConfirmedHint', { phone, days: NUMBER_LAPSES_DAYS })}
      />
    );
  }
  return (
    <ListRow
      icon="chatbubble-outline"
      title={t('profile.confirmPhone')}
      subtitle={t(user.pendingPhone ? 'profile.pendingPhoneHint' : 'profile.confirmPhoneHint', {
        phone,
      })}
      onPress={onConfirm}
    />
  );
}
