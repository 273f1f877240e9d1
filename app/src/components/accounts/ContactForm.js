import { formatPhone } from '@lukluk/domain/accounts/contact';
import { contactDetails } from '@lukluk/domain/accounts/schemas';
import { useUpdateMe } from '../../services/account';
import { Form, SubmitButton, useForm } from '../form';
import { NameField, PhoneField } from './fields';

/** Saves the name and phone that shops see on a quote request, then calls `onSaved(user)`. */
export function ContactForm({ user, submitLabel, onSaved }) {
  const update = useUpdateMe();
  const form = useForm({
    schema: contactDetails,
    initialValues: { name: user.name, phone: formatPhone(user.pendingPhone ?? user.phone) },
    sendsAll: false,
    async onSubmit(details) {
      onSaved(await update.mutateAsync(details));
    },
  });
  return (
    <Form form={form}>
      <NameField />
      <PhoneField onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={submitLabel} />
    </Form>
  );
}
