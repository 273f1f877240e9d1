import { CODE_MINUTES, passwordChange } from '@lukluk/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../../components/accounts/CodeForm';
import { NewPasswordField, PasswordField } from '../../../components/accounts/fields';
import { Form, SubmitButton, useForm } from '../../../components/form';
import { Button, ErrorNotice, ListRow, Sheet, Text, toast } from '../../../components/kit';
import { useSetPassword } from '../../../services/account';
import { useRequestCode } from '../../../services/signIn';

function PasswordForm({ user: { email, hasPassword }, onDone }) {
  const { t } = useTranslation('accounts');
  const setPassword = useSetPassword();
  const requestCode = useRequestCode();
  const form = useForm({
    schema: passwordChange,
    initialValues: { password: '', ...(hasPassword && { currentPassword: '' }) },
    async onSubmit(input) {
      await setPassword.mutateAsync(input);
      onDone();
      toast(t('profile.passwordSaved'));
    },
  });

  if (requestCode.isSuccess) {
    return (
      <>
        <Text color="muted">{t('code.mailed', { address: email, minutes: CODE_MINUTES })}</Text>
        <CodeForm address={{ email }} resetsPassword onDone={onDone} />
      </>
    );
  }
  return (
    <Form form={form}>
      <Text color="muted">{t('profile.passwordEffect')}</Text>
      {hasPassword && <PasswordField name="currentPassword" label={t('fields.currentPassword')} />}
      <NewPasswordField onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('profile.savePassword')} />
      <ErrorNotice error={requestCode.error} />
      {hasPassword && (
        <Button
          variant="ghost"
          needsNetwork
          label={t('signIn.reset.choose')}
          busy={requestCode.isPending}
          onPress={() => requestCode.mutate({ email })}
        />
      )}
    </Form>
  );
}

export function PasswordRow({ user }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setOpen] = useState(false);
  const title = t(user.hasPassword ? 'profile.changePassword' : 'profile.setPassword');
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon="lock-closed-outline"
        title={title}
        subtitle={!user.hasPassword && t('profile.setPasswordHint')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={close}>
        <PasswordForm user={user} onDone={close} />
      </Sheet>
    </>
  );
}
