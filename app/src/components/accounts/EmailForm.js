import { CODE_MINUTES, emailCodeRequest, emailConfirmation } from '@lukluk/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { useConfirmEmail, useRequestEmailCode } from '../../services/account';
import { Form, SubmitButton, useForm } from '../form';
import { useKeptState } from '../form/useKeptState';
import { Button, Text, toast } from '../kit';
import { ResendCode, useCodeForm } from './CodeForm';
import { CodeField, EmailField } from './fields';

const UNSENT = { email: '', isSent: false };

function Address({ email, message, onSent }) {
  const { t } = useTranslation('accounts');
  const requestCode = useRequestEmailCode();
  const form = useForm({
    schema: emailCodeRequest,
    initialValues: { email },
    onSubmit: (input) => requestCode.mutateAsync(input).then(() => onSent(input.email)),
  });
  return (
    <Form form={form}>
      <Text color="muted">{message}</Text>
      <EmailField onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('signIn.sendCode')} />
    </Form>
  );
}

function Confirmation({ email, onBack, onDone }) {
  const { t } = useTranslation('accounts');
  const requestCode = useRequestEmailCode();
  const confirmEmail = useConfirmEmail();
  const form = useCodeForm({
    schema: emailConfirmation,
    values: { email },
    onSubmit: (input) => confirmEmail.mutateAsync(input).then(onDone),
  });
  return (
    <Form form={form}>
      <Text color="muted">{t('code.mailed', { address: email, minutes: CODE_MINUTES })}</Text>
      <CodeField hint={t('code.spamHint')} onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('actions.confirm')} />
      <ResendCode request={requestCode} input={{ email }} />
      <Button variant="ghost" label={t('code.changeEmail')} onPress={onBack} />
    </Form>
  );
}

/** Adds or changes the user's address, by code. `message` says why they would. */
export function EmailForm({ message, onDone }) {
  const { t } = useTranslation('accounts');
  // Kept, since a browser may reload the page while its user fetches the code.
  const [{ email, isSent }, change, forget] = useKeptState('newEmail', UNSENT);

  function finish() {
    forget();
    onDone?.();
    toast(t('profile.emailSaved'));
  }

  return isSent ? (
    <Confirmation email={email} onBack={() => change({ email, isSent: false })} onDone={finish} />
  ) : (
    <Address
      email={email}
      message={message}
      onSent={(sentTo) => change({ email: sentTo, isSent: true })}
    />
  );
}
