import { formatPhone } from '@lukluk/domain/accounts/contact';
import { codeEntry } from '@lukluk/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendCode } from '../../../components/accounts/CodeForm';
import { CodeField } from '../../../components/accounts/fields';
import { Form, SubmitButton, useForm } from '../../../components/form';
import { Button, ErrorNotice, ListRow, OfflineReason, Sheet, Text } from '../../../components/kit';
import { useConfirmPhone, useRequestPhoneCode } from '../../../services/account';

function PhoneConfirmation({ phone, onDone }) {
  const { t } = useTranslation('accounts');
  const [isSent, setSent] = useState(false);
  const requestCode = useRequestPhoneCode();
  const confirmPhone = useConfirmPhone();
  const form = useForm({
    schema: codeEntry,
    initialValues: { code: '' },
    onSubmit: (input) => confirmPhone.mutateAsync(input).then(onDone),
  });

  if (!isSent) {
    const send = () => requestCode.mutate(undefined, { onSuccess: () => setSent(true) });
    return (
      <>
        <Text color="muted">{t('profile.willText', { phone })}</Text>
        <ErrorNotice error={requestCode.error} />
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

export function PhoneRow({ user }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setOpen] = useState(false);
  const phone = formatPhone(user.phone);
  const close = () => setOpen(false);

  if (user.phoneConfirmed) {
    return (
      <ListRow
        icon="checkmark-circle-outline"
        title={t('profile.phoneConfirmed')}
        subtitle={t('profile.phoneConfirmedHint', { phone })}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="chatbubble-outline"
        title={t('profile.confirmPhone')}
        subtitle={t('profile.confirmPhoneHint')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('profile.confirmPhone')} onClose={close}>
        <PhoneConfirmation phone={phone} onDone={close} />
      </Sheet>
    </>
  );
}
