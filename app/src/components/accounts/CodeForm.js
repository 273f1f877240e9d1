import { CODE_DIGITS, codeSignIn } from '@lukluk/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { withDeviceKey } from '../../services/codes';
import { useRequestCode, useSignInWithCode } from '../../services/signIn';
import { Form, SubmitButton, useForm } from '../form';
import { Button, ErrorNotice, toast } from '../kit';
import { CodeField, NewPasswordField } from './fields';

/** `request` is the mutation that sends a code, and `input` what it takes. */
export function ResendCode({ request, input }) {
  const { t } = useTranslation('accounts');
  const onSuccess = ({ digits }) => toast(t(digits > CODE_DIGITS ? 'code.useLong' : 'code.resent'));
  return (
    <>
      <ErrorNotice error={request.error} />
      <Button
        variant="secondary"
        needsNetwork
        label={t('code.resend')}
        busy={request.isPending}
        onPress={() => request.mutate(input, { onSuccess })}
      />
    </>
  );
}

/** A form with a <CodeField>. `values` are its other values, and `onSubmit` gets a whole body. */
export const useCodeForm = ({ schema, values, onSubmit }) =>
  useForm({
    schema,
    namespace: 'accounts',
    initialValues: { ...values, code: '' },
    onSubmit: (input) => onSubmit(withDeviceKey(input)),
  });

/** Signs in with the code that was sent to `address`, which is `{ email }` or `{ phone }`. */
export function CodeForm({ address, resetsPassword, onDone }) {
  const { t } = useTranslation('accounts');
  const signIn = useSignInWithCode();
  const requestCode = useRequestCode();
  const form = useCodeForm({
    schema: codeSignIn,
    values: { ...address, ...(resetsPassword && { password: '' }) },
    async onSubmit(input) {
      await signIn.mutateAsync(input);
      if (resetsPassword) toast(t('profile.passwordSaved'));
      onDone?.();
    },
  });
  return (
    <Form form={form}>
      <CodeField hint={address.email && t('code.spamHint')} onSubmitEditing={form.submitForm} />
      {resetsPassword && <NewPasswordField onSubmitEditing={form.submitForm} />}
      <SubmitButton
        form={form}
        label={t(resetsPassword ? 'profile.savePassword' : 'signIn.submit')}
      />
      <ResendCode request={requestCode} input={address} />
    </Form>
  );
}
