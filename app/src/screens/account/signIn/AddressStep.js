import { codeRequest, passwordSignIn } from '@lukluk/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField, PhoneField } from '../../../components/accounts/fields';
import { Form, SubmitButton, useForm } from '../../../components/form';
import { Button, Divider, Footnote, Row, Stack } from '../../../components/kit';
import { useRequestCode, useSignInWithPassword, useSmsOffered } from '../../../services/signIn';
import { Step } from './Step';

const FIELDS = { email: EmailField, phone: PhoneField, password: PasswordField };

const METHODS = {
  email: { icon: 'mail-outline', fields: ['email'], others: ['password', 'sms'] },
  sms: { icon: 'chatbubble-outline', fields: ['phone'], others: ['email', 'password'] },
  password: {
    icon: 'lock-closed-outline',
    fields: ['email', 'password'],
    others: ['reset', 'email'],
  },
  reset: { icon: 'key-outline', fields: ['email'], others: ['password'] },
};

function OtherMethods({ names, onChoose }) {
  const { t } = useTranslation('accounts');
  const isSmsOffered = useSmsOffered();
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack grow>
          <Divider />
        </Stack>
        <Footnote>{t('signIn.or')}</Footnote>
        <Stack grow>
          <Divider />
        </Stack>
      </Row>
      {names
        .filter((name) => name !== 'sms' || isSmsOffered)
        .map((name) => (
          <Button
            key={name}
            variant="secondary"
            icon={METHODS[name].icon}
            label={t(`signIn.${name}.choose`)}
            onPress={() => onChoose(name)}
          />
        ))}
    </Stack>
  );
}

/** One form for every way of signing in, so that a typed address survives a change of mind. */
export function AddressStep({ last, onCodeSent }) {
  const { t } = useTranslation('accounts');
  const [method, setMethod] = useState(last.method);
  const requestCode = useRequestCode();
  const signIn = useSignInWithPassword();
  const { icon, fields, others } = METHODS[method];
  const byPassword = method === 'password';

  async function sendCode(address) {
    await requestCode.mutateAsync(address);
    onCodeSent({ method, address });
  }
  const form = useForm({
    schema: byPassword ? passwordSignIn : codeRequest,
    initialValues: { email: '', phone: '', password: '', ...last.address },
    toInput: (values) => Object.fromEntries(fields.map((name) => [name, values[name]])),
    onSubmit: (input) => (byPassword ? signIn.mutateAsync(input) : sendCode(input)),
  });

  function changeMethod(chosen) {
    setMethod(chosen);
    form.clearFailure();
    form.resetForm({ values: form.values });
  }

  return (
    <Step icon={icon} title={t(`signIn.${method}.title`)} message={t(`signIn.${method}.message`)}>
      <Form form={form}>
        {fields.map((name) => {
          const Field = FIELDS[name];
          return <Field key={name} onSubmitEditing={form.submitForm} />;
        })}
        <SubmitButton form={form} label={t(byPassword ? 'signIn.submit' : 'signIn.sendCode')} />
      </Form>
      <OtherMethods names={others} onChoose={changeMethod} />
      <Button small variant="ghost" label={t('privacy:title')} to={{ screen: 'Privacy' }} />
    </Step>
  );
}
