import { formatPhone } from '@lukluk/domain/accounts/contact';
import { contactDetails, newPassword } from '@lukluk/domain/accounts/schemas';
import { hasContact } from '@lukluk/domain/quotes/requests';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField, NewPasswordField, PhoneField } from '../../../components/accounts/fields';
import { Form, SubmitButton, useForm } from '../../../components/form';
import { QueryState } from '../../../components/kit';
import { useMe, useSetPassword, useUpdateMe } from '../../../services/account';
import { Step } from './Step';

const signUpDetails = contactDetails.extend({ password: newPassword.optional() });

function DetailsForm({ user }) {
  const { t } = useTranslation('accounts');
  const update = useUpdateMe();
  const setPassword = useSetPassword();
  const form = useForm({
    schema: signUpDetails,
    initialValues: { name: user.name, phone: formatPhone(user.phone), password: '' },
    toInput: (values) => ({ ...values, password: values.password || undefined }),
    async onSubmit({ password, ...contact }) {
      // The password goes first, because saving the contact details ends this step.
      if (password && !user.hasPassword) await setPassword.mutateAsync({ password });
      await update.mutateAsync(contact);
    },
  });
  return (
    <Step
      icon="person-outline"
      title={t(user.email ? 'details.title' : 'details.nameTitle')}
      message={t('details.message')}
    >
      <Form form={form}>
        <NameField onSubmitEditing={user.email ? undefined : form.submitForm} />
        {user.email && <PhoneField onSubmitEditing={form.submitForm} />}
        {user.email && !user.hasPassword && (
          <NewPasswordField
            label={t('fields.optionalPassword')}
            hint={t('details.passwordHint')}
            onSubmitEditing={form.submitForm}
          />
        )}
        <SubmitButton form={form} label={t('details.submit')} />
      </Form>
    </Step>
  );
}

/** Calls `onDone` as soon as the user has a name and a phone, and asks for them until then. */
export function DetailsStep({ onDone }) {
  const me = useMe();
  const isComplete = me.data !== undefined && hasContact(me.data);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    if (isComplete) finish();
  }, [isComplete]);

  return <QueryState query={me}>{(user) => !isComplete && <DetailsForm user={user} />}</QueryState>;
}
